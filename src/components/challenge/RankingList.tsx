import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventRanking } from '@/api/generated';
import { PagedList, Row, Text } from '@/components/common';
import BoardChoice from '@/components/standings/BoardChoice';
import { getBoardRules } from '@/components/standings/boardRules';
import { spacing, useAppTheme } from '@/theme';

import { formatRankedTitle } from './challengeWording';
import RankingRow from './RankingRow';

interface RankingListProps {
  ranking: EventRanking;
  onBoardChange: (boardIndex: number) => void;
}

/** The rows that a small phone shows without scrolling. */
const VISIBLE_ROW_COUNT = 8;

/** The whole field. The user's row is repeated above it when it is too far down to be seen. */
export default function RankingList({ ranking, onBoardChange }: RankingListProps): ReactElement {
  const { rows } = ranking;
  const event = getBoardRules(ranking);
  const { colors } = useAppTheme();
  const pinnedRow = rows.slice(VISIBLE_ROW_COUNT).find(({ isOwn }) => isOwn);
  const rowStyle = [
    styles.row,
    { borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  ];

  return (
    <>
      <BoardChoice {...ranking} onChange={onBoardChange} />
      <Row
        aria-hidden
        justify="space-between"
        style={[styles.header, { backgroundColor: colors.brandRaised }]}
      >
        <Text variant="labelSmall" color="onBrand">
          Position
        </Text>
        <Text variant="labelSmall" color="onBrand">
          {formatRankedTitle(event)}
        </Text>
      </Row>
      {pinnedRow && (
        <View style={[styles.pinnedRow, { borderColor: colors.outline }]}>
          <RankingRow row={pinnedRow} rules={event} />
        </View>
      )}
      <PagedList
        isFlush
        data={rows}
        keyExtractor={({ playerNumber }) => String(playerNumber)}
        renderItem={({ item }) => (
          <View style={rowStyle}>
            <RankingRow row={item} rules={event} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pinnedRow: { borderBottomWidth: 2 },
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
});
