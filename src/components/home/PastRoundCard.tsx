import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PastRound } from '@/api/generated';
import { Card, Chip, Column, LeaderChip, Row, Text } from '@/components/common';
import { getPaceCredit } from '@/components/summary/paceCredit';
import { spacing } from '@/theme';
import { formatHoursMinutes, formatScoreToPar, joinDetails, MISSING_VALUE } from '@/utils';

import { describePastRound, describeScoredHoles } from './homeWording';

interface PastRoundCardProps {
  round: PastRound;
  onPress: () => void;
}

export default function PastRoundCard({ round, onPress }: PastRoundCardProps): ReactElement {
  const { courseName, totals, time, waitMinutes, isPersonalBest } = round;
  const hasScores = totals.thru > 0;
  const paceCredit = time && getPaceCredit(time, waitMinutes);
  const scoredHoles = describeScoredHoles(totals);

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Column flex={1}>
          <Text variant="titleMedium" numberOfLines={2}>
            {courseName}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {describePastRound(round, new Date().getFullYear())}
          </Text>
        </Column>
        <Row align="baseline" gap="xs">
          <Text variant="displaySmall">{hasScores ? totals.gross : MISSING_VALUE}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.toPar}>
            {hasScores ? formatScoreToPar(totals.toPar) : 'No score'}
          </Text>
        </Row>
      </Row>
      <Row wrap gap="xs">
        {time && (
          <Chip
            icon={paceCredit ? 'check' : 'clock-outline'}
            tone={paceCredit ? 'ok' : 'neutral'}
            label={joinDetails(formatHoursMinutes(time.totalMinutes), paceCredit)}
          />
        )}
        {totals.recordedFairwayCount > 0 && (
          <Chip label={`${totals.fairwayPoints}/${totals.recordedFairwayCount} fairways`} />
        )}
        {scoredHoles !== null && <Chip label={scoredHoles} />}
        {isPersonalBest && <LeaderChip label="Best" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  toPar: { minWidth: spacing.xxl },
});
