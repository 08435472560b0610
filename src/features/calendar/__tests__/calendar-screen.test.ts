import { screen, userEvent, within } from '@testing-library/react-native';
import { MONDAY_MORNING } from '../../../../dev/fake-api/resources/calendar';
import {
  createBookedShopCase,
  summariseShopCase,
} from '../../../../dev/fake-api/resources/shop-cases';
import { renderApp } from '../../../../dev/testing/render-app';
import { createShopEnvironment } from '../../../../dev/testing/shop-flow';
import { advanceTime } from '../../../../dev/testing/timers';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
} from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

const SAVE_TEMPLATE = 'PUT /shop/calendar/template';
const BOOKED_CASE = createBookedShopCase('2027-01-14T08:00:00Z');

async function openCalendar(calendar) {
  const environment = await createShopEnvironment([BOOKED_CASE]);
  if (calendar) {
    const emptyCalendar = { ranges: [], daysOff: [], conflicts: [] };
    environment.api.setResponse('GET /shop/calendar', { ...emptyCalendar, ...calendar });
  }
  const app = await renderApp(environment);
  await pressTab('Jobs');
  await pressButton('Calendar');
  return app;
}

async function openMonday() {
  const app = await openCalendar();
  await pressButton('Edit weekly hours');
  await pressButton(/^Monday/);
  return app;
}

async function saveRanges(api) {
  await pressButton('Save');
  return api.listCalls(SAVE_TEMPLATE)[0]?.body.ranges;
}

describe('slots', () => {
  test('a block takes the last free capacity', async () => {
    await openCalendar();

    await pressButton('Block 09:00');

    expect(await within(screen.getByLabelText('09:00')).findByText('1 blocked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Block 09:00' })).not.toBeOnTheScreen();
  });

  test('unblocking frees the capacity', async () => {
    await openCalendar();
    await pressButton('Block 09:00');

    await pressButton('Unblock 09:00');

    expect(await within(screen.getByLabelText('09:00')).findByText('1 free')).toBeOnTheScreen();
  });

  test('a refused block states its cause', async () => {
    const { api } = await openCalendar();
    api.faults.add({
      operation: 'PUT /shop/calendar/slots/{slotStart}/block',
      result: { status: 409, code: 'slot_taken' },
    });

    await pressButton('Block 09:00');

    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  });

  test('a booking in a slot opens its case', async () => {
    await openCalendar();
    await pressControl('radio', /14 January/);

    await userEvent.press(
      await within(screen.getByLabelText('09:00')).findByRole('button', { name: /Camille/ }),
    );

    expect(await screen.findByRole('heading', { name: 'Case G-4F7K2M' })).toBeOnTheScreen();
  });

  test('blocking is disabled offline', async () => {
    const app = await openCalendar();

    await app.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Block 09:00' })).toBeDisabled();
  });
});

describe('days off', () => {
  const ADD_DAY_OFF = 'PUT /shop/calendar/days-off/{date}';

  function listAddedDates(api) {
    return api.listCalls(ADD_DAY_OFF).map(({ params }) => params.date);
  }

  async function pickFirstDay() {
    const app = await openCalendar();
    await pressButton('Add days off');
    await pressButton(/^Thursday,? 14 January$/);
    return app;
  }

  async function pickThreeDays() {
    const app = await pickFirstDay();
    await pressButton(/^Last day/);
    await pressButton(/^Saturday,? 16 January$/);
    return app;
  }

  async function failAfterFirstDay() {
    const app = await pickThreeDays();
    const resumeCalls = app.api.pauseOperation(ADD_DAY_OFF);
    await pressButton('Close for 3 days');
    app.api.faults.add({
      operation: ADD_DAY_OFF,
      result: { status: 500, code: 'internal' },
      count: 1,
    });
    resumeCalls();
    await advanceTime(0);
    return app;
  }

  test('one picked date is stored', async () => {
    const { api } = await pickFirstDay();

    await pressButton('Close for 1 day');

    expect(listAddedDates(api)).toEqual(['2027-01-14']);
  });

  test('each date of a period is stored', async () => {
    const { api } = await pickThreeDays();

    await pressButton('Close for 3 days');

    expect(listAddedDates(api)).toEqual(['2027-01-14', '2027-01-15', '2027-01-16']);
  });

  test('a partial failure counts the days that are still open', async () => {
    await failAfterFirstDay();

    expect(await screen.findByText('2 days are still open')).toBeOnTheScreen();
  });

  test('a retry resumes at the date that failed', async () => {
    const { api } = await failAfterFirstDay();

    await pressButton('Close for 3 days');

    expect(listAddedDates(api).slice(2)).toEqual(['2027-01-15', '2027-01-16']);
  });

  test('a period is reopened as a whole', async () => {
    await pickThreeDays();
    await pressButton('Close for 3 days');

    await pressButton('Reopen 14 Jan to 16 Jan');
    await pressButton('Reopen these days');

    expect(await screen.findByText(/^Add your holidays/)).toBeOnTheScreen();
  });

  test('a day off replaces the slots of its day', async () => {
    await openCalendar();

    await pressButton('Take this day off');

    expect(await screen.findByRole('radio', { name: /11 January, Day off/ })).toBeOnTheScreen();
  });

  test('a conflict opens its case', async () => {
    const { api } = await openCalendar({ conflicts: [summariseShopCase(BOOKED_CASE)] });

    await pressButton(/14 Jan, 09:00/);

    const [call] = api.listCalls('GET /submissions/{submissionId}');
    expect(call.params.submissionId).toBe(BOOKED_CASE.submission.id);
  });
});

describe('weekly template', () => {
  test('the quick start fills five days with two ranges', async () => {
    const { api } = await openCalendar({ ranges: [] });
    await pressButton('Set weekly hours');

    await pressButton('Use these hours');

    expect(await saveRanges(api)).toHaveLength(10);
  });

  test('24:00 can be picked as the end', async () => {
    const { api } = await openMonday();

    await pressButton('Pick the end time');
    await pressButton('24:00');

    expect(await saveRanges(api)).toEqual([{ ...MONDAY_MORNING, end: '24:00' }]);
  });

  test('a copy includes unsaved edits', async () => {
    const { api } = await openMonday();
    await fillField('From', '8h30');

    await pressButton('Copy to other days');
    await pressControl('checkbox', 'Friday');
    await pressButton('Copy');

    expect((await saveRanges(api))[1]).toEqual({ ...MONDAY_MORNING, weekday: 5, start: '08:30' });
  });

  test('a removed range is not saved', async () => {
    const { api } = await openMonday();
    await pressButton('Remove this time range');
    await pressButton('Add a time range');

    expect(await saveRanges(api)).toMatchObject([{ start: '08:00', end: '12:00' }]);
  });

  test('an error expands its collapsed day', async () => {
    const { api } = await openMonday();
    await fillField('To', '02:00');
    await pressButton(/^Monday/);

    expect(await saveRanges(api)).toBeUndefined();
    expect(await screen.findByHintText(/End after the start/)).toHaveDisplayValue('02:00');
  });

  test('an overlap from the server is an error of its field', async () => {
    const { api } = await openMonday();
    const fields = [{ field: 'ranges.0.start', code: 'overlap' }];
    api.faults.add({
      operation: SAVE_TEMPLATE,
      result: { status: 422, code: 'validation_failed', fields },
    });

    await pressButton('Save');

    expect(await screen.findByHintText(/overlaps/)).toHaveDisplayValue('09:00');
  });

  test('an untouched day follows an edit on another phone, and an edited day stays', async () => {
    const { api } = await openMonday();
    await fillField('Cars per slot', '3');
    const friday = { ...MONDAY_MORNING, weekday: 5 };
    const ranges = [friday, { ...MONDAY_MORNING, start: '07:00' }];
    api.setResponse('GET /shop/calendar', { ranges, daysOff: [], conflicts: [] });

    await advanceTime(POLL_INTERVAL_MS);

    expect(await saveRanges(api)).toEqual([{ ...MONDAY_MORNING, capacity: 3 }, friday]);
  });

  test('an edit still guards the form after a refresh', async () => {
    const { api } = await openMonday();
    await pressButton('Remove this time range');
    const ranges = [MONDAY_MORNING, { ...MONDAY_MORNING, weekday: 5 }];
    api.setResponse('GET /shop/calendar', { ranges, daysOff: [], conflicts: [] });
    await advanceTime(POLL_INTERVAL_MS);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('going back with unsaved edits asks first', async () => {
    await openMonday();
    await fillField('Cars per slot', '3');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
