import { projectCoefficients, type Fault } from './bonus-malus';

export interface Policy {
  readonly deductibleCents: number;
  /** The yearly premium at `coefficient`. */
  readonly premiumCents: number;
  /** In hundredths. */
  readonly coefficient: number;
}

export interface ClaimComparison {
  readonly repairCents: number;
  /** At most the price of the repair. */
  readonly deductibleCents: number;
  /** Over three years, rounded to whole euros. */
  readonly extraPremiumCents: number;
  readonly claimCents: number;
  readonly cheaperOption: 'pay' | 'claim' | 'neither';
  readonly coefficientsWithClaim: readonly number[];
  readonly coefficientsWithoutClaim: readonly number[];
}

function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function selectCheaperOption(
  repairCents: number,
  claimCents: number,
): ClaimComparison['cheaperOption'] {
  if (repairCents === claimCents) {
    return 'neither';
  }
  return claimCents < repairCents ? 'claim' : 'pay';
}

export function compareClaim(repairCents: number, policy: Policy, fault: Fault): ClaimComparison {
  const coefficientsWithClaim = projectCoefficients(policy.coefficient, fault);
  const coefficientsWithoutClaim = projectCoefficients(policy.coefficient, 'none');
  const extraPoints = calculateSum(coefficientsWithClaim) - calculateSum(coefficientsWithoutClaim);
  const extraPremiumCents =
    100 * Math.round((policy.premiumCents * extraPoints) / (policy.coefficient * 100));
  const deductibleCents = Math.min(policy.deductibleCents, repairCents);
  const claimCents = deductibleCents + extraPremiumCents;
  return {
    repairCents,
    deductibleCents,
    extraPremiumCents,
    claimCents,
    cheaperOption: selectCheaperOption(repairCents, claimCents),
    coefficientsWithClaim,
    coefficientsWithoutClaim,
  };
}
