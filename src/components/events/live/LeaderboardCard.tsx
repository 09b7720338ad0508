import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Leaderboard } from '@/api/generated';
import {
  Card,
  DataTable,
  EmptyView,
  IconButton,
  Row,
  SearchField,
  Text,
  useLayoutWidth,
} from '@/components/common';
import BoardChoice from '@/components/standings/BoardChoice';
import { getBoardRules } from '@/components/standings/boardRules';
import { spacing, useAppTheme } from '@/theme';

import { joinDetails } from '@/utils';
import LeaderboardSponsors from '../LeaderboardSponsors';
import NoMatchView from '../NoMatchView';
import { matchesSearch } from '../search';
import { sortUnstartedRows } from '../sortUnstartedRows';
import { describeMembers } from '../wording';
import { listLeaderboardColumns } from './leaderboardColumns';

interface LeaderboardCardProps {
  leaderboard: Leaderboard;
  onOpenCard: (participantId: string) => void;
  onBoardChange: (boardIndex: number) => void;
}

const HEADER_WIDTH_PER_SPONSOR = 340;
const MIN_WIDTH_FOR_CAPTION = 460;
const MIN_WIDTH_FOR_WIDE_FIGURES = 900;

export default function LeaderboardCard({
  leaderboard,
  onOpenCard,
  onBoardChange,
}: LeaderboardCardProps): ReactElement {
  const { event, rows, sponsors } = leaderboard;
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isWide = width >= MIN_WIDTH_FOR_WIDE_FIGURES;
  const columns = useMemo(
    () => listLeaderboardColumns(getBoardRules(leaderboard), isWide),
    [leaderboard, isWide],
  );
  const matchingRows = sortUnstartedRows(
    searchText
      ? rows.filter((row) => matchesSearch(joinDetails(row.name, describeMembers(row)), searchText))
      : rows,
  );

  function renderRows(): ReactElement {
    if (rows.length === 0) {
      return (
        <EmptyView
          illustration="trophy"
          title="No players yet"
          message="Add participants, or allow open entry in Settings."
        />
      );
    }
    if (matchingRows.length === 0) return <NoMatchView />;
    return (
      <DataTable
        isVirtualized
        label="Leaderboard"
        columns={columns}
        items={matchingRows}
        getKey={({ participantId }) => participantId}
        onRowPress={({ participantId }) => onOpenCard(participantId)}
      />
    );
  }

  return (
    <Card isFlush style={styles.fill}>
      <Row gap="md" onLayout={onLayout} style={[styles.header, { backgroundColor: colors.brand }]}>
        <Text variant="headlineSmall" color="onBrand" headingLevel={2} style={styles.fill}>
          {event.status === 'closed' ? 'Final result' : 'Leaderboard'}
        </Text>
        <LeaderboardSponsors
          sponsors={sponsors}
          maxCount={Math.max(1, Math.floor(width / HEADER_WIDTH_PER_SPONSOR))}
          logoHeight={34}
          hasCaption={width >= MIN_WIDTH_FOR_CAPTION}
        />
        <IconButton
          variant="onBrand"
          icon={searchText === null ? 'magnify' : 'close'}
          label={searchText === null ? 'Search the leaderboard' : 'Close search'}
          onPress={() => setSearchText(searchText === null ? '' : null)}
        />
      </Row>
      {searchText !== null && (
        <SearchField
          autoFocus
          label="Find a player"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <BoardChoice {...leaderboard} onChange={onBoardChange} />
      {renderRows()}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg, marginBottom: spacing.xs },
  search: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
