import { isUtf8 } from 'node:buffer';

import chardet from 'chardet';
import { maxBy, trimEnd } from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { ApiError } from '../../errors/apiError.ts';
import { countKnownColumns, HEADER_SEARCH_ROW_COUNT } from '../mapping/headers.ts';
import { type FileOptions, MAX_TABLE_BYTES, type TableRow } from '../sheets.schemas.ts';
import { appendTableRow, createTooLargeError } from './tableRows.ts';

/** Covers a start list with the maximum number of participants. */
const SAMPLE_LENGTH = 200_000;
/** The empty string selects papaparse's guess, which title rows and decimal commas mislead. */
const DELIMITERS = ['', ',', ';', '|'];
const MAX_CONTROL_CHARACTER_RATIO = 0.05;

function createBinaryError(): ApiError {
  return new ApiError('start_list_unreadable', 'file is neither CSV text nor an xlsx workbook', {
    reason: 'binary',
  });
}

function isBinary(sample: string): boolean {
  const controlCharacterCount = sample.match(/[^\P{Cc}\s]/gu)?.length ?? 0;
  return (
    sample.startsWith('%PDF') || controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_RATIO
  );
}

function prepareText(decodedText: string): string {
  if (isBinary(decodedText.slice(0, SAMPLE_LENGTH))) throw createBinaryError();
  // Excel can append a million rows of bare separators.
  const text = trimEnd(decodedText, [...',;\t\r\n ']);
  if (text.length > MAX_TABLE_BYTES) throw createTooLargeError(MAX_TABLE_BYTES, 'bytes');
  // papaparse accepts one kind of line end per file, and no space before an opening quote.
  return text.replace(/\r\n?/g, '\n').replace(/([,;]) "(?![,;\n]|$)/g, '$1"');
}

function selectDelimiter(sample: string): string | undefined {
  // Copied spreadsheet cells can have no header, and commas in their names.
  const delimiters = sample.includes('\t') ? ['\t', ...DELIMITERS] : DELIMITERS;
  const results = delimiters.map((delimiter) =>
    Papa.parse<string[]>(sample, {
      delimiter,
      skipEmptyLines: true,
      preview: HEADER_SEARCH_ROW_COUNT,
    }),
  );
  return maxBy(results, (result) => countKnownColumns(result.data))?.meta.delimiter;
}

/** chardet can rank a legacy code page above UTF-8 in a file with few non-ASCII characters. */
function detectEncoding(content: Buffer): string | null {
  return isUtf8(content) ? 'UTF-8' : chardet.detect(content.subarray(0, SAMPLE_LENGTH));
}

export function readCsv(
  content: Buffer,
  options: FileOptions,
): { rows: TableRow[]; encoding: string } {
  const encoding = options.encoding ?? detectEncoding(content);
  if (!encoding || !iconv.encodingExists(encoding)) throw createBinaryError();
  const text = prepareText(iconv.decode(content, encoding));

  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text.slice(0, SAMPLE_LENGTH)),
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new ApiError(
          'start_list_unreadable',
          `Row ${rowNumber} of file has an unmatched quotation mark`,
          { reason: 'quotes', rowNumber },
        );
      }
      appendTableRow(rows, rowNumber, cells);
    },
  });
  return { rows, encoding };
}
