import * as z from 'zod';

import { CODE_LENGTH, normalizeCode } from './codes.ts';
import {
  MAX_HANDICAP,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PLUS_HANDICAP,
  MIN_PASSWORD_LENGTH,
} from './limits.ts';

// Field rules that both the app's forms and the server's request schemas use.
// Their messages appear beside form fields, so they are in the user's words.

const MAX_EMAIL_LENGTH = 254;
const MAX_START_DELAY_MINUTES = 360;
/** Short enough to fit into the message that announces the suspension. */
const MAX_SUSPENSION_REASON_LENGTH = 200;
const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com';
const START_DELAY_MESSAGE = `Enter whole minutes from 1 to ${MAX_START_DELAY_MINUTES}`;
const HANDICAP_MESSAGE = `Enter a handicap from 0 to ${MAX_HANDICAP}`;
const LISTED_HANDICAP_MESSAGE = `Enter a handicap from +${MAX_PLUS_HANDICAP} to ${MAX_HANDICAP}`;
/** Excludes the Hangul fillers and the braille blank, which are letters or symbols without ink. */
const VISIBLE_CHARACTER_PATTERN = /(?![\u115F\u1160\u2800\u3164\uFFA0])[\p{L}\p{N}\p{P}\p{S}]/u;
/** Bidirectional embeddings, overrides and isolates also reorder the text around a name. */
const DIRECTION_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/;

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email(EMAIL_MESSAGE));

export const passwordField = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const nameField = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
  .refine((name) => !/[\r\n]/.test(name), 'Keep the name on one line')
  .refine((name) => name === '' || VISIBLE_CHARACTER_PATTERN.test(name), 'Enter a name')
  .refine(
    (name) => !DIRECTION_CONTROL_PATTERN.test(name),
    'The name has hidden formatting. Type it instead of pasting it',
  );

export const handicapField = z
  .number(HANDICAP_MESSAGE)
  .min(0, HANDICAP_MESSAGE)
  .max(MAX_HANDICAP, HANDICAP_MESSAGE);

/** A handicap on a tee sheet or start list. Unlike a profile's, it can be a plus handicap. */
export const listedHandicapField = z
  .number(LISTED_HANDICAP_MESSAGE)
  .min(-MAX_PLUS_HANDICAP, LISTED_HANDICAP_MESSAGE)
  .max(MAX_HANDICAP, LISTED_HANDICAP_MESSAGE);

export const codeField = z
  .string()
  .overwrite(normalizeCode)
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH}-character code`);

export const messageBodyField = z
  .string()
  .trim()
  .min(1, 'Enter a message')
  .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters`);

export const startDelayMinutesField = z
  .int(START_DELAY_MESSAGE)
  .min(1, START_DELAY_MESSAGE)
  .max(MAX_START_DELAY_MINUTES, START_DELAY_MESSAGE);

export const suspensionReasonField = z
  .string()
  .trim()
  .min(1, 'Enter a reason')
  .max(MAX_SUSPENSION_REASON_LENGTH, `Use at most ${MAX_SUSPENSION_REASON_LENGTH} characters`);

/** The name of a player whom a sheet does not name. Several players can have it. */
export const GUEST_NAME = 'Guest';

/** Replaces the name of a user who deleted their account. */
export const DELETED_USER_NAME = 'Deleted user';
