import {
  addDamage,
  analyseDamage,
  expect,
  getAnalysisCards,
  getButton,
  getHeading,
  getQuoteCards,
  getRadio,
  getText,
  POSTCODES,
  showPrices,
  startEstimate,
  test,
} from './harness';

test('a correction changes the price', async ({ page }) => {
  const card = await analyseDamage(page, 'dent');
  await showPrices(page, POSTCODES.mende);
  // (2.8 h × €55 + 2.2 h × €90) × 1.2
  await expect(getQuoteCards(page)).toContainText('€422');

  await getButton(page, 'Back').click();
  await getRadio(card, 'Light').click();
  await expect(getText(card, 'Changed by you. We found: dent, moderate.')).toBeVisible();
  await getButton(page, 'See prices').click();

  // 1.3 h × €55 × 1.2
  await expect(getQuoteCards(page)).toContainText('€86');
});

test('a correction keeps the low-confidence mark', async ({ page }) => {
  const card = await analyseDamage(page, 'lowConfidence');
  await expect(getText(card, 'To be checked by repairer')).toBeVisible();
  await expect(getRadio(card, 'Moderate')).toBeChecked();

  await getRadio(card, 'Severe').click();

  await expect(getText(card, /^Changed by you/)).toBeVisible();
  await expect(getText(card, 'To be checked by repairer')).toBeVisible();
});

test('a refused photo keeps the others', async ({ page }) => {
  await startEstimate(page);
  const card = await addDamage(page, 'left door', ['dent', 'notVehicle']);
  await getButton(page, 'Analyse').click();

  await expect(getText(card, 'No car damage found, retake')).toBeVisible();
  await expect(getText(card, 'Not used')).toHaveCount(1);

  await getButton(page, 'Analyse').click();

  await expect(getHeading(getAnalysisCards(page), 'Dent')).toBeVisible();
  await expect(getAnalysisCards(page).locator('img')).toHaveCount(1);
});

test('the driver describes a damage that the analysis failed on', async ({ page }) => {
  const card = await analyseDamage(page, 'classifierError');
  await expect(getHeading(card, 'No result')).toBeVisible();
  await expect(getButton(page, 'See prices')).toBeDisabled();

  await getButton(card, 'Describe the damage').click();
  await getRadio(page, /^Scratch/).click();

  await expect(getHeading(card, 'Scratch')).toBeVisible();
  await showPrices(page);
  await expect(getQuoteCards(page)).toHaveCount(3);
});
