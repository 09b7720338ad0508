import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import Button from '../controls/Button';
import Text from '../Text';

export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagingFooterProps {
  paging: Paging;
}

/** After a failure only the footer's button retries; otherwise every scroll would. */
export function loadNextPage(paging: Paging | undefined): void {
  if (paging?.hasNextPage && !paging.isFetching && !paging.isFetchNextPageError) {
    paging.fetchNextPage();
  }
}

export default function PagingFooter({ paging }: PagingFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      {paging.isFetchNextPageError && (
        <Text color="onSurfaceVariant">The rest of the list did not load.</Text>
      )}
      <Button
        variant="text"
        label={paging.isFetchNextPageError ? 'Try again' : 'Show more'}
        isBusy={paging.isFetching}
        onPress={paging.fetchNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', padding: spacing.sm },
});
