import { screen } from '@testing-library/react-native';
import { DRIVER, OTHER_DRIVER, REPAIRER_USER } from '../../../../dev/fake-api/resources/accounts';
import {
  createSignedInEnvironment,
  openAccount,
  signIn,
  signOut,
  submitSignIn,
} from '../../../../dev/testing/account-flow';
import { createDraft, openDamages } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton, pressTab } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../query/use-live-options';
import { saveSession } from '../session-store';

const ATTACH = 'POST /requests/attach';
const EXPIRY_MESSAGE = 'Your session has ended. Sign in again.';
const PREFERENCES = { postcode: '69003', policy: { premium: '640', coefficient: '0.8' } };
const DRIVER_DRAFT = { name: /^Left door/ };
const GUEST_DRAFT = { name: /^Bonnet/ };

async function expireSession({ api }, operation = 'GET /cases') {
  api.faults.add({ operation, result: { status: 401, code: 'unauthenticated' }, count: 1 });
  await advanceTime(POLL_INTERVAL_MS);
}

function readPreferences({ platform }) {
  return JSON.parse(platform.storage.items.get('preferences')).state;
}

/** Renders the phone of a driver with a draft, a postcode and insurance figures. */
async function renderWithInput() {
  const environment = await createSignedInEnvironment();
  const preferences = JSON.stringify({ state: PREFERENCES, version: 1 });
  await environment.platform.storage.setItem('preferences', preferences);
  const app = await renderApp(environment);
  await createDraft();
  return app;
}

/** Renders that phone at Home, on the launch after its session expired. */
async function renderAfterExpiry() {
  const app = await renderWithInput();
  await expireSession(app);
  await app.restart();
  return app;
}

async function createGuestDraft(app) {
  await openDamages();
  await pressButton('Add bonnet');
  await pressButton('Take photo');
  await app.restart();
}

test('a 401 returns a driver to sign-in, with a message and the email', async () => {
  const app = await renderApp(await createSignedInEnvironment());

  await expireSession(app);

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(DRIVER.email);
});

test('a 401 returns a repairer to sign-in', async () => {
  const app = await renderApp(await createSignedInEnvironment(REPAIRER_USER));

  await expireSession(app, 'GET /shop/cases');

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
});

test('a 401 on the attachment ends the session', async () => {
  const app = await renderApp();
  app.api.faults.add({ operation: ATTACH, result: { status: 500, code: 'internal' } });
  await signIn();
  await advanceTime(5000);
  app.api.faults.clear();

  await expireSession(app, ATTACH);

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
});

test('a later launch does not show the email', async () => {
  await renderAfterExpiry();

  await openAccount();
  await pressButton('Sign in');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

test('a guest does not see the draft', async () => {
  await renderAfterExpiry();

  expect(screen.queryByRole('button', DRIVER_DRAFT)).not.toBeOnTheScreen();
});

test('a guest has neither the postcode nor the insurance figures', async () => {
  expect(readPreferences(await renderAfterExpiry())).toEqual({});
});

test('a draft that is still visible under an expired session is hidden at launch', async () => {
  const app = await renderWithInput();
  await saveSession(app.platform, { deviceId: app.platform.createUuid(), expiredUser: DRIVER });

  await app.restart();

  expect(screen.queryByRole('button', DRIVER_DRAFT)).not.toBeOnTheScreen();
});

test('the same user’s sign-in restores the draft with its photo', async () => {
  const app = await renderAfterExpiry();

  await signIn(DRIVER);
  await pressTab('Home');

  expect(screen.getByRole('button', DRIVER_DRAFT)).toBeOnTheScreen();
  expect(app.platform.photoFiles.files.size).toBe(1);
});

test('the same user’s sign-in restores the postcode and the insurance figures', async () => {
  const app = await renderWithInput();
  await expireSession(app);

  await submitSignIn(DRIVER);

  expect(readPreferences(app)).toEqual(PREFERENCES);
});

test('another user’s sign-in erases the input', async () => {
  const { platform } = await renderAfterExpiry();

  await signIn(OTHER_DRIVER);

  expect(platform.photoFiles.files.size).toBe(0);
  expect([...platform.storage.items.values()].join()).not.toMatch(/left_door|premium/);
});

test.each([
  ['the same user', DRIVER],
  ['another user', OTHER_DRIVER],
])('an estimate started since the expiry stays when %s signs in', async (_name, user) => {
  await createGuestDraft(await renderAfterExpiry());

  await signIn(user);
  await pressTab('Home');

  expect(screen.getByRole('button', GUEST_DRAFT)).toBeOnTheScreen();
});

test('the hidden draft returns at the first launch without a newer one', async () => {
  const app = await renderAfterExpiry();
  await createGuestDraft(app);
  await signIn(DRIVER);
  await app.platform.storage.removeItem('draft');

  await app.restart();

  expect(screen.getByRole('button', DRIVER_DRAFT)).toBeOnTheScreen();
});

test('sign-out erases a draft that is still hidden', async () => {
  const app = await renderAfterExpiry();
  await createGuestDraft(app);
  await signIn(DRIVER);

  await signOut();

  expect(app.platform.photoFiles.files.size).toBe(0);
});
