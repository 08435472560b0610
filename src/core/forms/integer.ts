import { z } from 'zod';

/** Accepts a whole number within inclusive bounds, with or without the `unit` that its field shows. */
export function createIntegerSchema(
  minimum: number,
  maximum: number,
  unit = '',
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => text.toLowerCase().replace(unit, '').trim())
    .pipe(z.string().min(1, 'required').regex(/^\d+$/, 'invalid'))
    .transform(Number)
    .pipe(z.number('out_of_range').min(minimum, 'out_of_range').max(maximum, 'out_of_range'));
}
