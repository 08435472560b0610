import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { createReminders } from '../reminders';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const mockedNotifee = jest.mocked(notifee);
const notification = { data: { requestId: 'request-1' } };

function createReminder(delayMs = 60_000) {
  const dueAt = Date.now() + delayMs;
  return { id: 'reminder-1', requestId: 'request-1', title: 'Title', body: 'Body', dueAt };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
});

test('a reminder becomes a timestamp trigger that carries its case', async () => {
  const reminder = createReminder();

  await createReminders().replaceAll([reminder], 'Reminders');

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Title', body: 'Body', ...notification }),
    { type: TriggerType.TIMESTAMP, timestamp: reminder.dueAt },
  );
});

test('a reminder in the past is skipped', async () => {
  await createReminders().replaceAll([createReminder(-1)], 'Reminders');

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('an empty list cancels the pending triggers', async () => {
  await createReminders().replaceAll([], 'Reminders');

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
});

test('cancelAll runs after an unfinished replaceAll', async () => {
  const reminders = createReminders();

  await Promise.all([reminders.replaceAll([createReminder()], 'Reminders'), reminders.cancelAll()]);

  const [scheduleOrder = Infinity] =
    mockedNotifee.createTriggerNotification.mock.invocationCallOrder;
  expect(mockedNotifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    scheduleOrder,
  );
});

test.each([
  [EventType.PRESS, [['request-1']]],
  [EventType.DISMISSED, []],
])('the foreground event of type %d reports %j', (type, expectedCalls) => {
  const listener = jest.fn();
  createReminders().subscribeToPress(listener);

  mockedNotifee.onForegroundEvent.mock.lastCall?.[0]({ type, detail: { notification } });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('a press before the app has rendered reaches the first subscriber only', async () => {
  const reminders = createReminders();
  const listener = jest.fn();
  const event = { type: EventType.PRESS, detail: { notification } };
  await mockedNotifee.onBackgroundEvent.mock.lastCall?.[0](event);

  reminders.subscribeToPress(listener)();
  reminders.subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([['request-1']]);
});

test('the notification that started the app is reported as a press', async () => {
  const pressAction = { id: 'default' };
  mockedNotifee.getInitialNotification.mockResolvedValue({ notification, pressAction });

  const requestId = await new Promise((resolve) => createReminders().subscribeToPress(resolve));

  expect(requestId).toBe('request-1');
});

test('the press that started the app is not repeated for the next subscriber', async () => {
  mockedNotifee.getInitialNotification.mockResolvedValue({ notification });
  const reminders = createReminders();
  await new Promise((resolve) => reminders.subscribeToPress(resolve));
  const listener = jest.fn();

  reminders.subscribeToPress(listener);
  await Promise.resolve();

  expect(listener).not.toHaveBeenCalled();
});

test('a reminder plays the default sound', async () => {
  await createReminders().replaceAll([createReminder()], 'Reminders');

  expect(mockedNotifee.createChannel.mock.lastCall[0].sound).toBe('default');
  expect(mockedNotifee.createTriggerNotification.mock.lastCall[0].ios.sound).toBe('default');
});

test.each([
  ['NOT_DETERMINED', 1],
  ['DENIED', 1],
  ['AUTHORIZED', 0],
])('two permission requests with the status %s prompt %d times', async (status, expectedCount) => {
  mockedNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  const reminders = createReminders();

  await Promise.all([reminders.requestPermission(), reminders.requestPermission()]);

  expect(notifee.requestPermission).toHaveBeenCalledTimes(expectedCount);
});
