import { compact, memoize, partition, uniq } from 'es-toolkit';

import {
  addMissingYear,
  type DateCandidate,
  formatDate,
  listDateCandidates,
  splitDateTime,
} from '../cells/parseDates.ts';
import type { Columns, Question, TableRow } from '../sheets.schemas.ts';
import { getCellText } from './rowReader.ts';

interface DateSelection {
  rows: TableRow[];
  otherDateRowCount: number;
  question?: Question;
}

/** The date of a row that holds nothing else, which heads the rows below it. */
export function getHeadingDate({ cells }: TableRow): string {
  const [text = '', ...otherCells] = compact(cells);
  const { dateText, timeText } = splitDateTime(text);
  return otherCells.length === 0 && !timeText ? dateText : '';
}

/** A row without a date has that of the row above it. */
function listRowDates(
  rows: TableRow[],
  columns: Columns,
  expectedDate: string | undefined,
): string[] {
  let currentDate = '';
  return rows.map((row) => {
    const texts = [
      getCellText(row, columns.teeTime),
      addMissingYear(getCellText(row, columns.date), expectedDate),
    ];
    const dates = texts.map((text) => splitDateTime(text).dateText);
    currentDate = compact([getHeadingDate(row), ...dates])[0] ?? currentDate;
    return currentDate;
  });
}

/** One list of dates, by row, for each order of day and month that fits the whole file. */
function listReadings(dateTexts: string[]): string[][] {
  const listCandidates = memoize(listDateCandidates);
  const readAs = (expectedOrder: DateCandidate['order']): string[] =>
    dateTexts.map(
      (text) =>
        listCandidates(text).find(({ order }) => order === 'any' || order === expectedOrder)
          ?.date ?? '',
    );
  const readings = [readAs('day_first'), readAs('month_first')];
  const dateCounts = readings.map((dates) => compact(dates).length);
  const bestReadings = readings.filter((_, index) => dateCounts[index] === Math.max(...dateCounts));
  // A tee sheet covers neighbouring days: 06/07 and 07/07 are a day apart, not a month.
  return bestReadings.sort((first, second) => calculateSpanMs(first) - calculateSpanMs(second));
}

function calculateSpanMs(dates: string[]): number {
  const timestamps = compact(dates).map((date) => Date.parse(date));
  return timestamps.length > 0 ? Math.max(...timestamps) - Math.min(...timestamps) : 0;
}

/** Keeps the rows of `answer`, or else of `expectedDate`, or else of the file's first date. */
export function selectDate(
  rows: TableRow[],
  columns: Columns,
  expectedDate: string | undefined,
  answer: string | undefined,
): DateSelection {
  const readings = listReadings(listRowDates(rows, columns, expectedDate));
  const requestedDate = answer ?? expectedDate;
  const rowDates = readings.find((dates) => dates.includes(requestedDate ?? '')) ?? readings[0];
  const fileDates = uniq(compact(rowDates ?? [])).sort();
  const date = fileDates.find((candidate) => candidate === requestedDate) ?? fileDates[0];
  const [selectedRows, otherRows] = partition(
    rows
      .map((row, index) => ({ row, date: rowDates?.[index] }))
      .filter(({ row }) => !getHeadingDate(row)),
    (item) => !item.date || item.date === date,
  );
  const selection = {
    rows: selectedRows.map(({ row }) => row),
    otherDateRowCount: otherRows.length,
  };

  const isCertain = expectedDate ? date === expectedDate : fileDates.length === 1;
  if (!date || (isCertain && !answer)) return selection;
  return {
    ...selection,
    question: {
      name: 'date',
      text: expectedDate
        ? `The file has no rows for ${formatDate(expectedDate)}. Which date do you want to import?`
        : `The file has several dates: ${fileDates.join(', ')}. Which one do you want to import?`,
      options: fileDates.map((value) => ({ value, label: formatDate(value) })),
      isAnswered: date === answer,
    },
  };
}
