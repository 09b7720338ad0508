import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import type { TeeSheetGroup } from '@/api/generated';
import {
  Card,
  EmptyView,
  type MenuItem,
  Row,
  SearchField,
  useLayoutWidth,
} from '@/components/common';
import { matchesSearch } from '@/components/events/search';
import { spacing, useAppTheme } from '@/theme';

import type { SheetDay, Tee } from '../sheetDay';
import FreeRow from './FreeRow';
import GroupRow from './GroupRow';
import { type FreeTime, listSheetRows } from './sheetRows';

interface GroupListProps {
  day: SheetDay;
  tee: Tee;
  selectedGroup: TeeSheetGroup | undefined;
  /** Shown beside the search field. */
  teeChoice: ReactNode;
  listMenuItems: (group: TeeSheetGroup) => MenuItem[];
  onSelectGroup: (group: TeeSheetGroup) => void;
  onAddGroup: (freeTime: FreeTime) => void;
}

const NARROW_WIDTH = 600;
const ROW_HEIGHT = 53;
/** The groups that have just gone stay in view above the next one. */
const SCROLL_MARGIN = 3 * ROW_HEIGHT;

export default function GroupList({
  day,
  tee,
  selectedGroup,
  teeChoice,
  listMenuItems,
  onSelectGroup,
  onAddGroup,
}: GroupListProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  const [searchText, setSearchText] = useState('');
  const scrollView = useRef<ScrollView>(null);
  const isSearching = searchText.trim() !== '';
  const isNarrow = width < NARROW_WIDTH;
  const rows = isSearching
    ? day.groups.filter(({ players }) =>
        players.some(({ name }) => matchesSearch(name, searchText)),
      )
    : listSheetRows(day, tee.groups);

  function scrollToMarker({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN),
      animated: false,
    });
  }

  function renderRow(row: TeeSheetGroup | FreeTime): ReactElement {
    const isSelected = row === selectedGroup;
    return (
      <View
        key={'id' in row ? row.id : row.teeTime}
        style={[
          styles.row,
          { borderColor: colors.outlineVariant },
          isSelected && { backgroundColor: colors.selected },
        ]}
      >
        {'id' in row ? (
          <GroupRow
            day={day}
            group={row}
            menuItems={listMenuItems(row)}
            isNarrow={isNarrow}
            isSelected={isSelected}
            showsTee={isSearching && day.tees.length > 1}
            onPress={() => onSelectGroup(row)}
          />
        ) : (
          <FreeRow freeTime={row} isNarrow={isNarrow} onAddGroup={() => onAddGroup(row)} />
        )}
      </View>
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <Row wrap justify="space-between" rowGap={0} onLayout={onLayout} style={styles.toolbar}>
        {teeChoice}
        <SearchField
          label="Find a golfer"
          value={searchText}
          onChangeText={setSearchText}
          style={isNarrow ? styles.narrowSearch : styles.search}
        />
      </Row>
      <ScrollView
        key={isSearching ? '' : tee.key}
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
      >
        {rows.flatMap((row) => [
          // The marker mounts again before each new next group, so that the list follows the day.
          row === tee.waiting[0] && <View key={`before ${row.id}`} onLayout={scrollToMarker} />,
          renderRow(row),
        ])}
        {rows.length === 0 && (
          <EmptyView
            illustration="search"
            title="No such golfer"
            message="Nobody on this day's sheet has that name."
          />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  search: { width: 240 },
  narrowSearch: { flexGrow: 1, flexBasis: 200 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: ROW_HEIGHT, borderTopWidth: 1 },
});
