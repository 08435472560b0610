import type { PhotoFiles } from '../../../platform/platform';
import { isLocalPhoto, type DraftPhoto } from '../domain/draft-photo';

/** Deletes the files of those `photos` that are on the phone. */
export function removePhotoFiles(photoFiles: PhotoFiles, photos: readonly DraftPhoto[]): void {
  for (const { fileName } of photos.filter(isLocalPhoto)) {
    void photoFiles.remove(fileName);
  }
}
