import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { REPAIRER_USER } from '../../../../dev/fake-api/resources/accounts';
import { createShopTable } from '../../../../dev/fake-api/resources/shop';
import {
  createSignedInEnvironment,
  fillSignUp,
  openAccount,
  signIn,
} from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';

const SAVE = 'PUT /shop';

const STEPS = {
  async Business() {
    await fillField('Business name', ' Carrosserie Lefèvre ');
    await fillField('SIRET', '123 456 782 00010');
    await fillField('Shop phone number', '04 65 71 12 34');
  },
  async Address() {
    await fillField('Number and street', '8 rue Paul Bert');
    await fillField('Postcode', '69003');
    await screen.findByDisplayValue('Lyon');
  },
  Photos: () => pressButton('Gallery'),
  async Rates() {
    await fillField(/^Bodywork/, '62,50');
    await fillField(/^Paint/, '115');
    await fillField(/^Glass/, '65');
    await fillField('Markup on parts', '10');
  },
  Services: () => pressControl('checkbox', /^Bodywork/),
  'Quality charter': () => pressControl('checkbox', 'I accept the quality charter'),
};

async function renderOnboarding() {
  const environment = await createSignedInEnvironment(REPAIRER_USER);
  environment.api.database.getTable(createShopTable).clear();
  const app = await renderApp(environment);
  await screen.findByRole('heading', { name: 'Register your shop' });
  return app;
}

async function completeSteps(steps) {
  for (const fillStep of steps) {
    await fillStep();
    await pressButton('Continue');
  }
}

/** Completes the steps that come before `title`. */
async function openStep(title) {
  const app = await renderOnboarding();
  await pressButton('Get started');
  await completeSteps(Object.values(STEPS).slice(0, Object.keys(STEPS).indexOf(title)));
  return app;
}

async function submitApplication(fault, operation = SAVE) {
  const app = await openStep('Quality charter');
  if (fault) {
    app.api.faults.add({ operation, result: fault, count: 1 });
  }
  await STEPS['Quality charter']();
  await pressButton('Send for approval');
  return app;
}

async function signOutFromOnboarding() {
  await pressButton('Account');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

test('"I am a repairer" leads through sign-up to the onboarding', async () => {
  await renderApp();
  await openAccount();
  await pressButton(/^I am a repairer/);
  await fillSignUp();

  await pressButton('Create my account');

  expect(await screen.findByRole('heading', { name: 'Register your shop' })).toBeOnTheScreen();
});

test('the completed steps are sent as normalised values', async () => {
  const { api } = await submitApplication();

  await screen.findByText('We are reviewing your shop');
  expect(api.listCalls(SAVE).map(({ body }) => body)).toEqual([
    {
      businessName: 'Carrosserie Lefèvre',
      regNumber: '12345678200010',
      phone: '0465711234',
      address: '8 rue Paul Bert',
      postcode: '69003',
      city: 'Lyon',
      photoKeys: [expect.any(String)],
      rates: { bodyRateCents: 6250, paintRateCents: 11500, glassRateCents: 6500, markupPct: 10 },
      services: ['bodywork'],
      charterAccepted: true,
    },
  ]);
});

test('registration deletes the photo files', async () => {
  const { platform } = await submitApplication();

  await screen.findByText('We are reviewing your shop');
  expect(platform.photoFiles.files.size).toBe(0);
});

test.each([
  ['Photos', 'Continue', 'Add at least one photo of the shop.'],
  ['Services', 'Continue', 'Choose at least one of these three.'],
  ['Quality charter', 'Send for approval', 'Accept the charter to send your application.'],
])('the step %s cannot be left empty', async (title, button, expected) => {
  await openStep(title);

  await pressButton(button);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the error of a SIRET goes once it is corrected', async () => {
  await openStep('Business');
  await fillField('SIRET', '123 456 782 00011');
  await pressButton('Continue');
  await screen.findByText(/not a valid SIRET/);

  await fillField('SIRET', '123 456 782 00010');

  expect(screen.queryByText(/not a valid SIRET/)).not.toBeOnTheScreen();
});

test('a restart resumes at the same step with its text', async () => {
  const app = await openStep('Rates');
  await fillField(/^Bodywork/, '62,5');

  await app.restart();

  expect(await screen.findByLabelText(/^Bodywork/)).toHaveDisplayValue('62,5');
});

test('an edited town survives a return to its step', async () => {
  await openStep('Address');
  await STEPS.Address();
  await fillField('Town', 'Lyon 3e');
  await pressButton('Continue');

  await pressButton('Back');

  expect(await screen.findByLabelText('Town')).toHaveDisplayValue('Lyon 3e');
});

test('an unknown postcode stays on the address step', async () => {
  await openStep('Address');
  await STEPS.Address();
  await fillField('Postcode', '69999');
  await screen.findByText(/do not know this postcode/);

  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: 'Address' })).toBeOnTheScreen();
});

test('another postcode drops the recorded position', async () => {
  await openStep('Address');
  await STEPS.Address();
  await pressButton('Use my position');
  await screen.findByText(/exact position is recorded/);

  await fillField('Postcode', '75011');

  expect(await screen.findByRole('button', { name: 'Use my position' })).toBeOnTheScreen();
});

test('a denied position says that the address is enough', async () => {
  const { platform } = await openStep('Address');
  platform.geolocation.result = { status: 'denied' };

  await pressButton('Use my position');

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
});

test('a seventh photo is refused with the limit', async () => {
  const { platform } = await openStep('Photos');
  platform.imagePicker.queuePhotos(7);

  await pressButton('Gallery');

  expect(await screen.findByText(/up to 6 photos/)).toBeOnTheScreen();
  expect(platform.photoFiles.files.size).toBe(6);
});

test('a rate shows its amount with tax', async () => {
  await openStep('Rates');

  await fillField(/^Bodywork/, '62,50');

  expect(screen.getByText('€75 incl. tax')).toBeOnTheScreen();
});

test('complete rates show the price of a bumper repaint', async () => {
  await openStep('Rates');

  await STEPS.Rates();

  expect(await screen.findByText('€371')).toBeOnTheScreen();
});

test('an invalid rate hides the previous price', async () => {
  await openStep('Rates');
  await STEPS.Rates();
  await screen.findByText('€371');

  await fillField(/^Paint/, '1');

  expect(screen.queryByText('€371')).not.toBeOnTheScreen();
});

test('the hardware back button opens the previous step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openStep('Address');

  await act(async () => addListener.mock.lastCall[1]());

  expect(await screen.findByRole('heading', { name: 'Business' })).toBeOnTheScreen();
});

test.each([
  ['regNumber', 'duplicate', 'Business', /already registered with this SIRET/],
  ['rates.paintRateCents', 'out_of_range', 'Rates', 'Enter a rate from €50 to €300.'],
])('a server error on %s returns to its step', async (field, code, title, expected) => {
  await submitApplication({ status: 422, code: 'validation_failed', fields: [{ field, code }] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a position far from the address returns to the address step', async () => {
  const { api } = await openStep('Address');
  const fields = [{ field: 'coordinates', code: 'out_of_range' }];
  api.faults.add({ operation: SAVE, result: { status: 422, code: 'validation_failed', fields } });
  await pressButton('Use my position');
  await completeSteps(Object.values(STEPS).slice(1, -1));
  await STEPS['Quality charter']();

  await pressButton('Send for approval');

  expect(await screen.findByText(/too far from the address/)).toBeOnTheScreen();
});

test('an unreadable photo returns to the photos with the cause', async () => {
  await submitApplication({ status: 415, code: 'media_unsupported' }, 'POST /media');

  expect(await screen.findByText(/not a photo we can read/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Photos' })).toBeOnTheScreen();
});

test('a retry does not upload the photos again', async () => {
  const { api } = await submitApplication({ status: 500, code: 'internal' });

  await pressButton('Try again');

  await screen.findByText('We are reviewing your shop');
  expect(api.listCalls('POST /media')).toHaveLength(1);
});

test('a photo that the server has deleted is uploaded again', async () => {
  const { api } = await submitApplication({ status: 422, code: 'media_not_found' });

  await screen.findByText('We are reviewing your shop');
  expect(api.listCalls('POST /media')).toHaveLength(2);
});

test('the application cannot be sent offline', async () => {
  const app = await openStep('Quality charter');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Send for approval' })).toBeDisabled();
});

test('sign-out erases the registration and its photos', async () => {
  const { platform } = await openStep('Rates');

  await signOutFromOnboarding();
  await signIn(REPAIRER_USER);
  await pressButton('Get started');

  expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('');
  expect(platform.photoFiles.files.size).toBe(0);
});

test('a repairer without a shop can reach account deletion', async () => {
  await renderOnboarding();
  await pressButton('Account');

  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: 'Delete for good' })).toBeOnTheScreen();
});
