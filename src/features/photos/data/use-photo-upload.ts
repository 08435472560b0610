import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';
import { replaceLocalPhoto, type DraftPhoto } from '../domain/draft-photo';
import type { PhotoList } from '../domain/photo-list';
import { sendWithPhotos } from './send-with-photos';

type SendWithPhotos = <Result>(
  photos: readonly DraftPhoto[],
  send: (photoKeys: string[]) => Promise<Result>,
) => Promise<Result>;

/** Returns `sendWithPhotos` for `list`, in which it records each key or rejection. */
export function usePhotoUpload(list: PhotoList, purpose: Schemas['MediaPurpose']): SendWithPhotos {
  const services = useServices();
  return (photos, send) =>
    sendWithPhotos(services, {
      photos,
      purpose,
      send,
      onPhotoChange: (photo) =>
        list.update((currentPhotos) => replaceLocalPhoto(currentPhotos, photo)),
    });
}
