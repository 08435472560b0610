import { addDays, getCurrentDate } from '../../../core/format/calendar-date';

const MAX_DAYS_AHEAD = 365;

/** The API takes one call for each day. */
export const MAX_PERIOD_DAY_COUNT = 42;

/** Consecutive calendar dates, both ends included. */
export interface Period {
  readonly first: string;
  readonly last: string;
}

export function getLatestDayOff(): string {
  return addDays(getCurrentDate(), MAX_DAYS_AHEAD);
}

/** Returns the latest `last` of a new period that starts on `first`. */
export function getLatestPeriodEnd(first: string): string {
  const periodEnd = addDays(first, MAX_PERIOD_DAY_COUNT - 1);
  const latestDayOff = getLatestDayOff();
  return periodEnd < latestDayOff ? periodEnd : latestDayOff;
}

/** Keeps `last` if it is valid for the new `first`, and otherwise returns a period of one day. */
export function movePeriodStart({ last }: Period, first: string): Period {
  return { first, last: last >= first && last <= getLatestPeriodEnd(first) ? last : first };
}

export function listPeriodDates({ first, last }: Period): string[] {
  const dates: string[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

export function groupIntoPeriods(sortedDates: readonly string[]): Period[] {
  const periods: { first: string; last: string }[] = [];
  for (const date of sortedDates) {
    const period = periods.at(-1);
    if (period && addDays(period.last, 1) === date) {
      period.last = date;
    } else {
      periods.push({ first: date, last: date });
    }
  }
  return periods;
}
