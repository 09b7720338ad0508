import { HttpStatusCode, isAxiosError } from 'axios';

import { ERROR_MESSAGES } from './errorMessages';
import type { ErrorCode, ErrorResponse } from './generated';

const NO_CONNECTION_MESSAGE = 'No connection. Check your signal and try again.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** Returns undefined for a failure that is not the API's own, such as a proxy's error page. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorResponse(error)?.code;
}

/** True when the request timed out or never reached a server. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** True when the API rejected the request itself, so that repeating it cannot succeed. */
export function isRejectedRequest(error: unknown): boolean {
  if (!isAxiosError(error) || !getErrorResponse(error)) return false;
  const status: HttpStatusCode = error.status ?? HttpStatusCode.InternalServerError;
  return (
    status < HttpStatusCode.InternalServerError &&
    status !== HttpStatusCode.Unauthorized &&
    status !== HttpStatusCode.TooManyRequests
  );
}

/** Describes an API error in the user's words. */
export function getResponseMessage({
  code,
  params,
}: Pick<ErrorResponse, 'code' | 'params'>): string {
  // A newer server can send a code that this release does not know.
  const message = ERROR_MESSAGES[code] ?? UNKNOWN_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(params);
}

/** Describes any error in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return NO_CONNECTION_MESSAGE;
  const response = getErrorResponse(error);
  return response ? getResponseMessage(response) : UNKNOWN_ERROR_MESSAGE;
}
