import { screen } from '@testing-library/react-native';
import {
  createBookedShopCase,
  updateShopCase,
} from '../../../../dev/fake-api/resources/shop-cases';
import { PENDING_CHANGE } from '../../../../dev/testing/case-fixtures';
import { openShopCase } from '../../../../dev/testing/shop-flow';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const AMOUNT = 'Extra amount incl. tax (€)';
const REQUEST = 'POST /submissions/{submissionId}/price-changes';

async function openForm() {
  const shopCase = createBookedShopCase('2027-01-11T07:00:00Z', 'in_repair');
  const app = await openShopCase(shopCase);
  await pressButton('Extra work found');
  return { ...app, submissionId: shopCase.submission.id };
}

async function fillForm(amount = '120') {
  const app = await openForm();
  await fillField(AMOUNT, amount);
  await fillField('What did you find?', ' The hinge is bent. ');
  await pressButton('Take photo');
  return app;
}

test.each(['120,50', '+ 120.5 €'])(
  '%s is sent in cents with the reason and the photo',
  async (amount) => {
    const { api } = await fillForm(amount);

    await pressButton('Ask the driver');

    await screen.findByText(/^Waiting for the driver’s answer/);
    expect(api.listCalls(REQUEST)[0].body).toEqual({
      amountCents: 12050,
      reason: 'The hinge is bent.',
      photoKeys: [expect.any(String)],
    });
  },
);

test('the new total follows the typed amount', async () => {
  await fillForm('120');

  expect(screen.getByText('€600')).toBeOnTheScreen();
});

test('an empty form names each missing part', async () => {
  await openForm();

  await pressButton('Ask the driver');

  expect(screen.getByText(/^Enter an amount in euros/)).toBeOnTheScreen();
  expect(screen.getByText('Tell the driver why.')).toBeOnTheScreen();
  expect(screen.getByText('Add a photo of what you found.')).toBeOnTheScreen();
});

test('adding a photo clears its error', async () => {
  await openForm();
  await pressButton('Ask the driver');

  await pressButton('Take photo');

  expect(screen.queryByText('Add a photo of what you found.')).toBeNull();
});

test('a request made meanwhile from another phone is explained', async () => {
  const { api, submissionId } = await fillForm();
  updateShopCase(api.database, submissionId, { priceChanges: [PENDING_CHANGE] });
  const result = { status: 409, code: 'price_change_pending' } as const;
  api.faults.add({ operation: REQUEST, result, count: 1 });

  await pressButton('Ask the driver');

  expect(await screen.findByText('This case has changed')).toBeOnTheScreen();
});

test('the copy of the photo is deleted after the request', async () => {
  const { platform } = await fillForm();
  expect(platform.photoFiles.files.size).toBe(1);

  await pressButton('Ask the driver');

  await screen.findByText('Awaiting an answer');
  expect(platform.photoFiles.files.size).toBe(0);
});
