import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { colors } from '../../theme/tokens';
import type { Reminder, Reminders } from '../platform';

const CHANNEL_ID = 'reminders';
// notifee's notifications are silent unless they name a sound.
const SOUND = 'default';

// Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
async function scheduleReminder({ id, requestId, title, body, dueAt }: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { requestId },
      ios: { sound: SOUND },
      android: {
        sound: SOUND,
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
  let hasReadInitialPress = false;
  let hasRequestedPermission = false;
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

  // Android repeats a prompt that was refused once, and reports "never asked" as a refusal.
  async function requestPermissionOnce(): Promise<void> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus !== AuthorizationStatus.AUTHORIZED && !hasRequestedPermission) {
      hasRequestedPermission = true;
      await notifee.requestPermission();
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
    requestPermission: () => enqueueWrite(requestPermissionOnce),
    replaceAll: (reminders, channelName) =>
      enqueueWrite(async () => {
        await notifee.cancelTriggerNotifications();
        await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: SOUND });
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
      // Android reports the press that started the app at every call, also after a sign-out.
      if (!hasReadInitialPress) {
        hasReadInitialPress = true;
        notifee
          .getInitialNotification()
          .then((initial) => deliverPress(initial?.notification), console.warn);
      }
      return () => {
        pressListener = undefined;
      };
    },
  };
}
