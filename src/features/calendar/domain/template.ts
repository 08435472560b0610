import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { createIntegerSchema } from '../../../core/forms/integer';
import { DAY_MINUTES, formatMinutes, parseEndTime, parseTime } from './time-of-day';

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

function createTimeSchema(parse: typeof parseTime, maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform(parse)
    .pipe(z.number('invalid').max(maximum, 'invalid'));
}

// By default, zod also compares the values that it has already refused.
function hasNoIssue({ issues }: z.core.ParsePayload): boolean {
  return issues.length === 0;
}

/** Outputs `start` and `end` as minutes since midnight. */
export const rangeSchema = z
  .object({
    weekday: z.number(),
    start: createTimeSchema(parseTime, DAY_MINUTES - 1),
    end: createTimeSchema(parseEndTime, DAY_MINUTES),
    lengthMin: createIntegerSchema(30, 240, 'min'),
    capacity: createIntegerSchema(1, 20),
  })
  .refine(({ start, end }) => end > start, {
    path: ['end'],
    error: 'out_of_range',
    when: hasNoIssue,
  })
  .refine(({ start, end, lengthMin }) => end - start >= lengthMin, {
    path: ['end'],
    error: 'too_short',
    when: hasNoIssue,
  });

type Range = z.output<typeof rangeSchema>;

/** Of two ranges that overlap, the one that starts later has the error. */
function reportOverlaps(ranges: Range[], context: z.RefinementCtx): void {
  ranges.forEach(({ weekday, start }, index) => {
    const startsInsideAnother = ranges.some(
      (other, otherIndex) =>
        other.weekday === weekday &&
        (other.start < start || (other.start === start && otherIndex < index)) &&
        start < other.end,
    );
    if (startsInsideAnother) {
      context.addIssue({ code: 'custom', path: [index, 'start'], message: 'overlap' });
    }
  });
}

export const templateSchema: z.ZodType<Schemas['TemplateInput'], TemplateValues> = z
  .object({ ranges: z.array(rangeSchema).superRefine(reportOverlaps, { when: hasNoIssue }) })
  .transform(({ ranges }) => ({
    ranges: ranges.map((range) => ({
      ...range,
      start: formatMinutes(range.start),
      end: formatMinutes(range.end),
    })),
  }));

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

/** A partial slot at the end of the range is dropped. */
export function countSlots({ start, end, lengthMin }: Range): number {
  return Math.floor((end - start) / lengthMin);
}
