import type { ReactElement } from 'react';

import { Column, LabelledFigure, Row, Text } from '@/components/common';
import { abbreviateHoleLabel, formatDelta, formatNumber, MISSING_VALUE } from '@/utils';

import type { FlightDetail } from './flightDetail';

interface FlightFiguresProps {
  detail: FlightDetail;
}

function formatOptionalDelta(minutes: number | null): string {
  return minutes === null ? MISSING_VALUE : formatDelta(minutes);
}

function listFigures({ flight, deltaMin, finishTime, isEnded }: FlightDetail): [string, string][] {
  const holeLabel = flight.estimate?.holeLabel ?? flight.currentHoleLabel;
  return [
    [flight.estimate ? 'About hole' : 'Hole', abbreviateHoleLabel(holeLabel)],
    ['Delta, min', formatOptionalDelta(deltaMin)],
    isEnded
      ? ['Waited, min', formatNumber(flight.pace.waitMinutes)]
      : ['Gap, min', formatOptionalDelta(flight.pace.gapAheadMin)],
    [isEnded ? 'Finish' : 'Finish about', finishTime ?? MISSING_VALUE],
  ];
}

export default function FlightFigures({ detail }: FlightFiguresProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="bodySmall" color="onSurfaceVariant">
        {detail.flight.playerNames.join(', ') || 'No players'}
      </Text>
      <Row wrap justify="space-between" align="flex-start">
        {listFigures(detail).map(([label, value]) => (
          <LabelledFigure key={label} label={label} value={value} />
        ))}
      </Row>
    </Column>
  );
}
