import {
  addDamage,
  advanceClock,
  analyseDamage,
  bookCase,
  createAcceptedCase,
  createAnalysedRequest,
  createDriver,
  createGuestCase,
  createSubmittedCase,
  enableAirplaneMode,
  expect,
  fillAccountGate,
  finishRepair,
  getAnalysisCards,
  getButton,
  getCase,
  getDamageCards,
  getField,
  getGroup,
  getHeading,
  getQuoteCards,
  getRadio,
  getSlotTime,
  getText,
  listSlots,
  openCase,
  openGuestGate,
  openInboxCase,
  openResults,
  PHOTO_WIDTH,
  pickPhotos,
  POSTCODES,
  receiveVehicle,
  SHOP_LOGIN,
  showPrices,
  signIn,
  startEstimate,
  test,
  unwrapResponse,
} from './harness';

test('1. a guest gets two analysis cards for two glass items, with no sign-in', async ({
  page,
}) => {
  await startEstimate(page, 'Broken glass');
  await addDamage(page, 'windscreen', ['brokenGlass']);
  await addDamage(page, 'rear window', ['brokenGlass']);
  await getButton(page, 'Analyse').click();

  await expect(getAnalysisCards(page)).toHaveText([
    /Windscreen\s*Broken glass/,
    /Rear window\s*Broken glass/,
  ]);
  await expect(getButton(page, 'See prices')).toBeEnabled();
  await expect(getText(page, /sign in|password/i)).toHaveCount(0);
});

test('2. of seven photos on one item, the fourth is blocked with a message', async ({ page }) => {
  await startEstimate(page);
  const card = await addDamage(page, 'left door', ['dent', 'dent']);
  const photos = card.getByRole('img', { name: /^Photo \d$/ });
  const limitMessage = getText(card, /You can add up to 3 photos per damage/);
  await expect(photos).toHaveCount(2);
  await expect(limitMessage).toBeHidden();

  await pickPhotos(getButton(card, 'Gallery'), Array(5).fill('dent'));

  await expect(limitMessage).toBeVisible();
  await expect(photos).toHaveCount(3);
});

test('3. the cheapest sort lists ascending totals that match the formula', async ({ page }) => {
  // A moderate dent in a door, and a moderate crack in the windscreen with its two parts.
  const work = { bodyHours: 2.8, paintHours: 2.2, glassHours: 2, partEuros: 330 + 35 };
  // The approved Lyon shops of server/dev/seed that offer bodywork and glass, all within 10 km.
  const shops = [
    { name: 'Carrosserie des Canuts', body: 70, paint: 115, glass: 65, markup: 10, percentOff: 10 },
    { name: 'Atelier Gerland', body: 72, paint: 120, glass: 68, markup: 12, eurosOff: 50 },
    { name: 'Rhône Carrosserie', body: 78, paint: 122, glass: 72, markup: 12 },
    { name: 'Garage des Gratte-Ciel', body: 74, paint: 121, glass: 60, markup: 8 },
    { name: 'Carrosserie du Moulin à Vent', body: 66, paint: 108, glass: 62, markup: 6 },
  ];
  const expectedQuotes = shops
    .map(({ name, body, paint, glass, markup, percentOff = 0, eurosOff = 0 }) => {
      const labour = work.bodyHours * body + work.paintHours * paint + work.glassHours * glass;
      const subtotal = labour + work.partEuros * (1 + markup / 100);
      const discount = (subtotal * percentOff) / 100 + eurosOff;
      return { name, total: Math.round((subtotal - discount) * 1.2) };
    })
    .sort((first, second) => first.total - second.total)
    .slice(0, 3);

  await startEstimate(page);
  await addDamage(page, 'left door', ['dent']);
  await addDamage(page, 'windscreen', ['brokenGlass']);
  await getButton(page, 'Analyse').click();
  await showPrices(page, POSTCODES.lyon);
  await getRadio(page, 'Cheapest').click();

  // A card's first price is its total; the price before an offer follows it.
  await expect(getQuoteCards(page)).toHaveText(
    expectedQuotes.map(
      ({ name, total }) => new RegExp(`${name}[^€]*€${total.toLocaleString('en-GB')}(?!\\d)`),
    ),
  );
});

test('4. a single shop in range offers to widen the radius', async ({ page }) => {
  await openResults(page, POSTCODES.mende);

  await expect(getQuoteCards(page)).toHaveText([/Carrosserie du Gévaudan/]);
  await expect(getText(page, 'Few repairers near you')).toBeVisible();

  await getButton(page, 'Widen to 60 km').click();

  await expect(getQuoteCards(page)).toHaveText([/Carrosserie du Gévaudan/, /Garage de l’Allier/]);
  await expect(getText(page, 'Few repairers near you')).toBeHidden();
});

test('5. with location denied, a postcode is required before Results', async ({ page }) => {
  await analyseDamage(page);
  await getButton(page, 'See prices').click();
  await getButton(page, 'Use my position').click();
  await expect(getText(page, /Location access is off/)).toBeVisible();

  await getButton(page, 'Show prices').click();
  await expect(getText(page, 'Enter a postcode.')).toBeVisible();
  await expect(getQuoteCards(page)).toHaveCount(0);

  await getField(page, 'Postcode').fill(POSTCODES.lyon);
  await getButton(page, 'Show prices').click();
  await expect(getHeading(page, `3 estimates near ${POSTCODES.lyon}`)).toBeVisible();
});

test('6. a +40% adjustment is refused with the ±30% limit', async ({ page, createApi }) => {
  const api = createApi();
  const { request, submission } = await createSubmittedCase(api);
  const estimateEuros = submission.quote.totalCents / 100;
  const minimumEuros = Math.ceil((estimateEuros * 70) / 100);
  const maximumEuros = Math.floor((estimateEuros * 130) / 100);
  await openInboxCase(page);
  await getButton(page, 'Accept').click();
  await getField(page, 'Price incl. tax (€)').fill((estimateEuros * 1.4).toFixed(2));
  await getField(page, 'Reason for the new price').fill('The sill is bent too.');

  await getButton(page, /^Accept at/).click();

  await expect(page.getByRole('alert')).toHaveText(
    `The limit is ±30% of the estimate: from €${minimumEuros} to €${maximumEuros}.`,
  );
  expect((await getCase(api, request.id)).submission.status).toBe('awaiting');
});

test('7. a guest books through the Account gate, and both parties get an email', async ({
  page,
  createApi,
  shopApi,
  inbox,
}) => {
  const email = 'ines@example.com';
  await openGuestGate(page, createApi, shopApi);
  await fillAccountGate(page, email);

  await getButton(page, 'Confirm booking').click();

  await expect(getGroup(page, 'Status')).toContainText('Booked');
  for (const recipient of [email, SHOP_LOGIN.email]) {
    await expect
      .poll(() =>
        inbox.messages.filter(
          (message) =>
            message.recipients.includes(recipient) &&
            message.attachments.some(({ contentType }) => contentType === 'text/calendar'),
        ),
      )
      .toHaveLength(1);
  }
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Left door/)).toContainText('Booked');
});

test('8. of two devices that book the last place, one sees "Slot just taken"', async ({
  page,
  openDevice,
  createApi,
  shopApi,
}) => {
  const pages = [page, await openDevice()];
  const slot = await openGuestGate(pages[0], createApi, shopApi);
  await openGuestGate(pages[1], createApi, shopApi);
  for (let capacity = slot.remainingCapacity; capacity > 1; capacity--) {
    const api = createApi(await createDriver(createApi()));
    await bookCase(api, await createAcceptedCase(api, shopApi), slot.start);
  }
  await Promise.all(
    pages.map((device, index) => fillAccountGate(device, `driver${index}@example.com`)),
  );

  const statuses = await Promise.all(
    pages.map(async (device) => {
      const response = device.waitForResponse('**/api/bookings');
      await getButton(device, 'Confirm booking').click();
      return (await response).status();
    }),
  );

  expect(statuses.toSorted()).toEqual([201, 409]);
  await expect(getGroup(pages[statuses.indexOf(201)], 'Status')).toContainText('Booked');
  const refusedPage = pages[statuses.indexOf(409)];
  await expect(getText(refusedPage, 'Slot just taken')).toBeInViewport();
  await expect(refusedPage.getByRole('radio', { checked: true })).toBeVisible();
  await expect(getSlotTime(refusedPage, slot.start)).toBeHidden();
  await expect(getField(refusedPage, 'Number plate')).toHaveValue('ab 123 cd');
});

test('9. after 48 hours without a reply, the next quote is offered', async ({
  page,
  createApi,
  server,
}) => {
  const { submission } = await createGuestCase(page, createApi);
  const status = getGroup(page, 'Status');
  await advanceClock(server, 47.9);
  await openCase(page);
  await expect(status).toContainText('Awaiting repairer');

  await advanceClock(server, 0.2);
  await openCase(page);

  await expect(status).toContainText(/Declined\s*No reply within 48 hours/);
  await expect(getQuoteCards(page)).toHaveCount(1);
  await expect(getQuoteCards(page)).not.toContainText(submission.quote.repairer.businessName);
  await getButton(page, 'Request this repairer').click();
  await expect(status).toContainText('Awaiting repairer');
});

test('10. offline, Analyse is disabled and the draft survives a restart', async ({ page }) => {
  await startEstimate(page);
  const card = await addDamage(page, 'left door', ['dent', 'scratch']);
  await getField(card, 'Add a note (optional)').fill('Hit in a car park');

  await enableAirplaneMode(page);
  await expect(getButton(page, 'Analyse')).toBeDisabled();
  await expect(getText(page, /You are offline/)).toBeVisible();

  await page.reload();
  await getButton(page, /Left door.*2 photos/).click();

  await expect(getButton(page, 'Analyse')).toBeDisabled();
  await expect(getText(page, /You are offline/)).toBeVisible();
  await expect(getField(card, 'Add a note (optional)')).toHaveValue('Hit in a car park');
  const images = getDamageCards(page).locator('img');
  await expect(images).toHaveCount(2);
  for (const image of await images.all()) {
    await expect(image).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
  }
});

test('11. the chart of a repairer with 5 completed cases totals 5', async ({
  page,
  server,
  createApi,
  shopApi,
}) => {
  const submissionIds: string[] = [];
  let lastSlotStart = '';
  for (let index = 0; index < 5; index++) {
    const api = createApi(await createDriver(createApi()));
    const repairCase = await createAcceptedCase(api, shopApi);
    const [slot] = await listSlots(api, repairCase);
    lastSlotStart = (await bookCase(api, repairCase, slot.start)).slotStart;
    submissionIds.push(repairCase.submission.id);
  }
  await advanceClock(server, Math.ceil((Date.parse(lastSlotStart) - Date.now()) / 3_600_000));
  for (const submissionId of submissionIds) {
    await receiveVehicle(shopApi, submissionId);
    await finishRepair(shopApi, submissionId);
  }

  await signIn(page, SHOP_LOGIN);
  await page.getByRole('tab', { name: 'Dashboard' }).click();

  const chart = getGroup(page, 'Cases per month');
  await getRadio(chart, '12 months').click();
  await expect(getText(chart, '5 completed')).toBeVisible();
  const description = await chart.getByRole('img').getAttribute('aria-label');
  const caseCounts = [...description.matchAll(/: (\d+)/g)].map(([, count]) => Number(count));
  expect(caseCounts).toHaveLength(12);
  expect(caseCounts.reduce((sum, count) => sum + count)).toBe(5);
});

test('12. a pending repairer never appears in Results', async ({ page, server, createApi }) => {
  const pendingName = 'Garage Part-Dieu';
  const api = createApi();
  const request = await createAnalysedRequest(api, POSTCODES.lyon);
  async function listRepairerNames(sort: 'closest' | 'cheapest' | 'best_rated') {
    const { items } = await unwrapResponse(
      api.GET('/requests/{requestId}/quotes', {
        params: { path: { requestId: request.id }, query: { sort, radiusKm: 60 } },
      }),
    );
    return items.map((quote) => quote.repairer.businessName);
  }

  await openResults(page, POSTCODES.lyon);
  await getRadio(page, 'Cheapest').click();
  await expect(getQuoteCards(page).first()).toContainText('Carrosserie des Canuts');
  await expect(getText(page, pendingName)).toHaveCount(0);
  for (const sort of ['closest', 'cheapest', 'best_rated'] as const) {
    expect(await listRepairerNames(sort)).not.toContain(pendingName);
  }

  // Its status is the only reason: once approved, it is the cheapest.
  await server.query("UPDATE repairers SET status = 'approved' WHERE business_name = $1", [
    pendingName,
  ]);
  expect((await listRepairerNames('cheapest'))[0]).toBe(pendingName);
});
