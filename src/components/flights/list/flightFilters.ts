import { sortBy } from 'es-toolkit';

import { type IconName, PACE_APPEARANCES, type PaceDisplayStatus } from '@/components/common';
import { createFlightTarget } from '@/components/duty/marshalTargets';
import type { Tone } from '@/theme';

import type { FlightSummary } from '../flightSummaries';

export interface FlightFilter {
  /** The value of the route's `filter` parameter. */
  key: string | undefined;
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Its chip is beside the list's title on a wide screen. */
  isSecondary?: boolean;
  /** Its flights are fetched only while it is selected, so its chip has no count. */
  needsWholeDay?: boolean;
  selectFlights: (summaries: readonly FlightSummary[]) => FlightSummary[];
}

const DEFAULT_FILTER: FlightFilter = {
  key: undefined,
  label: 'All',
  // A reply must not go unnoticed because its flight has ended.
  selectFlights: (summaries) =>
    summaries.filter(({ isEnded, flight }) => !isEnded || flight.unreadReplyCount > 0),
};

/** In the order of Go next. */
export const NEEDS_MARSHAL_FILTER: FlightFilter = {
  key: 'needs_marshal',
  label: 'Needs a marshal',
  icon: 'golf-cart',
  tone: 'behind',
  selectFlights: (summaries) =>
    sortBy(
      summaries.filter(({ needsMarshal }) => needsMarshal),
      [(summary) => -createFlightTarget(summary).savableMinutes],
    ),
};

function createStatusFilter(key: PaceDisplayStatus): FlightFilter {
  return {
    key,
    ...PACE_APPEARANCES[key],
    isSecondary: key === 'waiting',
    selectFlights: (summaries) =>
      summaries.filter(({ isEnded, status }) => !isEnded && status === key),
  };
}

const STATUS_FILTERS = (['behind', 'warning', 'ok', 'no_position', 'waiting'] as const).map(
  createStatusFilter,
);

export const FLIGHT_FILTERS: FlightFilter[] = [
  DEFAULT_FILTER,
  NEEDS_MARSHAL_FILTER,
  {
    key: 'unread',
    label: 'Unread',
    icon: 'message-text',
    tone: 'warning',
    isSecondary: true,
    selectFlights: (summaries) => summaries.filter(({ flight }) => flight.unreadReplyCount > 0),
  },
  ...STATUS_FILTERS,
  {
    key: 'ended',
    label: 'Ended',
    icon: 'flag-checkered',
    needsWholeDay: true,
    tone: 'neutral',
    isSecondary: true,
    selectFlights: (summaries) =>
      sortBy(
        summaries.filter(({ isEnded }) => isEnded),
        [({ flight }) => -flight.teeTime],
      ),
  },
];

export function getFlightFilter(key: string | undefined): FlightFilter {
  return FLIGHT_FILTERS.find((filter) => filter.key === key) ?? DEFAULT_FILTER;
}

export function showsDelaySections(filter: FlightFilter): boolean {
  return filter === DEFAULT_FILTER || filter === NEEDS_MARSHAL_FILTER;
}

export function showsInferredGroups(filter: FlightFilter): boolean {
  return filter === DEFAULT_FILTER || filter.key === 'no_position';
}

/** Only a status filter narrows the map: a slow flight is best seen with the queue behind it. */
export function selectMappedFlights(
  summaries: FlightSummary[],
  filter: FlightFilter,
): FlightSummary[] {
  return STATUS_FILTERS.includes(filter) ? filter.selectFlights(summaries) : summaries;
}
