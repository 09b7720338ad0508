import { emailField, handicapField, MAX_HANDICAP, nameField, type TeeSet } from '@fairpace/domain';
import { round } from 'es-toolkit';
import type * as z from 'zod';

/** `problem` follows the cell's text in the preview, so it is in the organiser's words. */
export type CellResult<Value> = { value: Value } | { problem: string };

const NAME_SUFFIX_PATTERN = /^(jr|sr|jnr|snr|ii|iii|iv)\.?$/i;
const NOT_A_PLAYER_PATTERN =
  /^((grand |sub)?totals?|sum|summe|gesamt|average|count)\P{L}*$|^\P{L}*$|^#|[@<>]/iu;
/** Characters that appear in a name when its bytes were decoded with the wrong code page. */
const MISDECODED_PATTERN = /[\p{Cc}\uFFFD£¥¦§¨©¬±¶¿×÷⁄]|[À-ÿ]{4}/u;
const DATE_PREFIX_PATTERN = /^\d{1,4}[-./]\d{1,2}[-./]\d{1,4},?[ t]/;
const TIME_PATTERN =
  /^(?<hour>\d{1,2}?)(?:[:.,h]?(?<minute>[0-5]\d)(?::00)?)? ?(?:(?<period>[ap])\.? ?m\.?|uhr|h)?$/;
/** Nobody tees off before this hour, so "1:10" probably lacks its PM. */
const EARLIEST_UNAMBIGUOUS_HOUR = 5;
const START_HOLE_PATTERN =
  /^(?:hole |tee |#)?(?<number>.+?)(?:st|nd|rd|th)?(?: tee)?[ -]?(?<letter>[ab])?$/;

function validateField<Value>(field: z.ZodType<Value>, input: unknown): CellResult<Value> {
  const result = field.safeParse(input);
  return result.success
    ? { value: result.data }
    : { problem: result.error.issues.map((issue) => issue.message).join('. ') };
}

/** "Moreau, Alex" gives "Alex Moreau". */
export function parseName(text: string): CellResult<string> {
  if (NOT_A_PLAYER_PATTERN.test(text))
    return { problem: "This is not a player's name. Correct it or skip the row" };
  if (MISDECODED_PATTERN.test(text))
    return { problem: 'Some characters are unreadable. Save the file as xlsx or as CSV UTF-8' };

  const [lastName, firstName, ...suffixes] = text.split(/ ?, ?/);
  const isLastNameFirst = firstName && !NAME_SUFFIX_PATTERN.test(firstName);
  return validateField(
    nameField,
    isLastNameFirst ? [firstName, lastName, ...suffixes].join(' ') : text,
  );
}

export function parseEmail(text: string): CellResult<string> {
  return validateField(emailField, text);
}

export function parseHandicap(text: string): CellResult<number | null> {
  if (/^(nh|none)$/i.test(text)) return { value: null };
  if (/^scr(atch)?$/i.test(text)) return { value: 0 };
  if (text.startsWith('+'))
    return { problem: `Plus handicaps are not supported. Enter 0 to ${MAX_HANDICAP}` };
  return validateField(handicapField, round(Number(text.replace(',', '.')), 1));
}

/** An asterisk after the time means the tenth tee. */
export function parseTeeTime(text: string): CellResult<{ localTime: string; isTenthTee: boolean }> {
  const invalidTime = { problem: 'Enter a time with hours and minutes, like 08:30 or 1:10 PM' };
  const time = text.toLowerCase().replace('*', '').replace(DATE_PREFIX_PATTERN, '').trim();
  const { hour, minute, period } = TIME_PATTERN.exec(time)?.groups ?? {};
  if (!hour || !(minute ?? period) || Number(hour) > (period ? 12 : 23)) return invalidTime;
  if (!period && Number(hour) < EARLIEST_UNAMBIGUOUS_HOUR)
    return { problem: 'Add AM or PM, or use 24-hour time, like 13:10' };

  const hourOfDay = period ? (Number(hour) % 12) + (period === 'p' ? 12 : 0) : Number(hour);
  const localTime = `${String(hourOfDay).padStart(2, '0')}:${minute ?? '00'}`;
  return { value: { localTime, isTenthTee: text.includes('*') } };
}

export function parseStartHole(
  text: string,
  holeCount: number,
): CellResult<{ startHole: number; shotgunLabel: string | null }> {
  const { number, letter } = START_HOLE_PATTERN.exec(text.toLowerCase())?.groups ?? {};
  const startHole = Number(number?.replace(',', '.'));
  if (!Number.isInteger(startHole) || startHole < 1 || startHole > holeCount)
    return { problem: `Enter a starting hole from 1 to ${holeCount}, like 1 or 7B` };
  return {
    value: { startHole, shotgunLabel: letter ? `${startHole}${letter.toUpperCase()}` : null },
  };
}

export function parseTeeSet(text: string, teeSets: TeeSet[]): CellResult<string> {
  const names = [text.toLowerCase(), text.toLowerCase().replace(/ tees?$/, '')];
  const teeSet =
    teeSets.find(({ name }) => names.includes(name.toLowerCase())) ??
    teeSets.find(({ colour }) => names.includes(colour));
  if (teeSet) return { value: teeSet.id };
  return {
    problem: `The course has no such tee set. It has: ${teeSets.map(({ name }) => name).join(', ') || 'none'}`,
  };
}
