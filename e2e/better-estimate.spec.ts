import {
  acceptSubmission,
  addDamage,
  analyseDamage,
  dropRequest,
  expect,
  getAnalysisCards,
  getButton,
  getDamageCards,
  getField,
  getGroup,
  getHeading,
  getQuoteCards,
  getRadio,
  getText,
  listSlots,
  openAccountGate,
  openCase,
  POSTCODES,
  showPrices,
  startEstimate,
  test,
} from './harness';

const DROP_BUMPER = 'Leave out Rear bumper · Scratch';

/** The only shop of Mende charges €55 an hour for bodywork and €90 for paint, with no markup. */
async function openQuoteOfTwoItems(page) {
  await startEstimate(page);
  await addDamage(page, 'left door', ['dent']);
  await addDamage(page, 'rear bumper', ['scratch']);
  await getButton(page, 'Analyse').click();
  await showPrices(page, POSTCODES.mende);
  await getQuoteCards(page).click();
}

test('the vehicle class scales the parts, also after another analysis', async ({ page }) => {
  const card = await analyseDamage(page);
  await getRadio(card, 'Severe').click();
  await getButton(page, /^Vehicle and deadline/).click();
  await getRadio(page, /^SUV/).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Analyse').click();
  await expect(getAnalysisCards(page)).toHaveCount(1);

  await showPrices(page, POSTCODES.mende);

  // (3 h × €55 + 2.2 h × €90 + €480 × 1.25) × 1.2
  await expect(getQuoteCards(page)).toContainText('€1,156');
});

test('the vehicle prefills the Account gate', async ({ page, shopApi }) => {
  await analyseDamage(page);
  await getButton(page, /^Vehicle and deadline/).click();
  await getField(page, 'Make').fill('Peugeot');
  await getField(page, 'Model').fill('3008');
  await showPrices(page);
  await getRadio(page, 'Cheapest').click();
  await getButton(page, /Carrosserie des Canuts/).click();
  const submitResponse = page.waitForResponse('**/api/requests/*/submit');
  await getButton(page, 'Request this repairer').click();
  const repairCase = await (await submitResponse).json();
  await acceptSubmission(shopApi, repairCase.submission.id);
  await openCase(page);

  await openAccountGate(page, (await listSlots(shopApi, repairCase)).at(-1).start);

  await expect(getField(page, 'Make')).toHaveValue('Peugeot');
  await expect(getField(page, 'Model')).toHaveValue('3008');
});

test('a dropped damage leaves the quote, the results and the draft', async ({ page }) => {
  await openQuoteOfTwoItems(page);
  await getButton(page, DROP_BUMPER).click();
  await expect(getText(page, /this estimate is €422 instead of €713/)).toBeVisible();

  await getButton(page, 'Leave it out').click();

  await expect(getGroup(page, 'Your estimate')).toContainText('Total incl. tax€422.00');
  await getButton(page, 'Back').click();
  await expect(getQuoteCards(page)).toContainText('€422');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getDamageCards(page)).toHaveCount(1);
});

test('a drop that fails is retried, and its quote can be requested', async ({ page }) => {
  await openQuoteOfTwoItems(page);
  await dropRequest(page, '/requests/*/quotes?repairerId=*');
  await getButton(page, DROP_BUMPER).click();
  await getButton(page, 'Leave it out').click();
  await expect(getText(page, /^We could not reach the server/)).toBeVisible();

  await getButton(page, 'Leave it out').click();
  await expect(getText(page, /Your estimate is now €422/)).toBeVisible();
  await getButton(page, 'Request this repairer').click();

  await expect(getHeading(page, /^Case /)).toBeVisible();
});
