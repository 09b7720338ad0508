import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import DataTableRow, { type DataTableColumn } from './DataTableRow';
import PagingFooter, { loadNextPage, type Paging } from './PagingFooter';
import { useLayoutWidth } from './useLayoutWidth';

interface DataTableProps<Item> {
  /** Read by screen readers. */
  label: string;
  columns: DataTableColumn<Item>[];
  items: readonly Item[];
  getKey: (item: Item) => string;
  selectedKey?: string;
  onRowPress?: (item: Item) => void;
  /** Scrolls the rows under a fixed header. The parent must have a bounded height. */
  isVirtualized?: boolean;
  paging?: Paging;
}

export default function DataTable<Item>({
  label,
  columns,
  items,
  getKey,
  selectedKey,
  onRowPress,
  isVirtualized = false,
  paging,
}: DataTableProps<Item>): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const visibleColumns = columns.filter(({ minTableWidth = 0 }) => width >= minTableWidth);

  function renderRow(item: Item): ReactElement {
    const key = getKey(item);
    return (
      <DataTableRow
        key={key}
        columns={visibleColumns}
        item={item}
        isSelected={key === selectedKey}
        onPress={onRowPress && (() => onRowPress(item))}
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
