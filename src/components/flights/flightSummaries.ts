import { formatHoleName } from '@/utils/holeName';
import {
  calculateDeltaMinutes,
  getFlightClockTime,
  getPaceStatus,
  MS_PER_MINUTE,
  PACE_STATUSES,
  type Timestamp,
} from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import type { LiveFlight, LiveFlights } from '@/api/generated';
import type { PaceDisplayStatus } from '@/components/common';
import type { MapFlight } from '@/components/map';
import { formatClockTime, roundPaceDelta, formatHoleTitle } from '@/utils';

import { describeFlight, describeMissingPosition, formatFlightLabel } from './flightWording';
import { getDeltaTime, isLiveDataOutdated } from './liveDataAge';

/** What staff screens show of a flight at one instant. */
export interface FlightSummary {
  flight: LiveFlight;
  label: string;
  /** "Hole 6", or "About hole 6" for an estimate. */
  holeText: string;
  description: string;
  status: PaceDisplayStatus;
  /** Rounded, so that a row or marker changes only with its text. Null before the start. */
  deltaMin: number | null;
  /** The forecast while the flight plays, and then the actual time. */
  finishTime: string | null;
  /** Playing, or estimated to be. */
  isOnCourse: boolean;
  isEstimated: boolean;
  isHeldUp: boolean;
  isEnded: boolean;
  needsMarshal: boolean;
  isMarshalDispatched: boolean;
}

/** About one hole. After that, a flight that is still slow needs another visit. */
const DISPATCH_EXPIRY_MS = 15 * MS_PER_MINUTE;
const STATUS_ORDER: LiveFlight['status'][] = ['playing', 'waiting', 'abandoned', 'finished'];

function getListRank({ flight, isEstimated, isOnCourse, needsMarshal }: FlightSummary): number {
  if (!isEstimated) return STATUS_ORDER.indexOf(flight.status);
  if (!isOnCourse) return STATUS_ORDER.indexOf('finished');
  return STATUS_ORDER.indexOf('playing') + (needsMarshal ? -0.5 : 0.5);
}

function getDisplayStatus(
  flight: LiveFlight,
  live: LiveFlights,
  deltaMin: number,
  now: Timestamp,
): PaceDisplayStatus {
  if (flight.estimate) return 'no_position';
  if (flight.status === 'waiting') return 'waiting';
  if (flight.status === 'abandoned') return 'no_position';
  const isUnlocated =
    describeMissingPosition(flight, now) !== null || isLiveDataOutdated(live, now);
  if (flight.status === 'playing' && isUnlocated) return 'no_position';
  return getPaceStatus(deltaMin);
}

export function summarizeFlight(
  flight: LiveFlight,
  live: LiveFlights,
  now: Timestamp,
): FlightSummary {
  const { holeLogs, pace, dispatchedAt, estimate } = flight;
  const deltaMin = calculateDeltaMinutes(
    holeLogs,
    live.suspensions,
    getFlightClockTime(flight, getDeltaTime(live, now)),
  );
  const finishAt = flight.status === 'finished' ? holeLogs.at(-1)?.leftAt : pace.forecastFinishAt;
  const isOnCourse = estimate ? !estimate.hasFinished : flight.status === 'playing';
  // Nobody changes the holes of a group without a phone, so its delta only grows.
  const hasDelta = holeLogs.length > 0 && (!estimate || flight.hasPhone);

  return {
    flight,
    label: formatFlightLabel(flight, flight.utcOffsetMinutes, live.flights),
    holeText: estimate
      ? `About ${formatHoleName(estimate.holeLabel)}`
      : formatHoleTitle(flight.currentHoleLabel),
    description: describeFlight(flight, live, now),
    status: getDisplayStatus(flight, live, deltaMin, now),
    deltaMin: hasDelta ? roundPaceDelta(deltaMin) : null,
    finishTime: finishAt ? formatClockTime(finishAt, live.utcOffsetMinutes) : null,
    isOnCourse,
    isEstimated: estimate !== null,
    isHeldUp: pace.delayCause === 'flight_ahead',
    isEnded:
      estimate?.hasFinished ?? (flight.status === 'finished' || flight.status === 'abandoned'),
    needsMarshal: pace.delayCause === 'own_pace',
    isMarshalDispatched: dispatchedAt !== null && now - dispatchedAt < DISPATCH_EXPIRY_MS,
  };
}

/** Playing flights by descending delta, then estimated and waiting flights by tee time, then ended flights. */
export function summarizeFlights(live: LiveFlights, now: Timestamp): FlightSummary[] {
  return sortBy(
    live.flights.map((flight) => summarizeFlight(flight, live, now)),
    [
      getListRank,
      ({ deltaMin }) => -(deltaMin ?? 0),
      ({ status }) => -PACE_STATUSES.findIndex((paceStatus) => paceStatus === status),
      ({ flight }) => flight.teeTime,
    ],
  );
}

/** A flight without a current position keeps a marker where it was last seen. */
export function toMapFlights(summaries: readonly FlightSummary[]): MapFlight[] {
  return summaries.flatMap(
    ({ flight, label, status, deltaMin, isEnded, isEstimated, isHeldUp }) => {
      const point = flight.estimate?.position ?? flight.lastFix;
      if (!point || isEnded) return [];
      const position = { lat: point.lat, lng: point.lng };
      const isCauseUnknown = !isEstimated && flight.pace.delayCause === 'unknown';
      return {
        id: flight.id,
        label,
        status,
        deltaMin,
        position,
        isEstimated,
        isHeldUp,
        isCauseUnknown,
      };
    },
  );
}
