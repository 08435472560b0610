import type { PhotoFiles } from '../../../src/platform/platform';

// The browser's Cache Storage stands in for the app's directory: it survives a reload.
const CACHE_NAME = 'photos';

export const PHOTO_URI_PREFIX = '/photo-files/';

function getUri(fileName: string): string {
  return PHOTO_URI_PREFIX + fileName;
}

export async function readPhotoFile(uri: string): Promise<Blob> {
  const response = await caches.match(uri, { cacheName: CACHE_NAME });
  if (!response) {
    throw new Error(`photo file ${uri} does not exist`);
  }
  return response.blob();
}

export const photoFiles: PhotoFiles = {
  getUri,
  // A page cannot clear the browser's HTTP cache.
  clearCache: () => Promise.resolve(),
  async save(sourceUri, fileName) {
    const source = await fetch(sourceUri);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getUri(fileName), new Response(await source.blob()));
  },
  async remove(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getUri(fileName));
  },
  async getByteSize(fileName) {
    return (await readPhotoFile(getUri(fileName))).size;
  },
  async appendToForm(form, fieldName, fileName) {
    form.append(fieldName, await readPhotoFile(getUri(fileName)), fileName);
  },
};
