import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Schemas } from '../src/core/api/types';
import {
  acceptSubmission,
  advanceClock,
  bookCase,
  createDriver,
  createSubmittedCase,
  enableAirplaneMode,
  expect,
  finishRepair,
  getButton,
  getCheckbox,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  listSlots,
  openCase,
  pickPhotos,
  receiveVehicle,
  requestPriceChange,
  SHOP_LOGIN,
  signIn,
  test as baseTest,
} from './harness';

const CHANGE = { amountCents: 12000, reason: 'The hinge is bent.' };
const PRICE_FIELD = 'Final price incl. tax (€)';

const test = baseTest.extend<{ repairCase: Schemas['Case'] }>({
  /** A car in repair at €550, whose driver is signed in on `page`. */
  async repairCase({ page, createApi, shopApi, server }, use) {
    const driver = await createDriver(createApi(), 'Inès Roux');
    const api = createApi(driver);
    const repairCase = await createSubmittedCase(api);
    const terms = { repairDays: 2, adjustedTotalCents: 55000, adjustmentReason: 'Bent sill.' };
    await acceptSubmission(shopApi, repairCase.submission.id, terms);
    await bookCase(api, repairCase, (await listSlots(api, repairCase))[0].start);
    await advanceClock(server, 7 * 24);
    await receiveVehicle(shopApi, repairCase.submission.id);
    await signIn(page, driver);
    await use(repairCase);
  },
});

async function openJob(shopPage: Page) {
  await shopPage.reload();
  await shopPage.getByRole('tab', { name: /Jobs/ }).click();
  await getButton(shopPage, /^Inès Roux/).click();
}

test('approved extra work becomes part of the final price', async ({
  page,
  openDevice,
  repairCase,
}) => {
  test.slow();
  const shopPage = await openDevice();
  await signIn(shopPage, SHOP_LOGIN);

  await test.step('the repairer asks for extra work', async () => {
    await openJob(shopPage);
    await getButton(shopPage, 'Extra work found').click();
    await getField(shopPage, 'Extra amount incl. tax (€)').fill('120');
    await getField(shopPage, 'What did you find?').fill(CHANGE.reason);
    await pickPhotos(getButton(shopPage, 'Take photo'), ['dent']);
    await getButton(shopPage, 'Ask the driver').click();

    await expect(getText(shopPage, /^Waiting for the driver’s answer/)).toBeVisible();
    await expect(getButton(shopPage, 'Repair finished')).toBeHidden();
  });

  await test.step('the driver approves it', async () => {
    await openCase(page);
    await expect(getGroup(page, 'The shop found extra work')).toContainText(/hinge.*New total€670/);
    await getButton(page, 'Approve +€120').click();

    await expect(getGroup(page, 'Status')).toContainText('€670');
  });

  await test.step('the repairer finishes below that price, with a photo and a label', async () => {
    await openJob(shopPage);
    await getButton(shopPage, 'Repair finished').click();
    await expect(getField(shopPage, PRICE_FIELD)).toHaveValue('670');
    await getField(shopPage, PRICE_FIELD).fill('650');
    await pickPhotos(getButton(shopPage, 'Take photo'), ['scratch']);
    await getCheckbox(shopPage, 'Correct it').click();
    await getRadio(shopPage, 'Severe').click();
    await getButton(shopPage, 'Finish at €650').click();

    await expect(getHeading(shopPage, 'Completed')).toBeVisible();
  });

  await test.step('the driver sees the result and shares its summary', async () => {
    await openCase(page);
    await expect(getGroup(page, 'Price history')).toContainText(/€550.*\+€120.*−€20.*€650/);
    await expect(getGroup(page, 'After').locator('img')).toBeVisible();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Share the summary (PDF)').click(),
    ]);

    expect(download.suggestedFilename()).toBe(`Galbe-${repairCase.reference}.pdf`);
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  });
});

test('refused extra work cannot be charged', async ({ page, openDevice, shopApi, repairCase }) => {
  await requestPriceChange(shopApi, repairCase.submission.id, CHANGE);
  await openCase(page);
  await getButton(page, 'Refuse').click();
  await getButton(page, 'Yes, refuse it').click();
  await expect(getGroup(page, 'Timeline')).toContainText('Extra work refused');
  const shopPage = await openDevice();
  await signIn(shopPage, SHOP_LOGIN);
  await openJob(shopPage);
  await getButton(shopPage, 'Repair finished').click();

  await getField(shopPage, PRICE_FIELD).fill('670');
  await getButton(shopPage, 'Finish at €670').click();

  await expect(getText(shopPage, /^The driver agreed to €550 at most/)).toBeVisible();
});

test('withdrawn extra work leaves the agreed price', async ({
  page,
  openDevice,
  shopApi,
  repairCase,
}) => {
  await requestPriceChange(shopApi, repairCase.submission.id, CHANGE);
  const shopPage = await openDevice();
  await signIn(shopPage, SHOP_LOGIN);
  await openJob(shopPage);

  await getButton(shopPage, 'Withdraw the extra work').click();
  await getButton(shopPage, 'Yes, withdraw it').click();
  await getButton(shopPage, 'Repair finished').click();

  await expect(getField(shopPage, PRICE_FIELD)).toHaveValue('550');
  await openCase(page);
  await expect(getText(page, /^The shop withdrew .* stays at €550/)).toBeVisible();
  await expect(getButton(page, 'Approve +€120')).toBeHidden();
});

test('offline, extra work is readable but cannot be answered', async ({
  page,
  shopApi,
  repairCase,
}) => {
  await requestPriceChange(shopApi, repairCase.submission.id, CHANGE);
  await openCase(page);
  await expect(getButton(page, 'Approve +€120')).toBeEnabled();

  await enableAirplaneMode(page);

  await expect(getButton(page, 'Approve +€120')).toBeDisabled();
  await expect(getGroup(page, 'The shop found extra work')).toContainText(CHANGE.reason);
});

test('a summary that cannot be downloaded says why', async ({ page, shopApi, repairCase }) => {
  await finishRepair(shopApi, repairCase.submission.id);
  await openCase(page);
  await page.route('**/summary?*', (route) => route.abort());

  await getButton(page, 'Share the summary (PDF)').click();

  await expect(page.getByRole('alert')).toContainText('We could not reach the server.');
});
