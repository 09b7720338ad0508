import { isNotNil } from 'es-toolkit';

import type { HoleVisit, RouteStep, Traffic } from './groups.ts';
import { countFreeTeeTimes } from './inferredGroups.ts';
import { getHeadwayMinutes } from './queueModel.ts';

/** Flights with different dates follow each other only when play continues through midnight. */
const MAX_GAP_ACROSS_DATES_MINUTES = 60;
/** With no tracked flight ahead, a group that started earlier than this cannot be the one in front. */
const MAX_LEAD_MINUTES = 60;

function canFollow(visit: HoleVisit, previousVisit: HoleVisit): boolean {
  const { flight } = visit.step.group;
  const previousFlight = previousVisit.step.group.flight;
  if (previousFlight === flight) return false;
  return (
    previousFlight.playDate === flight.playDate ||
    visit.entryMinute - previousVisit.entryMinute <= MAX_GAP_ACROSS_DATES_MINUTES
  );
}

function isUntrackedAt({ group, visit }: RouteStep): boolean {
  const { status } = group.flight;
  return group.isUnobserved && !visit?.isObserved && (status !== 'finished' || visit !== null);
}

/** The steps of placed groups that are scheduled after `fromMinute` and before `step`. */
function listStepsBefore(
  step: RouteStep,
  fromMinute: number,
  schedule: readonly RouteStep[],
): RouteStep[] {
  const steps: RouteStep[] = [];
  for (let index = step.scheduleIndex - 1; index >= 0; index -= 1) {
    const other = schedule[index];
    if (!other || other.scheduledMinute <= fromMinute) break;
    if (other.scheduledMinute < step.scheduledMinute && other.group.isPlaced) steps.unshift(other);
  }
  return steps;
}

function describeTraffic(
  { step }: HoleVisit,
  visitAhead: HoleVisit | null,
  schedule: readonly RouteStep[],
): Traffic {
  const { flight } = step.group;
  const fromMinute = visitAhead?.step.scheduledMinute ?? step.scheduledMinute - MAX_LEAD_MINUTES;
  const stepsBetween = listStepsBefore(step, fromMinute, schedule);
  const untrackedSteps = stepsBetween.filter(isUntrackedAt);
  const freeTeeTimeCount = visitAhead
    ? countFreeTeeTimes(visitAhead.step.group.flight, flight, step.scheduledMinute - fromMinute)
    : 0;
  const possibleGroupCount =
    untrackedSteps.length + Math.max(0, freeTeeTimeCount - stepsBetween.length);
  return {
    visitAhead,
    untrackedSteps,
    possibleGroupCount,
    isFullyKnown: possibleGroupCount === 0 && (!!visitAhead || flight.booking === 'tee_sheet'),
  };
}

function compareEntries(first: HoleVisit, second: HoleVisit): number {
  return (
    first.entryMinute - second.entryMinute ||
    (first.step.group.flight.id < second.step.group.flight.id ? -1 : 1)
  );
}

/** Null with a known group in between whose entry is only an estimate. */
function calculateGapMinutes(visit: HoleVisit, previousVisit: HoleVisit): number | null {
  const { step, traffic, entryMinute } = visit;
  const hasGroupBetween = traffic.untrackedSteps.some(
    (other) =>
      !other.group.isInferred && other.scheduledMinute > previousVisit.step.scheduledMinute,
  );
  if (hasGroupBetween) return null;
  return entryMinute - previousVisit.entryMinute - step.group.flight.course.teeIntervalMin;
}

/** Sets the traffic and the gap of every visit to one physical hole. */
export function linkVisits(schedule: readonly RouteStep[]): void {
  let lastObserved: HoleVisit | null = null;
  let lastPlayed: HoleVisit | null = null;
  const visits = schedule.map((step) => step.visit).filter(isNotNil);
  for (const visit of visits.sort(compareEntries)) {
    const visitAhead = lastObserved && canFollow(visit, lastObserved) ? lastObserved : null;
    visit.traffic = describeTraffic(visit, visitAhead, schedule);
    if (lastPlayed && canFollow(visit, lastPlayed))
      visit.gapAheadMin = calculateGapMinutes(visit, lastPlayed);
    if (visit.isObserved) lastObserved = visit;
    if (visit.isPlayed && visit.step.group.isPlaced) lastPlayed = visit;
  }
}

/**
 * The earliest exit that the traffic allows, when each group leaves `headwayMinutes` after the one
 * before. Infinite while the tracked flight ahead is still on the hole.
 */
export function calculateEarliestExitMinute(traffic: Traffic, headwayMinutes: number): number {
  const { visitAhead } = traffic;
  if (!visitAhead) return -Infinity;
  return (visitAhead.exitMinute ?? Infinity) + (traffic.possibleGroupCount + 1) * headwayMinutes;
}

/** The time on the hole's clock until which the groups ahead keep this flight on the hole. */
export function calculateBlockedMinutes({ traffic, step, entryMinute }: HoleVisit): number {
  return calculateEarliestExitMinute(traffic, getHeadwayMinutes(step.hole.par)) - entryMinute;
}

/** The time over par that the queue behind the tracked flight ahead explains. */
export function calculateQueueWaitMinutes(visit: HoleVisit): number {
  const blockedMinutes = Math.min(visit.elapsedMinutes, calculateBlockedMinutes(visit));
  return Math.max(0, blockedMinutes - visit.holeLog.parTimeMin);
}
