import type { Page } from '@playwright/test';
import { unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import type { Schemas } from '../../src/core/api/types';
import { SHOP_LOGIN, signIn } from './account';
import { uploadPhoto } from './api';
import { getButton } from './page';

type ShopCase = Schemas['ShopCase'];

/** Signs in as the repairer, and opens the request that `createSubmittedCase` sent. */
export async function openInboxCase(page: Page): Promise<void> {
  await signIn(page, SHOP_LOGIN);
  await getButton(page, /^Left door/).click();
}

// Below, `api` is a client with the session of the submission's repairer, such as `shopApi`.

export function acceptSubmission(
  api: ApiClient,
  submissionId: string,
  body: Schemas['AcceptanceInput'] = { repairDays: 2 },
): Promise<ShopCase> {
  const params = { path: { submissionId } };
  return unwrapResponse(api.POST('/submissions/{submissionId}/accept', { params, body }));
}

export function declineSubmission(
  api: ApiClient,
  submissionId: string,
  body: Schemas['DeclineInput'] = { reason: 'no_capacity' },
): Promise<ShopCase> {
  const params = { path: { submissionId } };
  return unwrapResponse(api.POST('/submissions/{submissionId}/decline', { params, body }));
}

/** The server allows this from the slot's day on. */
export function receiveVehicle(api: ApiClient, submissionId: string): Promise<ShopCase> {
  const params = { path: { submissionId } };
  return unwrapResponse(api.POST('/submissions/{submissionId}/receive', { params }));
}

/** Asks for extra work with one photo, while the car is in repair. */
export async function requestPriceChange(
  api: ApiClient,
  submissionId: string,
  fields: Omit<Schemas['PriceChangeInput'], 'photoKeys'>,
): Promise<ShopCase> {
  const params = { path: { submissionId } };
  const body = { ...fields, photoKeys: [(await uploadPhoto(api, 'dent', 'message')).key] };
  return unwrapResponse(api.POST('/submissions/{submissionId}/price-changes', { params, body }));
}

export function finishRepair(
  api: ApiClient,
  submissionId: string,
  body: Schemas['CompletionInput'] = {},
): Promise<ShopCase> {
  const params = { path: { submissionId } };
  return unwrapResponse(api.POST('/submissions/{submissionId}/finish', { params, body }));
}
