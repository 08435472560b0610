import { screen } from '@testing-library/react-native';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const HOUR_MS = 60 * 60 * 1000;

async function openWeather() {
  const app = await renderApp();
  await pressButton('Weather');
  return app;
}

async function submitPostcode(postcode = '06000') {
  await fillField('Postcode', postcode);
  await pressButton('Show the forecast');
}

test('a typed postcode gives the forecast of its town', async () => {
  await openWeather();

  await submitPostcode();

  expect(await screen.findByRole('heading', { name: 'Nice' })).toBeOnTheScreen();
});

test('a temperature just below zero has no minus sign', async () => {
  await openWeather();

  await submitPostcode();

  expect(await screen.findByRole('img', { name: /Clear, 0° to 5°/ })).toBeOnTheScreen();
});

test('the chip on Home keeps the town of the position after a restart', async () => {
  const app = await openWeather();
  await pressButton('Use my position');

  await app.restart();

  expect(await screen.findByRole('button', { name: 'Weather: Lyon, 7°' })).toBeOnTheScreen();
});

test('the form is absent while the forecast of a known postcode loads', async () => {
  const app = await renderApp();
  app.api.pauseOperation('GET /weather');
  await openResults();
  await app.restart();

  await pressButton('Weather');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Postcode')).toBeNull();
});

test('a denied permission asks for a postcode', async () => {
  const { platform } = await openWeather();
  platform.geolocation.result = { status: 'denied' };

  await pressButton('Use my position');

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
});

test.each([
  { status: 404, code: 'forecast_unavailable' },
  { status: 500, code: 'internal' },
])('$code shows "Forecast unavailable"', async (result) => {
  const { api } = await openWeather();
  api.faults.add({ operation: 'GET /weather', result });

  await submitPostcode();

  expect(await screen.findByRole('heading', { name: 'Forecast unavailable' })).toBeOnTheScreen();
});

test.each([
  [2, 'Nice'],
  [25, 'Forecast unavailable'],
])('offline, a forecast that is %i h old shows "%s"', async (hours, expected) => {
  const app = await openWeather();
  await submitPostcode();
  await app.setOnline(false);
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  await app.restart();

  await pressButton(/^Weather/);

  expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
});
