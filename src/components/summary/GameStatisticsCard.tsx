import type { RoundTotals } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/charts';
import { Card, Row, Text } from '@/components/common';
import { formatCount, MISSING_VALUE } from '@/utils';

interface GameStatisticsCardProps {
  totals: RoundTotals;
}

function renderRatio(label: string, count: number, recordedCount: number): ReactElement {
  if (recordedCount === 0) return <ProgressRing label={label} value={MISSING_VALUE} />;
  return (
    <ProgressRing label={label} value={`${count}/${recordedCount}`} ratio={count / recordedCount} />
  );
}

export default function GameStatisticsCard({ totals }: GameStatisticsCardProps): ReactElement {
  const { recordedGreenCount } = totals;
  return (
    <Card>
      <Row justify="space-around">
        {renderRatio('Fairways', totals.fairwayPoints, totals.recordedFairwayCount)}
        {renderRatio('Greens', totals.greenInRegulationCount, recordedGreenCount)}
        <ProgressRing label="Putts" value={String(totals.putts ?? MISSING_VALUE)} />
      </Row>
      {recordedGreenCount < totals.thru && (
        <Text variant="bodySmall" color="onSurfaceVariant" align="center">
          {recordedGreenCount === 0
            ? 'Record your putts to see greens in regulation.'
            : `Putts were recorded on ${formatCount(recordedGreenCount, 'hole')}.`}
        </Text>
      )}
    </Card>
  );
}
