import { screen } from '@testing-library/react-native';
import { createSignedInEnvironment } from '../../../../dev/testing/account-flow';
import { createDraft } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton } from '../../../../dev/testing/user-actions';

const LIST_PROMOTIONS = 'GET /promotions';

test('an offer shows its discount, shop and last day', async () => {
  await renderApp();

  const offer = await screen.findByRole('button', { name: /Winter offer/ });

  expect(offer).toHaveTextContent(/−10%.*Atelier du Rhône, Villeurbanne.*Until 31 Jan/);
});

test.each([
  [['de', 'fr', 'en'], 'Nouvelle estimation'],
  [['de'], 'New estimate'],
])('the phone languages %j give the button "%s"', async (languageCodes, name) => {
  const environment = createTestEnvironment();
  environment.platform.languageCodes = languageCodes;

  await renderApp(environment);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('without offers, their section is absent', async () => {
  const environment = createTestEnvironment();
  environment.api.setResponse(LIST_PROMOTIONS, { items: [] });

  await renderApp(environment);
  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'How it works' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Current offers' })).not.toBeOnTheScreen();
});

test('offers that failed to load can be retried', async () => {
  const environment = createTestEnvironment();
  environment.api.faults.add({
    operation: LIST_PROMOTIONS,
    result: { status: 500, code: 'internal' },
  });
  const { api } = await renderApp(environment);
  await screen.findByText(/^Something went wrong on our side/);
  api.faults.clear();

  await pressButton('Try again');

  expect(await screen.findByText('Winter offer')).toBeOnTheScreen();
});

test('offers stay readable after a restart offline', async () => {
  const { restart, setOnline } = await renderApp();
  await screen.findByText('Winter offer');
  await setOnline(false);

  await restart();

  expect(await screen.findByText('Winter offer')).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline\. Last updated/)).toBeOnTheScreen();
});

test('the offline banner has the age of the data on its own line', async () => {
  const { setOnline } = await renderApp();
  await screen.findByText('Winter offer');

  await setOnline(false);

  expect(screen.getByText(/^You are offline/).props.children.split('\n')).toEqual([
    'You are offline.',
    'Last updated Mon 11 Jan, 10:00.',
  ]);
});

describe('a new estimate over a draft with photos', () => {
  let platform;

  beforeEach(async () => {
    const app = await renderApp();
    platform = app.platform;
    await createDraft();
    await app.restart();
    await pressButton('New estimate');
  });

  test('keeps the draft when the driver declines', async () => {
    await pressButton('Keep it');

    expect(await screen.findByText('1 photo · Continue')).toBeOnTheScreen();
  });

  test('deletes the photos when the driver confirms', async () => {
    await pressButton('Delete it and start again');

    expect(screen.getByRole('heading', { name: 'What do you need?' })).toBeOnTheScreen();
    expect(platform.photoFiles.files.size).toBe(0);
  });
});

test('a signed-in driver is not told that no account is needed', async () => {
  await renderApp(await createSignedInEnvironment());

  expect(await screen.findByText('Vetted body shops near you.')).toBeOnTheScreen();
});
