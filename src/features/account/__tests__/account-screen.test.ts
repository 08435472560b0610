import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DRIVER, PASSWORD, REPAIRER_USER } from '../../../../dev/fake-api/resources/accounts';
import { createSignedInEnvironment, openAccount } from '../../../../dev/testing/account-flow';
import { createDraft } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { openRepairerAccount } from '../../../../dev/testing/shop-flow';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';

async function openRow(label) {
  const app = await renderApp(await createSignedInEnvironment());
  await openAccount();
  await pressButton(label);
  return app;
}

async function changePassword(currentPassword) {
  await openRow('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'another long password');
  await pressButton('Save');
}

async function deleteAccount(password) {
  await openRow('Delete my account');
  await fillField('Password', password);
  await pressButton('Delete for good');
}

test('a repairer has no vehicles', async () => {
  await renderApp(await createSignedInEnvironment(REPAIRER_USER));

  await openRepairerAccount();

  expect(await screen.findByText(REPAIRER_USER.name)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Vehicles' })).not.toBeOnTheScreen();
});

test('a saved name shows on the Account tab', async () => {
  await openRow('Profile');
  await fillField('Full name', 'Camille Lefèvre');

  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByText('Camille Lefèvre')).toBeOnTheScreen();
});

test('the chosen language lasts across a restart', async () => {
  const app = await openRow(/^Language/);

  await pressControl('radio', 'Français');
  await app.restart();

  expect(await screen.findByText('Mes dossiers')).toBeOnTheScreen();
});

test('a language chosen offline reaches the account on reconnection', async () => {
  const app = await openRow(/^Language/);
  await app.setOnline(false);
  await pressControl('radio', 'Français');

  await app.setOnline(true);

  expect(app.api.listCalls('PATCH /me').map(({ body }) => body)).toEqual([{ language: 'fr' }]);
});

test('a password change is confirmed', async () => {
  await changePassword(PASSWORD);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('a wrong current password is an error of its field', async () => {
  await changePassword('not the password');

  expect(await screen.findByHintText('This password is wrong.')).toHaveAccessibleName(
    'Current password',
  );
});

test('deleting the account leaves a guest', async () => {
  await deleteAccount(PASSWORD);

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.queryByText(DRIVER.name)).not.toBeOnTheScreen();
});

test('a wrong password deletes nothing', async () => {
  await deleteAccount('not the password');

  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
});

test('a guest removes the device’s requests from the server and the phone', async () => {
  const app = await renderApp();
  await createDraft();
  await app.restart();
  await openAccount();

  await pressButton('Remove my requests from this device');
  await pressButton('Remove my requests');

  expect(await screen.findByText('Your requests have been removed.')).toBeOnTheScreen();
  expect(app.api.listCalls('DELETE /device/requests')).toHaveLength(1);
  expect(app.platform.photoFiles.files.size).toBe(0);
});

test.each([
  ['How results are ranked', /cannot pay to appear/],
  ['Privacy', /only when you book/],
  ['Data credits', /GeoNames/],
])('%s opens its page', async (label, expectedText) => {
  await openRow(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('"Contact support" starts an email to the configured address', async () => {
  await openRow('Contact support');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:support@galbe.test?subject=Help%20with%20Galbe',
  );
});

test('without a mail app, the support address is shown', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for scheme mailto'));

  await openRow('Contact support');

  expect(await screen.findByText(/Write to support@galbe\.test/)).toBeOnTheScreen();
});
