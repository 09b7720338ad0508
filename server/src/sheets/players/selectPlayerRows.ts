import { groupBy } from 'es-toolkit';

import { isCancellationMark, isCancelledStatus } from '../cells/parseBookingValues.ts';
import type { Columns, PlayerColumns, TableRow } from '../sheets.schemas.ts';
import { getNameText } from './readRow.ts';
import { getCellText, getRawCell } from './rowReader.ts';

const USUAL_GROUP_SIZE = 4;
const BOOKING_COLUMNS = [
  'reference',
  'email',
  'handicap',
  'courseHandicap',
  'playerCount',
] as const;

export function isCancelledRow(row: TableRow, { status, cancelled }: Columns): boolean {
  return (
    isCancelledStatus(getCellText(row, status)) || isCancellationMark(getCellText(row, cancelled))
  );
}

export function isUnscheduledRow(row: TableRow, { teeTime }: Columns): boolean {
  return getRawCell(row, teeTime) !== '' && getCellText(row, teeTime) === '';
}

/**
 * Leaves out the rows of free tee times. A row without a name is a guest if it has details of a
 * booking, or follows a player with its start in a file that does not pad each start to four.
 */
export function selectPlayerRows(
  rows: TableRow[],
  columns: Columns,
  otherPlayers: PlayerColumns[],
): TableRow[] {
  const getStartKey = (row: TableRow): string =>
    getCellText(row, columns.teeTime) + getCellText(row, columns.startHole);
  const isBooked = (row: TableRow): boolean =>
    [columns, ...otherPlayers].some((playerColumns) => getNameText(row, playerColumns)) ||
    BOOKING_COLUMNS.some((column) => !['', '0'].includes(getCellText(row, columns[column]))) ||
    row.cells.some((cell) => /^(guest|visitor)$/i.test(cell));

  const rowsByStart = groupBy(rows.filter(getStartKey), getStartKey);
  const starts = Object.values(rowsByStart);
  const isPadded = starts.length > 1 && starts.every(({ length }) => length >= USUAL_GROUP_SIZE);
  const followsBooking = (row: TableRow): boolean =>
    (rowsByStart[getStartKey(row)] ?? []).some(
      (other) => other.rowNumber < row.rowNumber && isBooked(other),
    );
  return rows.filter(
    (row) => isBooked(row) || (!isPadded && otherPlayers.length === 0 && followsBooking(row)),
  );
}
