import { MS_PER_HOUR } from './time.ts';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_LOGO_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_LOGO_PIXELS = 25_000_000;

export const MAX_FIXES_PER_REQUEST = 500;
export const MAX_FIX_AGE_MS = 24 * MS_PER_HOUR;

/** How far before or after now a new flight's tee time can be. */
export const MAX_TEE_TIME_OFFSET_HOURS = 24;

/** The flights that one account can create with tee times on one date. */
export const MAX_FLIGHTS_PER_DAY = 10;
export const MAX_PLAYERS_PER_FLIGHT = 5;
export const MAX_PARTICIPANTS_PER_EVENT = 1000;
export const MAX_POLYGON_VERTICES = 2000;

export const MAX_NAME_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 280;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_HANDICAP = 54;
/** A plus handicap is a negative number: +10 is -10. */
export const MAX_PLUS_HANDICAP = 10;
