import { GUEST_NAME, nameField } from '@fairpace/domain';
import { compact, deburr } from 'es-toolkit';

import { type CellResult, validateField } from './cellResults.ts';

const NAME_SUFFIX_PATTERN = /^(jr|sr|jnr|snr|ii|iii|iv|ltd|inc|llc)\.?$/i;
const NOT_A_PLAYER_PATTERN =
  /^((grand |sub)?totals?|sum|summe|gesamt|average|count|reserves?|wait(ing)? ?list)( players| golfers)?\P{L}*$|^\P{L}*$|^#|[@<>]/iu;
/** Characters that appear in a name when its bytes were decoded with the wrong code page. */
const MISDECODED_PATTERN = /[\p{Cc}\uFFFD£¥¦§¨©¬±¶¿×÷⁄]|[À-ÿ]{4}/u;
const GUEST_PATTERN = /^[([]?(guest|visitor|gast|gäst|invité|invitado)( #?\d)?[)\]]?$/i;
const FREE_SLOT_PATTERN =
  /^[([* -]*(open|free|available|empty|vacant|blocked|closed|unavailable|maintenance|crossover|starter'?s? time|frei|gesperrt)( slot)?[)\]* -]*$/i;
const FIGURE = String.raw`(?:[+-]?\d\d?(?:[.,]\d)?|nh|wd|scr)`;
const BRACKETED_HANDICAP_PATTERN = new RegExp(
  String.raw`^(?<name>.+?) ?[([] ?(?:(?<label>hi|index|hcp|hcap|handicap|ch)[.:]? ?)?(?<figures>${FIGURE}(?: ?/ ?${FIGURE})*) ?[)\]][ ,-]*(?<teeSet>.*)$`,
  'i',
);
/** Without brackets, only a decimal is a handicap: "Player 2" is a name. */
const TRAILING_HANDICAP_PATTERN = /^(?<name>.*\p{L}.*?)(?: -)? (?<figures>\+?\d\d?[.,]\d)$/u;
const PARTY_PATTERN = / (?:[x×] ?(?<size>\d)|\(?\+ ?(?<guestCount>\d) guests?\)?)$/i;
/** Outside brackets, where a slash separates handicap figures. */
const LIST_SEPARATOR_PATTERN = /(?: ?[/;|] ?| [+&·] | and |\n)(?![^([]*[)\]])/;
const COMMA_PATTERN = /, ?(?![^([]*[)\]])/;

export interface NameCell {
  name: string;
  /** The first figure in brackets. */
  handicapText?: string;
  /** Undefined for a single figure without a label. */
  handicapKind?: 'index' | 'course';
  teeSetText?: string;
}

function isFullName(text: string): boolean {
  return GUEST_PATTERN.test(text) || /\p{L}[.,]? \p{L}/u.test(text);
}

/** Outside a column of lists, "Van der Berg, Jan Willem" is one player and not two. */
function splitList(text: string, isListColumn: boolean): string[] {
  const parts = compact(text.split(LIST_SEPARATOR_PATTERN).map((part) => part.trim()));
  if (parts.length > 1 && (isListColumn || parts.every(isFullName))) return parts;
  const commaParts = compact(text.split(COMMA_PATTERN));
  const isList = commaParts.length > (isListColumn ? 1 : 2) && commaParts.every(isFullName);
  return isList ? commaParts : [text];
}

function expandParty(text: string): string[] {
  const { size, guestCount } = PARTY_PATTERN.exec(text)?.groups ?? {};
  const length = size ? Number(size) - 1 : Number(guestCount ?? 0);
  return [text.replace(PARTY_PATTERN, ''), ...Array.from({ length }, () => GUEST_NAME)];
}

function extractHandicap(text: string): NameCell {
  const match = BRACKETED_HANDICAP_PATTERN.exec(text) ?? TRAILING_HANDICAP_PATTERN.exec(text);
  const { name, label, figures, teeSet } = match?.groups ?? {};
  if (!name || !figures) return { name: text };
  const [handicapText = '', ...otherFigures] = figures.split(/ ?\/ ?/);
  const cell = { name, handicapText, teeSetText: teeSet };
  if (label?.toLowerCase() === 'ch') return { ...cell, handicapKind: 'course' };
  const isIndex = otherFigures.length > 0 || /^(hi|index|nh|wd)$/i.test(label ?? handicapText);
  return isIndex ? { ...cell, handicapKind: 'index' } : cell;
}

/** The players of one cell: "Al One (26.9 / 21 / 25) White", "Al One / Bea Two" or "Al One x 4". */
export function splitNameCell(text: string, isListColumn: boolean): NameCell[] {
  return splitList(text, isListColumn)
    .map((part) => part.replaceAll('\n', ' '))
    .filter((part) => !FREE_SLOT_PATTERN.test(part))
    .flatMap(expandParty)
    .map(extractHandicap);
}

/** "Moreau, Alex (Oak)" gives "Alex Moreau (Oak)". */
export function parseName(text: string): CellResult<string> {
  if (GUEST_PATTERN.test(text)) return { value: GUEST_NAME };
  if (NOT_A_PLAYER_PATTERN.test(text))
    return { problem: "This is not a player's name. Correct it or skip the row" };
  if (MISDECODED_PATTERN.test(text))
    return { problem: 'Some characters are unreadable. Save the file as xlsx or as CSV UTF-8' };

  const [name = '', ...notes] = text.split(/ (?=\()/);
  const [lastName, firstName, ...suffixes] = name.split(/ ?, ?/);
  const isLastNameFirst = firstName && !NAME_SUFFIX_PATTERN.test(firstName);
  return validateField(
    nameField,
    isLastNameFirst ? [firstName, lastName, ...suffixes, ...notes].join(' ') : text,
  );
}

/** Equal for names that differ only in case, accents, punctuation or word order. */
export function getNameKey(name: string): string {
  const words = deburr(name)
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.sort().join(' ') ?? '';
}
