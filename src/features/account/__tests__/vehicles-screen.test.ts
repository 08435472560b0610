import { screen } from '@testing-library/react-native';
import { CLIO, createVehicleTable } from '../../../../dev/fake-api/resources/vehicles';
import {
  createSignedInEnvironment,
  fillVehicle,
  openAccount,
} from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const SAVE_VEHICLE = 'PUT /me/vehicles/{vehicleId}';

async function openVehicles() {
  const environment = await createSignedInEnvironment();
  environment.api.database.getTable(createVehicleTable).set(CLIO.id, CLIO);
  const app = await renderApp(environment);
  await openAccount();
  await pressButton('Vehicles');
  return app;
}

async function addVehicle() {
  await pressButton('Add a vehicle');
  await fillVehicle();
  await pressButton('Save');
}

test('an added vehicle shows in the list', async () => {
  await openVehicles();

  await addVehicle();

  expect(await screen.findByText('Peugeot 208')).toBeOnTheScreen();
});

test('an edit replaces the vehicle', async () => {
  await openVehicles();
  await pressButton('Edit Renault Clio');
  await fillField('Model', 'Captur');

  await pressButton('Save');

  expect(await screen.findByText('Renault Captur')).toBeOnTheScreen();
  expect(screen.queryByText('Renault Clio')).not.toBeOnTheScreen();
});

test('removing the last vehicle shows the empty state', async () => {
  await openVehicles();

  await pressButton('Remove Renault Clio');
  await pressButton('Remove');

  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
});

test('a duplicate plate is an error of its field', async () => {
  const { api } = await openVehicles();
  const fields = [{ field: 'plate', code: 'duplicate' }];
  api.faults.add({
    operation: SAVE_VEHICLE,
    result: { status: 422, code: 'validation_failed', fields },
  });

  await addVehicle();

  expect(await screen.findByHintText(/already have a vehicle/)).toHaveDisplayValue('ef 456 gh');
});

test('a retry saves under the same id', async () => {
  const { api } = await openVehicles();
  api.faults.add({ operation: SAVE_VEHICLE, result: { status: 500, code: 'internal' }, count: 1 });
  await addVehicle();

  await pressButton('Try again');

  const [firstCall, secondCall] = api.listCalls(SAVE_VEHICLE);
  expect(secondCall.params).toEqual(firstCall.params);
});
