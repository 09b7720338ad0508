import * as z from 'zod';

import { ERROR_STATUSES, type ErrorCode } from './errorCodes.ts';

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .meta({ id: 'ErrorResponse' });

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
