import { sumBy } from 'es-toolkit';

import { type DelayLink, findBlockingFlightId, getDelayCause } from './delayCause.ts';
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

const NO_FORECAST: FlightForecast = { forecastFinishAt: null, nextTeeWaitMinutes: null };

type FlightDelay = Omit<FlightPace, keyof FlightForecast | 'blockedFlightCount'>;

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

function calculateDelay({ flight, visits }: FlightVisits, snapshot: CourseSnapshot): FlightDelay {
  const { suspensions, now } = snapshot;
  const currentVisit = visits.at(-1);
  const clockTime = getFlightClockTime(flight, now);
  const deltaMin = calculateDeltaMinutes(flight.holeLogs, suspensions, clockTime);
  const waitMinutes = sumBy(visits, (visit) => calculateHoleTime(visit, snapshot).waitMinutes);
  const delay = {
    deltaMin,
    paceStatus: getPaceStatus(deltaMin),
    gapAheadMin: calculateGapMinutes(currentVisit, snapshot),
    waitMinutes,
    ownDelayMinutes: deltaMin - waitMinutes,
  };
  const flightAhead = currentVisit?.visitAhead?.flight;
  return { ...delay, delayCause: getDelayCause({ ...delay, flight, flightAhead }, now) };
}

/** The pace of every flight, in the order of `snapshot.flights`. */
export function calculateCoursePace<Flight extends PaceFlight>(
  snapshot: CourseSnapshot<Flight>,
): FlightWithPace<Flight>[] {
  const flightVisits = listHoleVisits(snapshot);
  const forecasts = forecastFlights(flightVisits, snapshot);
  const delays = flightVisits.map((entry) => ({
    ...entry,
    delay: calculateDelay(entry, snapshot),
  }));
  const links = new Map<string, DelayLink>(
    delays.map(({ flight, visits, delay }) => [
      flight.id,
      { delayCause: delay.delayCause, flightAheadId: visits.at(-1)?.visitAhead?.flight.id },
    ]),
  );
  const blockingFlightIds = delays.map(({ flight }) => findBlockingFlightId(flight.id, links));

  return delays.map(({ flight, delay }, index) => ({
    flight,
    pace: {
      ...delay,
      ...(forecasts.get(flight.id) ?? NO_FORECAST),
      blockedFlightCount: blockingFlightIds.filter((id) => id === flight.id).length,
    },
    blockingFlightId: blockingFlightIds[index] ?? null,
  }));
}
