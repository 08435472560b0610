import type { Reminder, Reminders } from '../../src/platform/platform';

export class FakeReminders implements Reminders {
  scheduled: readonly Reminder[] = [];
  permissionRequestCount = 0;
  private pressListener: ((requestId: string) => void) | undefined;
  private undeliveredRequestId: string | undefined;

  requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
    return Promise.resolve();
  }

  replaceAll(reminders: readonly Reminder[]): Promise<void> {
    this.scheduled = reminders;
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    return this.replaceAll([]);
  }

  subscribeToPress(listener: (requestId: string) => void): () => void {
    this.pressListener = listener;
    if (this.undeliveredRequestId) {
      this.pressReminder(this.undeliveredRequestId);
    }
    return () => (this.pressListener = undefined);
  }

  /** Before the app is rendered, this is the press that starts it. */
  pressReminder(requestId: string): void {
    this.undeliveredRequestId = this.pressListener ? undefined : requestId;
    this.pressListener?.(requestId);
  }
}
