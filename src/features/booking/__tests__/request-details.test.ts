import { screen } from '@testing-library/react-native';
import { CLIO, createVehicleTable } from '../../../../dev/fake-api/resources/vehicles';
import { createSignedInEnvironment } from '../../../../dev/testing/account-flow';
import { ACCEPTED_CASE, changeCase } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { pressButton, pressControl } from '../../../../dev/testing/user-actions';

// The first free day is Wednesday 13 January, and the repair takes two days.
async function openSlotPicker(details, environment = createTestEnvironment()) {
  await openCaseDetail(changeCase(ACCEPTED_CASE, { request: { details } }), environment);
  await pressButton('Choose a slot');
  await screen.findByLabelText('Day');
}

async function openGate(details, environment?) {
  await openSlotPicker(details, environment);
  await pressControl('radio', /^08:30/);
  await pressButton('Continue');
}

async function createClioOwnerEnvironment() {
  const environment = await createSignedInEnvironment();
  environment.api.database.getTable(createVehicleTable).set(CLIO.id, CLIO);
  return environment;
}

test('a chosen slot shows when the car is likely ready', async () => {
  await openSlotPicker({});

  await pressControl('radio', '08:30');

  expect(screen.getByLabelText('Summary')).toHaveTextContent(/Likely readyFri 15 JanFree/);
});

test('only the days that finish after the deadline are marked', async () => {
  await openSlotPicker({ completionDeadline: '2027-01-15' });

  expect(screen.getByRole('radio', { name: /13 January, 3 free$/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /15 January, 3 free, Ready after/ })).toBeOnTheScreen();
});

test('a late day names the last drop-off that is in time', async () => {
  await openSlotPicker({ completionDeadline: '2027-01-15' });

  await pressControl('radio', /15 January/);

  expect(screen.getByText(/drop it off by Wed 13 Jan\.$/)).toBeOnTheScreen();
});

test('a deadline that no slot meets says so', async () => {
  await openSlotPicker({ completionDeadline: '2027-01-14' });

  expect(screen.getByText(/no free slot is early enough/)).toBeOnTheScreen();
});

test('a deadline that every slot meets says so', async () => {
  await openSlotPicker({ completionDeadline: '2027-03-01' });

  expect(screen.getByText(/^Every slot should have the car ready/)).toBeOnTheScreen();
});

test('a late slot reaches the Account gate with its mark', async () => {
  await openGate({ completionDeadline: '2027-01-14' });

  expect(screen.getByLabelText('Summary')).toHaveTextContent(/Ready after your deadline/);
});

test('the vehicle of the estimate prefills the Account gate', async () => {
  await openGate({ vehicleMake: 'Peugeot', vehicleModel: '3008' });

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Peugeot');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('3008');
});

test.each([
  [{ vehicleMake: 'renault', vehicleModel: 'CLIO' }, /^Renault Clio/],
  [{ vehicleMake: 'Peugeot' }, 'Another vehicle'],
])('for the owner of a Clio, the details %j select %s', async (details, name) => {
  await openGate(details, await createClioOwnerEnvironment());

  expect(await screen.findByRole('radio', { name })).toBeChecked();
});
