import { expect, getButton, getRadio, getText, openResults, test } from './harness';

test.use({ serverFlags: ['-sample-cases'] });

test('a repairer with completed jobs shows its reply time and price adherence', async ({
  page,
}) => {
  await openResults(page);
  await getRadio(page, 'Cheapest').click();

  await getButton(page, /Carrosserie des Canuts/).click();

  await expect(getText(page, /^Replies in about \d+ (min|h)$/)).toBeVisible();
  await expect(getText(page, /cost no more than the Galbe estimate/)).toBeVisible();
});
