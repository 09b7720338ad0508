import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Chip, PACE_APPEARANCES, Row, Text } from '@/components/common';
import type { FlightSummary } from '@/components/flights/flightSummaries';

interface PaceCountsProps {
  summaries: FlightSummary[];
}

const APPEARANCES = {
  ...PACE_APPEARANCES,
  finished: { label: 'Finished', icon: 'flag-checkered', tone: 'neutral' },
} as const;

export default function PaceCounts({ summaries }: PaceCountsProps): ReactElement {
  const counts: Record<string, number> = countBy(summaries, ({ flight, status }) =>
    flight.status === 'finished' ? 'finished' : status,
  );

  return (
    <Row flex={1} gap="xs" wrap>
      {summaries.length === 0 && <Text color="onSurfaceVariant">No flights yet</Text>}
      {Object.entries(APPEARANCES)
        .filter(([status]) => status in counts)
        .map(([status, { label, icon, tone }]) => (
          <Chip
            key={status}
            label={`${counts[status]} ${label.toLowerCase()}`}
            icon={icon}
            tone={tone}
          />
        ))}
    </Row>
  );
}
