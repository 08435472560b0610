export const DAY_MINUTES = 24 * 60;

// Hours, optional minutes with or without a separator, and an optional half of the day.
const TIME_PATTERN = /^(\d{1,2}?)[:h.,]?([0-5]\d)?h?(am|pm)?$/;

/** Returns the minutes since midnight of "8", "830", "8h30", "08:30", "2pm" or "24:00". */
export function parseTime(text: string): number | undefined {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  const [, hourText, minuteText = '0', period] = match ?? [];
  const hour = Number(hourText);
  if (!match || (period && (hour < 1 || hour > 12))) {
    return undefined;
  }
  const hourOfDay = period ? (hour % 12) + (period === 'pm' ? 12 : 0) : hour;
  const minutes = hourOfDay * 60 + Number(minuteText);
  return minutes <= DAY_MINUTES ? minutes : undefined;
}

/** Like `parseTime`, except that midnight is the end of the day. */
export function parseEndTime(text: string): number | undefined {
  const minutes = parseTime(text);
  return minutes === 0 ? DAY_MINUTES : minutes;
}

/** Returns `08:30` for 510. */
export function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
