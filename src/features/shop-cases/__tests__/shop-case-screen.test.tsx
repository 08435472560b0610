import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ASSESSMENT } from '../../../../dev/fake-api/resources/requests';
import {
  createBookedShopCase,
  createShopCase,
  SUBMITTED_ITEM,
} from '../../../../dev/fake-api/resources/shop-cases';
import { openShopCase } from '../../../../dev/testing/shop-flow';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const SLOT_START = '2027-06-15T07:00:00Z';

async function findItemCard(changes) {
  const items = [{ ...SUBMITTED_ITEM, assessment: { ...ASSESSMENT, ...changes } }];
  await openShopCase({ ...createShopCase(), items });
  return screen.findByLabelText('Damage 1');
}

test('an item shows its damage, hours, parts and note', async () => {
  expect(await findItemCard({})).toHaveTextContent(
    /Detected on the photosDent · Moderate2\.5 h bodywork2 h paintMouldings.*A trolley hit it/,
  );
});

test('a corrected item shows both the correction and the detection', async () => {
  const card = await findItemCard({ corrected: true, damageType: 'scratch', severity: 1 });

  expect(card).toHaveTextContent(
    /Corrected by the driverScratch · LightDetected on the photosDent · Moderate/,
  );
});

test('an item that the driver described is marked to be checked', async () => {
  const card = await findItemCard({ aiType: undefined, aiSeverity: undefined, needsCheck: true });

  expect(card).toHaveTextContent(/To be checked by repairerDescribed by the driver/);
});

test('an adjusted price shows with its reason under the estimate', async () => {
  const terms = { agreedTotalCents: 52000, adjustmentReason: 'Bent sill', repairDays: 3 };
  await openShopCase(createShopCase({ status: 'accepted', ...terms }));

  expect(await screen.findByLabelText('Estimate')).toHaveTextContent(
    /Total incl\. tax€480\.00Agreed price€520\.00“Bent sill”Repair time3 working days/,
  );
});

test.each([
  ['the case', undefined],
  ['the acceptance', 'Accept'],
])('%s shows the vehicle, its class and the deadline', async (_screenName, action) => {
  const details = {
    vehicleMake: 'Peugeot',
    vehicleModel: '3008',
    vehicleClass: 'suv',
    completionDeadline: '2027-01-29',
  };
  await openShopCase({ ...createShopCase(), details });

  await (action && pressButton(action));

  expect(await screen.findByLabelText('Vehicle and deadline')).toHaveTextContent(
    /Peugeot 3008.*SUV.*Needed back byFri 29 Jan/,
  );
});

test.each([
  ['2027-06-14', true],
  ['2027-06-15', false],
])('for a car ready on 15 June, deadline %s warns: %s', async (completionDeadline, isExpected) => {
  await openShopCase({ ...createBookedShopCase(SLOT_START), details: { completionDeadline } });
  await screen.findByText('Needed back by');

  expect(screen.queryByText(/after the driver’s deadline/) !== null).toBe(isExpected);
});

test('an acceptance can be withdrawn', async () => {
  await openShopCase(createShopCase({ status: 'accepted' }));

  await pressButton('Withdraw acceptance');

  expect(await screen.findByRole('radio', { name: 'The workshop is full' })).toBeOnTheScreen();
});

test.each([
  ['declined', 'You declined this request.'],
  ['withdrawn', 'The driver withdrew the request.'],
  ['expired', 'The request expired before the driver booked.'],
  ['cancelled', 'The case was cancelled.'],
  ['completed', 'The repair is finished.'],
] as const)('a case that is %s says so', async (status, expectedText) => {
  await openShopCase(createShopCase({ status }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a completed case shows its review', async () => {
  const review = { id: 'review', stars: 5, text: 'Like new.', createdAt: SLOT_START };
  await openShopCase({ ...createBookedShopCase(SLOT_START, 'completed'), review });

  expect(await screen.findByText('Like new.')).toBeOnTheScreen();
});

test('a booking shows the customer, the vehicle and the slot in Paris time', async () => {
  await openShopCase(createBookedShopCase(SLOT_START));

  expect(await screen.findByLabelText('Customer')).toHaveTextContent(
    /Camille Martin.*Renault Clio \(2019\).*AB-123-CD.*Tue 15 Jun, 09:00/,
  );
});

test.each([
  ['Call', 'tel:+33612345678'],
  ['Email', 'mailto:camille@example.com?subject=Your%20repair%20G-4F7K2M'],
])('"%s" opens %s', async (label, expectedUrl) => {
  await openShopCase(createBookedShopCase(SLOT_START));

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a phone that cannot call says so', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for scheme tel'));
  await openShopCase(createBookedShopCase(SLOT_START));

  await pressButton('Call');

  expect(await screen.findByText(/^This phone cannot open that/)).toBeOnTheScreen();
});

test('the header opens the thread', async () => {
  await openShopCase(createShopCase());

  await pressButton('Open the conversation');

  expect(await screen.findByRole('heading', { name: 'Driver in Lyon' })).toBeOnTheScreen();
});

test('only the server’s actions are offered', async () => {
  await openShopCase({ ...createBookedShopCase(SLOT_START), actions: ['release'] });

  expect(await screen.findByRole('button', { name: 'Release the slot' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Vehicle received|did not come/ })).toBeNull();
});

test.each([
  ['booked', 'Vehicle received', 'Yes, it is here', 'In repair'],
  ['booked', 'Driver did not come', 'Record the no-show', 'Cancelled'],
  ['in_repair', 'Repair finished', 'Finish at €480', 'Completed'],
] as const)('from %s, "%s" applies once confirmed', async (status, action, confirm, heading) => {
  await openShopCase(createBookedShopCase(SLOT_START, status));

  await pressButton(action);
  await pressButton(confirm);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('releasing a slot needs a reason', async () => {
  await openShopCase(createBookedShopCase(SLOT_START));
  await pressButton('Release the slot');

  await pressButton('Yes, release it');

  expect(screen.getByText('Tell the driver why.')).toBeOnTheScreen();
});

test('cancelling a repair sends its reason', async () => {
  const { api } = await openShopCase(createBookedShopCase(SLOT_START, 'in_repair'));
  await pressButton('Cancel the repair');
  await fillField('Reason', 'The chassis is bent.');

  await pressButton('Yes, cancel it');

  const [call] = api.listCalls('POST /submissions/{submissionId}/cancel');
  expect(call.body).toEqual({ reason: 'The chassis is bent.' });
});

test('the actions are disabled offline', async () => {
  const app = await openShopCase(createShopCase());
  await screen.findByRole('button', { name: 'Accept' });

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});
