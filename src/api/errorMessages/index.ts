import { ACCOUNT_ERROR_MESSAGES } from './accounts';
import { COMMON_ERROR_MESSAGES } from './common';
import { EVENT_ERROR_MESSAGES } from './events';
import { COURSE_SETUP_ERROR_MESSAGES } from './courseSetup';
import { OUTBOX_ERROR_MESSAGES } from './outbox';
import { JOINING_ERROR_MESSAGES } from './joining';
import { SPONSOR_ERROR_MESSAGES } from './sponsors';
import { MARSHALLING_ERROR_MESSAGES } from './marshalling';
import { FLAG_ERROR_MESSAGES } from './flags';
import { STATISTICS_ERROR_MESSAGES } from './statistics';
import type { ErrorMessages } from './types';

/** `satisfies` fails to compile while an `ErrorCode` has no message. */
export const ERROR_MESSAGES: ErrorMessages = {
  ...COMMON_ERROR_MESSAGES,
  ...COURSE_SETUP_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...EVENT_ERROR_MESSAGES,
  ...OUTBOX_ERROR_MESSAGES,
  ...JOINING_ERROR_MESSAGES,
  ...SPONSOR_ERROR_MESSAGES,
  ...MARSHALLING_ERROR_MESSAGES,
  ...FLAG_ERROR_MESSAGES,
  ...STATISTICS_ERROR_MESSAGES,
} satisfies Required<ErrorMessages>;
