import type { Page } from '@playwright/test';
import {
  bookCase,
  createAcceptedCase,
  createDriver,
  expect,
  formatSlotTime,
  getButton,
  getCase,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  listSlots,
  selectDay,
  SHOP_LOGIN,
  signIn,
  test,
  unwrapResponse,
} from './harness';

async function openCalendar(page: Page): Promise<void> {
  await signIn(page, SHOP_LOGIN);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await getButton(page, 'Calendar').click();
}

test('typed hours are saved and copied to another day', async ({ page, shopApi }) => {
  await unwrapResponse(shopApi.PUT('/shop/calendar/template', { body: { ranges: [] } }));
  await openCalendar(page);
  await getButton(page, 'Set weekly hours').click();
  await getButton(page, /^Saturday/).click();
  await getButton(page, 'Add a time range').click();
  await getField(page, 'From').fill('22h');
  await getField(page, 'To').fill('2h');
  await getButton(page, 'Save').click();
  await expect(getText(page, /^End after the start/)).toBeVisible();

  await getField(page, 'To').fill('24:00');
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getButton(page, 'Copy').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit weekly hours')).toBeVisible();
  const { ranges } = await unwrapResponse(shopApi.GET('/shop/calendar'));
  expect(ranges).toMatchObject([
    { weekday: 6, start: '22:00', end: '24:00' },
    { weekday: 7, start: '22:00', end: '24:00' },
  ]);
});

test('a blocked slot is no longer offered to drivers', async ({ page, createApi, shopApi }) => {
  const api = createApi();
  const repairCase = await createAcceptedCase(api, shopApi);
  const ranges = [{ weekday: 3, start: '09:00', end: '11:00', lengthMin: 60, capacity: 1 }];
  await unwrapResponse(shopApi.PUT('/shop/calendar/template', { body: { ranges } }));
  const slot = (await listSlots(api, repairCase)).at(-1);
  const time = formatSlotTime(slot.start);
  await openCalendar(page);
  await selectDay(page, slot.start);

  await getButton(page, `Block ${time}`).click();
  await expect(getGroup(page, time)).toContainText('1 blocked');
  expect(await listSlots(api, repairCase)).not.toContainEqual(slot);

  await getButton(page, `Unblock ${time}`).click();
  await expect(getGroup(page, time)).toContainText('1 free');
  expect(await listSlots(api, repairCase)).toContainEqual(slot);
});

test('a day off lists its booking, which stands', async ({ page, createApi, shopApi }) => {
  const api = createApi(await createDriver(createApi(), 'Inès Roux'));
  const repairCase = await createAcceptedCase(api, shopApi);
  const { slotStart } = await bookCase(api, repairCase);
  await openCalendar(page);
  await selectDay(page, slotStart);

  await getButton(page, 'Take this day off').click();
  await getButton(page, /^\w{3},? \d.*Inès Roux/).click();

  await expect(getText(page, /AB-123-CD/)).toBeVisible();
  expect((await getCase(api, repairCase.request.id)).request.status).toBe('booked');
});

test('an offer reaches Home with tax, until it is ended', async ({ page, openDevice }) => {
  await signIn(page, SHOP_LOGIN);
  await page.getByRole('tab', { name: 'Shop' }).click();
  await getButton(page, /^Offers/).click();
  await getButton(page, 'New offer').click();
  await getField(page, 'Title').fill('Hail week');
  await getRadio(page, 'Fixed amount').click();
  await getField(page, 'Discount before tax').fill('62,50');
  await getButton(page, 'Publish the offer').click();
  const card = getGroup(page, 'Hail week');
  await expect(card).toBeVisible();

  const driverPage = await openDevice();
  await expect(getButton(driverPage, /Hail week/)).toContainText('−€75');

  await getButton(card, 'End').click();
  await getButton(page, 'End the offer').click();
  await expect(getButton(card, 'Edit')).toBeHidden();
  await driverPage.reload();
  await expect(getHeading(driverPage, 'Current offers')).toBeVisible();
  await expect(getButton(driverPage, /Hail week/)).toBeHidden();
});
