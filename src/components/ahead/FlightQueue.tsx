import { getHoleLabel, getPaceStatus } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { FlightsAhead } from '@/api/generated';
import { Column } from '@/components/common';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useLocalPace } from '@/hooks/activeFlight/useLocalPace';

import { describeFlightState, formatFlightTitle } from './aheadWording';
import QueueRow from './QueueRow';

interface FlightQueueProps {
  flightsAhead: FlightsAhead;
}

/** The golfer's flight, with the same delta as the pace banner, then the flights in front of it. */
export default function FlightQueue({
  flightsAhead: { pace, flights, delayHoleLabels = [] },
}: FlightQueueProps): ReactElement {
  const activeFlight = useActiveFlight();
  const { deltaMin } = useLocalPace(activeFlight);
  const hasStarted = hasFlightStarted(activeFlight.progress);
  // Behind a delay section, groups without a phone fill the gap to the next tracked flight.
  const isGapKnown = flights.length > 0 && delayHoleLabels.length === 0;

  return (
    <Column role="list" aria-label="Flights">
      <QueueRow
        isOwnFlight
        title="Your flight"
        holeLabel={activeFlight.currentHole.label}
        status={hasStarted ? getPaceStatus(deltaMin) : 'waiting'}
        note={pace.delayCause === 'flight_ahead' ? 'Held up' : null}
        deltaMin={hasStarted ? deltaMin : null}
        gapAheadMin={isGapKnown ? pace.gapAheadMin : null}
        isLast={flights.length === 0}
      />
      {flights.map((flight, index) => (
        <QueueRow
          key={index}
          title={formatFlightTitle(index)}
          holeLabel={getHoleLabel(activeFlight.course, flight.holeNumber)}
          status={flight.paceStatus}
          note={describeFlightState(flight)}
          isEstimated={flight.isEstimated}
          deltaMin={flight.isEstimated ? null : flight.deltaMin}
          gapAheadMin={flight.gapAheadMin}
          isLast={index === flights.length - 1}
        />
      ))}
    </Column>
  );
}
