import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import type { Formatter } from '../../../core/format/formatter';

type Slot = Schemas['Slot'];
type SlotDay = Schemas['SlotDay'];

const NOTICE_PERIOD_MS = 24 * 60 * 60 * 1000;

export type DayStatus = 'free' | 'full' | 'tooSoon' | 'closed';

/** `dayIndex` is 0 for today. The notice period covers today and reaches into tomorrow. */
export function getDayStatus(day: SlotDay, dayIndex: number): DayStatus {
  if (day.slots.length > 0) {
    return 'free';
  }
  if (day.isFull) {
    return 'full';
  }
  return dayIndex <= 1 ? 'tooSoon' : 'closed';
}

/** Returns the epoch milliseconds until which a booking of the slot can be cancelled. */
export function getCancellationDeadline(slotStart: string): number {
  return Date.parse(slotStart) - NOTICE_PERIOD_MS;
}

export function findDayOfSlot(days: readonly SlotDay[], slotStart?: string): SlotDay | undefined {
  return days.find((day) => day.slots.some((slot) => slot.start === slotStart));
}

/** Splits a day's slots at noon in Paris, and omits a period without slots. */
export function groupSlotsByPeriod(
  slots: readonly Slot[],
  formatTime: Formatter['formatTime'],
): { period: 'morning' | 'afternoon'; slots: Slot[] }[] {
  const isMorning = (slot: Slot): boolean => formatTime(slot.start) < '12:00';
  return [
    { period: 'morning' as const, slots: slots.filter(isMorning) },
    { period: 'afternoon' as const, slots: slots.filter((slot) => !isMorning(slot)) },
  ].filter((group) => group.slots.length > 0);
}

/** Reports whether the server refused the slot itself, so that another one can succeed. */
export function isSlotError(error: unknown): boolean {
  return hasErrorCode(error, 'slot_taken', 'slot_unavailable');
}
