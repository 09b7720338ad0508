import type { ErrorCode, ErrorResponse } from '../generated';

/** What the user reads for an error code, optionally built from the error's `params`. */
export type ErrorMessage = string | ((params: ErrorResponse['params']) => string);

export type ErrorMessages = Partial<Record<ErrorCode, ErrorMessage>>;
