import {
  type FlightUpdate,
  getCourseLiveFlights,
  getEventLiveFlights,
  getLiveFlight,
  type LiveFlights,
} from './generated';

/** Staff address a course, and an organiser an event. */
export type FlightScope = { courseId: string } | { eventId: string };

/** `flightId` selects one flight of any day. A course omits long-finished flights unless `isWholeDay`. */
export type FlightSource =
  FlightScope | { courseId: string; isWholeDay: true } | { flightId: string };

type VersionedPosition = Pick<FlightUpdate, 'flightId' | 'version' | 'lastFix'>;

export async function fetchLiveFlights(
  source: FlightSource,
  signal: AbortSignal,
): Promise<LiveFlights> {
  if ('courseId' in source) {
    const query = { scope: 'isWholeDay' in source ? 'day' : 'live' } as const;
    return (await getCourseLiveFlights({ path: { courseId: source.courseId }, query, signal }))
      .data;
  }
  if ('eventId' in source) return (await getEventLiveFlights({ path: source, signal })).data;
  return (await getLiveFlight({ path: source, signal })).data;
}

/** Each flight keeps the position with the highest version, whatever the order of arrival. */
export function applyPositions(
  live: LiveFlights,
  positions: readonly VersionedPosition[],
): LiveFlights {
  const flights = live.flights.map((storedFlight) =>
    positions.reduce(
      (flight, { flightId, version, lastFix }) =>
        flightId === flight.id && version > flight.version
          ? { ...flight, version, lastFix }
          : flight,
      storedFlight,
    ),
  );
  return { ...live, flights };
}

/** True when more than a position changed, or when a position follows a change whose event was lost. */
export function requiresRefetch(live: LiveFlights | undefined, update: FlightUpdate): boolean {
  const flight = live?.flights.find(({ id }) => id === update.flightId);
  return !update.isPositionOnly || (flight !== undefined && update.changeVersion > flight.version);
}
