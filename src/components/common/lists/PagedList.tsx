import { use, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '@/theme';

import { BottomInsetContext } from '../contexts';
import PagingFooter, { loadNextPage, type Paging } from './PagingFooter';

interface PagedListProps<Item> extends FlatListProps<Item> {
  /** The result of `useInfiniteQuery`. Omitted for a list that is loaded whole. */
  paging?: Paging;
  /** Removes the padding and the gaps, for rows inside a card. */
  isFlush?: boolean;
}

/** A `FlatList` that loads the next page near its end and scrolls clear of the hill footer. */
export default function PagedList<Item>({
  paging,
  isFlush = false,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = use(BottomInsetContext) + (isFlush ? 0 : spacing.lg);

  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => loadNextPage(paging)}
      ListFooterComponent={paging?.hasNextPage ? <PagingFooter paging={paging} /> : null}
      contentContainerStyle={[
        styles.content,
        !isFlush && styles.padded,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { padding: spacing.lg, gap: spacing.md },
});
