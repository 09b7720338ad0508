import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';

import type { CellResult } from './cellResults.ts';

const NEGATIVE_PATTERN = /^(no?|false|f|0([.,]0+)?|nein|non|nee|nej|falsch|faux|not cancell?ed)$/i;
const CANCELLED_STATUS_PATTERN =
  /^(cancel|cxl|deleted|void|refunded|no[ _-]?show|withdr[ae]w|wd$|wait(ing)?[ _-]?list|reserve$|blocked|storniert|annul)|^(?!not ).* cancell?ed$/i;

/** A column such as "Is cancelled" holds a yes, a mark or the date of the cancellation. */
export function isCancellationMark(text: string): boolean {
  return text !== '' && !NEGATIVE_PATTERN.test(text);
}

export function isCancelledStatus(text: string): boolean {
  return CANCELLED_STATUS_PATTERN.test(text);
}

export function parseCartUse(text: string): boolean | null {
  if (!text) return null;
  return !NEGATIVE_PATTERN.test(text) && !/^(w$|walk|no |carry|push|pull|trolley)/i.test(text);
}

export function parsePlayerCount(text: string): CellResult<number> {
  const value = Number(/^\d+(?=$|[.,]0+$|[ -]?\p{L})/u.exec(text) ?? NaN);
  return value <= MAX_PLAYERS_PER_FLIGHT
    ? { value }
    : { problem: `Enter a number of players up to ${MAX_PLAYERS_PER_FLIGHT}` };
}

export function parseHoleCount(text: string): CellResult<9 | 18> {
  const value = Number(/\d+/.exec(text));
  return value === 9 || value === 18 ? { value } : { problem: 'Enter 9 or 18 holes' };
}
