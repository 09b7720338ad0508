import { type CourseDraft, getHoleLabel } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HoleAverage } from '@/api/generated';
import MeterBar from '@/components/charts/MeterBar';
import { Card, Column, Row, Text } from '@/components/common';
import { formatCount, formatDelta, formatHoleTitle, formatNumber } from '@/utils';

interface HoleAveragesCardProps {
  averages: HoleAverage[];
  nines: CourseDraft['nines'];
}

const BEST_HOLE = { label: 'Your best', tone: 'ok' } as const;
const TOUGHEST_HOLE = { label: 'Your toughest', tone: 'warning' } as const;

function getAverageToPar({ averageStrokes, par }: HoleAverage): number {
  return averageStrokes - par;
}

export default function HoleAveragesCard({ averages, nines }: HoleAveragesCardProps): ReactElement {
  const values = averages.map(getAverageToPar);
  const [best, toughest] = [Math.min(...values), Math.max(...values)];

  function renderHole(average: HoleAverage): ReactElement {
    const { holeNumber, par, averageStrokes, roundCount } = average;
    const label = getHoleLabel({ nines }, holeNumber);
    const toPar = getAverageToPar(average);
    const isExtreme = best !== toughest && (toPar === best || toPar === toughest);
    const highlight = isExtreme ? (toPar === best ? BEST_HOLE : TOUGHEST_HOLE) : null;
    return (
      <Row key={holeNumber} accessible gap="md">
        <Text variant="headlineSmall" aria-label={formatHoleTitle(label)} style={styles.number}>
          {label}
        </Text>
        <Column flex={1} gap="xs">
          <Row wrap rowGap={0} justify="space-between">
            <Text variant="bodySmall" color="onSurfaceVariant">
              {`Par ${par} · ${formatCount(roundCount, 'round')}`}
            </Text>
            {highlight && (
              <Text variant="labelSmall" tone={highlight.tone}>
                {highlight.label}
              </Text>
            )}
          </Row>
          <MeterBar
            ratio={Math.max(0, toPar) / Math.max(1, toughest)}
            tone={highlight === TOUGHEST_HOLE ? 'warning' : 'ok'}
          />
        </Column>
        <Column align="flex-end" style={styles.figures}>
          <Text variant="headlineSmall">{formatNumber(averageStrokes, 1)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatDelta(toPar, 1)}
          </Text>
        </Column>
      </Row>
    );
  }

  return (
    <Card title="Average on each hole" subtitle="A longer bar is a hole that costs you more">
      {averages.map(renderHole)}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 28, maxWidth: '30%' },
  figures: { minWidth: 40 },
});
