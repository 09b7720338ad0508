import { calculateActiveMinutes } from '@fairpace/domain';
import { mean, sumBy } from 'es-toolkit';

import type { Course, Suspension } from '@/api/generated';

import type { FlightSummary } from '../flightSummaries';

export interface CourseTotals {
  playingFlightCount: number;
  golferCount: number;
  locatedFlightCount: number;
  onPaceFlightCount: number;
  /** The mean forecast of the flights that play the whole course. */
  forecastRoundMinutes: number | null;
  parTimeMinutes: number;
  slowFlightCount: number;
  blockedFlightCount: number;
}

export function calculateCourseTotals(
  summaries: readonly FlightSummary[],
  course: Pick<Course, 'holes'>,
  suspensions: readonly Suspension[],
): CourseTotals {
  const playing = summaries.filter(({ flight }) => flight.status === 'playing');
  const roundMinutes = playing.flatMap(({ flight: { holeCount, holeLogs, pace } }) =>
    holeCount === course.holes.length && holeLogs[0] && pace.forecastFinishAt !== null
      ? calculateActiveMinutes(holeLogs[0].enteredAt, pace.forecastFinishAt, suspensions)
      : [],
  );

  return {
    playingFlightCount: playing.length,
    golferCount: sumBy(playing, ({ flight }) => flight.playerNames.length),
    locatedFlightCount: playing.filter(({ status }) => status !== 'no_position').length,
    onPaceFlightCount: playing.filter(({ status }) => status === 'ok').length,
    forecastRoundMinutes: roundMinutes.length > 0 ? Math.round(mean(roundMinutes)) : null,
    parTimeMinutes: sumBy(course.holes, ({ parTimeMin }) => parTimeMin),
    slowFlightCount: playing.filter(({ needsMarshal }) => needsMarshal).length,
    blockedFlightCount: sumBy(playing, ({ flight }) => flight.pace.blockedFlightCount),
  };
}
