import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/theme';

import DataTable from './DataTable';
import type { DataTableColumn } from './DataTableRow';

interface DialogTableProps<Item> {
  label: string;
  columns: DataTableColumn<Item>[];
  items: readonly Item[];
  /** Defaults to the item's index. */
  getKey?: (item: Item) => string;
  onRowPress?: (item: Item) => void;
}

const PAGE_ROW_COUNT = 40;

/** A dialog scrolls as a whole and cannot virtualise, so its table grows one page at a time. */
export default function DialogTable<Item>({
  items,
  getKey = (item) => String(items.indexOf(item)),
  ...tableProps
}: DialogTableProps<Item>): ReactElement {
  const { colors } = useAppTheme();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  return (
    <View style={[styles.frame, { borderColor: colors.outlineVariant }]}>
      <DataTable
        {...tableProps}
        getKey={getKey}
        items={items.slice(0, rowCount)}
        paging={{
          hasNextPage: items.length > rowCount,
          isFetching: false,
          isFetchNextPageError: false,
          fetchNextPage: () => setRowCount(rowCount + PAGE_ROW_COUNT),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.banner, overflow: 'hidden' },
});
