import { screen } from '@testing-library/react-native';
import { REPAIRER_USER } from '../../../../dev/fake-api/resources/accounts';
import { createShopTable, SHOP } from '../../../../dev/fake-api/resources/shop';
import { createSignedInEnvironment } from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton, pressTab } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

const NOTE = 'Your insurance certificate has expired.';

function storeShop({ api }, changes) {
  api.database.getTable(createShopTable).set(REPAIRER_USER.id, { ...SHOP, ...changes });
}

async function renderWithShop(changes = {}) {
  const environment = await createSignedInEnvironment(REPAIRER_USER);
  storeShop(environment, changes);
  return renderApp(environment);
}

async function openProfile(changes) {
  const app = await renderWithShop(changes);
  await pressTab('Shop');
  await pressButton(/^Profile and rates/);
  return app;
}

test('an approved shop with a template opens on the Inbox', async () => {
  await renderWithShop();

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

test.each([
  [{ status: 'pending', hasTemplate: false }, 'We are reviewing your shop', 'Set my opening hours'],
  [{ status: 'rejected' }, 'Your application needs changes', 'Fix and resubmit'],
  [{ status: 'suspended' }, 'Your shop is suspended', 'See my jobs'],
  [{ hasTemplate: false }, 'Your shop is approved', 'Set my opening hours'],
])('a shop with %j opens on its state and next action', async (changes, title, action) => {
  await renderWithShop(changes);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('a suspension appears on the open Inbox with its note', async () => {
  const app = await renderWithShop();
  await screen.findByRole('heading', { name: 'Inbox' });

  storeShop(app, { status: 'suspended', statusNote: NOTE });
  await advanceTime(POLL_INTERVAL_MS);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('a suspended repairer keeps its jobs', async () => {
  await renderWithShop({ status: 'suspended' });

  await pressButton('See my jobs');

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('a shop that fails to load offers a retry', async () => {
  const environment = await createSignedInEnvironment(REPAIRER_USER);
  const result = { status: 500, code: 'internal' };
  environment.api.faults.add({ operation: 'GET /shop', result, count: 2 });
  await renderApp(environment);
  await advanceTime(2000);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

test('the public page offers the repairer no estimate', async () => {
  await renderWithShop();
  await pressTab('Shop');

  await pressButton(/^Public page/);

  await screen.findByText('Charter approved');
  expect(screen.queryByRole('button', { name: 'New estimate' })).not.toBeOnTheScreen();
});

test('a pending shop has no public page', async () => {
  await renderWithShop({ status: 'pending' });

  await screen.findByRole('button', { name: /^Offers/ });
  expect(screen.queryByRole('button', { name: /^Public page/ })).not.toBeOnTheScreen();
});

test('a saved rate appears on the Shop tab', async () => {
  await openProfile();
  await fillField(/^Bodywork/, '72,50');

  await pressButton('Save');

  expect(await screen.findByText('€72.50 / h')).toBeOnTheScreen();
});

test('an edit keeps the stored photos and the other rates', async () => {
  const { api } = await openProfile();
  await fillField('Number and street', '20 rue des Tuiliers');

  await pressButton('Save');

  expect(api.listCalls('PUT /shop')[0].body).toMatchObject({
    photoKeys: [SHOP.photos[0].key],
    rates: SHOP.rates,
  });
});

test.each(['approved', 'suspended'])('the SIRET of a shop that is %s is locked', async (status) => {
  await openProfile({ status });

  expect(await screen.findByText('SIRET 123 456 782 00010')).toBeOnTheScreen();
  expect(screen.queryByLabelText('SIRET')).not.toBeOnTheScreen();
});

test('the footer names a section with an error', async () => {
  await openProfile();
  await pressButton('Remove photo 1');

  await pressButton('Save');

  expect(await screen.findByText('To correct: Photos.')).toBeOnTheScreen();
});

test('a corrected application becomes pending again', async () => {
  await renderWithShop({ status: 'rejected', statusNote: NOTE });
  await pressButton('Fix and resubmit');
  await fillField('SIRET', '356 000 000 09075');

  await pressButton('Save and resubmit');

  expect(await screen.findByText('We are reviewing your shop')).toBeOnTheScreen();
});

test('leaving an edited profile asks first', async () => {
  await openProfile();
  await fillField('Town', 'Bron');

  await pressButton('Back');

  expect(await screen.findByText('Leave this form?')).toBeOnTheScreen();
});
