import {
  advanceClock,
  expect,
  fillSignUp,
  fillVehicle,
  getButton,
  getField,
  getGroup,
  getHeading,
  getQuoteCards,
  getRadio,
  getText,
  openCase,
  openResults,
  SHOP_LOGIN,
  signIn,
  test,
} from './harness';

const SHOP_NAME = 'Carrosserie des Canuts';
const DRIVER_EMAIL = 'ines.roux@example.com';
const REVIEW_TEXT = 'The door looks new, and it was ready on time.';

test('a repair runs from the request to the review', async ({
  page,
  openDevice,
  server,
  inbox,
}) => {
  test.slow();
  const shopPage = await openDevice();
  const status = getGroup(page, 'Status');

  await test.step('a guest requests a repairer', async () => {
    await openResults(page);
    await getRadio(page, 'Cheapest').click();
    await getQuoteCards(page).filter({ hasText: SHOP_NAME }).click();
    await getButton(page, 'Request this repairer').click();

    await expect(status).toContainText('Awaiting repairer');
    await inbox.waitForMessage(SHOP_LOGIN.email);
  });

  await test.step('the repairer accepts at a higher price', async () => {
    await signIn(shopPage, SHOP_LOGIN);
    await getButton(shopPage, /Left door/).click();
    await getButton(shopPage, 'Accept').click();
    await getField(shopPage, 'Price incl. tax (€)').fill('550');
    await getField(shopPage, 'Reason for the new price').fill('The sill is bent too.');
    await getButton(shopPage, 'Accept at €550').click();

    await expect(getText(shopPage, /You have accepted/)).toBeVisible();
  });

  await test.step('the driver sees the new price, books a slot and opens an account', async () => {
    await openCase(page);
    await expect(getGroup(page, 'The shop changed the price')).toContainText(
      /€550.*The sill is bent too/,
    );
    await getButton(page, 'Choose a slot').click();
    await getRadio(page, /^\d\d:\d\d/)
      .first()
      .click();
    await getButton(page, 'Continue').click();
    await fillSignUp(page, DRIVER_EMAIL);
    await fillVehicle(page, 'gh 456 jk');
    await getButton(page, 'Confirm booking').click();

    await expect(status).toContainText(/Booked.*€550/);
  });

  await test.step('both get an email with a calendar attachment', async () => {
    const listInvitedRecipients = () =>
      inbox.messages
        .filter(({ attachments }) =>
          attachments.some((file) => file.contentType === 'text/calendar'),
        )
        .flatMap(({ recipients }) => recipients)
        .sort();

    await expect.poll(listInvitedRecipients).toEqual([DRIVER_EMAIL, SHOP_LOGIN.email].sort());
  });

  await test.step('the repairer receives the car and finishes the repair', async () => {
    await advanceClock(server, 7 * 24);
    await shopPage.reload();
    await shopPage.getByRole('tab', { name: /Jobs/ }).click();
    await getButton(shopPage, /Inès Roux/).click();
    await expect(getGroup(shopPage, 'Customer')).toContainText('GH-456-JK');
    await getButton(shopPage, 'Vehicle received').click();
    await getButton(shopPage, 'Yes, it is here').click();
    await getButton(shopPage, 'Repair finished').click();
    await getButton(shopPage, 'Finish at €550').click();

    await inbox.waitForMessage(DRIVER_EMAIL, /ready/i);
  });

  await test.step('the driver reviews the repair', async () => {
    await openCase(page);
    await expect(getHeading(page, 'Repair finished')).toBeVisible();
    await getRadio(page, '5 out of 5').click();
    await getField(page, 'Your comment (optional)').fill(REVIEW_TEXT);
    await getButton(page, 'Publish my review').click();

    await expect(getHeading(page, 'Your review')).toBeVisible();
  });

  await test.step('another driver reads the review on Repairer detail', async () => {
    const otherPage = await openDevice();
    await openResults(otherPage);
    await getRadio(otherPage, 'Cheapest').click();
    await getQuoteCards(otherPage).filter({ hasText: SHOP_NAME }).click();

    await expect(getText(otherPage, REVIEW_TEXT)).toBeVisible();
    await expect(getText(otherPage, 'Inès R.')).toBeVisible();
  });
});
