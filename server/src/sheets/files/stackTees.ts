import { dropRightWhile, isEqual, maxBy, range, uniqBy } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import { TENTH_HOLE } from '../cells/parseStarts.ts';
import { isColumnOf, isTimeText } from '../mapping/columnValues.ts';
import { detectMapping } from '../mapping/detectMapping.ts';
import { normalizeHeader } from '../mapping/headers.ts';
import { getHeadingDate } from '../players/selectDate.ts';
import type { Mapping, TableRow } from '../sheets.schemas.ts';
import { appendTableRow } from './tableRows.ts';

const FIRST_TEE_PATTERN = /^((1st|first)(tee|hole)|(tee|hole)0?1|front(9|nine)?)$/;
const TENTH_TEE_PATTERN = /^((10th|tenth)(tee|hole)|(tee|hole)10|back(9|nine)?)$/;

interface TeeLabel {
  columnIndex: number;
  startHole: number;
}

/** The columns of one tee. */
interface Block {
  startIndex: number;
  endIndex: number;
  /** Undefined when no label names the tee. */
  startHole: number | undefined;
}

function createSideBySideError(): ApiError {
  return new ApiError(
    'start_list_unreadable',
    'file has lists side by side, with different columns or without their starting holes',
    { reason: 'side_by_side' },
  );
}

function parseTeeLabel(cell: string): number | undefined {
  const text = normalizeHeader(cell);
  if (FIRST_TEE_PATTERN.test(text)) return 1;
  return TENTH_TEE_PATTERN.test(text) ? TENTH_HOLE : undefined;
}

/** A merged cell repeats its label. Above numbers, "Hole 1" and "Hole 10" head scores. */
function listTeeLabels(row: TableRow, dataRows: TableRow[]): TeeLabel[] {
  const labels = row.cells.flatMap((cell, columnIndex) => {
    const startHole = parseTeeLabel(cell);
    const isScoreColumn = isColumnOf(dataRows, columnIndex, (text) => /^\d+$/.test(text));
    return startHole && !isScoreColumn ? { columnIndex, startHole } : [];
  });
  return uniqBy(labels, ({ startHole }) => startHole);
}

/** Where the header starts again, if it repeats its time column. Otherwise, at the labels. */
function listBlocks(header: string[], timeIndex: number, labels: TeeLabel[]): Block[] {
  const listIndexes = (cell: string | undefined): number[] =>
    range(header.length).filter((index) => header[index] === cell);
  const timeIndexes = listIndexes(header[timeIndex]);
  const firstIndexes = listIndexes(header.find((cell) => listIndexes(cell).length > 1 && cell));
  const startIndexes =
    timeIndexes.length > 1 && timeIndexes.length === firstIndexes.length
      ? firstIndexes
      : labels.map(({ columnIndex }) => columnIndex);
  return startIndexes.map((startIndex, blockIndex) => {
    const endIndex = startIndexes[blockIndex + 1] ?? Infinity;
    const label = labels.find(
      ({ columnIndex }) => columnIndex >= startIndex && columnIndex < endIndex,
    );
    return { startIndex, endIndex, startHole: label?.startHole };
  });
}

/** A label in the header heads the names, as do the empty cells that follow it. */
function getBlockHeader(header: string[], { startIndex, endIndex }: Block): string[] {
  const cells = header.slice(startIndex, endIndex);
  if (!cells.some(parseTeeLabel)) return dropRightWhile(cells, (cell) => cell === '');
  return cells.map((cell) => (cell === '' || parseTeeLabel(cell) ? 'Names' : cell));
}

function hasTimesBetweenNames(rows: TableRow[], { columns, otherPlayers = [] }: Mapping): boolean {
  const firstIndex = columns.name ?? 0;
  const lastIndex = otherPlayers.at(-1)?.name ?? firstIndex;
  return range(firstIndex, lastIndex).some((index) => isColumnOf(rows, index, isTimeText));
}

/** Without a starting hole, two groups with one time would be read as one. */
function hasSharedTimes(rows: TableRow[], blocks: Block[], timeOffset: number): boolean {
  const times = blocks.flatMap(({ startIndex }) => [
    ...new Set(rows.map(({ cells }) => cells[startIndex + timeOffset] ?? '').filter(isTimeText)),
  ]);
  return new Set(times).size < times.length;
}

/**
 * Moves lists that stand side by side, one for each tee, below each other. The moved rows are
 * numbered on from the file's last row. Any other table is returned as it is.
 */
export function stackTees(rows: TableRow[]): TableRow[] {
  const mapping = detectMapping(rows);
  const { headerRowNumber, columns } = mapping;
  const headerIndex = rows.findIndex(({ rowNumber }) => rowNumber === headerRowNumber);
  const header = rows[headerIndex]?.cells;
  if (!header && hasTimesBetweenNames(rows, mapping)) throw createSideBySideError();
  const timeIndex = columns.teeTime;
  if (!header || typeof timeIndex !== 'number') return rows;

  const headingRows = rows.slice(0, headerIndex + 1);
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter((row) => !headingRows.some(({ cells }) => isEqual(cells, row.cells)));
  const labels = headingRows.slice(-2).flatMap((row) => listTeeLabels(row, dataRows));
  const blocks = listBlocks(header, timeIndex, labels);
  const sharedCount = blocks[0]?.startIndex ?? 0;
  if (blocks.length < 2) return rows;

  const blockHeaders = blocks.map((block) => getBlockHeader(header, block));
  const widestHeader = maxBy(blockHeaders, ({ length }) => length) ?? [];
  const hasLabels = blocks.every(({ startHole }) => startHole);
  const hasHoles = hasLabels || typeof (columns.startHole ?? columns.course) === 'number';
  if (
    blockHeaders.some((cells) => !isEqual(cells, widestHeader.slice(0, cells.length))) ||
    (!hasHoles && hasSharedTimes(dataRows, blocks, timeIndex - sharedCount))
  )
    throw createSideBySideError();

  const stackedRows = rows.slice(0, headerIndex);
  const joinCells = (holeCell: string, cells: string[], blockCells: string[]): string[] => [
    ...(hasLabels ? [holeCell] : []),
    ...range(sharedCount).map((index) => cells[index] ?? ''),
    ...blockCells,
  ];
  appendTableRow(stackedRows, headerRowNumber, joinCells('Start hole', header, widestHeader));
  const isTimeFilledDown =
    timeIndex < sharedCount &&
    dataRows.some((row) => !row.cells[timeIndex] && !getHeadingDate(row));
  const lastRowNumber = rows.at(-1)?.rowNumber ?? 0;
  // In a file of several days, each list begins with the day that heads the file.
  const dateRows = dataRows.some(getHeadingDate) ? headingRows.filter(getHeadingDate) : [];
  for (const [blockIndex, { startIndex, endIndex, startHole }] of blocks.entries()) {
    for (const row of blockIndex === 0 ? dataRows : [...dateRows, ...dataRows]) {
      const rowNumber = row.rowNumber + blockIndex * lastRowNumber;
      const blockCells = row.cells.slice(startIndex, endIndex);
      if (getHeadingDate(row)) appendTableRow(stackedRows, rowNumber, row.cells);
      // A row that is empty at this tee can still hold the time of the rows below it.
      else if (blockCells.some(Boolean) || (isTimeFilledDown && row.cells[timeIndex]))
        appendTableRow(stackedRows, rowNumber, joinCells(String(startHole), row.cells, blockCells));
    }
  }
  return stackedRows;
}
