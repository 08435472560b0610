import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DRIVER, REPAIRER_USER } from '../../../../dev/fake-api/resources/accounts';
import { createSignedInEnvironment, openAccount } from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { openRepairerAccount } from '../../../../dev/testing/shop-flow';
import { advanceTime } from '../../../../dev/testing/timers';

// The native switches name their state differently.
const VALUE_PROP = Platform.OS === 'ios' ? 'value' : 'on';

async function openDriverAccount() {
  const app = await renderApp(await createSignedInEnvironment(DRIVER));
  await openAccount();
  return app;
}

function getSwitch() {
  return screen.getByLabelText('Help improve damage recognition');
}

async function allowTraining() {
  fireEvent(getSwitch(), 'valueChange', true);
  await advanceTime(0);
}

test('training is off by default', async () => {
  await openDriverAccount();

  expect(getSwitch()).toHaveProp(VALUE_PROP, false);
});

test('opting in is saved', async () => {
  const { api } = await openDriverAccount();

  await allowTraining();

  expect(api.listCalls('PATCH /me').at(-1).body).toEqual({ allowsTraining: true });
  expect(getSwitch()).toHaveProp(VALUE_PROP, true);
});

test('a failed save shows its error and restores the switch', async () => {
  const { api } = await openDriverAccount();
  api.faults.add({ operation: 'PATCH /me', result: { status: 500, code: 'internal' } });

  await allowTraining();

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  expect(getSwitch()).toHaveProp(VALUE_PROP, false);
});

test('a guest has no opt-in', async () => {
  await renderApp();

  await openAccount();

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('a repairer has no opt-in', async () => {
  await renderApp(await createSignedInEnvironment(REPAIRER_USER));

  await openRepairerAccount();

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});
