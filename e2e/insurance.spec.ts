import {
  enableAirplaneMode,
  expect,
  getButton,
  getField,
  getGroup,
  getQuoteCards,
  openResults,
  test,
} from './harness';

test('a driver compares paying and claiming without a connection', async ({ page }) => {
  await openResults(page);
  await getQuoteCards(page).first().click();
  await getButton(page, /Pay yourself or claim/).click();
  await enableAirplaneMode(page);

  await getField(page, 'Yearly premium').fill('700');
  await getField(page, 'Bonus-malus coefficient').fill('0,80');

  await expect(getGroup(page, 'Claim')).toContainText('€954');
});
