import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataTable, type DataTableColumn } from '@/components/common';
import { radii, useAppTheme } from '@/theme';

interface DialogTableProps<Item> {
  label: string;
  columns: DataTableColumn<Item>[];
  items: readonly Item[];
  getKey: (item: Item) => string;
  onRowPress?: (item: Item) => void;
}

const PAGE_ROW_COUNT = 40;

/** A dialog scrolls as a whole and cannot virtualise, so its table grows one page at a time. */
export default function DialogTable<Item>({
  items,
  ...tableProps
}: DialogTableProps<Item>): ReactElement {
  const { colors } = useAppTheme();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  return (
    <View style={[styles.frame, { borderColor: colors.outlineVariant }]}>
      <DataTable
        {...tableProps}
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
