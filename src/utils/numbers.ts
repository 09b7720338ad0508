import { getPaceStatus } from '@fairpace/domain';

const MINUS_SIGN = '\u2212';

/** Shown in place of a figure that does not exist yet. */
export const MISSING_VALUE = '\u2013';

/** "1,284", "−2.4". A value that rounds to zero has no sign. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
  return sign + digits.replace(/^\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "+3", "−2", "0". */
export function formatDelta(value: number, fractionDigits = 0): string {
  const sign = Number(value.toFixed(fractionDigits)) > 0 ? '+' : '';
  return sign + formatNumber(value, fractionDigits);
}

/** Whole minutes. It rounds up where rounding down would give a figure of another pace status. */
export function roundPaceDelta(deltaMin: number): number {
  const rounded = Math.round(deltaMin);
  return getPaceStatus(rounded) === getPaceStatus(deltaMin) ? rounded : rounded + 1;
}

export function formatPaceDelta(deltaMin: number): string {
  return formatDelta(roundPaceDelta(deltaMin));
}

/** "+4", "−1", and "E" for level par. */
export function formatScoreToPar(strokesOverPar: number): string {
  return strokesOverPar === 0 ? 'E' : formatDelta(strokesOverPar);
}

/** Formats a `ratio` of 0.58 as "58%". */
export function formatPercent(ratio: number): string {
  return `${formatNumber(ratio * 100)}%`;
}

export { formatOrdinal } from '@fairpace/domain';

/** Accepts a decimal point or comma. Returns null for blank `text` and NaN for any other text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace(MINUS_SIGN, '-');
  if (normalized === '') return null;
  // A leading plus is refused: a handicap of "+2" means 2 below zero.
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

/** Golfers write a handicap below zero with a plus: "+2". */
export function formatHandicap(handicap: number): string {
  return handicap < 0 ? `+${-handicap}` : String(handicap);
}

/** "12.0", "+2.3". */
export function formatHandicapIndex(index: number): string {
  return (index < 0 ? '+' : '') + Math.abs(index).toFixed(1);
}

/** Like `parseDecimal`, but "+2.3" gives -2.3. */
export function parseHandicap(text: string): number | null {
  const handicap = parseDecimal(text.trim().replace(/^\+/, '-'));
  // "+0" would give -0.
  return handicap === 0 ? 0 : handicap;
}
