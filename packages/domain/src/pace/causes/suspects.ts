import { sumBy } from 'es-toolkit';

import type { CourseModel } from '../courseModel.ts';
import { type DelayFinding, isPlayNormal } from '../evidence/delayFindings.ts';
import { calculateOverParMinutes, type Group } from '../traffic/groups.ts';
import { evaluateSighting } from './sightings.ts';
import type { DelaySection } from '../types.ts';

/** The groups between two tracked flights, one of which causes a delay. */
export interface Suspects {
  flightAhead: Group | null;
  flightBehind: Group | null;
  untrackedGroups: Group[];
  /** True when no other group can be in between. */
  isComplete: boolean;
  lostMinutes: number;
  playBehind: DelaySection['playBehind'];
}

export function findSuspectsAhead(group: Group, finding: DelayFinding): Suspects {
  const { visitAhead, untrackedSteps, possibleGroupCount } = finding.visit.traffic;
  const lostMinutes = sumBy(group.visits.slice(finding.onsetIndex), calculateOverParMinutes);
  return {
    flightAhead: visitAhead?.step.group ?? null,
    flightBehind: group,
    untrackedGroups: untrackedSteps.map((step) => step.group),
    isComplete: visitAhead
      ? possibleGroupCount === untrackedSteps.length
      : group.flight.booking === 'tee_sheet',
    lostMinutes: Math.max(finding.excessMinutes, lostMinutes),
    playBehind: isPlayNormal(finding) ? 'normal' : 'unclear',
  };
}

/** For a group that staff saw late before any tracked flight ran into it. */
export function findSuspectsOfSighting(
  group: Group,
  lateMinutes: number,
  model: CourseModel,
): Suspects {
  const [firstStep] = group.route;
  const schedule = model.schedulesByHole.get(firstStep?.hole.id ?? '') ?? [];
  const groupsAhead = schedule
    .slice(0, schedule.findIndex((step) => step === firstStep) + 1)
    .map((step) => step.group)
    .filter(({ isPlaced }) => isPlaced);
  const aheadIndex = groupsAhead.map(({ isUnobserved }) => isUnobserved).lastIndexOf(false);
  return {
    flightAhead: groupsAhead[aheadIndex] ?? null,
    flightBehind: null,
    untrackedGroups: groupsAhead.slice(aheadIndex + 1),
    isComplete: aheadIndex >= 0 || group.flight.booking === 'tee_sheet',
    lostMinutes: lateMinutes,
    playBehind: 'unclear',
  };
}

/** A group seen in position clears those in front of it, and one seen late clears those behind. */
export function narrowSuspects(
  { untrackedGroups, flightBehind, isComplete, lostMinutes, playBehind }: Suspects,
  model: CourseModel,
): { groups: Group[]; seenSlowGroup: Group | null } {
  const results = untrackedGroups.map((group) => evaluateSighting(group, model));
  const clearedIndex = results
    .map((result) => result?.isCertainlyLate === false && result.lateMinutes < lostMinutes / 2)
    .lastIndexOf(true);
  const lateIndex = results.findIndex((result, index) => result && index > clearedIndex);
  const groups = untrackedGroups.slice(clearedIndex + 1, lateIndex < 0 ? undefined : lateIndex + 1);
  const isFrontKnown = isComplete || clearedIndex >= 0;
  if (lateIndex >= 0) {
    const isNamed = groups.length === 1 && isFrontKnown && results[lateIndex]?.isCertainlyLate;
    return { groups, seenSlowGroup: isNamed ? (groups[0] ?? null) : null };
  }
  if (groups.length === 0 && clearedIndex >= 0) return { groups, seenSlowGroup: flightBehind };
  const isBehindSuspect = flightBehind !== null && playBehind === 'unclear';
  return { groups: isBehindSuspect ? [...groups, flightBehind] : groups, seenSlowGroup: null };
}
