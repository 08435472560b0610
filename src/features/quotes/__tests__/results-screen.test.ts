import { screen } from '@testing-library/react-native';
import { CLOSEST_QUOTE, createQuoteList } from '../../../../dev/fake-api/resources/quotes';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';
import { REQUEST_TIMEOUT_MS } from '../../../core/api/api-client';

const LIST_QUOTES = 'GET /requests/{requestId}/quotes';

function getQuoteCards() {
  return screen.getAllByRole('button', { name: /incl\. tax/ });
}

function getLastQuery(api) {
  return api.listCalls(LIST_QUOTES).at(-1).query;
}

test('a card shows the shop, its rating, total, services and distance', async () => {
  await renderApp();
  await openResults();

  const card = await screen.findByRole('button', { name: /Carrosserie Lumière/ });

  expect(card).toHaveTextContent(/4\.4\(38\)· 1\.2 km€480incl\. taxCourtesy carGlass/);
});

test('a discounted card shows its offer', async () => {
  await renderApp();
  await openResults();

  const card = await screen.findByRole('button', { name: /Atelier du Rhône/ });

  expect(card).toHaveTextContent(/€378.*−10% offer/);
});

test('the list carries the pricing disclaimer', async () => {
  await renderApp();
  await openResults();

  expect(await screen.findByText(/^Estimates are indicative/)).toBeOnTheScreen();
});

test('sorting by cheapest shows the cards in ascending total', async () => {
  await renderApp();
  await openResults();

  await pressControl('radio', 'Cheapest');
  await screen.findByText('€378');

  const [first, second, third] = getQuoteCards();
  expect(first).toHaveTextContent(/€378/);
  expect(second).toHaveTextContent(/€480/);
  expect(third).toHaveTextContent(/€540/);
});

test('a service chip narrows the list', async () => {
  await renderApp();
  await openResults();

  await pressControl('checkbox', 'Courtesy car');

  expect(await screen.findByRole('heading', { name: '2 estimates near 69003' })).toBeOnTheScreen();
});

test('the filter sheet sets the services and the radius', async () => {
  const { api } = await renderApp();
  await openResults();

  await pressButton('Filters');
  await pressControl('checkbox', /Collects and returns the car/);
  await pressControl('radio', '60 km');

  expect(String(getLastQuery(api))).toBe('sort=closest&services=pickup&radiusKm=60');
});

test('a widened radius counts as a filter', async () => {
  await renderApp();
  await openResults();

  await pressButton('Filters');
  await pressControl('radio', '60 km');
  await pressButton('Show results');

  expect(screen.getByRole('button', { name: 'Filters (1)' })).toBeOnTheScreen();
});

test('the list says how many shops matched, when it shows only some', async () => {
  const { api } = await renderApp();
  const results = createQuoteList([CLOSEST_QUOTE, { ...CLOSEST_QUOTE, id: 'second' }]);
  api.setResponse(LIST_QUOTES, { ...results, matchCount: 6 });

  await openResults();

  expect(await screen.findByText('The 2 closest of 6 matching shops')).toBeOnTheScreen();
});

test('a single match offers to widen the radius to 60 km', async () => {
  const { api } = await renderApp();
  api.setResponse(LIST_QUOTES, createQuoteList([CLOSEST_QUOTE]));
  await openResults();
  await screen.findByText('Few repairers near you');

  await pressButton('Widen to 60 km');

  expect(getLastQuery(api).get('radiusKm')).toBe('60');
});

test('no match at 60 km offers another postcode', async () => {
  const { api } = await renderApp();
  api.setResponse(LIST_QUOTES, createQuoteList([]));
  await openResults();
  await screen.findByRole('heading', { name: 'No repairer found' });

  await pressButton('Widen to 60 km');
  await pressButton('Try another postcode');

  expect(screen.getByRole('heading', { name: 'Where is the car?' })).toBeOnTheScreen();
});

test('clearing filters that match nothing restores the list', async () => {
  await renderApp();
  await openResults();
  await pressControl('checkbox', 'Pickup');
  await pressControl('checkbox', 'Weekend');
  await screen.findByRole('heading', { name: 'No repairer found' });

  await pressButton('Clear filters');

  expect(getQuoteCards()).toHaveLength(3);
});

test('a change of location reloads the list', async () => {
  await renderApp();
  await openResults();

  await pressButton(/^Change location/);
  await fillField('Postcode', '75011');
  await pressButton('Show prices');

  expect(await screen.findByRole('heading', { name: '3 estimates near 75011' })).toBeOnTheScreen();
});

test('a skeleton shows while the quotes load', async () => {
  const { api } = await renderApp();
  api.pauseOperation(LIST_QUOTES);

  await openResults();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a timeout offers a retry that loads the quotes', async () => {
  const { api } = await renderApp();
  api.faults.add({ operation: LIST_QUOTES, result: 'timeout', count: 1 });
  await openResults();
  await advanceTime(REQUEST_TIMEOUT_MS);
  await screen.findByText(/took too long to answer/);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: '3 estimates near 69003' })).toBeOnTheScreen();
});

test('loaded quotes stay readable offline, with their age in Paris time', async () => {
  const { setOnline } = await renderApp();
  await openResults();
  await screen.findByText('€480');

  await setOnline(false);

  expect(screen.getByText('You are offline. Last updated Mon 11 Jan, 10:00.')).toBeOnTheScreen();
  expect(getQuoteCards()).toHaveLength(3);
});

test('a search made offline loads on reconnection', async () => {
  const { setOnline } = await renderApp();
  await openResults();
  await setOnline(false);
  await pressControl('radio', 'Best rated');
  await screen.findByRole('heading', { name: 'No connection' });

  await setOnline(true);

  expect(await screen.findByText('€540')).toBeOnTheScreen();
});
