import { screen } from '@testing-library/react-native';
import { createShopCase } from '../../../../dev/fake-api/resources/shop-cases';
import { renderApp } from '../../../../dev/testing/render-app';
import { createShopEnvironment, renderShop } from '../../../../dev/testing/shop-flow';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton } from '../../../../dev/testing/user-actions';

const MINUTE_MS = 60_000;

function createCaseDueIn(minutes) {
  const responseDeadline = new Date(Date.now() + minutes * MINUTE_MS).toISOString();
  return createShopCase({ responseDeadline });
}

test('a request shows its area, reason, town, price and remaining time', async () => {
  await renderShop([createShopCase()]);

  const card = await screen.findByRole('button', { name: /Left door/ });

  expect(card).toHaveTextContent(
    /Left doorBody impactLyon · 1\.2 km€480incl\. tax48 h 00 min left/,
  );
});

test('the countdown turns urgent below six hours', async () => {
  await renderShop([createCaseDueIn(6 * 60)]);
  await screen.findByText('6 h 00 min left');

  await advanceTime(MINUTE_MS + 10_000);

  expect(screen.getByText('Urgent · 5 h 59 min left')).toBeOnTheScreen();
});

test('the countdown stops at the deadline', async () => {
  await renderShop([createCaseDueIn(1)]);
  await screen.findByText('Urgent · 1 min left');

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('Time is up')).toBeOnTheScreen();
});

test('an empty inbox leads to the jobs', async () => {
  await renderShop([]);

  await pressButton('See your jobs');

  expect(await screen.findByRole('heading', { name: 'Nothing booked yet' })).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  const environment = await createShopEnvironment([createShopCase()]);
  const result = { status: 429, code: 'rate_limited' } as const;
  environment.api.faults.add({ operation: 'GET /shop/cases', result, count: 1 });
  await renderApp(environment);

  await pressButton('Try again');

  expect(await screen.findByText('Left door')).toBeOnTheScreen();
});

test('the requests stay readable after a restart offline', async () => {
  const app = await renderShop([createShopCase()]);
  await screen.findByText('Left door');
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('Left door')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline\. Last updated/)).toBeOnTheScreen();
});
