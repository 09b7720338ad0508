import { MS_PER_MINUTE } from '../time.ts';
import { getPhysicalHoleNumber, listRemainingHoles } from './courseLayout.ts';
import { calculateActiveMinutes, getHoleClockStart } from './delta.ts';
import type { FlightVisits, HoleVisit } from './holeVisits.ts';
import { calculateHeadwayMinutes, type QueueStep, simulateQueue } from './queueModel.ts';
import type { CourseSnapshot, FlightForecast } from './types.ts';
import { calculateHoleTime } from './waiting.ts';

/** Minutes of average play added to a flight's record, so that one slow hole predicts little. */
const PACE_PRIOR_MINUTES = 35;

/** Holes that a golfer advances through manually take no time, and must not predict the rest. */
const MIN_PACE_FACTOR = 0.7;

/** The flight's own playing time as a multiple of the course's, from the holes so far. */
function calculatePaceFactor(visits: HoleVisit[], snapshot: CourseSnapshot): number {
  let ownDelayMinutes = 0;
  let completedMinutes = 0;
  for (const visit of visits) {
    if (!visit.isPlayed) continue;
    const { holeNumber, parTimeMin, leftAt } = visit.holeLog;
    const { elapsedMinutes, waitMinutes } = calculateHoleTime(visit, snapshot);
    const holeMinutes = snapshot.course.holes[holeNumber - 1]?.playingMinutes ?? parTimeMin;
    const holeDelayMinutes = elapsedMinutes - waitMinutes - holeMinutes;
    ownDelayMinutes += leftAt === null ? Math.max(0, holeDelayMinutes) : holeDelayMinutes;
    if (leftAt !== null) completedMinutes += holeMinutes;
  }
  const paceFactor = 1 + ownDelayMinutes / (completedMinutes + PACE_PRIOR_MINUTES);
  return Math.max(MIN_PACE_FACTOR, paceFactor);
}

function createRoute({ flight, visits }: FlightVisits, snapshot: CourseSnapshot): QueueStep[] {
  const { course } = snapshot;
  const { halfwayBreak } = course;
  const paceFactor = calculatePaceFactor(visits, snapshot);
  const holes = listRemainingHoles(flight, course);
  return holes.map((hole) => ({
    physicalHoleNumber: getPhysicalHoleNumber(hole.number, course),
    playingMinutes: hole.playingMinutes * paceFactor,
    headwayMinutes: calculateHeadwayMinutes(hole) * paceFactor,
    breakMinutes:
      hole.number === halfwayBreak?.afterHole && hole !== holes.at(-1)
        ? halfwayBreak.maxMinutes
        : 0,
  }));
}

/** By physical hole, when a flight last left it, in minutes from now. */
function findLastExitMinutes(
  flightVisits: FlightVisits[],
  { course, suspensions, now }: CourseSnapshot,
): Map<number, number> {
  const exitMinutes = new Map<number, number>();
  for (const { holeLog, isPlayed } of flightVisits.flatMap(({ visits }) => visits)) {
    const { holeNumber, leftAt } = holeLog;
    if (leftAt === null || !isPlayed) continue;
    const physicalHoleNumber = getPhysicalHoleNumber(holeNumber, course);
    const exitMinute = calculateActiveMinutes(now, leftAt, suspensions);
    const latestMinute = exitMinutes.get(physicalHoleNumber) ?? exitMinute;
    exitMinutes.set(physicalHoleNumber, Math.max(exitMinute, latestMinute));
  }
  return exitMinutes;
}

/** Forecasts of the playing flights, by id. There are none while play is suspended. */
export function forecastFlights(
  flightVisits: FlightVisits[],
  snapshot: CourseSnapshot,
): Map<string, FlightForecast> {
  const { suspensions, now } = snapshot;
  if (suspensions.some(({ endedAt }) => endedAt === null)) return new Map();

  const queueFlights = flightVisits.flatMap(({ flight, visits }) => {
    const currentLog = flight.holeLogs.at(-1);
    if (flight.status !== 'playing' || !currentLog) return [];
    return {
      id: flight.id,
      entryMinute: calculateActiveMinutes(now, getHoleClockStart(currentLog), suspensions),
      route: createRoute({ flight, visits }, snapshot),
    };
  });
  const results = simulateQueue(queueFlights, {
    previousExitMinutes: findLastExitMinutes(flightVisits, snapshot),
  });
  return new Map(
    results.map(({ flight, finishMinute, waitMinutesByStep }) => [
      flight.id,
      {
        forecastFinishAt: now + Math.round(finishMinute * MS_PER_MINUTE),
        nextTeeWaitMinutes: waitMinutesByStep[1] ?? null,
      },
    ]),
  );
}
