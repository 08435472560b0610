import { randomUUID } from 'node:crypto';
import { unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import type { Schemas } from '../../src/core/api/types';
import { createPhoto, type PhotoKind } from './photos';

export function uploadPhoto(
  api: ApiClient,
  kind: PhotoKind,
  purpose: Schemas['MediaPurpose'] = 'damage',
): Promise<Schemas['Photo']> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new Blob([new Uint8Array(createPhoto(kind))]), 'photo.png');
  return unwrapResponse(
    api.POST('/media', { body: { file: '', purpose }, bodySerializer: () => form }),
  );
}

/** Creates an analysed request for a dented left door at `postcode`, ready to be quoted. */
export async function createAnalysedRequest(
  api: ApiClient,
  postcode: string,
): Promise<Schemas['RepairRequest']> {
  const { key } = await uploadPhoto(api, 'dent');
  const { id } = await unwrapResponse(
    api.POST('/requests', {
      body: {
        id: randomUUID(),
        version: 1,
        reason: 'impact',
        items: [{ id: randomUUID(), zone: 'left_door', photoKeys: [key] }],
      },
    }),
  );
  const params = { path: { requestId: id } };
  await unwrapResponse(api.POST('/requests/{requestId}/analyse', { params }));
  return unwrapResponse(api.PUT('/requests/{requestId}/location', { params, body: { postcode } }));
}
