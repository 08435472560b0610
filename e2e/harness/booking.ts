import type { Locator, Page } from '@playwright/test';
import { unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import type { Schemas } from '../../src/core/api/types';
import { fillSignUp } from './account';
import { createSubmittedCase, getDeviceId, openCase } from './cases';
import { getButton, getField } from './page';
import { acceptSubmission } from './repairer';

type Case = Schemas['Case'];

const VEHICLE = { plate: 'AB-123-CD', make: 'Renault', model: 'Clio', year: 2019 };

/** `shopApi` has the session of the repairer to which `createSubmittedCase` submits. */
export async function createAcceptedCase(api: ApiClient, shopApi: ApiClient): Promise<Case> {
  const { request, submission } = await createSubmittedCase(api);
  await acceptSubmission(shopApi, submission.id);
  return getCase(api, request.id);
}

export function getCase(api: ApiClient, requestId: string): Promise<Case> {
  return unwrapResponse(api.GET('/cases/{requestId}', { params: { path: { requestId } } }));
}

/** Lists the free slots of the case's repairer, earliest first. */
export async function listSlots(api: ApiClient, repairCase: Case): Promise<Schemas['Slot'][]> {
  const path = { repairerId: repairCase.submission.quote.repairer.id };
  const { days } = await unwrapResponse(
    api.GET('/repairers/{repairerId}/slots', { params: { path } }),
  );
  return days.flatMap((day) => day.slots);
}

async function getLastSlot(api: ApiClient, repairCase: Case): Promise<Schemas['Slot']> {
  const slot = (await listSlots(api, repairCase)).at(-1);
  if (!slot) {
    throw new Error(`the repairer of request ${repairCase.request.id} has no free slot`);
  }
  return slot;
}

/** Books an accepted case for the driver of `api`, by default in the last free slot. */
export async function bookCase(
  api: ApiClient,
  repairCase: Case,
  slotStart?: string,
): Promise<Schemas['Booking']> {
  const start = slotStart ?? (await getLastSlot(api, repairCase)).start;
  const body = { requestId: repairCase.request.id, slotStart: start, vehicle: VEHICLE };
  return unwrapResponse(api.POST('/bookings', { body }));
}

function formatInParis(instant: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(instant).toLocaleString('en-GB', { ...options, timeZone: 'Europe/Paris' });
}

/** `08:30`, in Paris. */
export function formatSlotTime(slotStart: string): string {
  return formatInParis(slotStart, { hour: '2-digit', minute: '2-digit' });
}

/** Finds a slot's time among those of the selected day. */
export function getSlotTime(page: Page, slotStart: string): Locator {
  return page.getByRole('radio', { name: formatSlotTime(slotStart) });
}

export async function selectDay(page: Page, slotStart: string): Promise<void> {
  const day = formatInParis(slotStart, { day: 'numeric', month: 'long' });
  await page.getByRole('radio', { name: new RegExp(`\\b${day}`) }).click();
}

export async function selectSlot(page: Page, slotStart: string): Promise<void> {
  await selectDay(page, slotStart);
  await getSlotTime(page, slotStart).click();
}

/** Goes from the Case detail of an accepted case to the Account gate. */
export async function openAccountGate(page: Page, slotStart: string): Promise<void> {
  await getButton(page, 'Choose a slot').click();
  await selectSlot(page, slotStart);
  await getButton(page, 'Continue').click();
}

/** Gives the guest in `page` an accepted case, and opens its Account gate on the last free slot. */
export async function openGuestGate(
  page: Page,
  createApi: (credentials: { deviceId: string }) => ApiClient,
  shopApi: ApiClient,
): Promise<Schemas['Slot']> {
  const api = createApi({ deviceId: await getDeviceId(page) });
  const slot = await getLastSlot(api, await createAcceptedCase(api, shopApi));
  await openCase(page);
  await openAccountGate(page, slot.start);
  return slot;
}

export async function fillVehicle(page: Page, plate = 'ab 123 cd'): Promise<void> {
  await getField(page, 'Number plate').fill(plate);
  await getField(page, 'Make').fill(VEHICLE.make);
  await getField(page, 'Model').fill(VEHICLE.model);
  await getField(page, 'Year').fill(String(VEHICLE.year));
}

/** Fills in the whole Account gate for a new driver. */
export async function fillAccountGate(page: Page, email: string): Promise<void> {
  await fillSignUp(page, email);
  await fillVehicle(page);
}
