import { buildCourseModel, type CourseModel } from './courseModel.ts';
import type { FindingType } from './delayFindings.ts';
import type { HoleVisit } from './groups.ts';
import { getHeadwayMinutes } from './queueModel.ts';
import { calculateEarliestExitMinute } from './traffic.ts';
import type { CourseSnapshot, HoleTime, PaceFlight, TimedHoleLog, WaitCause } from './types.ts';

/** A queue continues through a flight that leaves the hole this soon after it could. */
const MAX_QUEUE_SLACK_MINUTES = 3;

export type FindingsByVisit = ReadonlyMap<HoleVisit, FindingType>;

/** With hindsight, a finding also holds for the holes on which its excess built up. */
export function listFindingsInHindsight({ findingsByGroup }: CourseModel): FindingsByVisit {
  const types = new Map<HoleVisit, FindingType>();
  for (const findings of findingsByGroup.values()) {
    for (const [index, { type, onsetIndex }] of findings.entries()) {
      if (type === null) continue;
      for (const { visit } of findings.slice(onsetIndex, index + 1))
        if (type !== 'section' || !types.has(visit)) types.set(visit, type);
    }
  }
  return types;
}

/** The time on the hole's clock until which the groups ahead keep this flight on the hole. */
function calculateBlockedMinutes({ traffic, step, entryMinute }: HoleVisit): number {
  return calculateEarliestExitMinute(traffic, getHeadwayMinutes(step.hole.par)) - entryMinute;
}

/** Follows the queue on the hole forward to the slow flight or the section that leads it. */
function findWaitCause(visit: HoleVisit, findings: FindingsByVisit): WaitCause | null {
  for (let current: HoleVisit | null = visit; current; current = current.traffic.visitAhead) {
    const finding = findings.get(current);
    const flightId = current.step.group.flight.id;
    if (finding === 'section') return { type: 'section', flightId };
    if (finding && current !== visit) return { type: 'flight', flightId };
    const slackMinutes = MAX_QUEUE_SLACK_MINUTES * (current.traffic.possibleGroupCount + 1);
    if (current.elapsedMinutes - calculateBlockedMinutes(current) > slackMinutes) return null;
  }
  return null;
}

/** Null with a known group without a phone in between, whose entry is only an estimate. */
function calculateGapMinutes({ traffic, step, entryMinute }: HoleVisit): number | null {
  const { visitAhead, untrackedGroups } = traffic;
  if (!visitAhead || untrackedGroups.some(({ isInferred }) => !isInferred)) return null;
  return entryMinute - visitAhead.entryMinute - step.group.flight.course.teeIntervalMin;
}

export function calculateHoleTime(visit: HoleVisit, findings: FindingsByVisit): HoleTime {
  const { elapsedMinutes, holeLog, traffic } = visit;
  const finding = findings.get(visit);
  const isSlow = finding !== undefined && finding !== 'section';
  const overParMinutes = Math.max(0, elapsedMinutes - holeLog.parTimeMin);
  const blockedMinutes = Math.max(0, calculateBlockedMinutes(visit) - holeLog.parTimeMin);
  const waitMinutes =
    finding === 'section' ? overParMinutes : Math.min(overParMinutes, blockedMinutes);
  const untrackedAheadCount = traffic.untrackedGroups.length;
  const isWaitMeasured =
    traffic.isFullyKnown ||
    (untrackedAheadCount === 0 && waitMinutes === 0 && finding !== 'section');
  return {
    elapsedMinutes,
    waitMinutes,
    unattributedMinutes: traffic.isFullyKnown || isSlow ? 0 : overParMinutes - waitMinutes,
    isWaitMeasured,
    untrackedAheadCount,
    gapAheadMin: calculateGapMinutes(visit),
    isSlow,
    waitCause: waitMinutes > 0 ? findWaitCause(visit, findings) : null,
  };
}

/** Each flight's hole logs with their times, waiting and its cause. */
export function calculateHoleTimes<Flight extends PaceFlight>(
  snapshot: CourseSnapshot<Flight>,
): { flight: Flight; holeLogs: TimedHoleLog[] }[] {
  const model = buildCourseModel(snapshot);
  const findings = listFindingsInHindsight(model);
  return model.flightGroups.map((group) => ({
    flight: group.flight,
    holeLogs: group.visits.map((visit) => ({
      ...visit.holeLog,
      ...calculateHoleTime(visit, findings),
    })),
  }));
}
