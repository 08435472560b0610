import { z } from 'zod';

// A French number with or without its prefix, or a foreign number with its country code.
const PHONE_PATTERN = /^(?:(?:\+33|0033|33)?0?[1-9]\d{8}|(?:\+|00)(?!33)[1-9]\d{6,14})$/;

/** Accepts a phone number with any separators, and outputs it without them. */
export const phoneSchema = z
  .string()
  // A number pasted from Contacts carries non-breaking hyphens and direction marks.
  .transform((text) => text.replace(/[\s.()/\u2010-\u2015\u200E\u200F\u202A-\u202E-]/g, ''))
  .pipe(z.string().min(1, 'required').regex(PHONE_PATTERN, 'invalid'));

/** `06 12 34 56 78` for a French number in E.164. Any other number is returned unchanged. */
export function formatPhone(phone: string): string {
  return /^\+33\d{9}$/.test(phone) ? `0${phone.slice(3)}`.replace(/(\d\d)(?=\d)/g, '$1 ') : phone;
}
