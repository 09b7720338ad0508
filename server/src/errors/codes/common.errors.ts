import { HttpStatus } from '@nestjs/common';

export const COMMON_ERROR_STATUSES = {
  /** params: `path`, `reason` */
  invalid_input: HttpStatus.BAD_REQUEST,
  unauthenticated: HttpStatus.UNAUTHORIZED,
  forbidden: HttpStatus.FORBIDDEN,
  not_found: HttpStatus.NOT_FOUND,
  /** params: `limitBytes` */
  payload_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  /** params: `limit`, `retryAfterSeconds` */
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  /** params: `requestId` */
  internal_error: HttpStatus.INTERNAL_SERVER_ERROR,
  mail_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
  database_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
};
