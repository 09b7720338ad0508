import {
  calculateLineLengthMeters,
  findPointAlongLine,
  getPaceStatus,
  type LatLng,
  MS_PER_MINUTE,
  projectOntoLine,
  type Timestamp,
} from '@fairpace/domain';

import type { DayReview, DayTrack, Hole } from '@/api/generated';
import { formatFlightLabel } from '@/components/flights/flightWording';
import type { MapFlight } from '@/components/map';

import { findHoleAt } from './dayLines';

const MAX_FIX_INTERVAL_MS = 3 * MS_PER_MINUTE;
/** A fix further from the flight's hole is that of a phone that was not playing. */
const MAX_HOLE_DISTANCE_METERS = 150;

function findTrackedPosition(
  { times, latitudes, longitudes }: DayTrack,
  at: Timestamp,
): LatLng | null {
  const index = times.findIndex((time) => time > at);
  const before = times[index - 1];
  const after = times[index];
  if (before === undefined || after === undefined || after - before > MAX_FIX_INTERVAL_MS)
    return null;
  const interpolateCoordinate = (values: number[]): number => {
    const [first = 0, second = 0] = values.slice(index - 1, index + 1);
    return first + ((second - first) * (at - before)) / (after - before);
  };
  return { lat: interpolateCoordinate(latitudes), lng: interpolateCoordinate(longitudes) };
}

/** The flights on the course at `at`: from their fixes where kept, and else along their holes. */
export function listReplayMarkers(
  day: DayReview,
  tracks: readonly DayTrack[],
  courseHoles: readonly Pick<Hole, 'id' | 'centreLine'>[],
  at: Timestamp,
): MapFlight[] {
  return day.flights.flatMap((flight) => {
    const hole = findHoleAt(flight.holes, at);
    const line = courseHoles.find(({ id }) => id === hole?.holeId)?.centreLine;
    if (!hole || !line) return [];

    const track = tracks.find(({ flightId }) => flightId === flight.id);
    const fix = track ? findTrackedPosition(track, at) : null;
    const progress = (at - hole.enteredAt) / (hole.leftAt - hole.enteredAt);
    const isEstimated = flight.explanation === null;
    const earlierHoles = flight.holes.slice(0, flight.holes.indexOf(hole));
    const status = getPaceStatus(earlierHoles.at(-1)?.deltaMin ?? 0);
    const isBehindAfterWaiting =
      status !== 'ok' &&
      hole.state !== 'slow' &&
      earlierHoles.some(({ state }) => state === 'waiting');
    return {
      id: flight.id,
      label: formatFlightLabel(flight, day, day.flights),
      position:
        fix && projectOntoLine(fix, line).offsetMeters <= MAX_HOLE_DISTANCE_METERS
          ? fix
          : findPointAlongLine(line, progress * calculateLineLengthMeters(line)),
      status: isEstimated ? 'no_position' : status,
      deltaMin: null,
      isEstimated,
      isHeldUp: hole.state === 'waiting' || isBehindAfterWaiting,
    };
  });
}
