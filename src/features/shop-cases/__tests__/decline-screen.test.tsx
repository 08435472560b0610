import { screen, userEvent, within } from '@testing-library/react-native';
import {
  createShopCase,
  SUBMITTED_ITEM,
  updateShopCase,
} from '../../../../dev/fake-api/resources/shop-cases';
import { openShopCase } from '../../../../dev/testing/shop-flow';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';

const DECLINE = 'POST /submissions/{submissionId}/decline';

async function openDecline(shopCase = createShopCase()) {
  const app = await openShopCase(shopCase);
  await pressButton('Decline');
  return app;
}

async function declineWithReason(label) {
  await pressControl('radio', label);
  await pressButton('Decline the request');
}

test.each([
  ['The workshop is full', 'no_capacity'],
  ['We do not do this work', 'out_of_scope'],
  ['The photos are not clear enough', 'photos_unusable'],
])('"%s" declines with the reason %s', async (label, reason) => {
  const { api } = await openDecline();

  await declineWithReason(label);

  expect(api.listCalls(DECLINE).map(({ body }) => body)).toEqual([{ reason }]);
});

test('declining needs a reason', async () => {
  await openDecline();

  await pressButton('Decline the request');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('another reason needs a text', async () => {
  await openDecline();

  await declineWithReason('Another reason');

  expect(screen.getByText('Tell the driver why.')).toBeOnTheScreen();
});

test('the text of another reason is sent trimmed', async () => {
  const { api } = await openDecline();
  await pressControl('radio', 'Another reason');
  await fillField('Reason', ' Our paint booth is down. ');

  await pressButton('Decline the request');

  expect(api.listCalls(DECLINE)[0].body).toEqual({
    reason: 'other',
    text: 'Our paint booth is down.',
  });
});

test('underestimated damage needs a changed item', async () => {
  await openDecline();

  await declineWithReason('The damage is underestimated');

  expect(screen.getByText(/^Change the type or the severity/)).toBeOnTheScreen();
});

test('choosing a different reason clears the error of the previous one', async () => {
  await openDecline();
  await declineWithReason('The damage is underestimated');

  await pressControl('radio', 'The workshop is full');

  expect(screen.queryByText(/^Change the type or the severity/)).not.toBeOnTheScreen();
});

test('only the changed items are proposed', async () => {
  const wing = { ...SUBMITTED_ITEM, id: 'wing-item', zone: 'wing' as const };
  const { api } = await openDecline({ ...createShopCase(), items: [SUBMITTED_ITEM, wing] });
  await pressControl('radio', 'The damage is underestimated');

  const wingCard = within(screen.getByLabelText('Damage 2'));
  await userEvent.press(wingCard.getByRole('radio', { name: 'Severe' }));
  await pressButton('Decline the request');

  expect(api.listCalls(DECLINE)[0].body.proposals).toEqual([
    { itemId: 'wing-item', damageType: 'dent', severity: 3 },
  ]);
});

test('a withdrawal by the driver is explained, and leads to the refreshed case', async () => {
  const shopCase = createShopCase();
  const { api } = await openDecline(shopCase);
  await pressControl('radio', 'The workshop is full');
  updateShopCase(api.database, shopCase.submission.id, { status: 'withdrawn' });

  await pressButton('Decline the request');
  await screen.findByText('The driver withdrew the request.');
  await pressButton('OK');

  expect(await screen.findByRole('heading', { name: 'Withdrawn' })).toBeOnTheScreen();
});

test('going back from a typed message asks first', async () => {
  await openDecline();
  await fillField('Message to the driver (optional)', 'Try us again in March.');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Leave this form?' })).toBeOnTheScreen();
});

test('going back from a chosen reason asks first', async () => {
  await openDecline();
  await pressControl('radio', 'The workshop is full');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Leave this form?' })).toBeOnTheScreen();
});
