import { act, screen } from '@testing-library/react-native';
import { saveCase } from '../../../../dev/fake-api/resources/cases';
import { ACCEPTED_CASE, AWAITING_CASE, BOOKED_CASE } from '../../../../dev/testing/case-fixtures';
import { renderWithCase } from '../../../../dev/testing/case-flow';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { advanceTime } from '../../../../dev/testing/timers';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

async function renderHome(repairCase = AWAITING_CASE) {
  const app = await renderWithCase(repairCase);
  await screen.findByText('Your active case');
  return app;
}

test('a submission has reminders after 4, 24 and 48 hours', async () => {
  const { platform } = await renderHome();

  expect(platform.reminders.scheduled.map(({ dueAt }) => dueAt)).toEqual(
    ['2027-01-11T12:00Z', '2027-01-12T08:00Z', '2027-01-13T08:00Z'].map(Date.parse),
  );
});

test('a reminder whose time has passed is not scheduled', async () => {
  jest.setSystemTime(Date.parse('2027-01-12T09:00Z'));

  const { platform } = await renderHome();

  expect(platform.reminders.scheduled).toMatchObject([{ title: 'The time to reply is up' }]);
});

test('a booking has a reminder the day before, with the time in Paris', async () => {
  const { platform } = await renderHome(BOOKED_CASE);

  expect(platform.reminders.scheduled).toMatchObject([
    { title: 'Drop-off tomorrow at 08:30', dueAt: Date.parse('2027-01-12T07:30Z') },
  ]);
});

test('the repairer’s reply cancels the reminders', async () => {
  const { api, platform } = await renderHome();
  saveCase(api.database, ACCEPTED_CASE);

  await advanceTime(POLL_INTERVAL_MS);

  await screen.findByText('Accepted');
  expect(platform.reminders.scheduled).toEqual([]);
});

test('a pressed reminder opens its case', async () => {
  const { platform } = await renderHome();

  act(() => platform.reminders.pressReminder(AWAITING_CASE.request.id));

  expect(await screen.findByText('Case G-4F7K2M')).toBeOnTheScreen();
});

test('a reminder that starts the app opens its case', async () => {
  const environment = createTestEnvironment();
  environment.platform.reminders.pressReminder(AWAITING_CASE.request.id);

  await renderWithCase(AWAITING_CASE, environment);

  expect(await screen.findByText('Case G-4F7K2M')).toBeOnTheScreen();
});

test('the permission is asked for when a case that was sent from another phone has reminders', async () => {
  const { platform } = await renderHome();

  expect(platform.reminders.permissionRequestCount).toBe(1);
});

test('the permission is not asked for while no case has a reminder', async () => {
  const { platform } = await renderHome(ACCEPTED_CASE);

  expect(platform.reminders.permissionRequestCount).toBe(0);
});
