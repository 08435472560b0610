import { expect, type Page } from '@playwright/test';
import { unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import type { Schemas } from '../../src/core/api/types';
import { DRIVER_PASSWORD, fillSignUp, openAccount, type Login } from './account';
import { uploadPhoto } from './api';
import { POSTCODES } from './estimate';
import { getButton, getCheckbox, getField, getHeading, pickPhotos } from './page';

export const APPLICANT_LOGIN: Login = { email: 'lefevre@example.com', password: DRIVER_PASSWORD };

/** The shop that the steps below register. The seed has no shop at its postcode. */
export const APPLICANT_SHOP = {
  businessName: 'Carrosserie Lefèvre, Père & Fils',
  regNumber: '356 000 000 09075',
  phone: '02 61 91 12 34',
  address: '8 rue de Siam',
  postcode: POSTCODES.brest,
  city: 'Brest',
} as const;

/** Goes from a guest's tabs to the first step of the onboarding. */
export async function startOnboarding(page: Page): Promise<void> {
  await openAccount(page);
  await getButton(page, /^I am a repairer/).click();
  await fillSignUp(page, APPLICANT_LOGIN.email);
  await getButton(page, 'Create my account').click();
  await getButton(page, 'Get started').click();
}

/** Goes from the first step to the rates. */
export async function completeShopDetails(
  page: Page,
  regNumber: string = APPLICANT_SHOP.regNumber,
): Promise<void> {
  await getField(page, 'Business name').fill(APPLICANT_SHOP.businessName);
  await getField(page, 'SIRET').fill(regNumber);
  await getField(page, 'Shop phone number').fill(APPLICANT_SHOP.phone);
  await getButton(page, 'Continue').click();

  await getField(page, 'Number and street').fill(APPLICANT_SHOP.address);
  await getField(page, 'Postcode').fill(APPLICANT_SHOP.postcode);
  await expect(getField(page, 'Town')).toHaveValue(APPLICANT_SHOP.city);
  await getButton(page, 'Continue').click();

  await pickPhotos(getButton(page, 'Gallery'), ['notVehicle']);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getHeading(page, 'Rates')).toBeVisible();
}

/** Types the rates at which a bumper repaint costs €371 and a dented door €539. */
export async function fillRates(page: Page): Promise<void> {
  await getField(page, /^Bodywork/).fill('70,00');
  await getField(page, /^Paint/).fill('115');
  await getField(page, /^Glass/).fill('65');
  await getField(page, 'Markup on parts').fill('10');
}

/** Completes the rates, the services and the charter, and sends the application. */
export async function submitApplication(page: Page): Promise<void> {
  await fillRates(page);
  await getButton(page, 'Continue').click();
  await getCheckbox(page, /^Bodywork/).click();
  await getButton(page, 'Continue').click();
  await getCheckbox(page, 'I accept the quality charter').click();
  await getButton(page, 'Send for approval').click();
}

/** Creates the account of `APPLICANT_LOGIN` and its pending shop through the API. */
export async function createApplicant(
  createApi: (session?: Schemas['Session']) => ApiClient,
): Promise<Schemas['Shop']> {
  const owner = { name: 'Inès Roux', phone: '06 12 34 56 78', role: 'repairer' } as const;
  const api = createApi(
    await unwrapResponse(
      createApi().POST('/auth/sign-up', { body: { ...APPLICANT_LOGIN, ...owner, language: 'en' } }),
    ),
  );
  const { key } = await uploadPhoto(api, 'notVehicle', 'repairer');
  return unwrapResponse(
    api.PUT('/shop', {
      body: {
        ...APPLICANT_SHOP,
        photoKeys: [key],
        rates: { bodyRateCents: 7000, paintRateCents: 11500, glassRateCents: 6500, markupPct: 10 },
        services: ['bodywork'],
        charterAccepted: true,
      },
    }),
  );
}
