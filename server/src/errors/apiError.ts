// Type-only, so that worker threads can throw an ApiError without loading Nest.
import type { ErrorCode } from './errorCodes.ts';

/** An expected failure. `message` is technical English that names the parameter and its value. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly params: Record<string, string | number> = {},
  ) {
    super(message);
  }
}
