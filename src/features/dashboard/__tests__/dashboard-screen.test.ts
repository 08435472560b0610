import { screen } from '@testing-library/react-native';
import { DASHBOARD } from '../../../../dev/fake-api/resources/dashboard';
import { renderShop } from '../../../../dev/testing/shop-flow';
import { pressButton, pressControl, pressTab } from '../../../../dev/testing/user-actions';

const EMPTY_DASHBOARD = {
  months: DASHBOARD.months.map(({ month }) => ({ month, caseCount: 0 })),
  completedCount: 0,
  acceptedCount: 0,
  answeredCount: 0,
  bookedRequestCount: 0,
  quotedRequestCount: 0,
  ratingCount: 0,
  starCounts: [0, 0, 0, 0, 0],
};

async function openDashboard(dashboard = DASHBOARD) {
  const { api } = await renderShop([]);
  api.setResponse('GET /shop/dashboard', dashboard);
  await pressTab('Dashboard');
}

test.each([
  ['Acceptance rate', '86%'],
  ['Average ticket', '€642incl. tax'],
  ['Quotes to bookings', '21%'],
  ['Rating', '4.7'],
])('%s is %s', async (label, expected) => {
  await openDashboard();

  expect(await screen.findByLabelText(label)).toHaveTextContent(expected, { exact: false });
});

test('a zero denominator shows a dash', async () => {
  await openDashboard({ ...EMPTY_DASHBOARD, quotedRequestCount: 4 });

  expect(await screen.findAllByText('–')).toHaveLength(3);
});

test('a zero numerator shows 0%', async () => {
  await openDashboard({ ...EMPTY_DASHBOARD, quotedRequestCount: 4 });

  expect(await screen.findByLabelText('Quotes to bookings')).toHaveTextContent(/0%/);
});

test('the chart states the values of the last six months', async () => {
  await openDashboard();

  expect(
    await screen.findByRole('img', { name: /^August 2026: 9, .*January 2027: 5$/ }),
  ).toBeOnTheScreen();
});

test('the total follows the period', async () => {
  await openDashboard();
  expect(await screen.findByText('79 completed')).toBeOnTheScreen();

  await pressControl('radio', '12 months');

  expect(screen.getByText('98 completed')).toBeOnTheScreen();
});

test('each star value has its own count', async () => {
  await openDashboard();

  expect(await screen.findByRole('img', { name: '5 out of 5: 66 reviews' })).toBeOnTheScreen();
});

test('the ratings lead to the reviews', async () => {
  await openDashboard();

  await pressButton('Read the reviews');

  expect(await screen.findByRole('heading', { name: 'Reviews' })).toBeOnTheScreen();
});

test('a shop without activity sees the empty state', async () => {
  await openDashboard(EMPTY_DASHBOARD);

  expect(await screen.findByText('Your figures will appear here')).toBeOnTheScreen();
});
