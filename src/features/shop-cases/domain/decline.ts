import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { reasonTextSchema } from './reason';

export const DECLINE_REASONS = [
  'no_capacity',
  'out_of_scope',
  'photos_unusable',
  'damage_underestimated',
  'other',
] as const satisfies readonly Schemas['DeclineReason'][];

type Proposal = Schemas['DamageProposal'];

export interface DeclineValues {
  /** Null until the repairer has chosen. */
  reason: (typeof DECLINE_REASONS)[number] | null;
  text: string;
  proposals: Proposal[];
}

/** Returns one proposal per assessed item, equal to the damage that was priced. */
export function createProposals(items: readonly Schemas['DamageItem'][]): Proposal[] {
  return items.flatMap(({ id, assessment }) =>
    assessment
      ? { itemId: id, damageType: assessment.damageType, severity: assessment.severity }
      : [],
  );
}

/** Outputs only the proposals that differ from the priced damage of `items`. */
export function createDeclineSchema(
  items: readonly Schemas['DamageItem'][],
): z.ZodType<Schemas['DeclineInput'], DeclineValues> {
  function isChanged({ itemId, damageType, severity }: Proposal): boolean {
    const assessment = items.find(({ id }) => id === itemId)?.assessment;
    return damageType !== assessment?.damageType || severity !== assessment.severity;
  }

  return z
    .object({
      reason: z.enum(DECLINE_REASONS).nullable().pipe(z.enum(DECLINE_REASONS, 'required')),
      text: reasonTextSchema,
      proposals: z.custom<Proposal[]>().transform((proposals) => proposals.filter(isChanged)),
    })
    .refine(({ reason, text }) => reason !== 'other' || text, { path: ['text'], error: 'required' })
    .refine(({ reason, proposals }) => reason !== 'damage_underestimated' || proposals.length > 0, {
      path: ['proposals'],
      error: 'required',
    })
    .transform(({ reason, text, proposals }) => ({
      reason,
      text: text || undefined,
      proposals: reason === 'damage_underestimated' ? proposals : undefined,
    }));
}
