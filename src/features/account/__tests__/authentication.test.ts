import { screen } from '@testing-library/react-native';
import { DRIVER, PASSWORD, RESET_CODE } from '../../../../dev/fake-api/resources/accounts';
import { fillSignUp, openAccount, signIn } from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';
import { REQUEST_TIMEOUT_MS } from '../../../core/api/api-client';

async function openSignUp() {
  const app = await renderApp();
  await openAccount();
  await pressButton('Create an account');
  return app;
}

async function submitResetCode(code) {
  await renderApp();
  await openAccount();
  await pressButton('Sign in');
  await fillField('Email', DRIVER.email);
  await pressButton('Forgot your password?');
  await pressButton('Send the code');
  await fillField('Six-digit code', code);
  await fillField('New password', 'another long password');
  await pressButton('Save and sign in');
}

test('a wrong password is stated, and the form is kept', async () => {
  await renderApp();

  await signIn(DRIVER, 'not the password');

  expect(await screen.findByText('The email or the password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(DRIVER.email);
});

test('sign-up sends the cleaned details, the role and the language', async () => {
  const { api } = await openSignUp();
  await fillSignUp(' Ines@Example.com ');

  await pressButton('Create my account');

  expect(api.listCalls('POST /auth/sign-up')[0].body).toEqual({
    email: 'ines@example.com',
    password: PASSWORD,
    name: 'Inès Roux',
    phone: '0612345678',
    role: 'driver',
    language: 'en',
  });
});

test('sign-up returns to the Account tab, signed in', async () => {
  await openSignUp();
  await fillSignUp();

  await pressButton('Create my account');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('an email in use is an error of its field', async () => {
  await openSignUp();
  await fillSignUp(DRIVER.email);

  await pressButton('Create my account');

  expect(await screen.findByHintText(/already has an account/)).toHaveDisplayValue(DRIVER.email);
});

test('a short password is refused without a call', async () => {
  const { api } = await openSignUp();
  await fillSignUp();
  await fillField('Password', 'too short');

  await pressButton('Create my account');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(api.listCalls('POST /auth/sign-up')).toHaveLength(0);
});

test('after a timeout, the retry sends the form that was kept', async () => {
  const { api } = await openSignUp();
  api.faults.add({ operation: 'POST /auth/sign-up', result: 'timeout', count: 1 });
  await fillSignUp();
  await pressButton('Create my account');
  await advanceTime(REQUEST_TIMEOUT_MS);

  await pressButton('Try again');

  expect(await screen.findByText('Inès Roux')).toBeOnTheScreen();
});

test('offline, the account cannot be created', async () => {
  const app = await openSignUp();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Create my account' })).toBeDisabled();
});

test('the password is hidden at first', async () => {
  await openSignUp();

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('"Show password" reveals the password', async () => {
  await openSignUp();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('going back from a filled form asks first', async () => {
  await openSignUp();
  await fillField('Full name', 'Inès Roux');

  await pressButton('Back');
  await pressButton('Leave');

  expect(await screen.findByText('Keep your cases')).toBeOnTheScreen();
});

test('the emailed code signs the user in, also when typed with a space', async () => {
  await submitResetCode(`${RESET_CODE.slice(0, 3)} ${RESET_CODE.slice(3)}`);

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('a wrong reset code is an error of its field', async () => {
  await submitResetCode('000000');

  expect(await screen.findByHintText(/wrong or has expired/)).toHaveDisplayValue('000000');
});
