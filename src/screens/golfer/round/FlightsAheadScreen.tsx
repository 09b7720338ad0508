import type { ReactElement } from 'react';

import FlightQueue from '@/components/ahead/FlightQueue';
import QueueNotice from '@/components/ahead/QueueNotice';
import { EmptyView, QueryView, Text } from '@/components/common';
import { findRelativeHole } from '@/components/hole/holeSequence';
import { Screen } from '@/components/layout';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useSyncStatus } from '@/hooks/outbox/useSyncStatus';
import { useFlightsAhead } from '@/hooks/pace/useFlightsAhead';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { formatCount, formatHoleName } from '@/utils';

export default function FlightsAheadScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { flight, holes, currentHole } = useActiveFlight();
  const query = useFlightsAhead(flight.id);
  const { pendingSummary } = useSyncStatus();
  const flightCount = query.data?.flights.length;

  return (
    <Screen
      title="Flights ahead"
      subtitle={
        flightCount ? `${formatCount(flightCount, 'flight')} in front of you` : flight.courseName
      }
      hasHillFooter
    >
      <QueryView query={query} pendingSummary={pendingSummary ?? undefined}>
        {(flightsAhead) => (
          <>
            <QueueNotice
              flightsAhead={flightsAhead}
              nextHoleLabel={findRelativeHole(holes, currentHole, 1)?.label}
            />
            <FlightQueue flightsAhead={flightsAhead} />
            {flightCount === 0 ? (
              <EmptyView
                illustration="flag"
                title="No flights known ahead"
                message="Groups without the app can still be in front of you."
                action={{
                  label: `Back to ${formatHoleName(currentHole.label)}`,
                  variant: 'tonal',
                  onPress: () => navigation.navigate('Round', { screen: 'Hole' }),
                }}
              />
            ) : (
              <Text variant="bodySmall" color="onSurfaceVariant" align="center">
                A gap of 0 is one tee interval. Above 0 there is room to catch up; below 0 the
                flights are close together.
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
