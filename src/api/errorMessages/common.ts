import { BYTES_PER_MEGABYTE } from '@fairpace/domain';

import type { ErrorMessages } from './types';

const SERVER_PROBLEM = 'Something went wrong on our side. Try again in a moment.';

export const COMMON_ERROR_MESSAGES = {
  invalid_input: 'Some of that could not be saved. Check what you entered and try again.',
  unauthenticated: 'You were signed out. Sign in again.',
  forbidden: 'Not allowed',
  not_found: 'This no longer exists.',
  payload_too_large: ({ limitBytes }) =>
    `That is too large. The limit is ${Number(limitBytes) / BYTES_PER_MEGABYTE} MB.`,
  rate_limited: ({ retryAfterSeconds }) =>
    `Too many tries. Try again in ${Math.ceil(Number(retryAfterSeconds) / 60)} min.`,
  internal_error: SERVER_PROBLEM,
  database_unavailable: SERVER_PROBLEM,
  mail_unavailable: 'We could not send the e-mail. Try again in a few minutes.',
} satisfies ErrorMessages;
