import { type CellResult, isEmptyCell } from '../cells/cellResults.ts';
import type { ColumnName, Columns, RowProblem, TableRow } from '../sheets.schemas.ts';

/** The cell as the file has it, with its line breaks and placeholders such as "TBA". */
export function getRawCell(row: TableRow, columnIndex: number | null | undefined): string {
  return row.cells[columnIndex ?? -1] ?? '';
}

export function getCellText(row: TableRow, columnIndex: number | null | undefined): string {
  const text = getRawCell(row, columnIndex).replaceAll('\n', ' ');
  return isEmptyCell(text) ? '' : text;
}

/** Reads the mapped cells of one row, and collects their problems. */
export class RowReader {
  readonly problems: RowProblem[] = [];

  constructor(
    private readonly row: TableRow,
    private readonly columns: Columns,
  ) {}

  getText(column: ColumnName): string {
    return getCellText(this.row, this.columns[column]);
  }

  addProblem(column: ColumnName | null, message: string): null {
    this.problems.push({ column, message });
    return null;
  }

  /** Returns null for an empty or invalid cell. */
  readValue<Value>(
    column: ColumnName,
    parseText: (text: string) => CellResult<Value>,
    text = this.getText(column),
  ): Value | null {
    if (!text) return null;
    const result = parseText(text);
    return 'value' in result
      ? result.value
      : this.addProblem(column, `"${text}": ${result.problem}`);
  }
}
