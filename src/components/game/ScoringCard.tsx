import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { Game } from '@/api/generated';
import { Card, Column, Row, Text } from '@/components/common';
import { formatCount, formatNumber, formatPercent } from '@/utils';

import BreakdownBar from './BreakdownBar';
import { describeSample } from './gameWording';

interface ScoringCardProps {
  game: Game;
}

export default function ScoringCard({ game }: ScoringCardProps): ReactElement {
  const { breakdown, parAverages, roundCount } = game;
  const holeCount = sum(Object.values(breakdown));

  return (
    <>
      <Card title="Your scores" subtitle={describeSample(roundCount)}>
        <BreakdownBar
          breakdown={breakdown}
          formatValue={(count) => formatPercent(count / holeCount)}
        />
      </Card>
      {parAverages.length > 0 && (
        <Card title="Average by par" subtitle="On the holes that you holed out">
          <Row wrap justify="space-between">
            {parAverages.map(({ par, averageStrokes, roundCount: sampleCount }) => (
              <Column key={par} accessible>
                <Text variant="overline" color="onSurfaceVariant">{`Par ${par}`}</Text>
                <Text variant="displaySmall">{formatNumber(averageStrokes, 1)}</Text>
                <Text variant="bodySmall" color="onSurfaceVariant">
                  {formatCount(sampleCount, 'round')}
                </Text>
              </Column>
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
