import type { ApiClient } from '../src/core/api/api-client';
import type { Schemas } from '../src/core/api/types';
import {
  bookCase,
  createAcceptedCase,
  createDriver,
  createSubmittedCase,
  expect,
  getButton,
  getCase,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  openInboxCase,
  PHOTO_WIDTH,
  SHOP_LOGIN,
  signIn,
  test as baseTest,
  unwrapResponse,
} from './harness';

const CUSTOMER_NAME = 'Inès Roux';

const test = baseTest.extend<{ driverApi: ApiClient; booking: Schemas['Booking'] }>({
  async driverApi({ createApi }, use) {
    await use(createApi(await createDriver(createApi(), CUSTOMER_NAME)));
  },
  async booking({ driverApi, shopApi }, use) {
    await use(await bookCase(driverApi, await createAcceptedCase(driverApi, shopApi)));
  },
});

function getJob(page) {
  return getButton(page, new RegExp(`^${CUSTOMER_NAME}`));
}

async function openJobs(page) {
  await signIn(page, SHOP_LOGIN);
  await page.getByRole('tab', { name: /Jobs/ }).click();
}

async function moveSlotToYesterday(server, booking) {
  await server.query(
    `UPDATE bookings
     SET slot_start = now() - interval '25 hours', slot_end = now() - interval '24 hours'
     WHERE id = $1`,
    [booking.id],
  );
}

test('a submitted photo can be enlarged by the repairer', async ({ page, driverApi }) => {
  await createSubmittedCase(driverApi);
  await openInboxCase(page);

  await getButton(getGroup(page, 'Damage 1'), /^Enlarge/).click();

  await expect(page.getByRole('img', { name: /1 of 1/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    PHOTO_WIDTH,
  );
});

test('an adjusted price reaches the driver with its reason', async ({ page, driverApi }) => {
  const repairCase = await createSubmittedCase(driverApi);
  const priceCents = repairCase.submission.quote.totalCents + 2050;
  await openInboxCase(page);
  await getButton(page, 'Accept').click();
  await getField(page, 'Price incl. tax (€)').fill((priceCents / 100).toFixed(2).replace('.', ','));
  await getField(page, 'Reason for the new price').fill('The sill is bent too.');
  await getField(page, 'Working days for the repair').fill('3');

  await getButton(page, /^Accept at/).click();

  await expect(getHeading(page, 'Awaiting a slot')).toBeVisible();
  expect((await getCase(driverApi, repairCase.request.id)).submission).toMatchObject({
    agreedTotalCents: priceCents,
    adjustmentReason: 'The sill is bent too.',
    repairDays: 3,
  });
});

test('a proposed type and severity reach the driver', async ({ page, driverApi }) => {
  const repairCase = await createSubmittedCase(driverApi);
  await openInboxCase(page);
  await getButton(page, 'Decline').click();
  await getRadio(page, 'The damage is underestimated').click();
  await page.getByLabel('Type of damage, Dent').click();
  await getText(page, 'Crack').click();
  await getRadio(page, 'Severe').click();

  await getButton(page, 'Decline the request').click();

  await expect(getGroup(page, 'Damage 1')).toContainText(/Your proposal\s*Crack · Severe/);
  const { request, submission } = await getCase(driverApi, repairCase.request.id);
  expect(submission.decline.proposals).toEqual([
    { itemId: request.items[0].id, damageType: 'crack', severity: 3 },
  ]);
});

test('accepting a withdrawn request says what happened', async ({ page, driverApi }) => {
  const repairCase = await createSubmittedCase(driverApi);
  await openInboxCase(page);
  await getButton(page, 'Accept').click();
  const params = { path: { requestId: repairCase.request.id } };
  await unwrapResponse(driverApi.POST('/requests/{requestId}/withdraw', { params }));

  await getButton(page, /^Accept at/).click();

  await expect(page.getByRole('alert')).toContainText('The driver withdrew the request.');
  await getButton(page, 'OK').click();
  await expect(getHeading(page, 'Withdrawn')).toBeVisible();
});

test('a booking shares the customer and the vehicle', async ({ page, booking }) => {
  await openJobs(page);

  await getJob(page).click();

  await expect(getGroup(page, 'Customer')).toContainText('06 12 34 56 78');
  await expect(getGroup(page, 'Customer')).toContainText(booking.vehicle.plate);
});

test('a job is received, then finished', async ({ page, server, driverApi, booking }) => {
  await moveSlotToYesterday(server, booking);
  await openJobs(page);
  await getJob(page).click();

  await getButton(page, 'Vehicle received').click();
  await getButton(page, 'Yes, it is here').click();
  await getButton(page, 'Repair finished').click();
  await getButton(page, /^Finish at/).click();

  await expect(getHeading(page, 'Completed')).toBeVisible();
  expect((await getCase(driverApi, booking.requestId)).request.status).toBe('completed');
});

test('a missed slot can be recorded as a no-show', async ({ page, server, booking }) => {
  await moveSlotToYesterday(server, booking);
  await openJobs(page);
  await getJob(page).click();

  await getButton(page, 'Driver did not come').click();
  await getButton(page, 'Record the no-show').click();

  await expect(getText(page, 'The driver did not come.')).toBeVisible();
});

test('a released slot returns the case to the driver', async ({ page, driverApi, booking }) => {
  await openJobs(page);
  await getJob(page).click();
  await getButton(page, 'Release the slot').click();
  await getField(page, 'Reason').fill('Our paint booth is down.');

  await getButton(page, 'Yes, release it').click();

  await expect(getHeading(page, 'Awaiting a slot')).toBeVisible();
  const { actions, events } = await getCase(driverApi, booking.requestId);
  expect(actions).toContain('book');
  expect(events.at(-1)).toMatchObject({ kind: 'released', text: 'Our paint booth is down.' });
});

test('reading a thread clears its unread badge', async ({ page, driverApi }) => {
  const { submission } = await createSubmittedCase(driverApi);
  const body = { submissionId: submission.id, text: 'Is Friday possible?' };
  await unwrapResponse(driverApi.POST('/messages', { body }));
  await signIn(page, SHOP_LOGIN);
  await page.getByRole('tab', { name: /Messages/ }).click();
  const thread = getButton(page, /Is Friday possible\?/);
  const unreadCount = thread.getByRole('img', { name: '1 unread' });
  await expect(unreadCount).toBeVisible();

  await thread.click();
  await expect(getText(page, body.text)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(thread).toBeVisible();
  await expect(unreadCount).toBeHidden();
});
