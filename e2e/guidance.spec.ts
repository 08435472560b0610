import {
  analyseDamage,
  createDriver,
  enableAirplaneMode,
  expect,
  getButton,
  getHeading,
  getQuoteCards,
  getText,
  pickPhotos,
  showPrices,
  signIn,
  startEstimate,
  test,
  unwrapResponse,
} from './harness';

test('the hints give way as the photos are added', async ({ page }) => {
  await startEstimate(page);
  await getButton(page, 'Add rear bumper').click();
  await expect(getText(page, 'The whole bumper, with both tail lamps.')).toBeVisible();

  await pickPhotos(getButton(page, 'Gallery'), ['scratch']);

  await expect(getText(page, 'One wide shot')).toBeHidden();
  await expect(getText(page, 'One close-up at an angle')).toBeVisible();
});

test('the damaged region is marked on Analysis and in the viewer', async ({ page }) => {
  const name = 'Where the damage was found';
  const card = await analyseDamage(page);
  await expect(card.getByRole('img', { name })).toBeVisible();

  await getButton(card, 'Enlarge photo 1').click();

  await expect(page.getByRole('dialog').getByRole('img', { name })).toBeVisible();
});

test('a blurred photo is retaken from Analysis', async ({ page }) => {
  const card = await analyseDamage(page, 'blurred');
  await expect(getText(card, 'Photo 1 is blurred')).toBeVisible();

  await pickPhotos(getButton(card, 'Retake photo 1'), ['dent']);

  await expect(getHeading(card, 'Dent')).toBeVisible();
  await expect(card.getByRole('alert')).toBeHidden();
  await expect(getButton(card, /^Enlarge photo/)).toHaveCount(1);
});

test('offline, a dark photo cannot be retaken, and it is priced on reconnection', async ({
  page,
}) => {
  const card = await analyseDamage(page, 'dark');
  await expect(getText(card, 'Photo 1 is too dark')).toBeVisible();

  await enableAirplaneMode(page);
  await expect(getButton(card, 'Retake photo 1')).toBeDisabled();

  await page.context().setOffline(false);
  await showPrices(page);
  await expect(getQuoteCards(page)).toHaveCount(3);
});

test('a driver opts in to training', async ({ page, createApi }) => {
  const driver = await createDriver(createApi());
  await signIn(page, driver);
  const consent = page.getByRole('switch', { name: 'Help improve damage recognition' });
  await expect(consent).not.toBeChecked();

  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    consent.click(),
  ]);

  await expect(consent).toBeChecked();
  expect(await unwrapResponse(createApi(driver).GET('/me'))).toMatchObject({
    allowsTraining: true,
  });
});
