import { groupBy, sortBy } from 'es-toolkit';

import type { HoleLog } from '../progress/types.ts';
import { MS_PER_HOUR } from '../time.ts';
import { getPhysicalHoleNumber } from './courseLayout.ts';
import { getHoleClockStart, isBypassed } from './delta.ts';
import type { CourseSnapshot, PaceFlight } from './types.ts';

/** Flights with different dates follow each other only when play continues through midnight. */
const MAX_GAP_ACROSS_DATES_MS = MS_PER_HOUR;

/** One flight's interval on one hole. */
export interface HoleVisit {
  flight: PaceFlight;
  holeLog: HoleLog;
  /** False for a skipped or bypassed hole. */
  isPlayed: boolean;
  /** The visit of the flight ahead: the one that last entered this hole before. */
  visitAhead?: HoleVisit;
}

export interface FlightVisits<Flight extends PaceFlight = PaceFlight> {
  flight: Flight;
  visits: HoleVisit[];
}

function canFollow(visit: HoleVisit, previousVisit: HoleVisit): boolean {
  if (previousVisit.flight === visit.flight) return false;
  return (
    previousVisit.flight.playDate === visit.flight.playDate ||
    visit.holeLog.enteredAt - previousVisit.holeLog.enteredAt <= MAX_GAP_ACROSS_DATES_MS
  );
}

function linkVisitsOfHole(visits: HoleVisit[]): void {
  let previousVisit: HoleVisit | undefined;
  const visitsInEntryOrder = sortBy(visits, [
    ({ holeLog }) => getHoleClockStart(holeLog),
    ({ flight }) => flight.id,
  ]);
  for (const visit of visitsInEntryOrder) {
    if (previousVisit && canFollow(visit, previousVisit)) visit.visitAhead = previousVisit;
    if (visit.isPlayed) previousVisit = visit;
  }
}

/** Each flight with its visits in playing order, linked to the visits of the flights ahead. */
export function listHoleVisits<Flight extends PaceFlight>({
  course,
  flights,
}: CourseSnapshot<Flight>): FlightVisits<Flight>[] {
  const flightVisits = flights.map((flight) => ({
    flight,
    visits: flight.holeLogs.map((holeLog, index, holeLogs): HoleVisit => ({
      flight,
      holeLog,
      isPlayed: holeLog.source !== 'skipped' && !isBypassed(holeLog, holeLogs[index + 1]),
    })),
  }));
  const visitsByHole = groupBy(
    flightVisits.flatMap(({ visits }) => visits),
    ({ holeLog }) => getPhysicalHoleNumber(holeLog.holeNumber, course),
  );
  Object.values(visitsByHole).forEach(linkVisitsOfHole);
  return flightVisits;
}
