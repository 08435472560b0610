import { TIME_ZONE } from './formatter';

const DAY_MS = 24 * 60 * 60 * 1000;

const dayFirstFormat = new Intl.DateTimeFormat('fr-FR', {
  timeZone: TIME_ZONE,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Returns today in Paris, such as `2027-01-31`. Calendar dates compare as strings. */
export function getCurrentDate(): string {
  return dayFirstFormat.format(Date.now()).split('/').reverse().join('-');
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
