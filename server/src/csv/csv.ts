import { HttpStatus, StreamableFile } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { stringify } from 'csv-stringify/sync';
import { deburr, kebabCase } from 'es-toolkit';

/** A negative value must be a number: a string that starts with "-" is escaped as a formula. */
type CsvCell = string | number | null;

export type CsvColumn<Row> = [header: string, getCell: (row: Row) => CsvCell];

/** A download whose file name is derived from `title`. */
export function createCsvFile<Row>(
  title: string,
  columns: CsvColumn<Row>[],
  rows: Row[],
): StreamableFile {
  const headers = columns.map(([header]) => header);
  const records = rows.map((row) => columns.map(([, getCell]) => getCell(row)));
  const text = stringify([headers, ...records], {
    // Without the byte order mark, Excel decodes the file in the system's legacy code page.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Spreadsheets also split at these characters, depending on the locale.
    quoted_match: /[;\t\r\n]/,
  });
  const fileName = `${encodeURIComponent(kebabCase(deburr(title)))}.csv`;
  return new StreamableFile(Buffer.from(text), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}

/** Documents a route that returns the result of `createCsvFile`. */
export function ReturnsCsv(): MethodDecorator {
  return ApiResponse({
    status: HttpStatus.OK,
    content: { 'text/csv': { schema: { type: 'string' } } },
  });
}
