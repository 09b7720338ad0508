import { stripVTControlCharacters } from 'node:util';

import { dropRightWhile } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import {
  MAX_CELL_LENGTH,
  MAX_TABLE_COLUMNS,
  MAX_TABLE_ROWS,
  type TableRow,
} from '../sheets.schemas.ts';

export function createTooLargeError(limit: number, unit: 'rows' | 'columns' | 'bytes'): ApiError {
  return new ApiError(
    'start_list_too_large',
    `The content of file exceeds the limit of ${limit} ${unit}`,
    { limit, unit },
  );
}

/** Control codes that are not white space, direction marks and the soft hyphen. */
const INVISIBLE_PATTERN = /(?![\s\0])[\p{Cc}\p{Bidi_Control}\u00AD\u2060]/gu;

/** NFKC also converts no-break spaces and full-width digits. A line break can separate names. */
function normalizeCell(text: string): string {
  return stripVTControlCharacters(text.trim().slice(0, MAX_CELL_LENGTH))
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFKC')
    .replace(/[\s\0\u200B]+/g, (spaces) => (spaces.includes('\n') ? '\n' : ' '))
    .replace(/[‘’]/g, "'")
    .replace(/\p{Dash}/gu, '-')
    .trim()
    .slice(0, MAX_CELL_LENGTH);
}

/** Appends a row unless it is empty. Throws at the first row past a limit. */
export function appendTableRow(rows: TableRow[], rowNumber: number, rawCells: string[]): void {
  const filledCells = dropRightWhile(rawCells, (cell) => cell.trim() === '');
  if (filledCells.length > MAX_TABLE_COLUMNS)
    throw createTooLargeError(MAX_TABLE_COLUMNS, 'columns');
  const cells = filledCells.map(normalizeCell);
  if (cells.some(Boolean)) rows.push({ rowNumber, cells });
  if (rows.length > MAX_TABLE_ROWS) throw createTooLargeError(MAX_TABLE_ROWS, 'rows');
}
