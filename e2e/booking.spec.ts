import {
  bookCase,
  createAcceptedCase,
  createDriver,
  dropResponse,
  expect,
  fillAccountGate,
  fillVehicle,
  formatSlotTime,
  getButton,
  getCase,
  getField,
  getGroup,
  getRadio,
  getText,
  listSlots,
  openAccountGate,
  openCase,
  openGuestGate,
  selectSlot,
  SHOP_LOGIN,
  signIn,
  submitSignIn,
  test,
} from './harness';

const EMAIL = 'ines@example.com';

function getBooking(page) {
  return getGroup(page, 'Your booking');
}

test('a phone in Martinique and both emails show the slot in Paris time', async ({
  openDevice,
  createApi,
  shopApi,
  inbox,
}) => {
  const page = await openDevice({ timezoneId: 'America/Martinique' });
  const time = formatSlotTime((await openGuestGate(page, createApi, shopApi)).start);
  await expect(getGroup(page, 'Summary')).toContainText(time);
  await fillAccountGate(page, EMAIL);

  await getButton(page, 'Confirm booking').click();

  await expect(getBooking(page)).toContainText(time);
  expect((await inbox.waitForMessage(EMAIL)).text).toContain(time);
  const shopMessage = await inbox.waitForMessage(SHOP_LOGIN.email, /Nouveau client/);
  // The shop's language is French, which writes 17:00 as "17 h 00".
  expect(shopMessage.text).toMatch(new RegExp(time.replace(':', '\\sh\\s')));
});

test('a bad plate keeps the form and the slot', async ({ page, createApi, shopApi }) => {
  const slot = await openGuestGate(page, createApi, shopApi);
  await fillAccountGate(page, EMAIL);
  await getField(page, 'Number plate').fill('AB-123-CO');
  await getButton(page, 'Confirm booking').click();
  await expect(getText(page, /^Enter a plate such as/)).toBeVisible();

  await getField(page, 'Number plate').fill('123 ab 2b');
  await getButton(page, 'Confirm booking').click();

  await expect(getBooking(page)).toContainText(formatSlotTime(slot.start));
});

test('an existing driver signs in on the gate and books', async ({ page, createApi, shopApi }) => {
  const driver = await createDriver(createApi());
  await openGuestGate(page, createApi, shopApi);
  await getRadio(page, 'I have an account').click();
  await submitSignIn(page, driver);
  await fillVehicle(page);

  await getButton(page, 'Confirm booking').click();

  await expect(getBooking(page)).toContainText('AB-123-CD');
});

test('a retry after a lost response returns the first booking', async ({
  page,
  createApi,
  shopApi,
}) => {
  await openGuestGate(page, createApi, shopApi);
  await fillAccountGate(page, EMAIL);
  await dropResponse(page, '/bookings');
  await getButton(page, 'Confirm booking').click();

  await getButton(page, 'Try again').click();

  await expect(getBooking(page)).toBeVisible();
  await expect(getText(page, 'Slot booked')).toHaveCount(1);
});

test('a revoked session stays on the gate with the slot and the vehicle', async ({
  page,
  createApi,
  shopApi,
}) => {
  const driver = await createDriver(createApi());
  const api = createApi(driver);
  const [slot] = await listSlots(api, await createAcceptedCase(api, shopApi));
  await signIn(page, driver);
  await openCase(page);
  await openAccountGate(page, slot.start);
  await fillVehicle(page);
  const newPassword = 'another long password';
  await api.PUT('/me/password', { body: { currentPassword: driver.password, newPassword } });

  await getButton(page, 'Confirm booking').click();
  await expect(getText(page, 'Your session has ended. Sign in again.')).toBeVisible();
  await submitSignIn(page, { email: driver.email, password: newPassword });
  await getButton(page, 'Confirm booking').click();

  await expect(getBooking(page)).toContainText(formatSlotTime(slot.start));
  await expect(getBooking(page)).toContainText('AB-123-CD');
});

test('a driver moves a booking to another slot', async ({ page, createApi, shopApi }) => {
  const driver = await createDriver(createApi());
  const api = createApi(driver);
  const repairCase = await createAcceptedCase(api, shopApi);
  const newSlot = (await listSlots(api, repairCase)).at(-2);
  await bookCase(api, repairCase);
  await signIn(page, driver);
  await openCase(page);

  await getButton(page, 'Move').click();
  await selectSlot(page, newSlot.start);
  await getButton(page, 'Move my booking').click();

  await expect(getBooking(page)).toContainText(formatSlotTime(newSlot.start));
  const { booking } = await getCase(api, repairCase.request.id);
  expect(Date.parse(booking.slotStart)).toBe(Date.parse(newSlot.start));
});
