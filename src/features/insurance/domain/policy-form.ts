import { z } from 'zod';
import { createEuroAmountSchema } from '../../../core/forms/euro-amount';
import { MAX_COEFFICIENT, MIN_COEFFICIENT } from './bonus-malus';
import type { Policy } from './claim-comparison';

const MAX_DEDUCTIBLE_CENTS = 1_000_000;
const MIN_PREMIUM_CENTS = 10_000;
const MAX_PREMIUM_CENTS = 2_000_000;

/** Usual deductibles, which the form starts from. */
export const DEFAULT_DEDUCTIBLES = { bodywork: '350', glass: '80' } as const;

export const policySchema = z
  .object({
    deductible: createEuroAmountSchema(0, MAX_DEDUCTIBLE_CENTS),
    premium: createEuroAmountSchema(MIN_PREMIUM_CENTS, MAX_PREMIUM_CENTS),
    // A coefficient is typed like an amount, with two decimals.
    coefficient: createEuroAmountSchema(MIN_COEFFICIENT, MAX_COEFFICIENT),
  })
  .transform(({ deductible, premium, coefficient }): Policy => ({
    deductibleCents: deductible,
    premiumCents: premium,
    coefficient,
  }));
