import { ApiError, hasErrorCode, type ErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';

/** Returns a rejection handler that rethrows the error `code` as an error of one form field. */
export function convertToFieldError(
  code: ErrorCode,
  fieldError: Schemas['FieldError'],
): (error: unknown) => never {
  return (error) => {
    throw hasErrorCode(error, code)
      ? new ApiError(code, { status: error.status, fields: [fieldError] })
      : error;
  };
}
