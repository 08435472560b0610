import type { Schemas } from '../../../core/api/types';

/** A template edit can leave a slot with more bookings than capacity. */
export function getRemainingCapacity(slot: Schemas['ShopSlot']): number {
  return Math.max(0, slot.capacity - slot.bookedCount - slot.blockedCount);
}

export function listSlotJobs(
  slot: Schemas['ShopSlot'],
  jobs: readonly Schemas['ShopCaseSummary'][],
): Schemas['ShopCaseSummary'][] {
  return jobs.filter(
    ({ slotStart }) => slotStart && Date.parse(slotStart) === Date.parse(slot.start),
  );
}

export function countFreeSlots(day: Schemas['ShopSlotDay']): number {
  return day.slots.filter((slot) => getRemainingCapacity(slot) > 0).length;
}

export function getDayState(day: Schemas['ShopSlotDay']): 'dayOff' | 'closed' | 'full' | 'free' {
  if (day.isDayOff) {
    return 'dayOff';
  }
  if (day.slots.length === 0) {
    return 'closed';
  }
  return countFreeSlots(day) === 0 ? 'full' : 'free';
}
