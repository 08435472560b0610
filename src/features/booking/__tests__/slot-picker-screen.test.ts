import { screen, within } from '@testing-library/react-native';
import { createSlotTable } from '../../../../dev/fake-api/resources/bookings';
import { saveCase } from '../../../../dev/fake-api/resources/cases';
import { createSignedInEnvironment } from '../../../../dev/testing/account-flow';
import {
  ACCEPTED_CASE,
  BOOKED_CASE,
  changeCase,
  EXPIRED_CASE,
} from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { advanceTime } from '../../../../dev/testing/timers';
import { pressButton, pressControl } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

async function openSlotPicker(repairCase = ACCEPTED_CASE, environment = createTestEnvironment()) {
  const app = await openCaseDetail(repairCase, environment);
  await pressButton('Choose a slot');
  return app;
}

async function chooseNewSlot() {
  const app = await openCaseDetail(BOOKED_CASE, await createSignedInEnvironment());
  await pressButton('Move');
  await pressControl('radio', /^Friday,? 15 January/);
  await pressControl('radio', '14:00');
  return app;
}

function getOptions(groupLabel) {
  return within(screen.getByLabelText(groupLabel)).getAllByRole('radio');
}

test('the accepted price and the duration come before the slots', async () => {
  await openSlotPicker();

  expect(await screen.findByText('Accepted at €480')).toBeOnTheScreen();
  expect(screen.getByText('The repair takes 2 working days.')).toBeOnTheScreen();
});

test('an adjusted price shows the old price, the new price and the reason', async () => {
  const submission = { agreedTotalCents: 56000, adjustmentReason: 'The sill is dented too' };

  await openSlotPicker(changeCase(ACCEPTED_CASE, { submission }));

  expect(await screen.findByLabelText('The shop changed the price')).toHaveTextContent(
    /€480.*€560.*The sill is dented too/,
  );
});

test('21 days are listed', async () => {
  await openSlotPicker();
  await screen.findByRole('radio', { checked: true });

  expect(getOptions('Day')).toHaveLength(21);
});

test('the first free day is selected', async () => {
  await openSlotPicker();

  const selectedDay = await screen.findByRole('radio', { checked: true });

  expect(selectedDay).toHaveAccessibleName(/^Wednesday,? 13 January, 3 free/);
});

test.each([/12 January, Too soon/, /14 January, Full/, /17 January, Closed/])(
  'the day %s cannot be selected',
  async (name) => {
    await openSlotPicker();

    expect(await screen.findByRole('radio', { name })).toBeDisabled();
  },
);

test('slots are split into morning and afternoon in Paris time', async () => {
  await openSlotPicker();

  expect(await screen.findByLabelText('Morning')).toHaveTextContent('08:3011:00');
  expect(screen.getByLabelText('Afternoon')).toHaveTextContent('14:00');
});

test('the summary gives the drop-off and the cancellation limit', async () => {
  await openSlotPicker();

  await pressControl('radio', '08:30');

  expect(screen.getByLabelText('Summary')).toHaveTextContent(
    /Drop-offWed,? 13 Jan, 08:30.*Free cancellation until Tue,? 12 Jan, 08:30/,
  );
});

test('another day clears the chosen slot', async () => {
  await openSlotPicker();
  await pressControl('radio', '08:30');

  await pressControl('radio', /15 January/);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a chosen slot that a refresh removes cannot be continued with', async () => {
  const { api } = await openSlotPicker();
  await pressControl('radio', '08:30');

  api.database.getTable(createSlotTable).delete('2027-01-13T07:30:00Z');
  await advanceTime(POLL_INTERVAL_MS + 1000);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a calendar without a free slot leads to the shop’s thread', async () => {
  const environment = createTestEnvironment();
  environment.api.database.getTable(createSlotTable).clear();

  await openSlotPicker(ACCEPTED_CASE, environment);
  await pressButton('Message the shop');

  expect(await screen.findByRole('heading', { name: 'Carrosserie Lumière' })).toBeOnTheScreen();
});

test('a case that expires meanwhile offers no slot', async () => {
  const { api } = await openSlotPicker();

  saveCase(api.database, EXPIRED_CASE);
  await advanceTime(POLL_INTERVAL_MS);

  expect(await screen.findByText('No slot to choose')).toBeOnTheScreen();
});

test('a booked case is moved, and Case detail shows the new slot', async () => {
  await chooseNewSlot();

  await pressButton('Move my booking');

  expect(await screen.findByLabelText('Your booking')).toHaveTextContent(/15 Jan.*14:00/);
});

test('a move is confirmed', async () => {
  await chooseNewSlot();

  await pressButton('Move my booking');

  expect(await screen.findByText('Your drop-off is moved')).toBeOnTheScreen();
});

test('a move to a slot just taken refreshes the list', async () => {
  const { api } = await chooseNewSlot();
  api.database.getTable(createSlotTable).delete('2027-01-15T13:00:00Z');

  await pressButton('Move my booking');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '14:00' })).not.toBeOnTheScreen();
});

test('offline, a booking cannot be moved', async () => {
  const app = await chooseNewSlot();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Move my booking' })).toBeDisabled();
});
