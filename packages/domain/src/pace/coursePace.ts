import { sumBy } from 'es-toolkit';

import type { Timestamp } from '../time.ts';
import { buildCourseModel, type CourseModel } from './courseModel.ts';
import { findBlocker, getDelayCause } from './causes/delayCause.ts';
import {
  type DelayOrigins,
  type EstimatesByGroup,
  findDelayOrigins,
} from './causes/delayOrigins.ts';
import { calculateDeltaMinutes, getFlightClockTime, getPaceStatus } from './delta.ts';
import { forecastGroups } from './forecast/forecast.ts';
import { estimateGroup } from './traffic/groupEstimates.ts';
import type { Group } from './traffic/groups.ts';
import { hasRecentPosition } from './traffic/tracking.ts';
import type {
  CoursePace,
  CourseSnapshot,
  FlightForecast,
  FlightPace,
  FlightWithPace,
  GroupEstimate,
  PaceFlight,
  HoleTime,
} from './types.ts';
import { calculateHoleTime, listVerdicts } from './causes/waiting.ts';

/** A recent position of a flight that is not tracked shows that it has not started. */
function needsEstimate({ isPlaced, isTracked, flight }: Group, now: Timestamp): boolean {
  return isPlaced && !isTracked && flight.status !== 'finished' && !hasRecentPosition(flight, now);
}

function estimateUntrackedGroups(model: CourseModel): EstimatesByGroup {
  const estimates = new Map<Group, GroupEstimate>();
  for (const group of [...model.flightGroups, ...model.inferredGroups]) {
    const estimate = needsEstimate(group, model.clock.now) ? estimateGroup(group, model) : null;
    if (estimate) estimates.set(group, estimate);
  }
  return estimates;
}

/** Leaves `blockedFlightCount` at 0, because it depends on the pace of the flights behind. */
function calculateFlightPace(
  group: Group,
  holeTimes: readonly HoleTime[],
  forecast: FlightForecast | undefined,
  origins: DelayOrigins,
  { suspensions, now }: CourseSnapshot,
): FlightPace {
  const { flight } = group;
  const clockTime = getFlightClockTime(flight, now);
  const deltaMin = calculateDeltaMinutes(flight.holeLogs, suspensions, clockTime);
  const paceStatus = getPaceStatus(deltaMin);
  const waitMinutes = sumBy(holeTimes, (time) => time.waitMinutes);
  const delayCause = getDelayCause(
    group,
    holeTimes,
    { paceStatus, deltaMin, waitMinutes },
    origins,
  );
  return {
    deltaMin,
    paceStatus,
    gapAheadMin: holeTimes.at(-1)?.gapAheadMin ?? null,
    waitMinutes,
    ownDelayMinutes: deltaMin - waitMinutes - sumBy(holeTimes, (time) => time.unattributedMinutes),
    delayCause,
    delayEvidence: delayCause === 'own_pace' ? (origins.evidenceByGroup.get(group) ?? null) : null,
    blockedFlightCount: 0,
    forecastFinishAt: forecast?.forecastFinishAt ?? null,
    nextTeeWaitMinutes: forecast?.nextTeeWaitMinutes ?? null,
  };
}

/** The pace of every flight, the groups without a phone, and where delays start. */
export function calculateCoursePace<Flight extends PaceFlight>(
  snapshot: CourseSnapshot<Flight>,
): CoursePace<Flight> {
  const model = buildCourseModel(snapshot);
  const verdicts = listVerdicts(model);
  const estimates = estimateUntrackedGroups(model);
  const origins = findDelayOrigins(model, estimates);
  const forecasts = forecastGroups({ model, estimates, verdicts });

  const holeTimesByGroup = new Map<Group, HoleTime[]>();
  const entries = new Map<Group, FlightWithPace<Flight>>();
  for (const group of model.flightGroups) {
    const holeTimesByNumber = new Map(
      group.visits.map((visit) => [visit.holeLog.holeNumber, calculateHoleTime(visit, verdicts)]),
    );
    const holeTimes = [...holeTimesByNumber.values()];
    holeTimesByGroup.set(group, holeTimes);
    entries.set(group, {
      flight: group.flight,
      pace: calculateFlightPace(group, holeTimes, forecasts.get(group), origins, snapshot),
      holeTimesByNumber,
      estimate: estimates.get(group) ?? null,
      blockingFlightId: null,
      blockingSectionId: null,
    });
  }

  for (const [group, entry] of entries) {
    if (entry.pace.delayCause !== 'flight_ahead') continue;
    const blocker = findBlocker(group, holeTimesByGroup, origins);
    if (blocker && 'groupIds' in blocker) {
      if (origins.sections.includes(blocker)) entry.blockingSectionId = blocker.id;
      continue;
    }
    const blockingEntry = blocker && entries.get(blocker);
    if (blockingEntry?.pace.delayCause !== 'own_pace') continue;
    entry.blockingFlightId = blockingEntry.flight.id;
    blockingEntry.pace.blockedFlightCount += 1;
  }

  return {
    flights: [...entries.values()],
    inferredGroups: model.inferredGroups.flatMap((group) => {
      const { id, previousFlightId, teeTime } = group.flight;
      const estimate = estimates.get(group);
      return estimate ? { id, previousFlightId, teeTime, estimate } : [];
    }),
    delaySections: origins.sections,
  };
}
