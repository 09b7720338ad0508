import type { ReactElement } from 'react';

import { IconButton, IconCircle, ListRow, PACE_APPEARANCES, Text } from '@/components/common';
import { FlightConversation, type FlightDetail, FlightMenu } from '@/components/flights';
import { formatDelta, joinDetails, formatHoleTitle } from '@/utils';

interface EventFlightPanelProps {
  detail: FlightDetail;
  onClose: () => void;
}

export default function EventFlightPanel({ detail, onClose }: EventFlightPanelProps): ReactElement {
  const { flight, label, description, status, deltaMin, utcOffsetMinutes } = detail;
  const appearance = PACE_APPEARANCES[status];

  return (
    <>
      <ListRow
        title={joinDetails(`${label} flight`, formatHoleTitle(flight.currentHoleLabel))}
        subtitle={description}
        leading={<IconCircle {...appearance} />}
        trailing={
          deltaMin !== null && (
            <Text variant="headlineSmall" tone={appearance.tone}>
              {formatDelta(deltaMin)} min
            </Text>
          )
        }
        actions={
          <>
            <FlightMenu key={flight.id} detail={detail} isOrganiser />
            <IconButton icon="close" label="Close flight" onPress={onClose} />
          </>
        }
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
