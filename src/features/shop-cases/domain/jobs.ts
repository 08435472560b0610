import type { Formatter } from '../../../core/format/formatter';

/** Compares calendar days at the shop, whatever the phone's time zone. */
export function isSameDay(
  first: string | number,
  second: string | number,
  { formatDate }: Formatter,
): boolean {
  return formatDate(first) === formatDate(second);
}
