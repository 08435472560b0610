import {
  acceptSubmission,
  advanceClock,
  bookCase,
  createAcceptedCase,
  createDriver,
  createGuestCase,
  declineSubmission,
  enableAirplaneMode,
  expect,
  getButton,
  getDamageCards,
  getField,
  getGroup,
  getHeading,
  getQuoteCards,
  getRadio,
  getText,
  openCase,
  openResults,
  pickPhotos,
  signIn,
  test,
} from './harness';

const SHOP_NAME = 'Carrosserie des Canuts';

async function createBookedCase(createApi, shopApi) {
  const driver = await createDriver(createApi());
  const api = createApi({ token: driver.token });
  return { driver, booking: await bookCase(api, await createAcceptedCase(api, shopApi)) };
}

function getHoursUntil(instant: string) {
  return (Date.parse(instant) - Date.now()) / 3_600_000;
}

test('a price that changed is shown before the request is sent', async ({ page, server }) => {
  await openResults(page);
  await getRadio(page, 'Cheapest').click();
  await getQuoteCards(page).filter({ hasText: SHOP_NAME }).click();
  await server.query(
    'UPDATE repairers SET body_rate_cents = body_rate_cents + 1000 WHERE business_name = $1',
    [SHOP_NAME],
  );

  await getButton(page, 'Request this repairer').click();

  const notice = await getText(page, /estimate is now €\d+/).innerText();
  const newPrice = /€\d+/.exec(notice)?.[0] ?? '';
  await expect(getText(getGroup(page, 'Your estimate'), newPrice)).toBeVisible();
  await getButton(page, 'Request this repairer').click();
  await expect(getGroup(page, 'Status')).toContainText(`${SHOP_NAME} · ${newPrice}`);
});

test('a guest who left an email is told of the reply', async ({
  page,
  createApi,
  shopApi,
  inbox,
}) => {
  const { submission } = await createGuestCase(page, createApi);
  await openCase(page);
  await getField(page, 'Email (optional)').fill(' Guest@Example.com ');
  await getButton(page, 'Email me the reply').click();
  await expect(getText(page, /We will email the reply to guest@example\.com/)).toBeVisible();

  await acceptSubmission(shopApi, submission.id);

  expect((await inbox.waitForMessage('guest@example.com')).text).toContain('Galbe');
});

test('a withdrawn request goes to another repairer', async ({ page, createApi }) => {
  await createGuestCase(page, createApi);
  await openCase(page);

  await getButton(page, 'Choose another repairer').click();
  await getButton(page, 'Withdraw the request').click();
  await getQuoteCards(page).filter({ hasNotText: SHOP_NAME }).first().click();
  await getButton(page, 'Request this repairer').click();

  await expect(getGroup(page, 'Timeline')).toContainText(
    /Request sent.*You withdrew the request.*Request sent/,
  );
  await expect(getGroup(page, 'Status')).not.toContainText(SHOP_NAME);
});

test('the repairer’s proposal is applied to the damage', async ({ page, createApi, shopApi }) => {
  const { request, submission } = await createGuestCase(page, createApi);
  await declineSubmission(shopApi, submission.id, {
    reason: 'damage_underestimated',
    proposals: request.items.map(({ id }) => ({ itemId: id, damageType: 'dent', severity: 3 })),
  });
  await openCase(page);

  await getButton(page, 'Apply and see new prices').click();

  // Until Results opens, the only quote card is the case's next quote.
  await getRadio(page, 'Cheapest').waitFor();
  await getQuoteCards(page).first().click();
  await getButton(page, 'Request this repairer').click();
  await expect(getGroup(page, 'Status')).toContainText('Awaiting repairer');
  await expect(getGroup(page, 'Left door')).toContainText('Dent · Severe');
});

test('a declined request is sent again with one more photo', async ({
  page,
  createApi,
  shopApi,
}) => {
  const { reference, submission } = await createGuestCase(page, createApi);
  await declineSubmission(shopApi, submission.id, {
    reason: 'photos_unusable',
  });
  await openCase(page);

  await getButton(page, 'Edit damages and photos').click();
  await pickPhotos(getButton(getDamageCards(page), 'Gallery'), ['dent']);
  await expect(page.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(2);
  await getButton(page, 'Analyse').click();
  await getButton(page, 'See prices').click();
  await getQuoteCards(page).first().click();
  await getButton(page, 'Request this repairer').click();

  await expect(getHeading(page, `Case ${reference}`)).toBeVisible();
  await expect(getButton(page, /^Enlarge photo/)).toHaveCount(2);
});

test('an unchanged edit of a declined request leads to prices', async ({
  page,
  createApi,
  shopApi,
}) => {
  const { submission } = await createGuestCase(page, createApi);
  await declineSubmission(shopApi, submission.id);
  await openCase(page);

  await getButton(page, 'Edit damages and photos').click();
  await getButton(page, 'Analyse').click();
  await getButton(page, 'See prices').click();

  await getQuoteCards(page).first().click();
  await getButton(page, 'Request this repairer').click();
  await expect(getGroup(page, 'Timeline')).toContainText(/Request declined.*Request sent/);
});

test('a guest’s request expires after seven days', async ({ page, createApi, server }) => {
  await createGuestCase(page, createApi);

  await advanceClock(server, 7 * 24 + 1);

  await openCase(page);
  await expect(getHeading(page, 'This request has expired')).toBeVisible();
});

test('a case is readable offline after a restart', async ({ page, createApi }) => {
  await createGuestCase(page, createApi);
  await openCase(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('responseDeadline');

  await enableAirplaneMode(page);
  await openCase(page);

  await expect(getGroup(page, 'Timeline')).toContainText('Request sent');
  await expect(getText(page, /You are offline\.\sLast updated/)).toBeVisible();
  await expect(getButton(page, 'Cancel request')).toBeDisabled();
});

test('a cancelled booking shows in My cases', async ({ page, createApi, shopApi }) => {
  const { driver } = await createBookedCase(createApi, shopApi);
  await signIn(page, driver);
  await openCase(page);

  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Yes, cancel the booking').click();
  await expect(getHeading(page, 'This case was cancelled')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Left door/)).toContainText('Cancelled');
});

test('inside 24 hours, cancelling is disabled', async ({ page, createApi, shopApi, server }) => {
  const { driver, booking } = await createBookedCase(createApi, shopApi);
  await advanceClock(server, getHoursUntil(booking.slotStart) - 23);
  await signIn(page, driver);

  await openCase(page);

  await expect(getButton(page, 'Cancel booking')).toBeDisabled();
  await expect(getButton(page, 'Call the shop')).toBeEnabled();
});

test('the driver closes a case that the shop left open', async ({
  page,
  createApi,
  shopApi,
  server,
}) => {
  const { driver, booking } = await createBookedCase(createApi, shopApi);
  await advanceClock(server, getHoursUntil(booking.slotEnd) + 49);
  await signIn(page, driver);
  await openCase(page);

  await getButton(page, 'The repair was done').click();
  await getButton(page, 'Close the case').click();

  await expect(getGroup(page, 'How was the repair?')).toBeVisible();
});
