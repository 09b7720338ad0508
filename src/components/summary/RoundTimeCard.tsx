import type { ReactElement } from 'react';

import type { Course, RoundTime } from '@/api/generated';
import { HoleMinutesChart } from '@/components/charts';
import { Card, Chip, Column, Row, Text } from '@/components/common';
import { formatDuration } from '@/utils';

import { getPaceCredit } from './paceCredit';
import { describePaceDelta } from './summaryWording';

interface RoundTimeCardProps {
  time: RoundTime;
  nines: Course['nines'] | undefined;
  waitMinutes: number | null;
}

export default function RoundTimeCard({
  time,
  nines,
  waitMinutes,
}: RoundTimeCardProps): ReactElement {
  const paceCredit = getPaceCredit(time, waitMinutes);
  const holes = time.holes.map(({ holeNumber, overParMinutes }) => ({
    holeNumber,
    deltaMinutes: overParMinutes,
  }));
  const hasHoleTimes = holes.some(({ deltaMinutes }) => deltaMinutes !== null);
  const hasDuration = Math.round(time.totalMinutes) > 0;
  const roundedWaitMinutes = Math.round(waitMinutes ?? 0);

  return (
    <Card>
      <Row wrap justify="space-between">
        <Column accessible>
          <Text variant="overline" color="onSurfaceVariant">
            Total time
          </Text>
          <Text variant="displaySmall">{formatDuration(time.totalMinutes)}</Text>
        </Column>
        {hasDuration && (
          <Column gap="xs" align="flex-end">
            {paceCredit !== null && <Chip label={paceCredit} icon="check" tone="ok" />}
            <Text variant="bodySmall" color="onSurfaceVariant">
              {describePaceDelta(time.deltaMin)}
            </Text>
          </Column>
        )}
      </Row>
      {hasHoleTimes && (
        <HoleMinutesChart holes={holes} nines={nines} slowTone="neutral" plotHeight={72} />
      )}
      <Text variant="bodySmall" color="onSurfaceVariant">
        {hasHoleTimes ? 'Minutes against par time.' : 'No hole was timed from tee to green.'}
        {roundedWaitMinutes > 0 && ` You waited ${roundedWaitMinutes} min for the flight ahead.`}
      </Text>
    </Card>
  );
}
