import { TIME_ZONE } from './formatter';

const DAY_MS = 24 * 60 * 60 * 1000;

const dayFirstFormat = new Intl.DateTimeFormat('fr-FR', {
  timeZone: TIME_ZONE,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Returns the day of `instant` in Paris, such as `2027-01-31`. Calendar dates compare as strings. */
export function convertToCalendarDate(instant: string | number): string {
  return dayFirstFormat.format(new Date(instant)).split('/').reverse().join('-');
}

export function getCurrentDate(): string {
  return convertToCalendarDate(Date.now());
}

/** Compares calendar days in Paris, whatever the phone's time zone. */
export function isSameDay(first: string | number, second: string | number): boolean {
  return convertToCalendarDate(first) === convertToCalendarDate(second);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
