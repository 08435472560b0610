import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import type { Schemas } from '../../src/core/api/types';
import { getButton, getField } from './page';

export interface Login {
  readonly email: string;
  readonly password: string;
}

export type TestAccount = Login & Schemas['Session'];

export const DRIVER_PASSWORD = 'correct horse battery';

/** The seed's login of Carrosserie des Canuts, to which `createSubmittedCase` submits. */
export const SHOP_LOGIN: Login = { email: 'canuts@galbe.test', password: 'galbe-dev-password' };

export const CURATOR_LOGIN: Login = { ...SHOP_LOGIN, email: 'curator@galbe.test' };

export async function createDriver(api: ApiClient, name = 'Camille Martin'): Promise<TestAccount> {
  const login = {
    email: `driver-${randomUUID().slice(0, 8)}@example.com`,
    password: DRIVER_PASSWORD,
  };
  const session = await unwrapResponse(
    api.POST('/auth/sign-up', {
      body: { ...login, name, phone: '06 12 34 56 78', role: 'driver', language: 'en' },
    }),
  );
  return { ...login, ...session };
}

/** Opens the account from any tab. A repairer's is behind the Shop tab. */
export async function openAccount(page: Page): Promise<void> {
  const shopTab = page.getByRole('tab', { name: 'Shop' });
  await page.getByRole('tab', { name: 'Account' }).or(shopTab).click();
  if (await shopTab.isVisible()) {
    await getButton(page, 'Account').click();
  }
}

/** Fills in and sends the sign-in form that is on screen. */
export async function submitSignIn(page: Page, { email, password }: Login): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Signs in from any tab. A driver ends on the Account tab, and a repairer on its first tab. */
export async function signIn(page: Page, login: Login): Promise<void> {
  await openAccount(page);
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, login);
  await expect(getField(page, 'Password')).toBeHidden();
}

/** Signs out from any tab. */
export async function signOut(page: Page): Promise<void> {
  await openAccount(page);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

/** Types a new account, with `DRIVER_PASSWORD`, in the sign-up fields on screen. */
export async function fillSignUp(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(DRIVER_PASSWORD);
  await getField(page, 'Full name').fill('Inès Roux');
  await getField(page, 'Mobile number').fill('+33 6 12 34 56 78');
}
