import { SaxesParser } from 'saxes';

/** A number cell, up to the first digit of a value that is not negative. */
const NUMBER_CELL_PATTERN =
  /(<(?:\w+:)?c )([^<>]*)(>\s*(?:<(?:\w+:)?f[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?\s*)?<(?:\w+:)?v>)(?=\d)/g;

/** The first section applies to positive numbers, unless it has a condition such as [<0]. */
function showsPlusSign(formatCode: string): boolean {
  const [section = ''] = formatCode.split(';');
  return !section.includes('[<') && /^[^0#?]*\+/.test(section.replaceAll('_+', ''));
}

/** The indexes of the cell styles that show a positive number with a plus sign. */
export function listPlusStyleIndexes(stylesXml: string): string[] {
  const plusFormatIds = new Set<string | undefined>();
  const styleFormatIds: (string | undefined)[] = [];
  let isInCellStyles = false;
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (name.endsWith('cellXfs')) isInCellStyles = true;
    if (name.endsWith('numFmt') && showsPlusSign(attributes.formatCode ?? ''))
      plusFormatIds.add(attributes.numFmtId);
    if (isInCellStyles && /(^|:)xf$/.test(name)) styleFormatIds.push(attributes.numFmtId);
  });
  parser.on('closetag', ({ name }) => {
    if (name.endsWith('cellXfs')) isInCellStyles = false;
  });
  parser.write(stylesXml).close();
  return styleFormatIds.flatMap((id, index) => (plusFormatIds.has(id) ? String(index) : []));
}

/** Turns each cell that stores 2.3 and shows +2.3 into the text "+2.3". */
export function convertPlusCellsToText(xml: string, plusStyleIndexes: string[]): string {
  if (plusStyleIndexes.length === 0) return xml;
  return xml.replace(NUMBER_CELL_PATTERN, (cell, tag: string, attributes: string, rest: string) => {
    const styleIndex = /\bs="(\d+)"/.exec(attributes)?.[1] ?? '0';
    if (!plusStyleIndexes.includes(styleIndex) || /\bt="(?!n")/.test(attributes)) return cell;
    return `${tag}${attributes.replace(/\bt="n"/, '')} t="str"${rest}+`;
  });
}
