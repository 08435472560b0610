import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { REPAIRER_USER } from '../../../../dev/fake-api/resources/accounts';
import { createSignedInEnvironment } from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { renderWithShop, storeShop } from '../../../../dev/testing/shop-flow';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton, pressTab } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

const NOTE = 'Your insurance certificate has expired.';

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

test.each(['rejected', 'suspended'])('a %s shop can write to support', async (status) => {
  await renderWithShop({ status, businessName: 'Dupont & Fils' });

  await pressButton('Contact support');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:support@galbe.test?subject=Dupont%20%26%20Fils%2C%20SIRET%20123%20456%20782%2000010',
  );
});

test('the Shop tab has one entry to the account', async () => {
  await renderWithShop();
  await pressTab('Shop');

  await screen.findByRole('button', { name: /^Offers/ });

  expect(screen.getAllByRole('button', { name: /account/i })).toHaveLength(1);
});
