import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Leaderboard } from '@/api/generated';
import { Card, Column, IconCircle, Row, Text, useBreakpoint } from '@/components/common';
import { getBoardRules } from '@/components/standings/boardRules';
import { formatOrdinal, joinDetails } from '@/utils';

import { describeRankingScore } from '../leaders';

interface PodiumProps {
  leaderboard: Leaderboard;
  onOpenCard: (participantId: string) => void;
}

const PODIUM_SIZE = 3;

export default function Podium({ leaderboard, onOpenCard }: PodiumProps): ReactElement | null {
  const { rows } = leaderboard;
  const event = getBoardRules(leaderboard);
  const iconSize = useBreakpoint() === 'expanded' ? 56 : 40;
  const cards = rows.slice(0, PODIUM_SIZE).flatMap((row) => {
    const { participantId, position, isTied } = row;
    if (position === null) return [];
    return (
      <Card key={participantId} onPress={() => onOpenCard(participantId)} style={styles.card}>
        <Row gap="md">
          <IconCircle
            icon={position === 1 ? 'crown' : 'medal-outline'}
            tone={position === 1 ? 'leader' : 'ok'}
            size={iconSize}
          />
          <Column flex={1}>
            <Text
              variant="overline"
              color="onSurfaceVariant"
            >{`${isTied ? 'Joint ' : ''}${formatOrdinal(position)} place`}</Text>
            <Text variant="headlineSmall" numberOfLines={2}>
              {row.name}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {joinDetails(
                describeRankingScore(event, row),
                row.isDecidedByCountback && 'on countback',
              )}
            </Text>
          </Column>
        </Row>
      </Card>
    );
  });

  return cards.length > 0 ? (
    <Row gap="md" align="stretch">
      {cards}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
