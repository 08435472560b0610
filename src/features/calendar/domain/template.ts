import type { Schemas } from '../../../core/api/types';
import { parseEndTime, parseTime } from './time-of-day';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const MAX_RANGES_PER_DAY = 6;

export type Weekday = (typeof WEEKDAYS)[number];

export interface RangeValues {
  weekday: number;
  start: string;
  end: string;
  lengthMin: string;
  capacity: string;
}

export interface TemplateValues {
  ranges: RangeValues[];
}

const MORNING = { start: '08:00', end: '12:00', lengthMin: '60', capacity: '1' };
const AFTERNOON = { ...MORNING, start: '14:00', end: '18:00' };

export const TYPICAL_RANGES: RangeValues[] = WEEKDAYS.slice(0, 5).flatMap((weekday) => [
  { ...MORNING, weekday },
  { ...AFTERNOON, weekday },
]);

export function createRangeValues(range: Schemas['TemplateRange']): RangeValues {
  return { ...range, lengthMin: String(range.lengthMin), capacity: String(range.capacity) };
}

/** Proposes the morning, then the afternoon if it is free, and otherwise no times. */
export function createNextRange(weekday: Weekday, dayRanges: readonly RangeValues[]): RangeValues {
  const lastRange = dayRanges.at(-1);
  if (!lastRange) {
    return { ...MORNING, weekday };
  }
  const afternoonStart = parseTime(AFTERNOON.start) ?? 0;
  const isAfternoonFree = dayRanges.every(({ end }) => (parseEndTime(end) ?? 0) <= afternoonStart);
  const { start, end } = isAfternoonFree ? AFTERNOON : { start: '', end: '' };
  return { ...lastRange, start, end };
}

/** Replaces the ranges of each of `targets` with those of `source`. */
export function copyRanges(
  ranges: readonly RangeValues[],
  source: Weekday,
  targets: readonly number[],
): RangeValues[] {
  const sourceRanges = ranges.filter((range) => range.weekday === source);
  return [
    ...ranges.filter((range) => !targets.includes(range.weekday)),
    ...targets.flatMap((weekday) => sourceRanges.map((range) => ({ ...range, weekday }))),
  ];
}

function serialiseDay(ranges: readonly RangeValues[], weekday: Weekday): string {
  return JSON.stringify(
    ranges
      .filter((range) => range.weekday === weekday)
      .map(({ start, end, lengthMin, capacity }) => [start, end, lengthMin, capacity]),
  );
}

/** Returns `latest`, except for the weekdays on which `edited` differs from `original`. */
export function mergeRanges({
  original,
  edited,
  latest,
}: Record<'original' | 'edited' | 'latest', readonly RangeValues[]>): RangeValues[] {
  return WEEKDAYS.flatMap((weekday) => {
    const isEdited = serialiseDay(edited, weekday) !== serialiseDay(original, weekday);
    return (isEdited ? edited : latest).filter((range) => range.weekday === weekday);
  });
}
