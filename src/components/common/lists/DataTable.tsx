import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import DataTableRow, { type DataTableColumn } from './DataTableRow';
import PagingFooter, { loadNextPage, type Paging } from './PagingFooter';
import { useLayoutWidth } from '../useLayoutWidth';

interface DataTableProps<Item> {
  /** Read by screen readers. */
  label: string;
  /** While this keeps its identity, only the rows of changed items render again. */
  columns: DataTableColumn<Item>[];
  items: readonly Item[];
  getKey: (item: Item) => string;
  selectedKey?: string;
  onRowPress?: (item: Item) => void;
  /** Scrolls the rows under a fixed header. The parent must have a bounded height. */
  isVirtualized?: boolean;
  /** Short rows, for a table that is only read. */
  isDense?: boolean;
  paging?: Paging;
}

/** The visible rows, and two screenfuls above and below. */
const WINDOW_SCREEN_COUNT = 5;

/** Scales the columns' widths with their text, and omits those that `tableWidth` cannot hold. */
function fitColumns<Item>(
  columns: DataTableColumn<Item>[],
  tableWidth: number,
  fontScale: number,
): DataTableColumn<Item>[] {
  return columns
    .filter(({ minTableWidth = 0 }) => tableWidth >= minTableWidth * fontScale)
    .map((column) => ({ ...column, width: column.width && column.width * fontScale }));
}

export default function DataTable<Item>({
  label,
  columns,
  items,
  getKey,
  selectedKey,
  onRowPress,
  isVirtualized = false,
  isDense,
  paging,
}: DataTableProps<Item>): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const { fontScale } = useWindowDimensions();
  const visibleColumns = useMemo(
    () => fitColumns(columns, width, fontScale),
    [columns, width, fontScale],
  );
  const handleRowPress = useLatestCallback((item: Item) => onRowPress?.(item));

  function renderRow(item: Item): ReactElement {
    const key = getKey(item);
    return (
      <DataTableRow
        key={key}
        columns={visibleColumns}
        item={item}
        isDense={isDense}
        isSelected={key === selectedKey}
        onPress={onRowPress && handleRowPress}
      />
    );
  }

  return (
    <>
      <View
        role="table"
        aria-label={label}
        onLayout={onLayout}
        style={isVirtualized && styles.fill}
      >
        <DataTableRow columns={visibleColumns} />
        {isVirtualized ? (
          <FlatList
            role="rowgroup"
            tabIndex={0}
            data={items}
            keyExtractor={getKey}
            windowSize={WINDOW_SCREEN_COUNT}
            renderItem={({ item }) => renderRow(item)}
            keyboardShouldPersistTaps="handled"
            onEndReached={() => loadNextPage(paging)}
          />
        ) : (
          items.map(renderRow)
        )}
      </View>
      {paging?.hasNextPage && <PagingFooter paging={paging} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
