import pMap from 'p-map';
import { ApiError, hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { uploadPhoto } from '../../../core/api/upload-photo';
import type { Services } from '../../../core/services';
import {
  clearPhotoKey,
  getRejectionCode,
  isLocalPhoto,
  type DraftPhoto,
  type LocalPhoto,
} from '../domain/draft-photo';

const UPLOAD_CONCURRENCY = 2;

type Dependencies = Pick<Services, 'api' | 'platform'>;

interface SendOptions<Result> {
  readonly photos: readonly DraftPhoto[];
  readonly purpose: Schemas['MediaPurpose'];
  /** Stores a photo's new key or rejection, so that a later call uploads only what is missing. */
  readonly onPhotoChange: (photo: LocalPhoto) => void;
  readonly send: (photoKeys: string[]) => Promise<Result>;
}

/** Resolves with the photo and its key or rejection. Any other failure rejects. */
async function uploadLocalPhoto(
  dependencies: Dependencies,
  { fileName }: LocalPhoto,
  purpose: Schemas['MediaPurpose'],
): Promise<LocalPhoto> {
  try {
    const { key } = await uploadPhoto(dependencies, fileName, purpose);
    return { fileName, key };
  } catch (error) {
    const rejection = getRejectionCode(error);
    if (!rejection) {
      throw error;
    }
    return { fileName, rejection };
  }
}

async function uploadAndSend<Result>(
  dependencies: Dependencies,
  { photos, purpose, onPhotoChange, send }: SendOptions<Result>,
): Promise<Result> {
  async function uploadIfMissing(photo: DraftPhoto): Promise<DraftPhoto> {
    if (!isLocalPhoto(photo) || photo.key) {
      return photo;
    }
    const uploadedPhoto = await uploadLocalPhoto(dependencies, photo, purpose);
    onPhotoChange(uploadedPhoto);
    return uploadedPhoto;
  }

  const uploadedPhotos = await pMap(photos, uploadIfMissing, { concurrency: UPLOAD_CONCURRENCY });
  const rejection = uploadedPhotos.find((photo) => photo.rejection)?.rejection;
  if (rejection) {
    throw new ApiError(rejection);
  }
  return send(uploadedPhotos.flatMap((photo) => photo.key ?? []));
}

/** Uploads the photos that have no key, then calls `send`. A refused photo rejects with its code. */
export async function sendWithPhotos<Result>(
  dependencies: Dependencies,
  options: SendOptions<Result>,
): Promise<Result> {
  try {
    return await uploadAndSend(dependencies, options);
  } catch (error) {
    if (!hasErrorCode(error, 'media_not_found')) {
      throw error;
    }
    // The server deletes a photo that stays unattached, so the key of an earlier attempt can expire.
    const photos = options.photos.map(clearPhotoKey);
    photos.filter(isLocalPhoto).forEach(options.onPhotoChange);
    return uploadAndSend(dependencies, { ...options, photos });
  }
}
