import { countScoreTypes, listHoleScores } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { PlayerCard, RoundTotals } from '@/api/generated';
import { ProgressRing } from '@/components/charts';
import { Card, Row, Text } from '@/components/common';
import BreakdownBar from '@/components/game/BreakdownBar';
import { formatCount, MISSING_VALUE } from '@/utils';

interface GameStatisticsCardProps {
  card: PlayerCard;
  totals: RoundTotals;
}

const REGULATION_PUTT_COUNT = 2;

function renderRatio(label: string, count: number, recordedCount: number): ReactElement {
  if (recordedCount === 0) return <ProgressRing label={label} value={MISSING_VALUE} />;
  return (
    <ProgressRing label={label} value={`${count}/${recordedCount}`} ratio={count / recordedCount} />
  );
}

export default function GameStatisticsCard({
  card,
  totals,
}: GameStatisticsCardProps): ReactElement {
  const { recordedGreenCount, putts, thru } = totals;
  const scores = listHoleScores(card);
  const twoPuttCount = scores.filter(
    (score) => score.isGreenInRegulation !== null && (score.putts ?? 0) <= REGULATION_PUTT_COUNT,
  ).length;

  return (
    <Card>
      <Row justify="space-around" align="flex-start">
        {renderRatio('Fairways', totals.fairwayPoints, totals.recordedFairwayCount)}
        {renderRatio('Greens', totals.greenInRegulationCount, recordedGreenCount)}
        {renderRatio('No 3-putt', twoPuttCount, recordedGreenCount)}
      </Row>
      {thru > 0 && (
        <>
          <Text variant="bodySmall" color="onSurfaceVariant" align="center">
            {putts === null
              ? 'Record your putts to see greens in regulation.'
              : `${formatCount(putts, 'putt')} on ${formatCount(recordedGreenCount, 'hole')}.`}
          </Text>
          <BreakdownBar breakdown={countScoreTypes(scores)} />
        </>
      )}
    </Card>
  );
}
