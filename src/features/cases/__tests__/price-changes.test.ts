import { screen } from '@testing-library/react-native';
import { changeCase, IN_REPAIR_CASE, PENDING_CHANGE } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail, renderWithCase } from '../../../../dev/testing/case-flow';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const ANSWER = 'POST /price-changes/{priceChangeId}/answer';

const PENDING_CASE = changeCase(IN_REPAIR_CASE, {
  submission: { priceChanges: [PENDING_CHANGE] },
  event: { kind: 'price_change_requested', actor: 'repairer' },
  actions: ['answer_price_change'],
});

test('Home prompts the driver to answer', async () => {
  await renderWithCase(PENDING_CASE);

  expect(await screen.findByText('Review extra work')).toBeOnTheScreen();
});

test('a pending change shows its amount, reason and new total', async () => {
  await openCaseDetail(PENDING_CASE);

  expect(await screen.findByLabelText('The shop found extra work')).toHaveTextContent(
    /\+€120“The hinge is bent\.”Current price€480New total€600/,
  );
});

test('an approval raises the price', async () => {
  await openCaseDetail(PENDING_CASE);

  await pressButton('Approve +€120');

  expect(await screen.findByLabelText('Price history')).toHaveTextContent(
    /\+€120Approved.*Current price€600/,
  );
});

test('a confirmed refusal keeps the price', async () => {
  await openCaseDetail(PENDING_CASE);

  await pressButton('Refuse');
  await pressButton('Yes, refuse it');

  expect(await screen.findByLabelText('Price history')).toHaveTextContent(
    /\+€120Refused.*Current price€480/,
  );
});

test('a failed approval shows its cause and can be repeated', async () => {
  const { api } = await openCaseDetail(PENDING_CASE);
  api.faults.add({ operation: ANSWER, result: { status: 500, code: 'internal' }, count: 1 });

  await pressButton('Approve +€120');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve +€120' })).toBeEnabled();
});

test('an approval of a change withdrawn meanwhile says that the price stays', async () => {
  const { api } = await openCaseDetail(PENDING_CASE);
  await screen.findByLabelText('The shop found extra work');
  const submission = { priceChanges: [{ ...PENDING_CHANGE, status: 'withdrawn' }] };
  api.setResponse('GET /cases/{requestId}', changeCase(IN_REPAIR_CASE, { submission }));
  api.faults.add({ operation: ANSWER, result: { status: 409, code: 'invalid_transition' } });

  await pressButton('Approve +€120');

  expect(await screen.findByText(/^The shop withdrew .* stays at €480\.$/)).toBeOnTheScreen();
});

test('both answers are disabled offline', async () => {
  const app = await openCaseDetail(PENDING_CASE);

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve +€120' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Refuse' })).toBeDisabled();
});

test('the claim comparison uses the agreed price', async () => {
  const submission = { agreedTotalCents: 55000, maximumFinalTotalCents: 55000 };
  await openCaseDetail(changeCase(IN_REPAIR_CASE, { submission }));
  await pressButton(/Pay yourself or claim/);

  await fillField('Yearly premium', '700');
  await fillField('Bonus-malus coefficient', '0,80');

  expect(screen.getByText('Paying yourself costs €404 less than claiming.')).toBeOnTheScreen();
});
