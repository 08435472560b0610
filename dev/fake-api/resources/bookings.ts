import type { Schemas } from '../../../src/core/api/types';
import { addDays } from '../../../src/core/format/calendar-date';
import type { Database, TableFactory } from '../database';
import type { Handlers } from '../operation';
import { ProblemError, requireRow } from '../problem';
import { createCaseTable, getCase, saveCase } from './cases';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

/** The 21 days from Monday 11 January 2027. */
const DATES = Array.from({ length: 21 }, (_, index) =>
  new Date(Date.parse('2027-01-11') + index * DAY_MS).toISOString().slice(0, 10),
);
const FULL_DATE = '2027-01-14';

function shiftInstant(instant: string, offsetMs: number): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

/** Free slots by start: 08:30, 11:00 and 14:00 in Paris, from Wednesday 13, except on Sundays. */
export const createSlotTable: TableFactory<Schemas['Slot']> = () =>
  new Map(
    DATES.slice(2)
      .filter((date) => date !== FULL_DATE && new Date(date).getUTCDay() !== 0)
      .flatMap((date) => ['07:30', '10:00', '13:00'].map((time) => `${date}T${time}:00Z`))
      .map((start) => [start, { start, end: shiftInstant(start, HOUR_MS), remainingCapacity: 1 }]),
  );

function bookSlot(database: Database, input: Schemas['BookingInput']): Schemas['Booking'] {
  const { requestId, slotStart } = input;
  if (!database.getTable(createSlotTable).delete(slotStart)) {
    throw new ProblemError({ status: 409, code: 'slot_taken' });
  }
  const repairCase = getCase(database, requestId);
  const booking: Schemas['Booking'] = {
    ...input,
    id: repairCase.booking?.id ?? crypto.randomUUID(),
    quoteId: repairCase.submission.quote.id,
    status: 'booked',
    slotEnd: shiftInstant(slotStart, HOUR_MS),
    changeDeadline: shiftInstant(slotStart, -DAY_MS),
    expectedReadyDate: shiftInstant(slotStart, 2 * DAY_MS).slice(0, 10),
  };
  saveCase(database, {
    ...repairCase,
    request: { ...repairCase.request, status: 'booked' },
    submission: { ...repairCase.submission, status: 'booked' },
    booking,
    actions: ['reschedule', 'cancel'],
  });
  return booking;
}

export const handlers: Handlers = {
  'GET /repairers/{repairerId}/slots': ({ query }, database) => {
    const repairDays = Number(query.get('repairDays'));
    const slots = [...database.getTable(createSlotTable).values()];
    return {
      days: DATES.map((date) => ({
        date,
        isFull: date === FULL_DATE,
        expectedReadyDate: repairDays > 0 ? addDays(date, repairDays) : undefined,
        slots: slots.filter(({ start }) => start.startsWith(date)),
      })),
    };
  },

  'POST /bookings': ({ body }, database) => bookSlot(database, body),

  'POST /bookings/{bookingId}/reschedule': ({ params, body }, database) => {
    const bookings = [...database.getTable(createCaseTable).values()].map(({ booking }) => booking);
    const { requestId, vehicle } = requireRow(
      bookings.find((booking) => booking?.id === params.bookingId),
    );
    return bookSlot(database, { ...body, requestId, vehicle: requireRow(vehicle) });
  },
};
