import { screen } from '@testing-library/react-native';
import { DRIVER } from '../../../../dev/fake-api/resources/accounts';
import { createSlotTable } from '../../../../dev/fake-api/resources/bookings';
import { CLIO, createVehicleTable } from '../../../../dev/fake-api/resources/vehicles';
import {
  createSignedInEnvironment,
  fillSignUp,
  fillVehicle,
  submitSignIn,
} from '../../../../dev/testing/account-flow';
import { ACCEPTED_CASE } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton, pressControl } from '../../../../dev/testing/user-actions';
import { REQUEST_TIMEOUT_MS } from '../../../core/api/api-client';

const BOOK = 'POST /bookings';
const SIGN_UP = 'POST /auth/sign-up';
const SLOT_START = '2027-01-13T07:30:00Z';
const TYPED_VEHICLE = { plate: 'ef 456 gh', make: 'Peugeot', model: '208', year: 2021 };

async function openGate(environment = createTestEnvironment()) {
  const app = await openCaseDetail(ACCEPTED_CASE, environment);
  await pressButton('Choose a slot');
  await pressControl('radio', '08:30');
  await pressButton('Continue');
  return app;
}

async function openFilledGate() {
  const app = await openGate();
  await fillSignUp();
  await fillVehicle();
  return app;
}

function saveClio(environment) {
  environment.api.database.getTable(createVehicleTable).set(CLIO.id, CLIO);
  return environment;
}

function findBooking() {
  return screen.findByLabelText('Your booking');
}

test('a guest signs up, books and returns to Case detail', async () => {
  const { api } = await openFilledGate();

  await pressButton('Confirm booking');

  expect(await findBooking()).toHaveTextContent(/13 Jan.*08:30/);
  expect(api.listCalls(BOOK).map(({ body }) => body)).toEqual([
    { requestId: ACCEPTED_CASE.request.id, slotStart: SLOT_START, vehicle: TYPED_VEHICLE },
  ]);
});

test('a booking is confirmed with the address of its email', async () => {
  await openGate(saveClio(await createSignedInEnvironment()));

  await pressButton('Confirm booking');

  expect(await screen.findByText(/calendar invitation/)).toHaveTextContent(DRIVER.email, {
    exact: false,
  });
});

test('a bad plate is refused before the account is created', async () => {
  const { api } = await openFilledGate();
  await fillVehicle('AB-123-CO');

  await pressButton('Confirm booking');

  expect(await screen.findByHintText(/Enter a plate such as/)).toHaveDisplayValue('AB-123-CO');
  expect(api.listCalls(SIGN_UP)).toHaveLength(0);
});

test('an email in use is an error of its field, and books nothing', async () => {
  const { api } = await openFilledGate();
  await fillSignUp(DRIVER.email);

  await pressButton('Confirm booking');

  expect(await screen.findByHintText(/already has an account/)).toHaveDisplayValue(DRIVER.email);
  expect(api.listCalls(BOOK)).toHaveLength(0);
});

test('a guest who signs in keeps the typed vehicle over the account’s own', async () => {
  const { api } = saveClio(await openFilledGate());
  await pressControl('radio', 'I have an account');
  await submitSignIn();

  await pressButton('Confirm booking');

  expect(api.listCalls(BOOK)[0].body.vehicle).toEqual(TYPED_VEHICLE);
});

test('a signed-in driver only confirms the last used vehicle', async () => {
  const { api } = await openGate(saveClio(await createSignedInEnvironment()));
  await screen.findByRole('radio', { name: /Renault Clio/, checked: true });

  await pressButton('Confirm booking');

  expect(CLIO).toEqual({ ...api.listCalls(BOOK)[0].body.vehicle, id: CLIO.id });
});

test('a signed-in driver books with another vehicle', async () => {
  const { api } = await openGate(saveClio(await createSignedInEnvironment()));
  await pressControl('radio', 'Another vehicle');
  await fillVehicle();

  await pressButton('Confirm booking');

  expect(api.listCalls(BOOK)[0].body.vehicle).toEqual(TYPED_VEHICLE);
});

test('a slot just taken leaves the refreshed list', async () => {
  const { api } = await openFilledGate();
  api.database.getTable(createSlotTable).delete(SLOT_START);

  await pressButton('Confirm booking');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(screen.getByLabelText('Morning')).toHaveTextContent('11:00');
});

test('after a slot just taken, another is booked with the same account and vehicle', async () => {
  const { api } = await openFilledGate();
  api.database.getTable(createSlotTable).delete(SLOT_START);
  await pressButton('Confirm booking');

  await pressControl('radio', '11:00');
  await pressButton('Confirm booking');

  expect(await findBooking()).toHaveTextContent(/11:00.*Peugeot 208/);
  expect(api.listCalls(SIGN_UP)).toHaveLength(1);
});

test('changing the slot keeps what was typed', async () => {
  await openFilledGate();

  await pressButton('Change the slot');
  await pressControl('radio', '14:00');

  expect(screen.getByLabelText('Summary')).toHaveTextContent(/13 Jan, 14:00/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Inès Roux');
});

test('a retry after a timeout repeats the idempotency key', async () => {
  const { api } = await openFilledGate();
  api.faults.add({ operation: BOOK, result: 'timeout', count: 1 });
  await pressButton('Confirm booking');
  await advanceTime(REQUEST_TIMEOUT_MS);

  await pressButton('Try again');

  const keys = api.listCalls(BOOK).map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('the booking waits until the request is attached', async () => {
  const { api } = await openFilledGate();
  api.faults.add({ operation: 'POST /requests/attach', result: { status: 500, code: 'internal' } });
  await pressButton('Confirm booking');
  await screen.findByRole('button', { name: 'Try again' });
  expect(api.listCalls(BOOK)).toHaveLength(0);
  api.faults.clear();

  await pressButton('Try again');

  expect(await findBooking()).toBeOnTheScreen();
});

test('a 401 stays on the gate, and keeps the slot and the vehicle for the next sign-in', async () => {
  const { api } = await openGate(await createSignedInEnvironment());
  await fillVehicle();
  api.faults.add({ operation: BOOK, result: { status: 401, code: 'unauthenticated' }, count: 1 });
  await pressButton('Confirm booking');
  await screen.findByText('Your session has ended. Sign in again.');

  await submitSignIn();
  await pressButton('Confirm booking');

  expect(await findBooking()).toHaveTextContent(/08:30.*Peugeot 208/);
});
