import type { Page } from '@playwright/test';
import { unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import type { Schemas } from '../../src/core/api/types';
import { createAnalysedRequest } from './api';
import { POSTCODES } from './estimate';
import { getButton } from './page';

/** Submits a dented left door to the cheapest repairer of Lyon, Carrosserie des Canuts. */
export async function createSubmittedCase(api: ApiClient): Promise<Schemas['Case']> {
  const request = await createAnalysedRequest(api, POSTCODES.lyon);
  const path = { requestId: request.id };
  const { items } = await unwrapResponse(
    api.GET('/requests/{requestId}/quotes', { params: { path, query: { sort: 'cheapest' } } }),
  );
  const [quote] = items;
  if (!quote) {
    throw new Error(`request ${request.id} has no quote at postcode ${POSTCODES.lyon}`);
  }
  return unwrapResponse(
    api.POST('/requests/{requestId}/submit', { params: { path }, body: { quoteId: quote.id } }),
  );
}

/** Returns the guest credential of the app in `page`, for `createApi({ deviceId })`. */
export async function getDeviceId(page: Page): Promise<string> {
  const request = page.waitForRequest('**/api/badges');
  await page.reload();
  return (await request).headers()['x-device-id'] ?? '';
}

/** Submits a case as the guest of the app in `page`. */
export async function createGuestCase(
  page: Page,
  createApi: (credentials: { deviceId: string }) => ApiClient,
): Promise<Schemas['Case']> {
  return createSubmittedCase(createApi({ deviceId: await getDeviceId(page) }));
}

/** Restarts the app, and opens the first case of My cases. */
export async function openCase(page: Page): Promise<void> {
  await page.reload();
  await page.getByRole('tab', { name: /My cases/ }).click();
  await getButton(page, /^Left door/)
    .first()
    .click();
}
