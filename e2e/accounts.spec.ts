import {
  createDriver,
  createGuestCase,
  createSubmittedCase,
  DRIVER_PASSWORD,
  enableAirplaneMode,
  dropRequest,
  expect,
  fillSignUp,
  fillVehicle,
  getButton,
  getDeviceId,
  getField,
  getRadio,
  getText,
  openAccount,
  signIn,
  signOut,
  submitSignIn,
  test,
  unwrapResponse,
} from './harness';

const NEW_PASSWORD = 'another long password';

async function openSignUp(page) {
  await openAccount(page);
  await getButton(page, 'Create an account').click();
}

async function openCases(page) {
  await page.getByRole('tab', { name: /My cases/ }).click();
}

test('sign-up moves the guest’s case to the account', async ({ page, createApi, openDevice }) => {
  await createGuestCase(page, createApi);
  await openSignUp(page);
  await fillSignUp(page, ' Ines@Example.com ');
  const attachment = page.waitForResponse('**/requests/attach');
  await getButton(page, 'Create my account').click();
  await attachment;

  const otherPhone = await openDevice();
  await signIn(otherPhone, { email: 'ines@example.com', password: DRIVER_PASSWORD });
  await openCases(otherPhone);

  await expect(getButton(otherPhone, /^Left door/)).toBeVisible();
});

test('an email in use is an inline error', async ({ page, createApi }) => {
  const { email } = await createDriver(createApi());
  await openSignUp(page);
  await fillSignUp(page, email.toUpperCase());

  await getButton(page, 'Create my account').click();

  await expect(getText(page, /already has an account/)).toBeVisible();
  await expect(getField(page, 'Email')).toBeFocused();
});

test('an unreachable server keeps the form and offers a retry', async ({ page }) => {
  await dropRequest(page, '/auth/sign-up');
  await openSignUp(page);
  await fillSignUp(page, 'ines@example.com');
  await getButton(page, 'Create my account').click();
  await expect(getText(page, /could not reach the server/)).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect(getText(page, 'Inès Roux')).toBeVisible();
});

test('after an account switch and an offline restart, nothing of the first account is left', async ({
  page,
  createApi,
}) => {
  const firstDriver = await createDriver(createApi());
  const secondDriver = await createDriver(createApi(), 'Karim Benali');
  const { reference } = await createSubmittedCase(createApi(firstDriver));
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, firstDriver);
  await expect.poll(readStorage).toContain(reference);

  await signOut(page);
  await signIn(page, secondDriver);
  await enableAirplaneMode(page);
  await page.reload();
  await openAccount(page);

  await expect(getText(page, 'Karim Benali')).toBeVisible();
  const storage = await readStorage();
  expect(storage).not.toContain(reference);
  expect(storage).not.toContain(firstDriver.email);
});

test('a password change on another phone returns this one to sign-in', async ({
  page,
  createApi,
  openDevice,
}) => {
  const driver = await createDriver(createApi());
  const otherPhone = await openDevice();
  await signIn(page, driver);
  await signIn(otherPhone, driver);
  await getButton(otherPhone, 'Change password').click();
  await getField(otherPhone, 'Current password').fill(driver.password);
  await getField(otherPhone, 'New password').fill(NEW_PASSWORD);
  await getButton(otherPhone, 'Save').click();
  await expect(getText(otherPhone, 'Password changed')).toBeVisible();

  await page.reload();

  await expect(getText(page, 'Your session has ended. Sign in again.')).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(driver.email);
});

test('the emailed code resets the password and signs in', async ({ page, createApi, inbox }) => {
  const { email, user } = await createDriver(createApi());
  await openAccount(page);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send the code').click();
  const { text } = await inbox.waitForMessage(email);

  await getField(page, 'Six-digit code').fill(/\b\d{3} ?\d{3}\b/.exec(text)[0]);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(getText(page, user.name)).toBeVisible();
});

test('a typed plate is listed in its standard form', async ({ page, createApi }) => {
  await signIn(page, await createDriver(createApi()));
  await getButton(page, 'Vehicles').click();
  await getButton(page, 'Add a vehicle').click();
  await fillVehicle(page, 'ab 123 cd');

  await getButton(page, 'Save').click();

  await expect(getText(page, 'AB-123-CD')).toBeVisible();
});

test('the chosen language becomes that of the account', async ({ page, createApi }) => {
  const driver = await createDriver(createApi());
  await signIn(page, driver);

  await getButton(page, /^Language/).click();
  await getRadio(page, 'Français').click();

  await expect(getButton(page, 'Se déconnecter')).toBeVisible();
  await expect
    .poll(() => unwrapResponse(createApi(driver).GET('/me')))
    .toMatchObject({ language: 'fr' });
});

test('a deleted account cannot sign in', async ({ page, createApi }) => {
  const driver = await createDriver(createApi());
  await signIn(page, driver);
  await getButton(page, 'Delete my account').click();
  await getField(page, 'Password').fill(driver.password);
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, driver);

  await expect(getText(page, 'The email or the password is wrong.')).toBeVisible();
});

test('a guest removes the device’s requests from the server', async ({ page, createApi }) => {
  const guestApi = createApi({ deviceId: await getDeviceId(page) });
  await createSubmittedCase(guestApi);
  await openAccount(page);

  await getButton(page, 'Remove my requests from this device').click();
  await getButton(page, 'Remove my requests').click();

  await expect(getText(page, 'Your requests have been removed.')).toBeVisible();
  expect((await unwrapResponse(guestApi.GET('/cases'))).items).toEqual([]);
});
