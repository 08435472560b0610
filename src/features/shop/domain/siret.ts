import { z } from 'zod';

const SIREN_LENGTH = 9;
// La Poste has more establishments than the Luhn checksum can number.
const LA_POSTE_SIREN = '356000000';

function sumDigits(digits: string): number {
  return [...digits].reduce((sum, digit) => sum + Number(digit), 0);
}

function hasLuhnChecksum(digits: string): boolean {
  const weightedDigits = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2));
  return sumDigits(weightedDigits.join('')) % 10 === 0;
}

function isValidSiret(digits: string): boolean {
  const siren = digits.slice(0, SIREN_LENGTH);
  if (!/^\d{14}$/.test(digits) || Number(siren) === 0 || !hasLuhnChecksum(siren)) {
    return false;
  }
  return hasLuhnChecksum(digits) || (siren === LA_POSTE_SIREN && sumDigits(digits) % 5 === 0);
}

/** Accepts a SIRET with any separators, and outputs its 14 digits. */
export const siretSchema = z
  .string()
  .transform((text) => text.replace(/[\s.\u2010-\u2015-]/g, ''))
  .pipe(z.string().min(1, 'required').refine(isValidSiret, 'invalid'));

/** `123 456 782 00010`. */
export function formatSiret(digits: string): string {
  return digits.replace(/^(\d{3})(\d{3})(\d{3})(\d{5})$/, '$1 $2 $3 $4');
}
