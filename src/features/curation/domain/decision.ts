import { z } from 'zod';
import type { Schemas } from '../../../core/api/types';
import { CHARTER_ITEMS } from '../../shop/domain/charter';

/** The decisions that a curator can send, in the order of their buttons. */
export const CURATOR_DECISIONS = ['reject', 'suspend', 'approve', 'reinstate'] as const;

export type CuratorDecision = (typeof CURATOR_DECISIONS)[number];

export const MAX_NOTE_LENGTH = 1000;

export interface DecisionValues {
  note: string;
  checklist: Schemas['CharterItem'][];
}

/** A rejection or a suspension, which needs a note. */
export function isAdverseDecision(kind: Schemas['DecisionKind']): boolean {
  return kind === 'reject' || kind === 'suspend';
}

export function createDecisionSchema(
  kind: CuratorDecision,
): z.ZodType<DecisionValues, DecisionValues> {
  const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'too_long');
  return z.object({
    note: isAdverseDecision(kind) ? noteSchema.min(1, 'required') : noteSchema,
    checklist: z
      .array(z.custom<Schemas['CharterItem']>())
      .min(kind === 'approve' ? CHARTER_ITEMS.length : 0, 'required'),
  });
}
