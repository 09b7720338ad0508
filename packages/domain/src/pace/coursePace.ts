import { sumBy } from 'es-toolkit';

import { findBlockingFlight, getDelayCause } from './delayCause.ts';
import {
  calculateActiveMinutes,
  calculateDeltaMinutes,
  getFlightClockTime,
  getPaceStatus,
} from './delta.ts';
import { forecastFlights } from './forecast.ts';
import { type FlightVisits, type HoleVisit, listHoleVisits } from './holeVisits.ts';
import type {
  CourseSnapshot,
  FlightForecast,
  FlightPace,
  FlightWithPace,
  PaceFlight,
} from './types.ts';
import { calculateHoleTime } from './waiting.ts';

function calculateGapMinutes(
  visit: HoleVisit | undefined,
  { course, suspensions }: CourseSnapshot,
): number | null {
  if (!visit?.visitAhead) return null;
  const { holeLog, visitAhead } = visit;
  return (
    calculateActiveMinutes(visitAhead.holeLog.enteredAt, holeLog.enteredAt, suspensions) -
    course.teeIntervalMin
  );
}

/** Leaves `blockedFlightCount` at 0, because it depends on the pace of the flights behind. */
function calculateFlightPace(
  { flight, visits }: FlightVisits,
  forecast: FlightForecast | undefined,
  snapshot: CourseSnapshot,
): FlightPace {
  const { suspensions, now } = snapshot;
  const currentVisit = visits.at(-1);
  const flightAhead = currentVisit?.visitAhead?.flight;
  const clockTime = getFlightClockTime(flight, now);
  const deltaMin = calculateDeltaMinutes(flight.holeLogs, suspensions, clockTime);
  const paceStatus = getPaceStatus(deltaMin);
  const waitMinutes = sumBy(visits, (visit) => calculateHoleTime(visit, snapshot).waitMinutes);
  const ownDelayMinutes = deltaMin - waitMinutes;
  const evidence = { flight, flightAhead, paceStatus, waitMinutes, ownDelayMinutes };
  return {
    deltaMin,
    paceStatus,
    gapAheadMin: calculateGapMinutes(currentVisit, snapshot),
    waitMinutes,
    ownDelayMinutes,
    delayCause: getDelayCause(evidence, now),
    blockedFlightCount: 0,
    forecastFinishAt: forecast?.forecastFinishAt ?? null,
    nextTeeWaitMinutes: forecast?.nextTeeWaitMinutes ?? null,
  };
}

/** The pace of every flight, in the order of `snapshot.flights`. */
export function calculateCoursePace<Flight extends PaceFlight>(
  snapshot: CourseSnapshot<Flight>,
): FlightWithPace<Flight>[] {
  const flightVisits = listHoleVisits(snapshot);
  const forecasts = forecastFlights(flightVisits, snapshot);
  const entries = flightVisits.map(({ flight, visits }) => ({
    flight,
    pace: calculateFlightPace({ flight, visits }, forecasts.get(flight.id), snapshot),
    flightAheadId: visits.at(-1)?.visitAhead?.flight.id,
  }));
  const entriesById = new Map(entries.map((entry) => [entry.flight.id, entry]));

  return entries.map((entry) => {
    const blockingEntry = findBlockingFlight(entry, entriesById);
    if (blockingEntry) blockingEntry.pace.blockedFlightCount += 1;
    return {
      flight: entry.flight,
      pace: entry.pace,
      blockingFlightId: blockingEntry?.flight.id ?? null,
    };
  });
}
