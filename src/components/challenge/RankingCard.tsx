import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRanking } from '@/api/generated';
import { Card, ListRow, Text } from '@/components/common';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { spacing } from '@/theme';
import { formatCount } from '@/utils';

import RankingRow from './RankingRow';

interface RankingCardProps {
  ranking: EventRanking;
  /** The user's flight. */
  flightId: string;
}

export default function RankingCard({
  ranking: { event, rows, participantCount },
  flightId,
}: RankingCardProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Card isFlush title={event.status === 'closed' ? 'Final result' : undefined}>
      {rows.map((row) => (
        <RankingRow key={row.playerNumber} row={row} rules={event} />
      ))}
      {rows.some(({ isDecidedByCountback }) => isDecidedByCountback) && (
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.footnote}>
          Equal scores are decided on countback.
        </Text>
      )}
      {participantCount > rows.length && (
        <ListRow
          hasDivider
          title={`Show all ${formatCount(participantCount, 'player')}`}
          onPress={() => navigation.navigate('EventRanking', { eventId: event.id, flightId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
