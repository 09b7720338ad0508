import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, SearchField } from '@/components/common';

interface SearchToolbarProps {
  searchText: string;
  onSearch: (text: string) => void;
  /** The buttons beside the search field. */
  children?: ReactNode;
}

export default function SearchToolbar({
  searchText,
  onSearch,
  children,
}: SearchToolbarProps): ReactElement {
  return (
    <Row justify="space-between">
      <SearchField
        label="Find a player"
        value={searchText}
        onChangeText={onSearch}
        style={styles.field}
      />
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, maxWidth: 360 },
});
