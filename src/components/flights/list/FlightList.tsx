import { formatHoleName } from '@/utils/holeName';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { PagedList } from '@/components/common';

import type { UntrackedGroup } from '../delays/untrackedGroups';
import type { FlightSummary } from '../flightSummaries';
import FlightRow, { type FlightRowContent } from './FlightRow';

interface FlightListProps {
  summaries: readonly FlightSummary[];
  /** Listed after the flights that are on the course. A press gives their id. */
  inferredGroups?: readonly UntrackedGroup[];
  header?: ReactElement;
  selectedFlightId?: string;
  onFlightPress: (flightId: string) => void;
  empty?: ReactElement;
}

/** Fills the list of a 900-point window. */
const INITIAL_ROW_COUNT = 12;
/** The visible rows, and one screenful above and below. */
const WINDOW_SCREEN_COUNT = 3;

function toFlightRow({ flight, ...summary }: FlightSummary): FlightRowContent {
  return { ...summary, flightId: flight.id, unreadReplyCount: flight.unreadReplyCount };
}

function toInferredRow({ id, label, playersText, estimate }: UntrackedGroup): FlightRowContent {
  return {
    flightId: id,
    label,
    holeText: `About ${formatHoleName(estimate.holeLabel)}`,
    description: playersText,
    status: 'no_position',
    deltaMin: null,
    finishTime: null,
    isOnCourse: true,
    isEstimated: true,
    isHeldUp: false,
    isEnded: false,
    needsMarshal: false,
    isMarshalDispatched: false,
    unreadReplyCount: 0,
  };
}

/** Virtualised. Place it in a flush card with a bounded height. */
export default function FlightList({
  summaries,
  inferredGroups = [],
  header,
  selectedFlightId,
  onFlightPress,
  empty,
}: FlightListProps): ReactElement {
  const handlePress = useLatestCallback(onFlightPress);
  const [onCourseRows, otherRows] = partition(summaries.map(toFlightRow), (row) => row.isOnCourse);

  return (
    <PagedList
      isFlush
      role="group"
      aria-label="Flights"
      data={[...onCourseRows, ...inferredGroups.map(toInferredRow), ...otherRows]}
      keyExtractor={({ flightId }) => flightId}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={header ? undefined : empty}
      renderItem={({ item }) => (
        <FlightRow
          {...item}
          isSelected={item.flightId === selectedFlightId}
          onPress={handlePress}
        />
      )}
    />
  );
}
