import { z } from 'zod';
import type { Language } from '../i18n/language';

// Whole euros, then at most two decimals. "1.250" and "1,250" match neither reading, and are refused.
const AMOUNT_PATTERN = /^(\d{1,7})(?:[.,](\d{0,2}))?$/;

/** Returns the cents of "62,50", "62.5" or "1 250,00 €", and undefined for any other text. */
export function parseEuroAmount(text: string): number | undefined {
  const [, euros, decimals = ''] = AMOUNT_PATTERN.exec(text.replace(/[\s€]/g, '')) ?? [];
  return euros === undefined ? undefined : Number(euros) * 100 + Number(decimals.padEnd(2, '0'));
}

/** Writes an amount without a currency or digit groups, so that `parseEuroAmount` reads it back. */
export function formatPriceInput(priceCents: number, language: Language): string {
  const text = (priceCents / 100).toFixed(priceCents % 100 === 0 ? 0 : 2);
  return language === 'fr' ? text.replace('.', ',') : text;
}

/** Accepts an amount as people type it, within inclusive bounds, and outputs its cents. */
export function createEuroAmountSchema(
  minimumCents: number,
  maximumCents: number,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform(parseEuroAmount)
    .pipe(z.number('invalid').min(minimumCents, 'out_of_range').max(maximumCents, 'out_of_range'));
}
