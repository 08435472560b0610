import { screen, userEvent } from '@testing-library/react-native';
import { createQuoteList } from '../../../../dev/fake-api/resources/quotes';
import { openDamages, openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton } from '../../../../dev/testing/user-actions';

const SAVE_REQUEST = 'POST /requests';
const DROP_BONNET = 'Leave out Bonnet · Dent';

async function openQuoteOfTwoItems() {
  const app = await renderApp();
  await openDamages();
  for (const panel of ['left door', 'bonnet']) {
    await pressButton(`Add ${panel}`);
    await userEvent.press(screen.getAllByRole('button', { name: 'Take photo' }).at(-1));
    await advanceTime(0);
  }
  await pressButton('Analyse');
  await pressButton('See prices');
  await pressButton('Use my position');
  await pressButton(/Carrosserie Lumière/);
  await screen.findByLabelText('Price per damage');
  return app;
}

async function dropBonnet() {
  await pressButton(DROP_BONNET);
  await pressButton('Leave it out');
}

test('each damage shows its share', async () => {
  await openQuoteOfTwoItems();

  expect(screen.getByLabelText('Price per damage')).toHaveTextContent(
    /Left door · Dent€480\.00Bonnet · Dent€480\.00/,
  );
});

test('the only damage cannot be dropped', async () => {
  await renderApp();
  await openResults();

  await pressButton(/Carrosserie Lumière/);

  await screen.findByText('Charter approved');
  expect(screen.queryByLabelText('Price per damage')).not.toBeOnTheScreen();
});

test('the new total is shown before anything is removed', async () => {
  const { api } = await openQuoteOfTwoItems();

  await pressButton(DROP_BONNET);

  expect(await screen.findByText(/this estimate is €480 instead of €960/)).toBeOnTheScreen();
  expect(api.listCalls(SAVE_REQUEST)).toHaveLength(1);
});

test('dropping a damage shows the new quote', async () => {
  await openQuoteOfTwoItems();

  await dropBonnet();

  expect(await screen.findByText(/Your estimate is now €480/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your estimate')).toHaveTextContent(/Total incl\. tax€480\.00/);
});

test('the draft then equals the request, version included', async () => {
  const { api } = await openQuoteOfTwoItems();
  await dropBonnet();

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Analyse');

  const [, dropCall, analysisCall] = api.listCalls(SAVE_REQUEST);
  expect(analysisCall.body).toEqual(dropCall.body);
});

test('a retry after a failure does not remove the damage twice', async () => {
  const { api } = await openQuoteOfTwoItems();
  const result = { status: 500, code: 'internal' };
  api.faults.add({ operation: 'POST /requests/{requestId}/analyse', result, count: 1 });
  await dropBonnet();
  await screen.findByText(/^Something went wrong on our side/);

  await pressButton('Leave it out');

  expect(await screen.findByText(/Your estimate is now €480/)).toBeOnTheScreen();
  expect(api.listCalls(SAVE_REQUEST)).toHaveLength(2);
});

test('a shop that no longer matches says so', async () => {
  const { api } = await openQuoteOfTwoItems();
  api.setResponse('GET /requests/{requestId}/quotes', createQuoteList([]));

  await dropBonnet();

  expect(await screen.findByText(/^This shop is no longer taking/)).toBeOnTheScreen();
});

test('offline, a damage cannot be dropped', async () => {
  const { setOnline } = await openQuoteOfTwoItems();

  await setOnline(false);

  expect(screen.getByRole('button', { name: DROP_BONNET })).toBeDisabled();
});
