import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { addDays, getCurrentDate } from '../../../core/format/calendar-date';
import { createEuroAmountSchema, formatPriceInput } from '../../../core/forms/euro-amount';
import { createIntegerSchema } from '../../../core/forms/integer';
import type { Language } from '../../../core/i18n/language';

export const OFFER_KINDS = ['pct', 'fixed'] as const;

const DEFAULT_DURATION_DAYS = 30;

export interface OfferValues {
  title: string;
  body: string;
  kind: Schemas['OfferKind'];
  percent: string;
  amountCents: string;
  from: string;
  to: string;
}

const commonFields = {
  title: z.string().trim().min(1, 'required').max(60, 'too_long'),
  body: z.string().trim().max(300, 'too_long'),
  from: z.string(),
  to: z.string(),
};

/** Outputs the discount of the chosen kind only. */
export const offerSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...commonFields,
      kind: z.literal('pct'),
      percent: createIntegerSchema(1, 50, '%'),
      amountCents: z.string().transform(() => undefined),
    }),
    z.object({
      ...commonFields,
      kind: z.literal('fixed'),
      percent: z.string().transform(() => undefined),
      amountCents: createEuroAmountSchema(100, 100_000),
    }),
  ])
  .refine(({ from, to }) => to >= getEarliestEndDate(from), {
    path: ['to'],
    error: 'out_of_range',
  });

export function getEarliestEndDate(from: string): string {
  const today = getCurrentDate();
  return from > today ? from : today;
}

export function createOfferValues(
  offer: Schemas['Offer'] | undefined,
  language: Language,
): OfferValues {
  const today = getCurrentDate();
  return {
    title: offer?.title ?? '',
    body: offer?.body ?? '',
    kind: offer?.kind ?? 'pct',
    percent: offer?.percent?.toString() ?? '',
    amountCents: offer?.amountCents ? formatPriceInput(offer.amountCents, language) : '',
    from: offer?.from ?? today,
    to: offer?.to ?? addDays(today, DEFAULT_DURATION_DAYS),
  };
}
