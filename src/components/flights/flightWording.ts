import {
  createFlightLabel,
  type FlightStart,
  hasRecentPosition,
  type Timestamp,
} from '@fairpace/domain';

import type { GroupEstimate, LiveFlight, LiveFlights } from '@/api/generated';
import {
  formatAge,
  formatClockTime,
  type LocalClock,
  formatCount,
  formatDelta,
  joinDetails,
} from '@/utils';

import { isLiveDataOutdated } from './liveDataAge';

/** "7:50", or "7A" after a shotgun start. */
export function formatStartLabel(
  { shotgunLabel, teeTime }: Omit<FlightStart, 'startHoleLabel'>,
  clock: LocalClock,
): string {
  return shotgunLabel ?? formatClockTime(teeTime, clock);
}

export function formatFlightLabel(
  flight: FlightStart,
  clock: LocalClock,
  flights: readonly FlightStart[],
): string {
  return createFlightLabel(flight, flights, (time) => formatClockTime(time, clock));
}

function describeSighting(
  { lastSighting }: GroupEstimate,
  utcOffsetMinutes: number,
): string | null {
  return lastSighting && `seen ${formatClockTime(lastSighting.at, utcOffsetMinutes)}`;
}

function describeUntrackedFlight(
  flight: LiveFlight,
  estimate: GroupEstimate,
  live: LiveFlights,
): string {
  const source = flight.hasPhone ? 'No position' : 'No phone';
  if (estimate.hasFinished) return joinDetails(source, 'probably finished');
  if (flight.pace.delayCause === 'own_pace')
    return joinDetails(describePace(flight, live), source.toLowerCase());
  return joinDetails(source, describeSighting(estimate, live.utcOffsetMinutes));
}

/** Returns null while the flight has a current position. */
export function describeMissingPosition(flight: LiveFlight, now: Timestamp): string | null {
  if (!flight.hasPhone) return 'No phone';
  if (flight.isPositionUnavailable || flight.lastFix === null) return 'No position';
  return hasRecentPosition(flight, now) ? null : `Last seen ${formatAge(flight.lastFix.at, now)}`;
}

/** "Held up by 7:50", or "Held up ahead" when no single flight causes the queue. */
function describeBlockedFlight({ blockingFlightId }: LiveFlight, live: LiveFlights): string {
  const blockingFlight = live.flights.find(({ id }) => id === blockingFlightId);
  return blockingFlight
    ? `Held up by ${formatFlightLabel(blockingFlight, blockingFlight.utcOffsetMinutes, live.flights)}`
    : 'Held up ahead';
}

function describePace(flight: LiveFlight, live: LiveFlights): string {
  const { paceStatus, delayCause, blockedFlightCount, gapAheadMin } = flight.pace;
  if (delayCause === 'flight_ahead') return describeBlockedFlight(flight, live);
  if (blockedFlightCount > 0) return `Holding up ${formatCount(blockedFlightCount, 'flight')}`;
  if (delayCause === 'own_pace') return 'Slow, no queue yet';
  if (delayCause === 'unknown') return 'Cause unclear';
  // Groups without a phone can fill a long gap, so only a late flight's gap is worth showing.
  if (paceStatus === 'ok') return 'On pace';
  return gapAheadMin === null ? 'Over par time' : `Gap ${formatDelta(gapAheadMin)} min`;
}

/** The second line of a flight's row. */
export function describeFlight(flight: LiveFlight, live: LiveFlights, now: Timestamp): string {
  if (flight.estimate) return describeUntrackedFlight(flight, flight.estimate, live);
  switch (flight.status) {
    case 'waiting':
      return 'Waiting to start';
    case 'playing':
      if (flight.holeLogs.at(-1)?.isAtTurn) return 'At the turn';
      return (
        describeMissingPosition(flight, now) ??
        (isLiveDataOutdated(live, now) ? 'Out of date' : describePace(flight, live))
      );
    case 'finished':
      return 'Finished';
    case 'abandoned':
      return flight.holeLogs.length > 0 ? 'Lost contact' : 'Did not start';
  }
}
