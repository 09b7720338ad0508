import { isTeamFormat } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRanking } from '@/api/generated';
import { Card, ListRow, Text } from '@/components/common';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { spacing } from '@/theme';
import { formatCount, joinDetails } from '@/utils';

import RankingRow from './RankingRow';

interface RankingCardProps {
  ranking: EventRanking;
  /** The user's flight. */
  flightId: string;
}

export default function RankingCard({
  ranking: { event, rows, participantCount, boards, boardIndex },
  flightId,
}: RankingCardProps): ReactElement {
  const navigation = useRootNavigation();
  const title = joinDetails(
    event.status === 'closed' && 'Final result',
    boards[boardIndex]?.division,
  );
  const hasHiddenRows = participantCount > rows.length;
  return (
    <Card isFlush title={title || undefined}>
      {rows.map((row) => (
        <RankingRow key={row.playerNumber} row={row} rules={event} />
      ))}
      {rows.some(({ isDecidedByCountback }) => isDecidedByCountback) && (
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.footnote}>
          Equal scores are decided on countback.
        </Text>
      )}
      {(hasHiddenRows || boards.length > 1) && (
        <ListRow
          hasDivider
          title={
            hasHiddenRows
              ? `Show all ${formatCount(participantCount, isTeamFormat(event.format) ? 'team' : 'player')}`
              : 'More standings'
          }
          onPress={() => navigation.navigate('EventRanking', { eventId: event.id, flightId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
