import pRetry from 'p-retry';
import type { Services } from '../services';
import { fetchWithTimeout, unwrapResponse } from './api-client';
import { ApiError, isTransientError } from './api-error';
import type { Schemas } from './types';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
// One of two simultaneous uploads on a weak 3G link of 160 kbit/s.
const MIN_BYTES_PER_SECOND = 10_000;
// With the 15 s of any call, this stays within the server's read timeout of 2 minutes.
const MAX_TRANSFER_SECONDS = 100;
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

  const transferSeconds = Math.min(
    Math.floor(byteSize / MIN_BYTES_PER_SECOND),
    MAX_TRANSFER_SECONDS,
  );
  const options = {
    // `body` only satisfies the generated type. The serializer supplies what is sent.
    body: { file: '', purpose },
    bodySerializer: (): FormData => form,
    fetch: (request: Request): Promise<Response> =>
      fetchWithTimeout(request, transferSeconds * 1000),
  };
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
