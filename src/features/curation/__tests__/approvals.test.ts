import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CURATOR_USER } from '../../../../dev/fake-api/resources/accounts';
import {
  createCuratedShop,
  createCuratedShopTable,
} from '../../../../dev/fake-api/resources/approvals';
import { SHOP } from '../../../../dev/fake-api/resources/shop';
import { createSignedInEnvironment, openAccount } from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';
import { CHARTER_ITEMS } from '../../shop/domain/charter';

const DECIDE = 'POST /curation/repairers/{repairerId}/decisions';
const SHOP_CARD = new RegExp(SHOP.businessName);
const NOTE = 'The SIRET belongs to a closed business.';

function storeStatus({ api }, status) {
  api.database.getTable(createCuratedShopTable).set(SHOP.id, createCuratedShop(status));
}

async function renderQueue(status = 'pending') {
  const environment = await createSignedInEnvironment(CURATOR_USER);
  storeStatus(environment, status);
  return renderApp(environment);
}

async function openFile(status = 'pending') {
  const app = await renderQueue(status);
  await pressControl('radio', new RegExp(status, 'i'));
  await pressButton(SHOP_CARD);
  return app;
}

async function approveShop(checkedCount = CHARTER_ITEMS.length) {
  await pressButton('Approve');
  for (const checkbox of (await screen.findAllByRole('checkbox')).slice(0, checkedCount)) {
    await userEvent.press(checkbox);
  }
  await pressButton('Approve the shop');
}

async function searchQueue(text) {
  await fillField('Search by name or SIRET', text);
  await advanceTime(500);
}

test('the queue finds a SIRET typed with spaces', async () => {
  const { api } = await renderQueue();

  await searchQueue('123 456 782');

  expect(api.listCalls('GET /curation/repairers').at(-1).query.get('search')).toBe('123456782');
});

test('a search without a match can be cleared', async () => {
  await renderQueue();
  await searchQueue('Dupont');

  await pressButton('Clear the search');
  await advanceTime(500);

  expect(await screen.findByRole('button', { name: SHOP_CARD })).toBeOnTheScreen();
});

test('the file shows the SIRET, the owner and the rates', async () => {
  await openFile();

  expect(await screen.findByText('123 456 782 00010')).toBeOnTheScreen();
  expect(screen.getByText('atelier@example.com')).toBeOnTheScreen();
  expect(screen.getByText('€115 / h')).toBeOnTheScreen();
});

test('the file starts an email to the owner', async () => {
  await openFile();

  await pressButton('Email');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^mailto:atelier@example\.com\?/),
  );
});

test('approval needs all six points', async () => {
  const { api } = await openFile();

  await approveShop(5);

  expect(await screen.findByText(/All six points are needed/)).toBeOnTheScreen();
  expect(api.listCalls(DECIDE)).toEqual([]);
});

test('approval sends the checklist', async () => {
  const { api } = await openFile();

  await approveShop();

  expect(api.listCalls(DECIDE)[0].body).toEqual({ kind: 'approve', checklist: CHARTER_ITEMS });
});

test('an approved shop leaves the pending list', async () => {
  await openFile();
  await approveShop();
  await screen.findByText('Shop approved');

  await pressButton('Back');

  expect(await screen.findByText('No shops waiting')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Reject', 'Reject the application'],
  ['approved', 'Suspend', 'Suspend the shop'],
])('on a shop that is %s, "%s" needs a note', async (status, action, confirmation) => {
  await openFile(status);
  await pressButton(action);
  await fillField('Note to the repairer', '  ');

  await pressButton(confirmation);

  expect(await screen.findByText('Tell the repairer why.')).toBeOnTheScreen();
});

test('the note of a rejection appears in the history', async () => {
  await openFile();
  await pressButton('Reject');
  await fillField('Note to the repairer', NOTE);

  await pressButton('Reject the application');

  expect(await screen.findByRole('listitem', { name: new RegExp(NOTE) })).toBeOnTheScreen();
});

test('a suspension shows the current counts first', async () => {
  const { api } = await openFile('approved');
  await screen.findByText('Shop file');
  api.database.getTable(createCuratedShopTable).get(SHOP.id).openSubmissionCount = 4;

  await pressButton('Suspend');

  expect(await screen.findByText('4')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('a suspended shop is reinstated without a note', async () => {
  await openFile('suspended');
  await pressButton('Reinstate');

  await pressButton('Reinstate the shop');

  expect(await screen.findByText('Shop reinstated')).toBeOnTheScreen();
});

test('a decision that another curator preceded is explained', async () => {
  const app = await openFile();
  await screen.findByText('atelier@example.com');
  storeStatus(app, 'rejected');

  await approveShop();

  expect(await screen.findByText(/status has just changed/)).toBeOnTheScreen();
});

test('a changed SIRET appears in the file', async () => {
  await openFile('approved');
  await pressButton('Change name or SIRET');
  await fillField('SIRET', '35600000000048');

  await pressButton('Save');

  expect(await screen.findByText('356 000 000 00048')).toBeOnTheScreen();
});

test('no decision can be taken offline', async () => {
  const app = await openFile();
  await screen.findByRole('button', { name: 'Approve' });

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a curator’s account deletion does not speak of cases', async () => {
  await renderQueue();
  await openAccount();

  await pressButton('Delete my account');

  expect(await screen.findByText(/decisions and articles remain/)).toBeOnTheScreen();
  expect(screen.queryByText(/Open cases/)).not.toBeOnTheScreen();
});
