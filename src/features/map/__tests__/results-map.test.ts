import { fireEvent, screen } from '@testing-library/react-native';
import { CHEAPEST_QUOTE, CLOSEST_QUOTE } from '../../../../dev/fake-api/resources/quotes';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton, pressControl } from '../../../../dev/testing/user-actions';
import { PAGE_LOAD_TIMEOUT_MS } from '../components/map-page';

const FAILURE_TITLE = 'The map could not be shown';

function queryPage() {
  return screen.queryByLabelText('Map of the repairers', { includeHiddenElements: true });
}

function queryLoadingState() {
  return screen.queryByRole('progressbar', { name: 'Loading the map' });
}

async function sendFromPage(message) {
  fireEvent(queryPage(), 'message', JSON.stringify(message));
  await advanceTime(0);
}

function getLastState({ platform }) {
  return JSON.parse(platform.webPageMessages.at(-1));
}

async function openMap() {
  const app = await renderApp();
  await openResults();
  await screen.findByText('€480');
  await pressButton('Show map');
  return app;
}

async function openRenderedMap() {
  const app = await openMap();
  await sendFromPage({ type: 'ready' });
  await sendFromPage({ type: 'rendered' });
  return app;
}

test('the page receives no message before it is ready', async () => {
  const { platform } = await openMap();

  expect(platform.webPageMessages).toEqual([]);
});

test('the loading state lasts until the page has rendered', async () => {
  await openMap();

  await sendFromPage({ type: 'ready' });
  expect(queryLoadingState()).toBeOnTheScreen();

  await sendFromPage({ type: 'rendered' });
  expect(queryLoadingState()).toBeNull();
});

test('a pin has the position, name and price of its quote', async () => {
  const app = await openRenderedMap();

  const { id, lat, lng } = CLOSEST_QUOTE.repairer;
  expect(getLastState(app).pins[0]).toEqual({
    id,
    lat,
    lng,
    name: 'Carrosserie Lumière',
    price: '€480',
    accessibilityLabel: 'Carrosserie Lumière, €480 incl. tax, 1.2\u00A0km',
  });
});

test('a reloaded page receives the state again', async () => {
  const { platform } = await openRenderedMap();

  await sendFromPage({ type: 'ready' });

  expect(platform.webPageMessages).toHaveLength(2);
});

test('a sort reorders the pins without reloading the page', async () => {
  const app = await openRenderedMap();

  await pressControl('radio', 'Cheapest');
  await advanceTime(100);

  expect(getLastState(app).pins.map((pin) => pin.price)).toEqual(['€378', '€480', '€540']);
});

test('a wider search updates the radius', async () => {
  const app = await openRenderedMap();

  await pressButton('Filters');
  await pressControl('radio', /^60/);
  await advanceTime(100);

  expect(getLastState(app).radiusKm).toBe(60);
});

test('filters that match nobody replace the map with the empty state', async () => {
  await openRenderedMap();

  for (const service of ['Courtesy car', 'Pickup', 'Weekend', 'Glass', 'Paintless dent repair']) {
    await pressControl('checkbox', service);
  }

  expect(await screen.findByText('No repairer found')).toBeOnTheScreen();
  expect(queryPage()).toBeNull();
});

test('a pin press opens its repairer with the estimate', async () => {
  await openRenderedMap();

  await sendFromPage({ type: 'pinPress', pinId: CHEAPEST_QUOTE.repairer.id });

  expect(await screen.findByText('Your estimate')).toBeOnTheScreen();
  expect(screen.getByText('€378.00')).toBeOnTheScreen();
});

test('a press with an unknown pinId is ignored', async () => {
  await openRenderedMap();

  await sendFromPage({ type: 'pinPress', pinId: 'unknown' });

  expect(screen.getByRole('button', { name: 'Show list' })).toBeOnTheScreen();
});

test('the location can be changed from the map', async () => {
  await openRenderedMap();

  await pressButton(/^Change location/);

  expect(await screen.findByText('Where is the car?')).toBeOnTheScreen();
});

test('the toggle returns to the list', async () => {
  await openRenderedMap();

  await pressButton('Show list');

  expect(screen.getAllByRole('button', { name: /incl\. tax/ })).toHaveLength(3);
});

test('a page that is not ready within the timeout fails', async () => {
  await openMap();

  await advanceTime(PAGE_LOAD_TIMEOUT_MS);

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('a rendered page does not time out', async () => {
  await openRenderedMap();

  await advanceTime(PAGE_LOAD_TIMEOUT_MS);

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test('a script error in the page offers the list', async () => {
  await openRenderedMap();

  await sendFromPage({ type: 'error' });
  await pressButton('Back to the list');

  expect(screen.getByText('€480')).toBeOnTheScreen();
});

test('a retry after a WebView failure sends the pins to a new page', async () => {
  const { platform } = await openRenderedMap();
  fireEvent(queryPage(), 'error');

  await pressButton('Try again');
  await sendFromPage({ type: 'ready' });

  expect(platform.webPageMessages).toHaveLength(2);
});
