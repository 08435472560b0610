import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { colors } from '../../theme/tokens';
import type { Reminder, Reminders } from '../platform';

const CHANNEL_ID = 'reminders';

// Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
async function scheduleReminder({ id, requestId, title, body, dueAt }: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { requestId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: colors.primary,
        pressAction: { id: 'default' },
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp: dueAt },
  );
}

/** Call it from the entry point: notifee needs its background handler before the app renders. */
export function createReminders(): Reminders {
  let pressListener: ((requestId: string) => void) | undefined;
  let undeliveredRequestId: string | undefined;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function deliverPress(notification: Notification | undefined): void {
    const requestId = notification?.data?.requestId;
    if (typeof requestId !== 'string') {
      return;
    }
    undeliveredRequestId = pressListener ? undefined : requestId;
    pressListener?.(requestId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  /** Keeps the call order: scheduling waits for the permission prompt, and cancelling for both. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write, write);
    lastWrite = result;
    return result;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    requestPermission: () =>
      enqueueWrite(async () => {
        await notifee.requestPermission();
      }),
    replaceAll: (reminders, channelName) =>
      enqueueWrite(async () => {
        await notifee.cancelTriggerNotifications();
        await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
        await Promise.all(
          // notifee rejects a timestamp in the past.
          reminders.filter(({ dueAt }) => dueAt > Date.now()).map(scheduleReminder),
        );
      }),
    cancelAll: () => enqueueWrite(() => notifee.cancelAllNotifications()),
    subscribeToPress(listener) {
      pressListener = listener;
      if (undeliveredRequestId) {
        listener(undeliveredRequestId);
        undeliveredRequestId = undefined;
      }
      // Android reports the press that started the app here, and only once.
      void notifee.getInitialNotification().then((initial) => deliverPress(initial?.notification));
      return () => {
        pressListener = undefined;
      };
    },
  };
}
