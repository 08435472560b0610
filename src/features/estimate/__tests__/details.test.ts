import { screen } from '@testing-library/react-native';
import { chooseDeadline, openAnalysis } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';

const SET_DETAILS = 'PUT /requests/{requestId}/details';
const CARD_NAME = /^Vehicle and deadline/;

async function fillDetails() {
  const app = await renderApp();
  await openAnalysis();
  await chooseDeadline('15 January');
  await fillField('Make', ' Peugeot ');
  await fillField('Model', '3008');
  await pressControl('radio', /^SUV/);
  return app;
}

async function analyseAgain() {
  await pressButton('Back');
  await pressButton('Analyse');
}

test('the card starts collapsed', async () => {
  await renderApp();

  await openAnalysis();

  expect(await screen.findByRole('button', { name: CARD_NAME })).toBeCollapsed();
});

test('without details, the prices need no extra call', async () => {
  const { api } = await renderApp();
  await openAnalysis();

  await pressButton('See prices');

  expect(api.listCalls(SET_DETAILS)).toEqual([]);
});

test('a lease return suggests its return date', async () => {
  await renderApp();
  await pressButton('New estimate');
  await pressButton(/Lease return/);
  await pressButton('Add left door');
  await pressButton('Take photo');

  await pressButton('Analyse');

  expect(await screen.findByText(/Add your lease’s return date/)).toBeOnTheScreen();
});

test('the details are sent, trimmed, on the way to the prices', async () => {
  const { api } = await fillDetails();

  await pressButton('See prices');

  expect(api.listCalls(SET_DETAILS)[0].body).toEqual({
    vehicleMake: 'Peugeot',
    vehicleModel: '3008',
    vehicleClass: 'suv',
    completionDeadline: '2027-01-15',
  });
});

test('the details survive another analysis', async () => {
  await fillDetails();

  await analyseAgain();

  expect(await screen.findByText('Peugeot 3008 · SUV · Needed by 15 Jan')).toBeOnTheScreen();
});

test('a request that replaces a closed one receives the details', async () => {
  const { api } = await fillDetails();
  await pressButton('See prices');
  await pressButton('Back');
  const result = { status: 409, code: 'invalid_transition' };
  api.faults.add({ operation: 'POST /requests', result, count: 1 });
  await analyseAgain();

  await pressButton('See prices');

  const [first, second] = api.listCalls(SET_DETAILS);
  expect(second.params.requestId).not.toBe(first.params.requestId);
  expect(second.body).toEqual(first.body);
});

test('a removed date is removed from the request', async () => {
  const { api } = await fillDetails();
  await pressButton('See prices');
  await pressButton('Back');

  await pressButton('Remove the date');
  await pressButton('See prices');

  expect(api.listCalls(SET_DETAILS)[1].body).not.toHaveProperty('completionDeadline');
});

test('a deadline that has passed opens the card on its error', async () => {
  await fillDetails();
  jest.setSystemTime(new Date('2027-01-16T09:00:00Z'));

  await analyseAgain();

  expect(await screen.findByText(/^This date has passed/)).toBeOnTheScreen();
});

test('a failed save shows its error and keeps the details', async () => {
  const { api } = await fillDetails();
  api.faults.add({ operation: SET_DETAILS, result: { status: 500, code: 'internal' } });

  await pressButton('See prices');

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('3008');
});
