import type { Schemas } from '../../../core/api/types';
import type { Formatter } from '../../../core/format/formatter';

/** Compares calendar days at the shop, whatever the phone's time zone. */
export function isSameDay(
  first: string | number,
  second: string | number,
  { formatDate }: Formatter,
): boolean {
  return formatDate(first) === formatDate(second);
}

/** Returns the action to offer in a list, whose rows carry no `actions`. The server checks it. */
export function getNextAction(
  { status, slotStart }: Schemas['ShopCaseSummary'],
  nowMs: number,
  formatter: Formatter,
): 'receive' | 'finish' | undefined {
  if (status === 'in_repair') {
    return 'finish';
  }
  if (status !== 'booked' || !slotStart) {
    return undefined;
  }
  const isDue = Date.parse(slotStart) <= nowMs || isSameDay(slotStart, nowMs, formatter);
  return isDue ? 'receive' : undefined;
}
