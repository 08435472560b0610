import type { Schemas } from '../../src/core/api/types';
import { saveSession } from '../../src/core/session/session-store';
import { createSession, DRIVER, PASSWORD } from '../fake-api/resources/accounts';
import { createTestEnvironment, type TestEnvironment } from './test-environment';
import { fillField, pressButton, pressTab } from './user-actions';

/** Creates a phone on which `user` is already signed in, to pass to `renderApp`. */
export async function createSignedInEnvironment(
  user: Schemas['User'] = DRIVER,
): Promise<TestEnvironment> {
  const environment = createTestEnvironment();
  const { platform } = environment;
  await saveSession(platform, { deviceId: platform.createUuid(), account: createSession(user) });
  return environment;
}

export function openAccount(): Promise<void> {
  return pressTab('Account');
}

/** Fills in and sends the sign-in form that is on screen. */
export async function submitSignIn(user = DRIVER, password = PASSWORD): Promise<void> {
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Signs in from any tab. */
export async function signIn(user = DRIVER, password = PASSWORD): Promise<void> {
  await openAccount();
  await pressButton('Sign in');
  await submitSignIn(user, password);
}

/** Signs out from any tab. */
export async function signOut(): Promise<void> {
  await openAccount();
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

/** Types a valid new account in the sign-up fields on screen. */
export async function fillSignUp(email = 'ines@example.com'): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await fillField('Full name', 'Inès Roux');
  await fillField('Mobile number', '06 12 34 56 78');
}

/** Types a Peugeot 208 in the vehicle fields on screen. */
export async function fillVehicle(plate = 'ef 456 gh'): Promise<void> {
  await fillField('Number plate', plate);
  await fillField('Make', 'Peugeot');
  await fillField('Model', '208');
  await fillField('Year', '2021');
}
