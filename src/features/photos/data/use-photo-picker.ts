import { useState } from 'react';
import { useServices } from '../../../core/services';

export type PhotoOrigin = 'camera' | 'gallery';

export type PickerProblem = 'limit' | 'denied' | 'unavailable' | 'failed';

interface PhotoPicker {
  /** Why the latest attempt did not add every photo. */
  readonly problem: PickerProblem | undefined;
  readonly isPicking: boolean;
  readonly pickPhotos: (origin: PhotoOrigin) => Promise<void>;
  readonly clearProblem: () => void;
}

/** Picks up to `remainingCount` photos, and passes each temporary URI to `addPhoto`. */
export function usePhotoPicker(
  remainingCount: number,
  addPhoto: (sourceUri: string) => Promise<void>,
): PhotoPicker {
  const { imagePicker } = useServices().platform;
  const [problem, setProblem] = useState<PickerProblem>();
  const [isPicking, setIsPicking] = useState(false);

  async function addPhotos(origin: PhotoOrigin): Promise<PickerProblem | undefined> {
    if (remainingCount === 0) {
      return 'limit';
    }
    const result = await (origin === 'camera'
      ? imagePicker.takePhoto()
      : imagePicker.choosePhotos(remainingCount));
    if (result.status !== 'picked') {
      return result.status === 'cancelled' ? undefined : result.status;
    }
    for (const uri of result.uris.slice(0, remainingCount)) {
      await addPhoto(uri);
    }
    return result.uris.length > remainingCount ? 'limit' : undefined;
  }

  async function pickPhotos(origin: PhotoOrigin): Promise<void> {
    setIsPicking(true);
    setProblem(await addPhotos(origin).catch((): PickerProblem => 'failed'));
    setIsPicking(false);
  }

  return { problem, isPicking, pickPhotos, clearProblem: () => setProblem(undefined) };
}
