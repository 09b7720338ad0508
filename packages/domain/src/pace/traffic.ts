import type { HoleVisit, RouteStep, Traffic } from './groups.ts';
import { countFreeTeeTimes } from './inferredGroups.ts';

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

function describeTraffic(
  { step }: HoleVisit,
  visitAhead: HoleVisit | null,
  schedule: readonly RouteStep[],
): Traffic {
  const { flight } = step.group;
  const fromMinute = visitAhead?.step.scheduledMinute ?? step.scheduledMinute - MAX_LEAD_MINUTES;
  const stepsBetween = schedule.filter(
    ({ group, scheduledMinute }) =>
      scheduledMinute > fromMinute && scheduledMinute < step.scheduledMinute && group.isPlaced,
  );
  const untrackedGroups = stepsBetween.filter(isUntrackedAt).map(({ group }) => group);
  const freeTeeTimeCount = visitAhead
    ? countFreeTeeTimes(visitAhead.step.group.flight, flight, step.scheduledMinute - fromMinute)
    : 0;
  const possibleGroupCount =
    untrackedGroups.length + Math.max(0, freeTeeTimeCount - stepsBetween.length);
  return {
    visitAhead,
    untrackedGroups,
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

/** Sets the `traffic` of every visit to one physical hole. */
export function linkVisits(schedule: readonly RouteStep[]): void {
  let previousVisit: HoleVisit | null = null;
  for (const visit of schedule.flatMap((step) => step.visit ?? []).sort(compareEntries)) {
    const visitAhead = previousVisit && canFollow(visit, previousVisit) ? previousVisit : null;
    visit.traffic = describeTraffic(visit, visitAhead, schedule);
    if (visit.isObserved) previousVisit = visit;
  }
}

/**
 * The earliest exit that the traffic allows, when each group leaves `headwayMinutes` after the one
 * before. Infinite while the tracked flight ahead is still on the hole.
 */
export function calculateEarliestExitMinute(traffic: Traffic, headwayMinutes: number): number {
  if (!traffic.visitAhead) return -Infinity;
  const clearedMinute = traffic.visitAhead.exitMinute ?? Infinity;
  return clearedMinute + (traffic.possibleGroupCount + 1) * headwayMinutes;
}
