import pRetry from 'p-retry';
import type { Services } from '../services';
import { unwrapResponse } from './api-client';
import { ApiError, isTransientError } from './api-error';
import type { Schemas } from './types';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 400;

/** Uploads a file of the app's storage, and retries after a network failure or a 5xx. */
export async function uploadPhoto(
  { api, platform }: Pick<Services, 'api' | 'platform'>,
  fileName: string,
  purpose: Schemas['MediaPurpose'],
): Promise<Schemas['Photo']> {
  const byteSize = await platform.photoFiles.getByteSize(fileName).catch((error: unknown) => {
    throw new ApiError('photo_missing', { detail: String(error) });
  });
  // A 413 that arrives before the upload has finished looks like a network failure on the phone.
  if (byteSize > MAX_PHOTO_BYTES) {
    throw new ApiError('media_too_large', {
      detail: `file size ${byteSize} exceeds maximum ${MAX_PHOTO_BYTES}`,
    });
  }

  const form = new FormData();
  form.append('purpose', purpose);
  await platform.photoFiles.appendToForm(form, 'file', fileName);

  // `body` only satisfies the generated type. The serializer supplies what is sent.
  const options = { body: { file: '', purpose }, bodySerializer: (): FormData => form };
  return pRetry(() => unwrapResponse(api.POST('/media', options)), {
    retries: RETRY_COUNT,
    minTimeout: FIRST_RETRY_DELAY_MS,
    shouldRetry: ({ error }) => isTransientError(error),
  }).catch((error: unknown) => {
    // The 413 of a proxy has no problem code.
    const isTooLarge = error instanceof ApiError && error.status === 413;
    throw isTooLarge ? new ApiError('media_too_large', { status: 413 }) : error;
  });
}
