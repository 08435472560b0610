import { z } from 'zod';
import { LANGUAGES } from '../../../core/i18n/language';
import { CATEGORIES } from '../../advice/domain/categories';

export const articleSchema = z.object({
  category: z.enum(CATEGORIES),
  language: z.enum(LANGUAGES),
  title: z
    .string()
    .overwrite((text) => text.replace(/\s*\n\s*/g, ' '))
    .trim()
    .min(1, 'required')
    .max(120, 'too_long'),
  bodyMarkdown: z.string().trim().min(1, 'required').max(20_000, 'too_long'),
  published: z.boolean(),
});
