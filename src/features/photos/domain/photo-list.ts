import { z } from 'zod';
import type { DraftPhoto } from './draft-photo';

/** The limit of a message, a price change and a completion. */
export const MAX_ATTACHMENT_COUNT = 3;

/** The photos of a form or of a draft, which can change during a pick or an upload. */
export interface PhotoList {
  /** Applies `transform` to the current photos. */
  readonly update: (transform: (photos: readonly DraftPhoto[]) => DraftPhoto[]) => void;
  readonly photos: readonly DraftPhoto[];
}

/** Accepts at least `minimumCount` photos, of which none was rejected. */
export function createPhotosSchema(minimumCount: number): z.ZodType<DraftPhoto[], DraftPhoto[]> {
  return z
    .array(z.custom<DraftPhoto>())
    .min(minimumCount, 'required')
    .refine((photos) => photos.every((photo) => !photo.rejection), 'invalid');
}
