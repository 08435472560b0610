import { z } from 'zod';
import type { PageMessage } from './protocol';

const pageMessageSchema: z.ZodType<PageMessage> = z.union([
  z.object({ type: z.enum(['ready', 'rendered', 'error']) }),
  z.object({ type: z.literal('pinPress'), pinId: z.string() }),
]);

/** Returns undefined when `text` is not the JSON of a `PageMessage`. */
export function parsePageMessage(text: string): PageMessage | undefined {
  try {
    return pageMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
