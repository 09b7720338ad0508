import { ACCOUNT_ERROR_MESSAGES } from './accounts';
import { COMMON_ERROR_MESSAGES } from './common';
import { COURSE_SETUP_ERROR_MESSAGES } from './courseSetup';
import { EVENT_ERROR_MESSAGES } from './events';
import { FLAG_ERROR_MESSAGES } from './flags';
import { FLIGHT_ERROR_MESSAGES } from './flights';
import { JOINING_ERROR_MESSAGES } from './joining';
import { MARSHALLING_ERROR_MESSAGES } from './marshalling';
import { OUTBOX_ERROR_MESSAGES } from './outbox';
import { SPONSOR_ERROR_MESSAGES } from './sponsors';
import { STATISTICS_ERROR_MESSAGES } from './statistics';
import type { ErrorMessages } from './types';

/** `satisfies` fails to compile while an `ErrorCode` has no message. */
export const ERROR_MESSAGES: ErrorMessages = {
  ...ACCOUNT_ERROR_MESSAGES,
  ...COMMON_ERROR_MESSAGES,
  ...COURSE_SETUP_ERROR_MESSAGES,
  ...EVENT_ERROR_MESSAGES,
  ...FLAG_ERROR_MESSAGES,
  ...FLIGHT_ERROR_MESSAGES,
  ...JOINING_ERROR_MESSAGES,
  ...MARSHALLING_ERROR_MESSAGES,
  ...OUTBOX_ERROR_MESSAGES,
  ...SPONSOR_ERROR_MESSAGES,
  ...STATISTICS_ERROR_MESSAGES,
} satisfies Required<ErrorMessages>;
