import { z } from 'zod';
import { createEuroAmountSchema } from '../../../core/forms/euro-amount';
import { createPhotosSchema } from '../../photos/domain/photo-list';
import { reasonTextSchema } from './reason';

export const MIN_CHANGE_CENTS = 100;
export const MAX_CHANGE_CENTS = 1_000_000;

export const priceChangeSchema = z.object({
  // An extra amount is often typed with its sign.
  amountCents: z
    .string()
    .transform((text) => text.replace(/^\s*\+/, ''))
    .pipe(createEuroAmountSchema(MIN_CHANGE_CENTS, MAX_CHANGE_CENTS)),
  reason: reasonTextSchema.min(1, 'required'),
  photos: createPhotosSchema(1),
});
