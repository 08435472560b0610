import type { Schemas } from '../../../core/api/types';

const HOUR_MS = 60 * 60 * 1000;
const DROP_OFF_NOTICE_HOURS = 24;

// notifee allows 50 pending notifications on Android, and iOS keeps 64.
const MAX_REMINDER_COUNT = 50;

const REPLY_REMINDERS = [
  { kind: 'reply', delayHours: 4 },
  { kind: 'reply', delayHours: 24 },
  { kind: 'deadline', delayHours: 48 },
] as const;

interface PlannedReminder {
  readonly kind: 'reply' | 'deadline' | 'dropOff';
  readonly summary: Schemas['CaseSummary'];
  /** Epoch milliseconds. */
  readonly dueAt: number;
}

function planCaseReminders(summary: Schemas['CaseSummary']): PlannedReminder[] {
  if (summary.status === 'awaiting_repairer') {
    return REPLY_REMINDERS.map(({ kind, delayHours }) => ({
      kind,
      summary,
      dueAt: Date.parse(summary.submittedAt) + delayHours * HOUR_MS,
    }));
  }
  if (summary.status === 'booked' && summary.slotStart) {
    const dueAt = Date.parse(summary.slotStart) - DROP_OFF_NOTICE_HOURS * HOUR_MS;
    return [{ kind: 'dropOff', summary, dueAt }];
  }
  return [];
}

/** Lists the reminders that are due after `now`, earliest first. */
export function planReminders(
  cases: readonly Schemas['CaseSummary'][],
  now: number,
): PlannedReminder[] {
  return cases
    .flatMap(planCaseReminders)
    .filter(({ dueAt }) => dueAt > now)
    .sort((first, second) => first.dueAt - second.dueAt)
    .slice(0, MAX_REMINDER_COUNT);
}
