import { z } from 'zod';
import { emailSchema } from '../../../core/forms/email';
import { phoneSchema } from '../../../core/forms/phone';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;

export const currentPasswordSchema = z
  .string()
  .min(1, 'required')
  .max(MAX_PASSWORD_LENGTH, 'too_long');

// The server counts code points, where `length` counts an emoji twice.
export const newPasswordSchema = currentPasswordSchema.refine(
  (password) => [...password].length >= MIN_PASSWORD_LENGTH,
  'too_short',
);

export const resetCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(
    z
      .string()
      .min(1, 'required')
      .regex(/^\d{6}$/, 'invalid'),
  );

export const profileSchema = z.object({
  name: z.string().trim().min(1, 'required').max(100, 'too_long'),
  phone: phoneSchema,
});

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  ...profileSchema.shape,
  email: emailSchema,
  password: newPasswordSchema,
});

export type SignUpValues = z.input<typeof signUpSchema>;

export const EMPTY_SIGN_UP: SignUpValues = { name: '', phone: '', email: '', password: '' };
