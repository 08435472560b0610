import { screen } from '@testing-library/react-native';
import { createPhoto } from '../../../../dev/fake-api/resources/media';
import { CHEAPEST_REPAIRER } from '../../../../dev/fake-api/resources/repairers';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton } from '../../../../dev/testing/user-actions';

const GET_REPAIRER = 'GET /repairers/{repairerId}';

async function openFromQuote() {
  await openResults();
  await pressButton(/Atelier du Rhône/);
}

function openFromOffer() {
  return pressButton(/Winter offer/);
}

test('the quote is itemised down to its total', async () => {
  await renderApp();

  await openFromQuote();

  const quote = await screen.findByLabelText('Your estimate');
  expect(quote).toHaveTextContent(/Bodywork · 2\.5 h × €60€150\.00/);
  expect(quote).toHaveTextContent(/Mouldings€44\.00Winter offer−€35\.00/);
  expect(quote).toHaveTextContent(/Tax 20%€63\.00Total incl\. tax€378\.00/);
});

test('the price scale states the range that the repairer can confirm', async () => {
  await renderApp();

  await openFromQuote();

  const name = '€378, in a range from €265 to €491';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('opened from an offer, the screen proposes an estimate instead of a quote', async () => {
  await renderApp();

  await openFromOffer();

  expect(await screen.findByText('4 rue Léon Blum, 69100 Villeurbanne')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New estimate' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your estimate')).not.toBeOnTheScreen();
});

test('a shop with a history shows its reply time and price adherence', async () => {
  await renderApp();
  await openResults();

  await pressButton(/Carrosserie Lumière/);

  expect(await screen.findByText('Replies in about 3 h')).toBeOnTheScreen();
  expect(screen.getByText('92%')).toBeOnTheScreen();
});

test('a shop without a history shows neither figure', async () => {
  await renderApp();

  await openFromOffer();

  await screen.findByText('Charter approved');
  expect(screen.queryByText(/Replies in|of its jobs/)).not.toBeOnTheScreen();
});

test('each photo of the shop is labelled', async () => {
  const { api } = await renderApp();
  api.setResponse(GET_REPAIRER, { ...CHEAPEST_REPAIRER, photos: ['a', 'b'].map(createPhoto) });

  await openFromOffer();

  expect(await screen.findAllByRole('button', { name: /^Shop photo \d of 2$/ })).toHaveLength(2);
});

test('a photo of the shop opens in the viewer', async () => {
  const { api } = await renderApp();
  api.setResponse(GET_REPAIRER, { ...CHEAPEST_REPAIRER, photos: ['a', 'b'].map(createPhoto) });
  await openFromOffer();

  await pressButton('Shop photo 2 of 2');

  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('a skeleton shows while the repairer loads', async () => {
  const { api } = await renderApp();
  api.pauseOperation(GET_REPAIRER);

  await openFromOffer();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a repairer that is no longer listed says so', async () => {
  const { api } = await renderApp();
  api.faults.add({ operation: GET_REPAIRER, result: { status: 404, code: 'not_found' } });

  await openFromOffer();

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('offline, a repairer that was never loaded shows the offline state', async () => {
  const { setOnline } = await renderApp();
  await screen.findByText('Winter offer');
  await setOnline(false);

  await openFromOffer();

  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});

test('offline, the quote stays readable without the profile', async () => {
  const { setOnline } = await renderApp();
  await openResults();
  await screen.findByText('Atelier du Rhône');
  await setOnline(false);

  await pressButton(/Atelier du Rhône/);

  expect(await screen.findByLabelText('Your estimate')).toHaveTextContent(/€378/);
});

test('the quote shows while the profile loads', async () => {
  const { api } = await renderApp();
  api.pauseOperation(GET_REPAIRER);

  await openFromQuote();

  expect(screen.getByLabelText('Your estimate')).toHaveTextContent(/€378/);
});

test('a profile that failed to load beside a quote can be retried', async () => {
  const { api } = await renderApp();
  api.faults.add({ operation: GET_REPAIRER, result: { status: 500, code: 'internal' } });
  await openFromQuote();
  await screen.findByText('The shop’s profile did not load');
  api.faults.clear();

  await pressButton('Try again');

  expect(await screen.findByText('Charter approved')).toBeOnTheScreen();
});
