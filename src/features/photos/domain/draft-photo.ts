import { hasErrorCode, type ErrorCode } from '../../../core/api/api-error';

const REJECTION_CODES = [
  'not_a_vehicle',
  'media_too_large',
  'media_unsupported',
  'photo_missing',
] as const satisfies ErrorCode[];

type RejectionCode = (typeof REJECTION_CODES)[number];

export interface LocalPhoto {
  /** The name of the file in the app's storage. */
  readonly fileName: string;
  /** The server's key, once uploaded. */
  readonly key?: string;
  /** Why the photo cannot be used. It stays on screen, and is not part of the request. */
  readonly rejection?: RejectionCode;
}

/** A photo that was loaded back from the server. The phone has no file for it. */
interface ServerPhoto {
  readonly key: string;
  readonly url: string;
  readonly rejection?: undefined;
}

/** A photo of something that is not sent yet. Drafts store this shape on the phone. */
export type DraftPhoto = LocalPhoto | ServerPhoto;

export function isLocalPhoto(photo: DraftPhoto): photo is LocalPhoto {
  return 'fileName' in photo;
}

export function getPhotoId(photo: DraftPhoto): string {
  return isLocalPhoto(photo) ? photo.fileName : photo.key;
}

/** Returns the code of `error` if it refuses a photo. */
export function getRejectionCode(error: unknown): RejectionCode | undefined {
  return REJECTION_CODES.find((code) => hasErrorCode(error, code));
}

/** Forgets the server's key of a photo that can be uploaded again. */
export function clearPhotoKey(photo: DraftPhoto): DraftPhoto {
  return isLocalPhoto(photo) ? { ...photo, key: undefined } : photo;
}

export function replaceLocalPhoto(
  photos: readonly DraftPhoto[],
  replacement: LocalPhoto,
): DraftPhoto[] {
  return photos.map((photo) => (getPhotoId(photo) === replacement.fileName ? replacement : photo));
}
