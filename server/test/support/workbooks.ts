import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** `{ days }` is a cell with the h:mm format, and `{ plus }` one with the format +0.0. */
function createCellXml(value, reference) {
  if (value === null) return '';
  if (value === '#N/A') return `<c r="${reference}" t="e"><v>${value}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (value.plus) return `<c r="${reference}" s="2" t="n"><v>${value.plus}</v></c>`;
  return `<c r="${reference}" s="1"><v>${value.days}</v></c>`;
}

function createSheetXml(rows) {
  const rowElements = rows.map((row, rowIndex) => {
    const cells = row.map((value, columnIndex) =>
      createCellXml(value, `${'ABCDEFGH'[columnIndex]}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A minimal xlsx file. */
export function createWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationships = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIP_TYPES}/worksheet" Target="${name}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPES}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}<Relationship Id="styles" Type="${RELATIONSHIP_TYPES}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="+0.0"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/><xf numFmtId="164"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name) => [`xl/${name}.xml`, createSheetXml(rowsBySheetName[name])]),
    ),
  };
  return Buffer.from(
    zipSync(
      mapValues(files, (xml) => strToU8(xml)),
      { mtime: '2027-01-01' },
    ),
  );
}
