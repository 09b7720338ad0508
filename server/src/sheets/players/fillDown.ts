import { isNil } from 'es-toolkit';

import type { Columns, TableRow } from '../sheets.schemas.ts';
import { getRawCell } from './rowReader.ts';

const GROUP_COLUMNS = ['teeTime', 'startHole', 'group', 'course', 'holeCount'] as const;

/** A file that repeats a start for each player means "no start" with an empty cell. */
function repeatsStarts(rows: TableRow[], { teeTime, startHole, group, course }: Columns): boolean {
  const indexes = [teeTime, startHole].filter(
    (index) => !isNil(index) && rows.some((row) => getRawCell(row, index)),
  );
  const keys = rows.map((row) =>
    indexes.every((index) => getRawCell(row, index))
      ? [...indexes, group, course].map((index) => getRawCell(row, index)).join()
      : '',
  );
  return keys.some((key, index) => key && key === keys[index - 1]);
}

function inheritCells(row: TableRow, previous: TableRow, columns: Columns): TableRow {
  const hasDifferentValue = (index: number | null | undefined): boolean =>
    ![getRawCell(previous, index), ''].includes(getRawCell(row, index));
  const isNewGroup = hasDifferentValue(columns.group) && !getRawCell(row, columns.startHole);
  if (hasDifferentValue(columns.teeTime) || isNewGroup) return row;

  const cells = [...row.cells];
  for (const column of hasDifferentValue(columns.startHole)
    ? (['teeTime'] as const)
    : GROUP_COLUMNS) {
    const index = columns[column];
    if (!isNil(index)) cells[index] ||= getRawCell(previous, index);
  }
  return { ...row, cells: Array.from(cells, (cell) => cell ?? '') };
}

/** Gives each row its group's start, where only the group's first row or a merged cell has it. */
export function fillDown(rows: TableRow[], columns: Columns): TableRow[] {
  if (repeatsStarts(rows, columns)) return rows;

  const filledRows: TableRow[] = [];
  for (const row of rows) {
    const previous = filledRows.at(-1);
    filledRows.push(previous ? inheritCells(row, previous, columns) : row);
  }
  return filledRows;
}
