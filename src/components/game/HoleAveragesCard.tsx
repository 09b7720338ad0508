import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HoleAverage } from '@/api/generated';
import MeterBar from '@/components/charts/MeterBar';
import { Card, Column, Row, Text } from '@/components/common';
import { formatCount, formatDelta, formatNumber } from '@/utils';

interface HoleAveragesCardProps {
  averages: HoleAverage[];
}

export default function HoleAveragesCard({ averages }: HoleAveragesCardProps): ReactElement {
  const maxToPar = Math.max(1, ...averages.map(({ averageStrokes, par }) => averageStrokes - par));

  return (
    <Card title="Average on each hole" subtitle="A longer bar is a hole that costs you more">
      {averages.map(({ holeNumber, par, averageStrokes, roundCount }) => (
        <Row key={holeNumber} accessible gap="md">
          <Text variant="headlineSmall" aria-label={`Hole ${holeNumber}`} style={styles.number}>
            {holeNumber}
          </Text>
          <Column flex={1} gap="xs">
            <Text variant="bodySmall" color="onSurfaceVariant">
              {`Par ${par} · ${formatCount(roundCount, 'round')}`}
            </Text>
            <MeterBar ratio={Math.max(0, averageStrokes - par) / maxToPar} tone="neutral" />
          </Column>
          <Text variant="headlineSmall">{formatNumber(averageStrokes, 1)}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant" align="right" style={styles.toPar}>
            {formatDelta(averageStrokes - par, 1)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 26 },
  toPar: { minWidth: 32 },
});
