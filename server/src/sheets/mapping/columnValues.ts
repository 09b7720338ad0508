import { isEmptyCell } from '../cells/cellResults.ts';
import { parseTeeTime } from '../cells/parseStarts.ts';
import type { TableRow } from '../sheets.schemas.ts';

const HOLE_PATTERN =
  /^((hole |tee |#)?(0?[1-9]|1[0-8])([.,]0+|st|nd|rd|th)?( tee)?[ -]?[ab]?|(front|back)( 9| nine)?)$/i;

/** True if more than half of the column's filled cells satisfy `isMatch`. */
export function isColumnOf(
  rows: TableRow[],
  columnIndex: number,
  isMatch: (text: string) => boolean,
): boolean {
  const values = rows.map(({ cells }) => cells[columnIndex] ?? '').filter((v) => !isEmptyCell(v));
  return values.filter(isMatch).length > values.length / 2;
}

export function isHoleText(text: string): boolean {
  return HOLE_PATTERN.test(text);
}

export function isNumberText(text: string): boolean {
  return /^[+-]?\d+([.,]\d+)?$/.test(text);
}

/** A bare number, such as 12.40, can be a handicap or an id. */
export function isTimeText(text: string): boolean {
  return !isNumberText(text) && 'value' in parseTeeTime(text);
}
