import { MAX_IMPORT_FILE_BYTES, MS_PER_MINUTE } from '@fairpace/domain';
import { maxBy } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { DateTime } from 'luxon';
import readXlsxFile, { type Row, type Sheet } from 'read-excel-file/node';

import { ApiError } from '../../errors/apiError.ts';
import { countKnownColumns, HEADER_SEARCH_ROW_COUNT } from '../mapping/headers.ts';
import type { FileOptions, SheetFile, TableRow } from '../sheets.schemas.ts';
import { convertPlusCellsToText, listPlusStyleIndexes } from './plusFormats.ts';
import { appendTableRow, createTooLargeError } from './tableRows.ts';

/** Deflate expands at most about 1,000 times, so one chunk gives at most 16 MB. */
const UNZIP_CHUNK_BYTES = 16_384;
/** Excel stores 12.4 as 12.399999999999999 and shows 15 digits. */
const EXCEL_SIGNIFICANT_DIGITS = 15;

/** Counts inflated bytes, because the sizes that an archive declares can be false. */
function extractXmlFiles(content: Buffer): Map<string, Uint8Array[]> {
  const chunksByFileName = new Map<string, Uint8Array[]>();
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByFileName.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += UNZIP_CHUNK_BYTES) {
    const end = offset + UNZIP_CHUNK_BYTES;
    unzip.push(content.subarray(offset, end), end >= content.length);
    if (byteCount > MAX_IMPORT_FILE_BYTES)
      throw createTooLargeError(MAX_IMPORT_FILE_BYTES, 'bytes');
  }
  return chunksByFileName;
}

/** The library reads an error cell such as #N/A as empty, and ignores number formats. */
function convertCellsToText(content: Buffer): Buffer {
  const xmlFiles = Array.from(extractXmlFiles(content), ([fileName, chunks]) => ({
    fileName,
    xml: Buffer.concat(chunks).toString(),
  }));
  const styles = xmlFiles.find(({ fileName }) => fileName.endsWith('styles.xml'));
  const plusStyleIndexes = styles ? listPlusStyleIndexes(styles.xml) : [];
  const files = xmlFiles.map(({ fileName, xml }): [string, Buffer] => [
    fileName,
    Buffer.from(convertPlusCellsToText(xml.replaceAll(' t="e"', ' t="str"'), plusStyleIndexes)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

async function readSheets(content: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(convertCellsToText(content));
    // Contrary to its types, the library returns a sheet without data for a missing archive entry.
    if (!sheets.every(({ sheet, data }) => sheet && data)) throw new Error('A sheet is missing');
    return sheets;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'start_list_unreadable',
      `file is not a valid xlsx workbook: ${String(error)}`,
      { reason: 'damaged' },
    );
  }
}

/** A time without a date arrives as a date before 1905 UTC, up to a millisecond early. */
function formatDate(date: Date): string {
  const timestamp = Math.round(date.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
  const dateTime = DateTime.fromMillis(timestamp, { zone: 'utc' });
  return timestamp < 0
    ? dateTime.toFormat('HH:mm')
    : dateTime.toFormat('yyyy-MM-dd HH:mm').replace(' 00:00', '');
}

function formatCells(row: Row): string[] {
  return row.map((value) => {
    if (value instanceof Date) return formatDate(value);
    if (typeof value === 'number')
      return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
    return String(value ?? '');
  });
}

export async function readWorkbook(
  content: Buffer,
  { sheetName }: FileOptions,
): Promise<Pick<SheetFile, 'rows' | 'sheetName' | 'sheetNames'>> {
  const sheets = await readSheets(content);
  const candidates = sheets.filter(
    ({ sheet, data }) => data.length > 0 && sheet === (sheetName ?? sheet),
  );
  const selectedSheet = maxBy(candidates, ({ data }) =>
    countKnownColumns(data.slice(0, HEADER_SEARCH_ROW_COUNT).map(formatCells)),
  );

  const rows: TableRow[] = [];
  selectedSheet?.data.forEach((row, index) => appendTableRow(rows, index + 1, formatCells(row)));
  return {
    rows,
    sheetName: selectedSheet?.sheet ?? null,
    sheetNames: sheets.map(({ sheet }) => sheet),
  };
}
