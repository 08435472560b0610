import {
  APPLICANT_LOGIN,
  APPLICANT_SHOP,
  completeShopDetails,
  createApplicant,
  createCurator,
  createSubmittedCase,
  expect,
  fillRates,
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
  openShopFile,
  SHOP_LOGIN,
  signIn,
  startOnboarding,
  submitApplication,
  test,
} from './harness';

const NOTE = 'The insurance certificate has <b>expired</b>.';

test('a registration resumes after a restart, with its photo', async ({ page }) => {
  await startOnboarding(page);
  await completeShopDetails(page);
  await fillRates(page);

  await page.reload();
  await expect(getText(page, '€371')).toBeVisible();
  await submitApplication(page);

  await expect(getHeading(page, 'We are reviewing your shop')).toBeVisible();
});

test('the SIRET of another shop returns to the first step', async ({ page, shopApi }) => {
  const { data: existingShop } = await shopApi.GET('/shop');
  await startOnboarding(page);
  await completeShopDetails(page, existingShop.regNumber);

  await submitApplication(page);

  await expect(getText(page, /already registered with this SIRET/)).toBeVisible();
  await expect(getField(page, 'Business name')).toHaveValue(APPLICANT_SHOP.businessName);
});

test('a rejected shop reads the note, and applies again', async ({
  page,
  server,
  createApi,
  openDevice,
}) => {
  await createApplicant(createApi);
  const curatorPhone = await openDevice();
  await signIn(curatorPhone, await createCurator(server));
  await getField(curatorPhone, 'Search by name or SIRET').fill(APPLICANT_SHOP.regNumber);
  await openShopFile(curatorPhone, APPLICANT_SHOP.businessName);
  await getButton(curatorPhone, 'Reject').click();
  await getField(curatorPhone, 'Note to the repairer').fill(NOTE);
  await getButton(curatorPhone, 'Reject the application').click();
  await expect(getText(curatorPhone, 'Application rejected')).toBeVisible();

  await signIn(page, APPLICANT_LOGIN);
  await expect(getText(page, NOTE)).toBeVisible();
  await getButton(page, 'Fix and resubmit').click();
  await getField(page, /^Bodywork/).fill('62,50');
  await getButton(page, 'Save and resubmit').click();

  await expect(getHeading(page, 'We are reviewing your shop')).toBeVisible();
  await expect(getText(page, '€62.50 / h')).toBeVisible();
});

test('a suspension is announced with its counts, and lasts until reinstatement', async ({
  page,
  server,
  createApi,
  openDevice,
}) => {
  await createSubmittedCase(createApi());
  const curatorPhone = await openDevice();
  await signIn(curatorPhone, await createCurator(server));
  await getRadio(curatorPhone, 'Approved').click();
  await getField(curatorPhone, 'Search by name or SIRET').fill('canuts');
  await openShopFile(curatorPhone, 'Carrosserie des Canuts');
  await getButton(curatorPhone, 'Suspend').click();
  await expect(getText(curatorPhone, /^Requests that will be declined\s*1$/)).toBeVisible();
  await getField(curatorPhone, 'Note to the repairer').fill(NOTE);
  await getButton(curatorPhone, 'Suspend the shop').click();
  await expect(getText(curatorPhone, 'Shop suspended')).toBeVisible();

  await signIn(page, SHOP_LOGIN);
  await expect(getHeading(page, 'Your shop is suspended')).toBeVisible();

  await getButton(curatorPhone, 'Reinstate').click();
  await getButton(curatorPhone, 'Reinstate the shop').click();
  await expect(getText(curatorPhone, 'Shop reinstated')).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Shop' }).click();

  await expect(getButton(page, /^Public page/)).toBeVisible();
});
