import { screen } from '@testing-library/react-native';
import { createShopCase, updateShopCase } from '../../../../dev/fake-api/resources/shop-cases';
import { openShopCase } from '../../../../dev/testing/shop-flow';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const ACCEPT = 'POST /submissions/{submissionId}/accept';
const PRICE = 'Price incl. tax (€)';
const REASON = 'Reason for the new price';
const REPAIR_DAYS = 'Working days for the repair';
const LIMIT_MESSAGE = 'The limit is ±30% of the estimate: from €336 to €624.';

async function openAcceptance(shopCase = createShopCase()) {
  const app = await openShopCase(shopCase);
  await pressButton('Accept');
  return app;
}

async function acceptAtPrice(text) {
  await fillField(PRICE, text);
  await fillField(REASON, 'The sill is bent too.');
  await pressButton(/^Accept at/);
}

test('accepting the estimate sends the repair days and no adjustment', async () => {
  const { api } = await openAcceptance();

  await pressButton('One day more');
  await pressButton('Accept at €480');

  expect(api.listCalls(ACCEPT).map(({ body }) => body)).toEqual([{ repairDays: 2 }]);
});

test('an accepted request leaves the inbox', async () => {
  await openAcceptance();
  await pressButton('Accept at €480');
  await screen.findByRole('heading', { name: 'Awaiting a slot' });

  await pressButton('Back');

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

test.each([
  ['520,50', 52050],
  ['520.5', 52050],
  [' 520 € ', 52000],
  ['336', 33600],
  ['624', 62400],
])('the price "%s" is sent as %i cents', async (text, expectedCents) => {
  const { api } = await openAcceptance();

  await acceptAtPrice(text);

  expect(api.listCalls(ACCEPT)[0].body).toEqual({
    repairDays: 1,
    adjustedTotalCents: expectedCents,
    adjustmentReason: 'The sill is bent too.',
  });
});

test.each(['335', '624,01', '672'])('the price "%s" is refused with the limit', async (text) => {
  const { api } = await openAcceptance();

  await acceptAtPrice(text);

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(api.listCalls(ACCEPT)).toEqual([]);
});

test('a malformed price gets an example', async () => {
  await openAcceptance();
  await fillField(PRICE, '62,5,0');

  await pressButton('Accept');

  expect(screen.getByText(/^Enter an amount in euros/)).toBeOnTheScreen();
});

test('the scale follows the typed price', async () => {
  await openAcceptance();

  await fillField(PRICE, '528');

  expect(screen.getByRole('img', { name: '€528, in a range from €336 to €624' })).toBeOnTheScreen();
  expect(screen.getByText('+€48 (10%) on the estimate of €480')).toBeOnTheScreen();
});

test('a step stops at the limit', async () => {
  await openAcceptance();
  await fillField(PRICE, '620');

  await pressButton('Raise the price by €10');

  expect(screen.getByLabelText(PRICE)).toHaveDisplayValue('624');
});

test('a changed price needs a reason', async () => {
  await openAcceptance();
  await pressButton('Lower the price by €10');
  await fillField(REASON, '   ');

  await pressButton('Accept at €470');

  expect(screen.getByText('Tell the driver why.')).toBeOnTheScreen();
});

test('returning to the estimate drops the typed reason', async () => {
  const { api } = await openAcceptance();
  await fillField(PRICE, '500');
  await fillField(REASON, 'The sill is bent too.');

  await pressButton('Back to €480');
  await pressButton('Accept at €480');

  expect(api.listCalls(ACCEPT)[0].body).toEqual({ repairDays: 1 });
});

test.each(['', '0', '31', '1,5'])('"%s" repair days are refused', async (text) => {
  await openAcceptance();
  await fillField(REPAIR_DAYS, text);

  await pressButton('Accept at €480');

  expect(screen.getByText('Enter a whole number of days, from 1 to 30.')).toBeOnTheScreen();
});

test('the server’s refusal of a price shows beside the field', async () => {
  const { api } = await openAcceptance();
  api.faults.add({
    operation: ACCEPT,
    result: {
      status: 422,
      code: 'adjustment_out_of_range',
      fields: [{ field: 'adjustedTotalCents', code: 'out_of_range' }],
    },
  });

  await acceptAtPrice('600');

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('a retry after a failure repeats the typed values and the idempotency key', async () => {
  const { api } = await openAcceptance();
  api.faults.add({ operation: ACCEPT, result: { status: 500, code: 'internal' }, count: 1 });
  await acceptAtPrice('600');
  await screen.findByText(/^Something went wrong on our side/);

  await pressButton('Accept at €600');

  const [first, second] = api.listCalls(ACCEPT);
  expect(second.body).toEqual(first.body);
  expect(second.headers.get('Idempotency-Key')).toBe(first.headers.get('Idempotency-Key'));
});

test('a reply after the deadline says that the time has passed', async () => {
  const shopCase = createShopCase();
  const { api } = await openAcceptance(shopCase);
  await screen.findByLabelText(PRICE);
  updateShopCase(api.database, shopCase.submission.id, {
    status: 'declined',
    decline: { reason: 'timeout', text: '', proposals: [] },
  });

  await pressButton('Accept at €480');

  expect(await screen.findByText('This case has changed')).toBeOnTheScreen();
  expect(screen.getByText(/^The 48 hours to reply have passed/)).toBeOnTheScreen();
});

test('accepting is disabled offline', async () => {
  const app = await openAcceptance();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Accept at €480' })).toBeDisabled();
});

test('accepting at a new price returns to the case, which shows that price', async () => {
  await openAcceptance();

  await acceptAtPrice('520');

  expect(await screen.findByRole('heading', { name: 'Awaiting a slot' })).toBeOnTheScreen();
  expect(screen.getByText('€520')).toBeOnTheScreen();
});

test.each(['One day more', 'Raise the price by €10'])(
  'going back after "%s" asks first',
  async (label) => {
    await openAcceptance();
    await pressButton(label);

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Leave this form?' })).toBeOnTheScreen();
  },
);

test('going back from an unchanged form does not ask', async () => {
  await openAcceptance();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Awaiting your reply' })).toBeOnTheScreen();
  expect(screen.queryByText('Leave this form?')).not.toBeOnTheScreen();
});
