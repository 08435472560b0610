import pMap from 'p-map';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { uploadPhoto } from '../../../core/api/upload-photo';
import { useServices } from '../../../core/services';
import {
  getPhotoId,
  isLocalPhoto,
  REJECTION_CODES,
  type DraftPhoto,
  type LocalPhoto,
} from '../../estimate/domain/draft';
import type { PhotoList } from '../domain/photo-list';

const UPLOAD_CONCURRENCY = 2;

type SendWithPhotos = <Result>(
  photos: readonly DraftPhoto[],
  send: (photoKeys: string[]) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that uploads `photos`, then calls `send` with their keys. Each key or rejection
 * is recorded in `list`, so that a retry uploads only what is missing and sends the same keys.
 */
export function usePhotoUpload(list: PhotoList, purpose: Schemas['MediaPurpose']): SendWithPhotos {
  const services = useServices();

  function replacePhoto(photo: LocalPhoto): void {
    list.update((photos) =>
      photos.map((other) => (getPhotoId(other) === photo.fileName ? photo : other)),
    );
  }

  async function uploadFile(fileName: string): Promise<string> {
    try {
      const { key } = await uploadPhoto(services, fileName, purpose);
      replacePhoto({ fileName, key });
      return key;
    } catch (error) {
      const rejection = REJECTION_CODES.find((code) => hasErrorCode(error, code));
      replacePhoto({ fileName, rejection });
      throw error;
    }
  }

  async function getPhotoKey(photo: DraftPhoto): Promise<string> {
    return isLocalPhoto(photo) ? (photo.key ?? uploadFile(photo.fileName)) : photo.key;
  }

  async function sendWithPhotos<Result>(
    photos: readonly DraftPhoto[],
    send: (photoKeys: string[]) => Promise<Result>,
  ): Promise<Result> {
    const photoKeys = await pMap(photos, getPhotoKey, { concurrency: UPLOAD_CONCURRENCY });
    try {
      return await send(photoKeys);
    } catch (error) {
      if (!hasErrorCode(error, 'media_not_found')) {
        throw error;
      }
      // The server deletes a photo that stays unattached, so the key of an earlier attempt can lapse.
      const resetPhotos = photos.map((photo) =>
        isLocalPhoto(photo) ? { fileName: photo.fileName } : photo,
      );
      resetPhotos.filter(isLocalPhoto).forEach(replacePhoto);
      if (photos.some((photo) => isLocalPhoto(photo) && photo.key)) {
        return sendWithPhotos(resetPhotos, send);
      }
      throw error;
    }
  }

  return sendWithPhotos;
}
