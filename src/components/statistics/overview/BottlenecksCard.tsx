import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HoleStatistics } from '@/api/generated';
import { Card, Column, Notice, Text } from '@/components/common';
import { radii, useAppTheme } from '@/theme';
import { joinDetails, formatHoleTitle } from '@/utils';

import { pairStyles } from '../CardPair';
import InsufficientDataView from '../InsufficientDataView';
import MeterRow from '../MeterRow';
import { formatDeltaMinutes, formatFlightCount, formatMinutes } from '../wording';
import { listBottlenecks } from './bottlenecks';

interface BottlenecksCardProps {
  statistics: HoleStatistics;
}

const SEVERE_DELAY_MINUTES = 2;

export default function BottlenecksCard({
  statistics: { holes },
}: BottlenecksCardProps): ReactElement {
  const { tones } = useAppTheme();
  const isRanked = holes.some(({ bottleneckRank }) => bottleneckRank !== null);
  const bottlenecks = listBottlenecks(holes);
  const scaleMinutes = Math.max(
    SEVERE_DELAY_MINUTES,
    ...bottlenecks.map(({ delayMinutes }) => delayMinutes),
  );

  return (
    <Card title="Bottlenecks" subtitle="Over par time, without the waiting" style={pairStyles.card}>
      {!isRanked && (
        <InsufficientDataView
          flightCount={Math.max(...holes.map((hole) => hole.attributedFlightCount))}
        />
      )}
      {isRanked && bottlenecks.length === 0 && (
        <Notice tone="ok">No hole takes longer to play than its par time.</Notice>
      )}
      <Column gap="sm">
        {bottlenecks.map(({ hole, rank, delayMinutes, waitMinutes }) => (
          <MeterRow
            key={hole.holeNumber}
            title={joinDetails(formatHoleTitle(hole.holeLabel), `Par ${hole.par}`)}
            detail={joinDetails(
              `${formatMinutes(waitMinutes)} waiting`,
              formatFlightCount(hole.attributedFlightCount),
            )}
            value={formatDeltaMinutes(delayMinutes)}
            ratio={delayMinutes / scaleMinutes}
            tone={delayMinutes >= SEVERE_DELAY_MINUTES ? 'behind' : 'warning'}
            leading={
              <View style={[styles.rank, { backgroundColor: tones.ok.tint }]}>
                <Text variant="titleLarge" tone="ok">
                  {rank}
                </Text>
              </View>
            }
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
