import { ApiError } from '../../errors/apiError.ts';
import { detectMapping } from '../mapping/detectMapping.ts';
import { readCsv } from './readCsv.ts';
import { readWorkbook } from './readWorkbook.ts';
import { type FileOptions, MAX_TABLE_BYTES, type SheetFile } from '../sheets.schemas.ts';
import { stackTees } from './stackTees.ts';
import { createTooLargeError } from './tableRows.ts';

const ZIP_SIGNATURE = '504b0304';
/** Also the signature of a password-protected xlsx workbook. */
const XLS_SIGNATURE = 'd0cf11e0';

export function isWorkbook(content: Buffer): boolean {
  return content.toString('hex', 0, 4) === ZIP_SIGNATURE;
}

/** Reads a CSV or xlsx file into rows of text, and proposes a mapping. */
export async function readSheetFile(content: Buffer, options: FileOptions): Promise<SheetFile> {
  if (content.toString('hex', 0, 4) === XLS_SIGNATURE) {
    throw new ApiError(
      'start_list_unreadable',
      'file is an xls or password-protected workbook; expected xlsx or CSV',
      { reason: 'legacy_excel' },
    );
  }
  const table = isWorkbook(content)
    ? { ...(await readWorkbook(content, options)), encoding: null }
    : { ...readCsv(content, options), sheetName: null, sheetNames: [] };

  if (table.rows.length === 0) throw new ApiError('start_list_empty', 'file has no rows');
  const rows = stackTees(table.rows);
  if (Buffer.byteLength(JSON.stringify(rows)) > MAX_TABLE_BYTES)
    throw createTooLargeError(MAX_TABLE_BYTES, 'bytes');
  return { ...table, rows, mapping: detectMapping(rows) };
}
