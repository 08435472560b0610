import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { createEuroAmountSchema } from '../../../core/forms/euro-amount';
import { createIntegerSchema } from '../../../core/forms/integer';
import { reasonTextSchema } from './reason';

export const MAX_REPAIR_DAYS = 30;
export const PRICE_STEP_CENTS = 1000;

const WORKING_HOURS_PER_DAY = 7;

export interface AcceptanceValues {
  repairDays: string;
  price: string;
  adjustmentReason: string;
}

/** Outputs an adjustment only when the typed price differs from the total of `quote`. */
export function createAcceptanceSchema(
  quote: Schemas['Quote'],
): z.ZodType<Schemas['AcceptanceInput'], AcceptanceValues> {
  return z
    .object({
      repairDays: createIntegerSchema(1, MAX_REPAIR_DAYS),
      price: createEuroAmountSchema(quote.minimumTotalCents, quote.maximumTotalCents),
      adjustmentReason: reasonTextSchema,
    })
    .refine(({ price, adjustmentReason }) => price === quote.totalCents || adjustmentReason, {
      path: ['adjustmentReason'],
      error: 'required',
    })
    .transform(({ repairDays, price, adjustmentReason }) =>
      price === quote.totalCents
        ? { repairDays }
        : { repairDays, adjustedTotalCents: price, adjustmentReason },
    );
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function clampRepairDays(repairDays: number): number {
  return clampValue(repairDays, 1, MAX_REPAIR_DAYS);
}

export function clampPrice(priceCents: number, quote: Schemas['Quote']): number {
  return clampValue(priceCents, quote.minimumTotalCents, quote.maximumTotalCents);
}

/** Returns the working days that the hours of `quote` take for one person. */
export function estimateRepairDays(quote: Schemas['Quote']): number {
  const totalHours = quote.lines.reduce((sum, { hours = 0 }) => sum + hours, 0);
  return clampRepairDays(Math.ceil(totalHours / WORKING_HOURS_PER_DAY));
}
