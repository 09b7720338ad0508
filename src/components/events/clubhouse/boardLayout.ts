import type { TextStyle } from 'react-native';

export interface BoardLayout {
  /** Multiplies every size, so that a 4K screen shows the same picture as a 720p one. */
  scale: number;
  tableCount: 1 | 2;
  rowsPerTable: number;
  rowHeight: number;
  isNarrow: boolean;
  /** True when two tables would fit side by side. */
  isWide: boolean;
}

// Sizes at scale 1.
const REFERENCE_SIZE = { width: 1280, height: 720 };
export const HEADER_HEIGHT = 112;
export const COLUMN_HEADER_HEIGHT = 28;
export const FOOTER_HEIGHT = 76;
const MIN_ROW_HEIGHT = 50;
const MIN_TABLE_WIDTH = 600;
const MIN_SCALE = 0.8;

export function calculateBoardLayout(
  { width, height }: { width: number; height: number },
  rowCount: number,
): BoardLayout {
  const longSide = Math.max(width, height);
  const shortSide = Math.min(width, height);
  const scale = Math.max(
    MIN_SCALE,
    Math.min(longSide / REFERENCE_SIZE.width, shortSide / REFERENCE_SIZE.height),
  );
  const rowsHeight = height / scale - HEADER_HEIGHT - COLUMN_HEADER_HEIGHT - FOOTER_HEIGHT;
  const rowsPerTable = Math.max(1, Math.floor(rowsHeight / MIN_ROW_HEIGHT));
  const fittingTableCount = Math.floor(width / scale / MIN_TABLE_WIDTH);
  const isWide = fittingTableCount >= 2;
  return {
    scale,
    tableCount: isWide && rowCount > rowsPerTable ? 2 : 1,
    rowsPerTable,
    rowHeight: (rowsHeight / rowsPerTable) * scale,
    isNarrow: fittingTableCount === 0,
    isWide,
  };
}

export function scaleFont(fontSize: number, { scale }: BoardLayout): TextStyle {
  return { fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.25 };
}
