import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import type { DelayCause, FlightPace, PaceFlight } from './types.ts';

const MAX_POSITION_AGE_MS = 3 * MS_PER_MINUTE;
const MAX_TOLERATED_OWN_DELAY_MINUTES = 3;

interface DelayEvidence extends Pick<FlightPace, 'paceStatus' | 'waitMinutes' | 'ownDelayMinutes'> {
  flight: PaceFlight;
  flightAhead: PaceFlight | undefined;
}

interface LinkedFlight {
  flight: PaceFlight;
  pace: FlightPace;
  flightAheadId: string | undefined;
}

export function hasRecentPosition(
  { lastFix }: Pick<PaceFlight, 'lastFix'>,
  now: Timestamp,
): boolean {
  return lastFix !== null && now - lastFix.at <= MAX_POSITION_AGE_MS;
}

export function getDelayCause(
  { flight, flightAhead, paceStatus, waitMinutes, ownDelayMinutes }: DelayEvidence,
  now: Timestamp,
): DelayCause {
  if (flight.status !== 'playing' || paceStatus === 'ok') return 'none';
  if (!hasRecentPosition(flight, now)) return 'unknown';
  if (flightAhead?.status === 'playing' && !hasRecentPosition(flightAhead, now)) return 'unknown';
  if (waitMinutes >= ownDelayMinutes) return 'flight_ahead';
  return ownDelayMinutes > MAX_TOLERATED_OWN_DELAY_MINUTES ? 'own_pace' : 'none';
}

/** Follows consecutive `flight_ahead` flights forward to the `own_pace` flight in front of them. */
export function findBlockingFlight(
  follower: LinkedFlight,
  flightsById: ReadonlyMap<string | undefined, LinkedFlight>,
): LinkedFlight | undefined {
  // After a shotgun start the flights form a cycle.
  const visitedFlights = new Set<LinkedFlight>();
  let current: LinkedFlight | undefined = follower;
  while (current?.pace.delayCause === 'flight_ahead' && !visitedFlights.has(current)) {
    visitedFlights.add(current);
    current = flightsById.get(current.flightAheadId);
    if (current?.pace.delayCause === 'own_pace') return current;
  }
  return undefined;
}
