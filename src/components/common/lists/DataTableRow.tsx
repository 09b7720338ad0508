import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useAppTheme, type TextVariant } from '@/theme';

import Text from '../Text';
import Touchable from '../controls/Touchable';

export interface DataTableColumn<Item> {
  /** Unique within the table. */
  title: string;
  /** A string or a number is set in `variant`; an element is rendered as it is. */
  renderCell: (item: Item) => ReactNode;
  variant?: TextVariant;
  /** A fixed width, at the default font size. Columns without one share the remaining width by `flex`. */
  width?: number;
  flex?: number;
  align?: 'left' | 'center' | 'right';
  /** Keeps the cell level with the row's inputs when a message below one makes the row taller. */
  isTopAligned?: boolean;
  /** The column is hidden while the table is narrower than this. */
  minTableWidth?: number;
}

interface DataTableRowProps<Item> {
  columns: DataTableColumn<Item>[];
  /** Omitted for the header row. */
  item?: Item;
  isDense?: boolean;
  isSelected?: boolean;
  onPress?: (item: Item) => void;
}

const CELL_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

function getCellStyle<Item>({ width, flex = 1, align = 'left' }: DataTableColumn<Item>): ViewStyle {
  return { ...(width === undefined ? { flex } : { width }), alignItems: CELL_ALIGNMENTS[align] };
}

function renderCellContent<Item>(column: DataTableColumn<Item>, item: Item | undefined): ReactNode {
  if (item === undefined) {
    return (
      <Text variant="overline" color="onSurfaceVariant" align={column.align}>
        {column.title}
      </Text>
    );
  }
  const content = column.renderCell(item);
  if (typeof content !== 'string' && typeof content !== 'number') return content;
  return (
    <Text variant={column.variant} align={column.align} numberOfLines={2}>
      {content}
    </Text>
  );
}

function DataTableRow<Item>({
  columns,
  item,
  isDense,
  isSelected,
  onPress,
}: DataTableRowProps<Item>): ReactElement {
  const { colors } = useAppTheme();
  const isHeader = item === undefined;
  const rowStyle = [
    styles.row,
    !isHeader && styles.bodyRow,
    isDense && styles.denseRow,
    { borderColor: colors.outlineVariant },
    isSelected && { backgroundColor: colors.selected },
  ];
  const cells = columns.map((column) => (
    <View
      key={column.title}
      role={isHeader ? 'columnheader' : 'cell'}
      style={[getCellStyle(column), column.isTopAligned && !isHeader && styles.topAligned]}
    >
      <View style={styles.cellContent}>{renderCellContent(column, item)}</View>
    </View>
  ));

  if (!onPress || isHeader) {
    return (
      <View role="row" style={rowStyle}>
        {cells}
      </View>
    );
  }
  return (
    <Touchable role="row" isCurrent={isSelected} onPress={() => onPress(item)} style={rowStyle}>
      {cells}
    </Touchable>
  );
}

// `memo` drops the type parameter.
export default memo(DataTableRow) as typeof DataTableRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bodyRow: { minHeight: MIN_TOUCH_SIZE, borderTopWidth: 1 },
  denseRow: { minHeight: 28, paddingVertical: 0, borderTopWidth: 0 },
  topAligned: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cellContent: { maxWidth: '100%' },
});
