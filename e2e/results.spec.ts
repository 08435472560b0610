import {
  analyseDamage,
  expect,
  getButton,
  getCheckbox,
  getGroup,
  getHeading,
  getQuoteCards,
  getText,
  openResults,
  POSTCODES,
  test,
} from './harness';

test('the GPS position finds the closest repairers', async ({ openDevice }) => {
  const page = await openDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: 43.2755, longitude: 5.3905 },
  });
  await analyseDamage(page);
  await getButton(page, 'See prices').click();
  await getButton(page, 'Use my position').click();

  await expect(getHeading(page, /^3 estimates near 130\d\d$/)).toBeVisible();
  await expect(getQuoteCards(page).first()).toContainText('Carrosserie du Prado');
});

test('a filter keeps the repairers that offer its service', async ({ page }) => {
  await openResults(page, POSTCODES.lyon);

  await getButton(page, 'Filters').click();
  await getCheckbox(page, /Open on Saturday or Sunday/).click();
  await getButton(page, 'Show results').click();

  await expect(getQuoteCards(page)).toHaveText([/Garage des Gratte-Ciel/, /Atelier Gerland/]);
});

test('filters that match nobody can be cleared', async ({ page }) => {
  await openResults(page, POSTCODES.lyon);
  await getCheckbox(page, 'Weekend').click();
  await getCheckbox(page, 'Paintless dent repair').click();
  await expect(getText(page, 'No repairer found')).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expect(getQuoteCards(page)).toHaveCount(3);
});

test('with no repairer within 60 km, another postcode is offered', async ({ page }) => {
  await openResults(page, POSTCODES.brest);
  await expect(getText(page, /^No approved shop within 30 km of Brest/)).toBeVisible();

  await getButton(page, 'Widen to 60 km').click();
  await expect(getText(page, /^No approved shop within 60 km of Brest/)).toBeVisible();
  await getButton(page, 'Try another postcode').click();

  await expect(getHeading(page, 'Where is the car?')).toBeVisible();
});

test('a quote opens with its itemised lines', async ({ page }) => {
  await openResults(page, POSTCODES.mende);

  await getQuoteCards(page).click();

  const estimate = getGroup(page, 'Your estimate');
  await expect(estimate).toContainText(/Bodywork · 2\.8\sh × €55\s*€154\.00/);
  await expect(estimate).toContainText(/Paint · 2\.2\sh × €90\s*€198\.00/);
  await expect(estimate).toContainText(/Total incl\. tax\s*€422\.00/);
});
