import { screen } from '@testing-library/react-native';
import {
  createBookedShopCase,
  createShopCase,
  updateShopCase,
} from '../../../../dev/fake-api/resources/shop-cases';
import { openJobs, renderShop } from '../../../../dev/testing/shop-flow';
import { pressButton } from '../../../../dev/testing/user-actions';

const TODAY_SLOT = '2027-06-15T07:00:00Z';
const TOMORROW_SLOT = '2027-06-16T07:00:00Z';

// 00:30 on 15 June in Paris, and still 14 June on the phone.
beforeEach(() => jest.setSystemTime(new Date('2027-06-14T22:30:00Z')));

test('bookings have one heading per day at the shop', async () => {
  const slotStarts = [TODAY_SLOT, '2027-06-15T12:00:00Z', TOMORROW_SLOT];
  await renderShop(slotStarts.map((slotStart) => createBookedShopCase(slotStart)));
  await openJobs();

  const headings = await screen.findAllByRole('heading', { name: /Jun/ });

  expect(headings.map(({ children }) => children[0])).toEqual([
    'Today · 15 Jun',
    'Wednesday 16 June',
  ]);
});

test('vehicles in repair come first, under their own heading', async () => {
  await renderShop([
    createBookedShopCase(TODAY_SLOT),
    createBookedShopCase('2027-06-15T12:00:00Z', 'in_repair'),
  ]);
  await openJobs();

  const headings = await screen.findAllByRole('heading', { name: /Jun|workshop/ });

  expect(headings.map(({ children }) => children[0])).toEqual([
    'In the workshop',
    'Today · 15 Jun',
  ]);
});

test('a job shows the customer, price, vehicle and drop-off time', async () => {
  await renderShop([createBookedShopCase(TOMORROW_SLOT)]);
  await openJobs();

  expect(await screen.findByRole('button', { name: /Camille Martin/ })).toHaveTextContent(
    'Camille Martin€480Renault Clio · AB-123-CDLeft doorDrop-off at 09:00',
  );
});

test('a job offers only an action that the server lists', async () => {
  await renderShop([{ ...createBookedShopCase(TODAY_SLOT), actions: ['release'] }]);
  await openJobs();
  await screen.findByText('Camille Martin');

  expect(screen.queryByRole('button', { name: 'Vehicle received' })).not.toBeOnTheScreen();
});

test('receiving a vehicle from the list offers the next action', async () => {
  await renderShop([createBookedShopCase(TODAY_SLOT)]);
  await openJobs();

  await pressButton('Vehicle received');
  await pressButton('Yes, it is here');

  expect(await screen.findByRole('button', { name: 'Repair finished' })).toBeOnTheScreen();
});

test('an action on a job that was cancelled meanwhile says so and refreshes the list', async () => {
  const shopCase = createBookedShopCase(TODAY_SLOT);
  const { api } = await renderShop([shopCase]);
  await openJobs();
  await pressButton('Vehicle received');
  updateShopCase(api.database, shopCase.submission.id, { status: 'cancelled' });

  await pressButton('Yes, it is here');
  await screen.findByText('The case was cancelled.');
  await pressButton('OK');

  expect(await screen.findByText('Nothing booked yet')).toBeOnTheScreen();
});

test.each([
  ['Accepted', /Awaiting a slot/],
  ['Past', /Declined/],
] as const)('the %s view lists its own cases', async (view, expectedStatus) => {
  await renderShop([
    createShopCase({ status: 'accepted' }),
    createShopCase({ status: 'declined' }),
  ]);

  await openJobs(view);

  expect(await screen.findByRole('button', { name: /Left door/ })).toHaveTextContent(
    expectedStatus,
  );
});
