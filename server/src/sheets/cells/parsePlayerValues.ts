import { emailField, listedHandicapField, type TeeSet } from '@fairpace/domain';
import { round } from 'es-toolkit';

import type { SheetPlayer } from '../sheets.schemas.ts';
import { type CellResult, validateField } from './cellResults.ts';

const NO_HANDICAP_PATTERN = /^(nh|n\.h\.|wd|nr|no (handicap|hcp|index))$/i;
/** A trailing letter or asterisk marks a modified, reduced or provisional index. */
const HANDICAP_PATTERN = /^'?(?<sign>[+-]?) ?(?<digits>\d*[.,]?\d+) ?[a-z*]?$/i;
const MALE_PATTERN = /^(m|male|man|men'?s?|gents?|boy|h|herr(en)?|homme|männlich)$/i;
const FEMALE_PATTERN = /^(f|female|w|wom[ae]n'?s?|l|lady|ladies|girl|d|damen?|femme|weiblich)$/i;

export function parseEmail(text: string): CellResult<string> {
  return validateField(emailField, text);
}

/** Golfers write "+2.3" and databases "-2.3" for the same plus handicap. Both give -2.3. */
export function parseHandicap(text: string): CellResult<number | null> {
  if (NO_HANDICAP_PATTERN.test(text)) return { value: null };
  if (/^scr(atch)?$/i.test(text)) return { value: 0 };
  const { sign, digits } = HANDICAP_PATTERN.exec(text)?.groups ?? {};
  const magnitude = round(Number(digits?.replace(',', '.')), 1);
  return validateField(listedHandicapField, sign && magnitude > 0 ? -magnitude : magnitude);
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

/** Null for any other value, which selects the tee set's default card. */
export function parseGender(text: string): SheetPlayer['gender'] {
  if (MALE_PATTERN.test(text)) return 'men';
  return FEMALE_PATTERN.test(text) ? 'women' : null;
}
