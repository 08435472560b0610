import { z } from 'zod';
import { createEuroAmountSchema } from '../../../core/forms/euro-amount';
import { createIntegerSchema } from '../../../core/forms/integer';

export const HOURLY_RATE_NAMES = ['bodyRateCents', 'paintRateCents', 'glassRateCents'] as const;

export type HourlyRateName = (typeof HOURLY_RATE_NAMES)[number];

/** The inclusive minimum and maximum of each rate, in cents before tax. */
export const RATE_BOUNDS: Record<HourlyRateName, [number, number]> = {
  bodyRateCents: [3000, 20000],
  paintRateCents: [5000, 30000],
  glassRateCents: [3000, 20000],
};

export const MAX_MARKUP_PERCENT = 50;

export const ratesSchema = z.object({
  bodyRateCents: createEuroAmountSchema(...RATE_BOUNDS.bodyRateCents),
  paintRateCents: createEuroAmountSchema(...RATE_BOUNDS.paintRateCents),
  glassRateCents: createEuroAmountSchema(...RATE_BOUNDS.glassRateCents),
  markupPct: createIntegerSchema(0, MAX_MARKUP_PERCENT, '%'),
});
