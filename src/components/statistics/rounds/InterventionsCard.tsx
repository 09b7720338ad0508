import type { ReactElement } from 'react';

import type { InterventionEffect } from '@/api/generated';
import { Card, IconCircle, Text, type IconName } from '@/components/common';
import { joinDetails, MISSING_VALUE } from '@/utils';

import { pairStyles } from '../CardPair';
import MeterRow from '../MeterRow';
import { formatDeltaMinutes, formatFlightCount, INSUFFICIENT_DATA_MESSAGE } from '../wording';

interface InterventionsCardProps {
  effects: InterventionEffect[];
}

const APPEARANCES: Record<InterventionEffect['type'], { title: string; icon: IconName }> = {
  message: { title: 'After a message', icon: 'message-text-outline' },
  dispatched: { title: 'After sending a marshal', icon: 'golf-cart' },
  skip: { title: 'After asking to skip a hole', icon: 'debug-step-over' },
  visit: { title: 'After a visit', icon: 'clipboard-check-outline' },
};

const MIN_SCALE_MINUTES = 2;

export default function InterventionsCard({ effects }: InterventionsCardProps): ReactElement {
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...effects.map((effect) => Math.abs(effect.meanDeltaChangeMinutes ?? 0)),
  );
  return (
    <Card
      title="Interventions"
      subtitle="Time gained (−) or lost (+) over the next three holes"
      style={pairStyles.card}
    >
      {effects.map(({ type, flightCount, meanDeltaChangeMinutes: minutes }) => (
        <MeterRow
          key={type}
          title={APPEARANCES[type].title}
          detail={joinDetails(
            minutes === null && INSUFFICIENT_DATA_MESSAGE,
            formatFlightCount(flightCount),
          )}
          value={minutes === null ? MISSING_VALUE : formatDeltaMinutes(minutes)}
          ratio={Math.abs(minutes ?? 0) / scaleMinutes}
          tone={minutes !== null && minutes > 0 ? 'warning' : 'ok'}
          leading={<IconCircle icon={APPEARANCES[type].icon} />}
        />
      ))}
      <Text variant="bodySmall" color="onSurfaceVariant">
        This is what followed. Some flights would have caught up anyway.
      </Text>
    </Card>
  );
}
