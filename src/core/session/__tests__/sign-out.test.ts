import { screen } from '@testing-library/react-native';
import { createSession, DRIVER, OTHER_DRIVER } from '../../../../dev/fake-api/resources/accounts';
import { saveCase } from '../../../../dev/fake-api/resources/cases';
import { createSignedInEnvironment, signIn, signOut } from '../../../../dev/testing/account-flow';
import { BOOKED_CASE } from '../../../../dev/testing/case-fixtures';
import { createDraft } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressTab } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../query/use-live-options';

function readStorage({ storage, keystore }) {
  return [...storage.items.values(), ...keystore.items.values()].join();
}

/** Renders the phone of a driver with a booked case, which the server shows to no one else. */
async function renderWithPrivateCase() {
  const environment = await createSignedInEnvironment();
  const { api } = environment;
  saveCase(api.database, BOOKED_CASE);
  const page = await (await api.router.request('/cases')).json();
  api.setHandler('GET /cases', ({ headers }) =>
    headers.get('Authorization') === `Bearer ${createSession(DRIVER).token}` ? page : { items: [] },
  );
  const app = await renderApp(environment);
  await advanceTime(2000);
  expect(readStorage(app.platform)).toContain(BOOKED_CASE.reference);
  return app;
}

test('sign-out revokes the session on the server', async () => {
  const { api } = await renderApp(await createSignedInEnvironment());

  await signOut();

  const [{ headers }] = api.listCalls('POST /auth/sign-out');
  expect(headers.get('Authorization')).toBe(`Bearer ${createSession(DRIVER).token}`);
  expect(await screen.findByText('You are signed out.')).toBeOnTheScreen();
});

test('sign-out replaces the deviceId', async () => {
  const { api } = await renderApp(await createSignedInEnvironment());

  await signOut();

  const deviceIds = api.listCalls('GET /cases').map(({ headers }) => headers.get('X-Device-Id'));
  expect(deviceIds.at(-1)).not.toBe(deviceIds[0]);
});

test('an offline sign-out erases the account and its cases from storage', async () => {
  const app = await renderWithPrivateCase();
  await app.setOnline(false);

  await signOut();
  await advanceTime(5000);

  expect(readStorage(app.platform)).not.toMatch(/G-4F7K2M|token-|camille/i);
});

test('sign-out cancels the reminders', async () => {
  const app = await renderWithPrivateCase();
  expect(app.platform.reminders.scheduled).not.toEqual([]);
  await app.setOnline(false);

  await signOut();

  expect(app.platform.reminders.scheduled).toEqual([]);
});

test('sign-out clears the downloaded photos', async () => {
  const app = await renderWithPrivateCase();

  await signOut();

  expect(app.platform.photoFiles.cacheClearCount).toBe(1);
});

test('sign-out erases the draft and its photos', async () => {
  const app = await renderApp(await createSignedInEnvironment());
  await createDraft();
  await app.restart();

  await signOut();

  expect(app.platform.photoFiles.files.size).toBe(0);
  expect(readStorage(app.platform)).not.toContain('left_door');
});

/** Returns the preferences that are stored after a sign-out. */
async function signOutWithPreferences(state) {
  const environment = await createSignedInEnvironment();
  const { storage } = environment.platform;
  await storage.setItem('preferences', JSON.stringify({ state, version: 1 }));
  await renderApp(environment);
  await signOut();
  return JSON.parse(await storage.getItem('preferences')).state;
}

test('sign-out erases the last postcode', async () => {
  expect(await signOutWithPreferences({ postcode: '69003' })).not.toHaveProperty('postcode');
});

test('sign-out keeps the language', async () => {
  expect(await signOutWithPreferences({ language: 'en' })).toEqual({ language: 'en' });
});

test('a response that is pending at sign-out never reaches the next user', async () => {
  const app = await renderWithPrivateCase();
  const resumeResponses = app.api.pauseOperation('GET /cases');
  await advanceTime(POLL_INTERVAL_MS);
  await signOut();
  await signIn(OTHER_DRIVER);

  resumeResponses();
  await advanceTime(2000);
  await app.setOnline(false);
  await app.restart();
  await pressTab('My cases');

  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  expect(readStorage(app.platform)).not.toMatch(/G-4F7K2M|camille/i);
});

test('a 401 that is pending at sign-out does not end the next user’s session', async () => {
  const { api } = await renderApp(await createSignedInEnvironment());
  const resumeResponses = api.pauseOperation('GET /cases');
  api.faults.add({
    operation: 'GET /cases',
    result: { status: 401, code: 'unauthenticated' },
    count: 1,
  });
  await advanceTime(POLL_INTERVAL_MS);
  await signOut();
  await signIn(OTHER_DRIVER);

  resumeResponses();
  await advanceTime(1000);

  expect(screen.getByText(OTHER_DRIVER.name)).toBeOnTheScreen();
});
