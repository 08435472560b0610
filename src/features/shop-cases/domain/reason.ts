import { z } from 'zod';

export const MAX_REASON_LENGTH = 500;

/** The text with which a repairer explains a decision to the driver. */
export const reasonTextSchema = z.string().trim().max(MAX_REASON_LENGTH, 'too_long');
