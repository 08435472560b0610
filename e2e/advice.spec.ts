import type { Page } from '@playwright/test';
import {
  CURATOR_LOGIN,
  enableAirplaneMode,
  expect,
  getButton,
  getCheckbox,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  POSTCODES,
  signIn,
  test,
} from './harness';

async function openAdvice(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Advice' }).click();
}

async function openForecast(page: Page): Promise<void> {
  await getButton(page, 'Weather').click();
  await getField(page, 'Postcode').fill(POSTCODES.lyon);
  await getButton(page, 'Show the forecast').click();
}

test('an article that was never opened is readable after an offline restart', async ({ page }) => {
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('bodyMarkdown')))
    .toBe(true);
  await enableAirplaneMode(page);
  await page.reload();

  await openAdvice(page);
  await getGroup(page, 'Accident report').getByRole('button').first().click();

  await expect(getText(page, /You are offline/)).toBeVisible();
  await expect(page.getByRole('link').first()).toBeVisible();
});

test('a published article reaches drivers, until it is deleted', async ({ page, openDevice }) => {
  await signIn(page, CURATOR_LOGIN);
  await page.getByRole('tab', { name: 'Articles' }).click();
  await getButton(page, 'New article').click();
  await getField(page, 'Title').fill('Washer fluid');
  await getField(page, 'Text').fill('## In winter\n\nUse an **antifreeze** mix.');
  await getCheckbox(page, /^Published/).click();
  await getRadio(page, 'Preview').click();
  await expect(getHeading(page, 'In winter')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, /^Washer fluid/).click();

  const driverPage = await openDevice();
  await openAdvice(driverPage);
  await getButton(driverPage, /^Washer fluid/).click();
  await expect(getText(driverPage, 'Use an antifreeze mix.')).toBeVisible();

  await getButton(page, 'Delete the article').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'New article')).toBeVisible();
  await driverPage.reload();
  await openAdvice(driverPage);
  await expect(getGroup(driverPage, 'Maintaining your car')).not.toContainText('Washer fluid');
});

test('a typed postcode gives a forecast, which Home then shows', async ({ page }) => {
  await openForecast(page);
  await expect(getHeading(page, 'Next days')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Weather: Lyon.*°$/)).toBeVisible();
});

test('without a stored forecast, the screen says so', async ({ page, server }) => {
  await server.query('DELETE FROM forecasts');

  await openForecast(page);

  await expect(getHeading(page, 'Forecast unavailable')).toBeVisible();
});
