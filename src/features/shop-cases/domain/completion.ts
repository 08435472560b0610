import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { createEuroAmountSchema } from '../../../core/forms/euro-amount';
import type { DraftPhoto } from '../../photos/domain/draft-photo';
import { createPhotosSchema } from '../../photos/domain/photo-list';

interface CompletionValues<Price> {
  finalTotalCents: Price;
  photos: DraftPhoto[];
  /** Only the items that the repairer confirmed or corrected: the labels train the model. */
  labels: Schemas['DamageProposal'][];
}

export function createCompletionSchema(
  maximumCents: number,
): z.ZodType<CompletionValues<number>, CompletionValues<string>> {
  return z.object({
    finalTotalCents: createEuroAmountSchema(0, maximumCents),
    photos: createPhotosSchema(0),
    labels: z.custom<Schemas['DamageProposal'][]>(),
  });
}
