import type { SheetFile } from '../sheets.schemas.ts';
import { readSheetFile } from './readSheetFile.ts';

/** A typed line, or one copied from an e-mail, has only a space between its time and its names. */
const TIME_AND_NAMES_PATTERN =
  /^ *(\d\d?[:.]\d\d(?: ?[ap]\.?m\.?)?\*?)[ :–-]+(?![ap]\.?m\b)(?=\p{L})/gimu;

export function readPastedRows(text: string): Promise<SheetFile> {
  const rowsText = text.includes('\t') ? text : text.replace(TIME_AND_NAMES_PATTERN, '$1\t');
  return readSheetFile(Buffer.from(rowsText), { encoding: 'utf-8' });
}
