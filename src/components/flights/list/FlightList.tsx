import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { PagedList } from '@/components/common';

import type { FlightSummary } from '../flightSummaries';
import FlightRow from './FlightRow';

interface FlightListProps {
  summaries: readonly FlightSummary[];
  selectedFlightId?: string;
  onFlightPress: (flightId: string) => void;
  empty?: ReactElement;
}

/** Fills the list of a 900-point window. */
const INITIAL_ROW_COUNT = 12;
/** The visible rows, and one screenful above and below. */
const WINDOW_SCREEN_COUNT = 3;

/** Virtualised. Place it in a flush card with a bounded height. */
export default function FlightList({
  summaries,
  selectedFlightId,
  onFlightPress,
  empty,
}: FlightListProps): ReactElement {
  const handlePress = useLatestCallback(onFlightPress);

  return (
    <PagedList
      isFlush
      role="group"
      aria-label="Flights"
      data={summaries}
      keyExtractor={({ flight }) => flight.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      ListEmptyComponent={empty}
      renderItem={({ item: { flight, ...summary } }) => (
        <FlightRow
          {...summary}
          flightId={flight.id}
          holeNumber={flight.currentHole}
          unreadReplyCount={flight.unreadReplyCount}
          isSelected={flight.id === selectedFlightId}
          onPress={handlePress}
        />
      )}
    />
  );
}
