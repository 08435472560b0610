import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { settleWithTimers } from '../../../../dev/testing/timers';
import { createApiClient } from '../api-client';
import { uploadPhoto } from '../upload-photo';

test.each([
  [5_000, 15],
  [400_000, 55],
  [9_000_000, 115],
])('an upload of %i bytes times out after %i s', async (byteSize, expectedSeconds) => {
  const { api, platform } = createTestEnvironment();
  platform.photoFiles.files.set('photo.jpg', new Blob([new Uint8Array(byteSize)]));
  api.faults.add({ result: 'timeout' });
  const services = { api: createApiClient(platform.apiUrl, () => ({})), platform };
  const startTime = Date.now();

  const upload = settleWithTimers(uploadPhoto(services, 'photo.jpg', 'damage'));

  await expect(upload).rejects.toMatchObject({ code: 'timeout' });
  expect(Date.now() - startTime).toBe(expectedSeconds * 1000);
});
