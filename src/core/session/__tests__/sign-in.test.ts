import { screen } from '@testing-library/react-native';
import { createSession, DRIVER, REPAIRER_USER } from '../../../../dev/fake-api/resources/accounts';
import {
  createSignedInEnvironment,
  openAccount,
  signIn,
} from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { POLL_INTERVAL_MS } from '../../query/use-live-options';

const ATTACH = 'POST /requests/attach';
const SERVER_ERROR = { status: 500, code: 'internal' };

test('a session lasts across a restart', async () => {
  const app = await renderApp();
  await signIn();

  await app.restart();
  await openAccount();

  expect(await screen.findByText(DRIVER.name)).toBeOnTheScreen();
});

test('the token and the profile are stored in the keystore only', async () => {
  const app = await renderApp();
  await signIn();
  await app.restart();

  expect([...app.platform.keystore.items.values()].join()).toContain(createSession(DRIVER).token);
  expect([...app.platform.storage.items.values()].join()).not.toMatch(/token-|camille/i);
});

test('a reinstalled app does not resume the session that the keychain kept', async () => {
  const environment = await createSignedInEnvironment();
  environment.platform.storage.items.clear();

  await renderApp(environment);
  await openAccount();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect([...environment.platform.keystore.items.values()].join()).not.toContain('token');
});

test('a driver’s sign-in attaches the guest’s requests once, with both credentials', async () => {
  const { api } = await renderApp();
  const guestDeviceId = api.listCalls('GET /cases')[0].headers.get('X-Device-Id');

  await signIn();
  await advanceTime(POLL_INTERVAL_MS);

  expect(api.listCalls(ATTACH).map(({ headers }) => Object.fromEntries(headers))).toEqual([
    expect.objectContaining({
      'x-device-id': guestDeviceId,
      authorization: `Bearer ${createSession(DRIVER).token}`,
    }),
  ]);
});

test('a repairer’s sign-in attaches nothing', async () => {
  const { api } = await renderApp();

  await signIn(REPAIRER_USER);

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  expect(api.listCalls(ATTACH)).toHaveLength(0);
});

test('a failed attachment is retried after a restart', async () => {
  const app = await renderApp();
  app.api.faults.add({ operation: ATTACH, result: SERVER_ERROR });
  await signIn();
  await advanceTime(5000);
  const failedCallCount = app.api.listCalls(ATTACH).length;
  app.api.faults.clear();

  await app.restart();
  await advanceTime(POLL_INTERVAL_MS);

  expect(app.api.listCalls(ATTACH)).toHaveLength(failedCallCount + 1);
});
