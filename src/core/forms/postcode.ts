import { z } from 'zod';

/** Accepts a postcode with any separators, and outputs its five digits. */
export const postcodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s.-]/g, ''))
  .pipe(
    z
      .string()
      .min(1, 'required')
      .regex(/^\d{5}$/, 'invalid'),
  );
