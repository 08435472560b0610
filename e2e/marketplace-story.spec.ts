import {
  APPLICANT_LOGIN,
  APPLICANT_SHOP,
  approveShop,
  completeShopDetails,
  createCurator,
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  getQuoteCards,
  getText,
  openResults,
  openShopFile,
  signIn,
  startOnboarding,
  submitApplication,
  test,
} from './harness';

test.use({ serverFlags: ['-empty'] });

test('an empty installation becomes a marketplace through the app alone', async ({
  page: shopPhone,
  server,
  inbox,
  openDevice,
}) => {
  test.slow();
  expect(await server.query('SELECT id FROM users UNION ALL SELECT id FROM repairers')).toEqual([]);
  const curatorLogin = await test.step('the operator creates a curator', () =>
    createCurator(server));

  await test.step('a shop signs up', async () => {
    await startOnboarding(shopPhone);
    await completeShopDetails(shopPhone);
    await submitApplication(shopPhone);
    await expect(getHeading(shopPhone, 'We are reviewing your shop')).toBeVisible();
  });

  await test.step('the curator approves it', async () => {
    const curatorPhone = await openDevice();
    await signIn(curatorPhone, curatorLogin);
    await openShopFile(curatorPhone, APPLICANT_SHOP.businessName);
    await approveShop(curatorPhone);
    await inbox.waitForMessage(APPLICANT_LOGIN.email);
  });

  await test.step('the shop publishes a calendar', async () => {
    // No reload: the status arrives with the next poll.
    await expect(getHeading(shopPhone, 'Your shop is approved')).toBeVisible({ timeout: 45_000 });
    await getButton(shopPhone, 'Set my opening hours').click();
    await getButton(shopPhone, 'Use these hours').click();
    await getButton(shopPhone, 'Save').click();
    await expect(getButton(shopPhone, 'Edit weekly hours')).toBeVisible();
    await getButton(shopPhone, 'Back').click();
    await expect(getText(shopPhone, 'Hours, days off and slots')).toBeVisible();
  });

  await test.step('the shop publishes an offer', async () => {
    await getButton(shopPhone, /^Offers/).click();
    await getButton(shopPhone, 'New offer').click();
    await getField(shopPhone, 'Title').fill('Opening offer');
    await getField(shopPhone, 'Discount').fill('10');
    await getButton(shopPhone, 'Publish the offer').click();
    await expect(getText(shopPhone, 'Running')).toBeVisible();
  });

  await test.step('a driver finds the shop with its offer', async () => {
    const driverPhone = await openDevice();
    await openResults(driverPhone, APPLICANT_SHOP.postcode);
    const card = getQuoteCards(driverPhone);
    await expect(card).toContainText(APPLICANT_SHOP.businessName);
    // A dented door costs €538.80 at the shop's rates, less 10%.
    await expect(card).toContainText('€485');
    await card.click();
    await expect(getText(getGroup(driverPhone, 'Your estimate'), 'Opening offer')).toBeVisible();
  });
});
