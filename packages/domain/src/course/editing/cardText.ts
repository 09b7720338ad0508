import { groupBy, sum, unzip } from 'es-toolkit';

import { HOLES_PER_NINE } from '../nines.ts';
import type { Rating } from '../types.ts';

/** One row of a printed card. */
export interface TextRow {
  label: string;
  values: number[];
  /** Set where cells such as "4/5" give the women's value after the men's. */
  womensValues: number[] | null;
  rating: Rating | null;
}

const RATING_PATTERN = /\b(\d{2}[.,]\d)\s*\/\s*(\d{2,3})\b/;
const CELL_PATTERN = /(\d+)(?:\s*\/\s*(\d+))?/g;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\b\d)[,.](?=\d{3}\b(?![,.]))/g;
const MIN_COLUMN_TITLE_COUNT = 2;
/** A printed total can differ from the sum of its rounded values. */
const MIN_TOTAL_SHARE = 0.9;

/** Removes the Out, In and Total columns, and anything after hole 18. */
export function removeTotals(values: number[]): number[] {
  const firstNine = values.slice(0, HOLES_PER_NINE);
  const rest = values
    .slice(HOLES_PER_NINE)
    .filter((value) => value < sum(firstNine) * MIN_TOTAL_SHARE);
  return [...firstNine, ...rest.slice(0, HOLES_PER_NINE)];
}

/** Turns a table with one line for each hole into one line for each of its columns. */
function transposeHoleLines(lines: string[]): string[] {
  const separator = lines.some((line) => line.includes('\t')) ? '\t' : /\s*[;,]\s*|\s+/;
  const [titles = [], ...rows] = lines.map((line) => line.split(separator));
  const holeRows = rows.filter(([firstCell = '']) => /^\d{1,2}$/.test(firstCell.trim()));
  const isHolePerLine =
    titles.length >= MIN_COLUMN_TITLE_COUNT && holeRows.length >= HOLES_PER_NINE;
  return isHolePerLine ? unzip([titles, ...holeRows]).map((cells) => cells.join('\t')) : lines;
}

function parseLine(line: string): TextRow {
  const [, courseRating, slope] = RATING_PATTERN.exec(line) ?? [];
  const text = line.replace(RATING_PATTERN, ' ').replaceAll(THOUSANDS_SEPARATOR_PATTERN, '');
  const cells = [...text.matchAll(CELL_PATTERN)];
  return {
    label: text
      .slice(0, cells[0]?.index)
      .replaceAll(/[\s;,:|]+/g, ' ')
      .trim(),
    values: removeTotals(cells.map(([, value]) => Number(value))),
    womensValues: cells.some(([, , womensValue]) => womensValue)
      ? removeTotals(cells.map(([, value, womensValue]) => Number(womensValue ?? value)))
      : null,
    rating: courseRating
      ? { courseRating: Number(courseRating.replace(',', '.')), slope: Number(slope) }
      : null,
  };
}

/**
 * Reads a card that was copied from a spreadsheet, a web page or a PDF file. Holes can run across
 * or down, and the two nines can be separate blocks with the same labels.
 */
export function parseCardText(text: string): TextRow[] {
  const lines = text.split(/\r?\n/).filter((line) => line.trim() !== '');
  const rows = transposeHoleLines(lines)
    .map(parseLine)
    .filter(({ values }) => values.length >= HOLES_PER_NINE);
  return Object.values(groupBy(rows, ({ label }) => `row ${label.toLowerCase()}`)).flatMap(
    ([first, second]) => {
      if (!first || !second || first.values.length > HOLES_PER_NINE) return first ?? [];
      const womensValues = [first, second].flatMap((row) => row.womensValues ?? row.values);
      return {
        ...first,
        values: [...first.values, ...second.values],
        womensValues: (first.womensValues ?? second.womensValues) && womensValues,
      };
    },
  );
}
