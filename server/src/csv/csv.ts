import { HttpStatus, StreamableFile } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { type Options, stringify } from 'csv-stringify/sync';
import { deburr, kebabCase } from 'es-toolkit';

/** A negative value must be a number: a string that starts with "-" is escaped as a formula. */
type CsvCell = string | number | null;

export type CsvColumn<Row> = [header: string, getCell: (row: Row) => CsvCell];

const FORMAT_OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Spreadsheets also split at these characters, depending on the locale.
  quoted_match: /[;\t\r\n]/,
};

export function formatCsvRows<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  const records = rows.map((row) => columns.map(([, getCell]) => getCell(row)));
  return stringify(records, FORMAT_OPTIONS);
}

/** A download of the results of `formatCsvRows`. Its file name is derived from `title`. */
export function joinCsvFile<Row>(
  title: string,
  columns: CsvColumn<Row>[],
  formattedRows: string[],
): StreamableFile {
  const headers = columns.map(([header]) => header);
  // Without the byte order mark, Excel decodes the file in the system's legacy code page.
  const headerLine = stringify([headers], { ...FORMAT_OPTIONS, bom: true });
  const fileName = `${encodeURIComponent(kebabCase(deburr(title)))}.csv`;
  return new StreamableFile(Buffer.from(headerLine + formattedRows.join('')), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}

export function createCsvFile<Row>(
  title: string,
  columns: CsvColumn<Row>[],
  rows: Row[],
): StreamableFile {
  return joinCsvFile(title, columns, [formatCsvRows(columns, rows)]);
}

/** Documents a route that returns the result of `createCsvFile`. */
export function ReturnsCsv(): MethodDecorator {
  return ApiResponse({
    status: HttpStatus.OK,
    content: { 'text/csv': { schema: { type: 'string' } } },
  });
}
