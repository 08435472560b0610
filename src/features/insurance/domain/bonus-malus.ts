// Coefficients are whole hundredths: 80 is 0.80. The rules are those of the Code des assurances,
// annex to article A121-1.
export const MIN_COEFFICIENT = 50;
export const MAX_COEFFICIENT = 350;
const NEUTRAL_COEFFICIENT = 100;

const CLAIM_FREE_FACTOR_PER_MILLE = 950;
const CLAIM_FREE_YEARS_TO_CLEAR_MALUS = 2;
const PROJECTION_YEAR_COUNT = 3;

/** `none` is a claim without malus: another party's fault, or glass. */
export type Fault = 'driver' | 'shared' | 'none';

const MALUS_FACTORS_PER_MILLE: Record<Fault, number | undefined> = {
  driver: 1250,
  shared: 1125,
  none: undefined,
};

function applyFactor(coefficient: number, factorPerMille: number): number {
  const truncated = Math.floor((coefficient * factorPerMille) / 1000);
  return Math.min(MAX_COEFFICIENT, Math.max(MIN_COEFFICIENT, truncated));
}

/** Returns the coefficients of the next three years, after one claim with `fault` and no other. */
export function projectCoefficients(currentCoefficient: number, fault: Fault): number[] {
  const malusFactor = MALUS_FACTORS_PER_MILLE[fault];
  const coefficients = malusFactor ? [applyFactor(currentCoefficient, malusFactor)] : [];
  for (let claimFreeYears = 1; coefficients.length < PROJECTION_YEAR_COUNT; claimFreeYears++) {
    const next = applyFactor(
      coefficients.at(-1) ?? currentCoefficient,
      CLAIM_FREE_FACTOR_PER_MILLE,
    );
    const isMalusCleared = claimFreeYears >= CLAIM_FREE_YEARS_TO_CLEAR_MALUS;
    coefficients.push(isMalusCleared ? Math.min(next, NEUTRAL_COEFFICIENT) : next);
  }
  return coefficients;
}
