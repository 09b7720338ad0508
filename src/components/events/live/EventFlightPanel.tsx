import type { ReactElement } from 'react';

import { IconButton, IconCircle, ListRow, PACE_APPEARANCES, Text } from '@/components/common';
import { FlightConversation } from '@/components/flights';
import type { FlightSummary } from '@/components/flights/flightSummaries';
import { formatDelta, joinDetails } from '@/utils';

interface EventFlightPanelProps {
  summary: FlightSummary;
  utcOffsetMinutes: number;
  onClose: () => void;
}

export default function EventFlightPanel({
  summary: { flight, label, description, status, deltaMin },
  utcOffsetMinutes,
  onClose,
}: EventFlightPanelProps): ReactElement {
  const appearance = PACE_APPEARANCES[status];

  return (
    <>
      <ListRow
        title={joinDetails(`${label} flight`, `Hole ${flight.currentHole}`)}
        subtitle={description}
        leading={<IconCircle {...appearance} />}
        trailing={
          deltaMin !== null && (
            <Text variant="headlineSmall" tone={appearance.tone}>
              {formatDelta(deltaMin)} min
            </Text>
          )
        }
        actions={<IconButton icon="close" label="Close flight" onPress={onClose} />}
      />
      <FlightConversation
        key={flight.id}
        flightId={flight.id}
        header={<Text color="onSurfaceVariant">{flight.playerNames.join(', ')}</Text>}
        canSend={flight.hasPhone}
        utcOffsetMinutes={utcOffsetMinutes}
      />
    </>
  );
}
