import type { Schemas } from './types';

export type ErrorCode = Schemas['ProblemCode'] | 'photo_missing' | 'timeout' | 'unreachable';

interface ApiErrorDetails {
  /** Absent when no response arrived. */
  readonly status?: number;
  readonly detail?: string;
  readonly fields?: readonly Schemas['FieldError'][];
  readonly quote?: Schemas['Quote'];
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number | undefined;
  readonly fields: readonly Schemas['FieldError'][];
  /** The current quote, with the code `quote_changed`. */
  readonly quote: Schemas['Quote'] | undefined;

  constructor(code: ErrorCode, { status, detail, fields = [], quote }: ApiErrorDetails = {}) {
    super(detail ? `${code}: ${detail}` : code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.quote = quote;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/**
 * Reports whether an automatic retry is worthwhile. A timeout is excluded: the user has already
 * waited, and gets a retry button instead.
 */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'unreachable' || (error.status ?? 0) >= 500);
}
