import { clamp } from 'es-toolkit';

import { MS_PER_MINUTE } from '../../time.ts';
import type { CourseModel } from '../courseModel.ts';
import type { EstimatesByGroup } from '../causes/delayOrigins.ts';
import { getGroupFactor, type Group } from '../traffic/groups.ts';
import { toPlayMinute } from '../playClock.ts';
import { getPlayingMinutes } from '../traffic/playingNorms.ts';
import { calculateHeadwayMinutes, type QueueFlight, simulateQueue } from '../traffic/queueModel.ts';
import { calculateQueueWaitMinutes } from '../traffic/traffic.ts';
import type { FlightForecast, PaceHole } from '../types.ts';
import type { VerdictsByVisit } from '../causes/waiting.ts';

/** Minutes of average play added to a flight's record, so that one slow hole predicts little. */
const PACE_PRIOR_MINUTES = 35;

/** Holes that a golfer advances through manually take no time, and must not predict the rest. */
const MIN_PACE_FACTOR = 0.7;
/** Hours on one hole are a wrong tap or an interruption, and no pace. */
const MAX_PACE_FACTOR = 1.5;

interface ForecastContext {
  model: CourseModel;
  estimates: EstimatesByGroup;
  verdicts: VerdictsByVisit;
}

/** A history is a better base than one day, because each flight's own factor adds today's pace. */
function getForecastMinutes(hole: PaceHole, model: CourseModel): number {
  return hole.history?.playingMinutes ?? getPlayingMinutes(hole, model.norms);
}

/**
 * The flight's playing time as a multiple of the course's, from the holes so far. Directly behind a
 * delay section it includes the waiting, because the flight moves at the pace of the slow group.
 */
function calculatePaceFactor({ visits }: Group, { model, verdicts }: ForecastContext): number {
  let delayMinutes = 0;
  let completedMinutes = 0;
  for (const visit of visits) {
    if (!visit.isPlayed) continue;
    const waitMinutes =
      verdicts.get(visit) === 'behind_section' ? 0 : calculateQueueWaitMinutes(visit);
    const holeMinutes = getForecastMinutes(visit.step.hole, model) * getGroupFactor(visit);
    const holeDelayMinutes = visit.elapsedMinutes - waitMinutes - holeMinutes;
    delayMinutes += visit.exitMinute === null ? Math.max(0, holeDelayMinutes) : holeDelayMinutes;
    if (visit.exitMinute !== null) completedMinutes += holeMinutes;
  }
  const paceFactor = 1 + delayMinutes / (completedMinutes + PACE_PRIOR_MINUTES);
  return clamp(paceFactor, MIN_PACE_FACTOR, MAX_PACE_FACTOR);
}

/** Null for a group that is not on the course. */
function findCurrentHole(
  group: Group,
  { model, estimates }: ForecastContext,
): { holeNumber: number; entryMinute: number } | null {
  const estimatedHole = estimates.get(group)?.holes.at(-1);
  if (estimatedHole) {
    const { holeNumber, enteredAt, leftAt } = estimatedHole;
    return leftAt === null
      ? { holeNumber, entryMinute: toPlayMinute(enteredAt, model.clock) }
      : null;
  }
  const visit = group.visits.at(-1);
  if (!visit || group.flight.status !== 'playing' || visit.holeLog.isAtTurn) return null;
  return { holeNumber: visit.step.hole.number, entryMinute: visit.entryMinute };
}

function createQueueFlight(
  group: Group,
  context: ForecastContext,
): (QueueFlight & { group: Group }) | null {
  const current = findCurrentHole(group, context);
  if (!current) return null;
  const { halfwayBreak } = group.flight.course;
  const lastVisit = context.estimates.has(group) ? undefined : group.visits.at(-1);
  const paceFactor = lastVisit
    ? calculatePaceFactor(group, context) * getGroupFactor(lastVisit)
    : 1;
  const holes = group.route.map(({ hole }) => hole);
  const route = holes
    .slice(holes.findIndex(({ number }) => number === current.holeNumber))
    .map((hole) => {
      const playingMinutes = getForecastMinutes(hole, context.model);
      const hasBreak = hole.number === halfwayBreak?.afterHole && hole !== holes.at(-1);
      return {
        physicalHoleId: hole.id,
        playingMinutes: playingMinutes * paceFactor,
        headwayMinutes: calculateHeadwayMinutes({ par: hole.par, playingMinutes }) * paceFactor,
        breakMinutes: hasBreak ? halfwayBreak.maxMinutes : 0,
      };
    });
  return { group, entryMinute: current.entryMinute, route };
}

/** By physical hole, when a tracked flight last left it. */
function findLastExitMinutes({ schedulesByHole }: CourseModel): Map<string, number> {
  return new Map(
    [...schedulesByHole].map(([holeId, schedule]) => [
      holeId,
      Math.max(
        ...schedule.map(({ visit }) => (visit?.isObserved ? visit.exitMinute : null) ?? -Infinity),
      ),
    ]),
  );
}

/** Forecasts of the groups on the course. There are none while play is suspended. */
export function forecastGroups(context: ForecastContext): Map<Group, FlightForecast> {
  const { model } = context;
  const { suspensions, now } = model.clock;
  if (suspensions.some(({ endedAt }) => endedAt === null)) return new Map();

  const queueFlights = [...model.flightGroups, ...model.inferredGroups].flatMap(
    (group) => createQueueFlight(group, context) ?? [],
  );
  const placedFlights = queueFlights.filter(({ group }) => group.isPlaced);
  const results = [
    ...simulateQueue(placedFlights, { previousExitMinutes: findLastExitMinutes(model) }),
    ...queueFlights
      .filter(({ group }) => !group.isPlaced)
      .flatMap((flight) => simulateQueue([flight])),
  ];
  return new Map(
    results.map(({ flight, finishMinute, waitMinutesByStep }) => [
      flight.group,
      {
        forecastFinishAt: now + Math.round(finishMinute * MS_PER_MINUTE),
        nextTeeWaitMinutes: waitMinutesByStep[1] ?? null,
      },
    ]),
  );
}
