import { screen } from '@testing-library/react-native';
import { openLocation } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const SET_LOCATION = 'PUT /requests/{requestId}/location';

async function submitPostcode(postcode) {
  await fillField('Postcode', postcode);
  await pressButton('Show prices');
}

test('the position of the phone is sent as coordinates', async () => {
  const { api, platform } = await renderApp();
  platform.geolocation.result = { status: 'found', lat: 48.86, lng: 2.35 };
  await openLocation();

  await pressButton('Use my position');

  expect(api.listCalls(SET_LOCATION)[0].body).toEqual({ coordinates: { lat: 48.86, lng: 2.35 } });
});

test.each([
  ['denied', 'Location access is off. Enter your postcode to continue.'],
  ['unavailable', 'We could not find your position. Enter your postcode to continue.'],
])('the position status %s asks for a postcode', async (status, message) => {
  const { platform } = await renderApp();
  platform.geolocation.result = { status };
  await openLocation();

  await pressButton('Use my position');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a postcode reaches the results with its leading zero', async () => {
  await renderApp();
  await openLocation();

  await submitPostcode('06 000');

  expect(await screen.findByRole('heading', { name: '3 estimates near 06000' })).toBeOnTheScreen();
});

test('the next estimate offers the previous postcode', async () => {
  const { restart } = await renderApp();
  await openLocation();
  await submitPostcode('06000');
  await restart();
  await pressButton('New estimate');
  await pressButton('Delete it and start again');
  await pressButton('Back');

  await openLocation();

  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('06000');
});

test('a complete postcode shows its town', async () => {
  await renderApp();
  await openLocation();

  await fillField('Postcode', '06000');

  expect(await screen.findByText('Nice')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter a postcode.'],
  ['6000', /^A postcode has 5 digits/],
  ['99999', /^We do not know this postcode/],
])('the postcode "%s" shows an inline error', async (postcode, name) => {
  await renderApp();
  await openLocation();

  await submitPostcode(postcode);

  expect(await screen.findByRole('alert', { name })).toBeOnTheScreen();
});

test('a server error is shown and keeps the typed postcode', async () => {
  const { api } = await renderApp();
  api.faults.add({ operation: SET_LOCATION, result: { status: 503, code: 'server_busy' } });
  await openLocation();

  await submitPostcode('75011');

  expect(await screen.findByText(/^We are very busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('75011');
});

test('offline, both ways to continue are disabled', async () => {
  const { setOnline } = await renderApp();
  await openLocation();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Use my position' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Show prices' })).toBeDisabled();
});
