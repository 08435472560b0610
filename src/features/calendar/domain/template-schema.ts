import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { createIntegerSchema } from '../../../core/forms/integer';
import type { TemplateValues } from './template';
import { DAY_MINUTES, formatMinutes, parseEndTime, parseTime } from './time-of-day';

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

/** A partial slot at the end of the range is dropped. */
export function countSlots({ start, end, lengthMin }: Range): number {
  return Math.floor((end - start) / lengthMin);
}
