import { buildCourseModel, type CourseModel } from '../courseModel.ts';
import { type DelayFinding, isPlayNormal } from '../evidence/delayFindings.ts';
import type { HoleVisit } from '../traffic/groups.ts';
import { calculateBlockedMinutes, calculateQueueWaitMinutes } from '../traffic/traffic.ts';
import type { CourseSnapshot, HoleTime, PaceFlight, TimedHoleLog, WaitCause } from '../types.ts';

/** A queue continues through a flight that leaves the hole this soon after it could. */
const MAX_QUEUE_SLACK_MINUTES = 3;

/** `unclear` is a delay section that can also be the flight itself. */
type Verdict = 'slow' | 'behind_section' | 'unclear';
export type VerdictsByVisit = ReadonlyMap<HoleVisit, Verdict>;

function getVerdict(finding: DelayFinding): Verdict | null {
  if (finding.type !== 'section') return finding.type && 'slow';
  return isPlayNormal(finding) ? 'behind_section' : 'unclear';
}

/** With hindsight, a finding also holds for the holes on which its excess built up. */
export function listVerdicts({ findingsByGroup }: CourseModel): VerdictsByVisit {
  const verdicts = new Map<HoleVisit, Verdict>();
  for (const findings of findingsByGroup.values()) {
    for (const [index, finding] of findings.entries()) {
      const verdict = getVerdict(finding);
      if (verdict === null) continue;
      for (const { visit } of findings.slice(finding.onsetIndex, index + 1))
        if ((verdicts.get(visit) ?? 'unclear') === 'unclear') verdicts.set(visit, verdict);
    }
  }
  return verdicts;
}

/** Follows the queue on the hole forward to the slow flight or the section that leads it. */
function findWaitCause(visit: HoleVisit, verdicts: VerdictsByVisit): WaitCause | null {
  for (let current: HoleVisit | null = visit; current; current = current.traffic.visitAhead) {
    const verdict = verdicts.get(current);
    const flightId = current.step.group.flight.id;
    if (verdict && verdict !== 'slow') return { type: 'section', flightId };
    if (verdict && current !== visit) return { type: 'flight', flightId };
    const slackMinutes = MAX_QUEUE_SLACK_MINUTES * (current.traffic.possibleGroupCount + 1);
    if (current.elapsedMinutes - calculateBlockedMinutes(current) > slackMinutes) return null;
  }
  return null;
}

export function calculateHoleTime(visit: HoleVisit, verdicts: VerdictsByVisit): HoleTime {
  const { elapsedMinutes, holeLog, traffic } = visit;
  const verdict = verdicts.get(visit);
  const isSlow = verdict === 'slow';
  const overParMinutes = Math.max(0, elapsedMinutes - holeLog.parTimeMin);
  const waitMinutes =
    verdict === 'behind_section' ? overParMinutes : calculateQueueWaitMinutes(visit);
  const untrackedAheadCount = traffic.untrackedSteps.length;
  const isWaitMeasured = traffic.isFullyKnown || (untrackedAheadCount === 0 && waitMinutes === 0);
  return {
    elapsedMinutes,
    waitMinutes,
    unattributedMinutes: traffic.isFullyKnown || isSlow ? 0 : overParMinutes - waitMinutes,
    isWaitMeasured,
    untrackedAheadCount,
    gapAheadMin: visit.gapAheadMin,
    isSlow,
    waitCause: waitMinutes > 0 ? findWaitCause(visit, verdicts) : null,
  };
}

/** Each flight's hole logs with their times, waiting and its cause. */
export function calculateHoleTimes<Flight extends PaceFlight>(
  snapshot: CourseSnapshot<Flight>,
): { flight: Flight; holeLogs: TimedHoleLog[] }[] {
  const model = buildCourseModel(snapshot);
  const verdicts = listVerdicts(model);
  return model.flightGroups.map((group) => ({
    flight: group.flight,
    // On Node 20, a spread followed by new keys creates one hidden class for each object.
    holeLogs: group.visits.map((visit) =>
      Object.assign({}, visit.holeLog, calculateHoleTime(visit, verdicts)),
    ),
  }));
}
