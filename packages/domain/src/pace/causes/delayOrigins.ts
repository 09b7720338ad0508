import type { CourseModel } from '../courseModel.ts';
import type { Group } from '../traffic/groups.ts';
import { evaluateSighting } from './sightings.ts';
import {
  findSuspectsAhead,
  findSuspectsOfSighting,
  narrowSuspects,
  type Suspects,
} from './suspects.ts';
import { getScheduledStart } from '../traffic/tracking.ts';
import type { DelayEvidence, DelaySection, GroupEstimate } from '../types.ts';

/** A section whose groups are unknown covers the flight's hole and this many after it. */
const UNKNOWN_SECTION_HOLE_COUNT = 2;

export type EstimatesByGroup = ReadonlyMap<Group, GroupEstimate>;

/** Where delays start now. */
export interface DelayOrigins {
  evidenceByGroup: Map<Group, DelayEvidence>;
  sections: DelaySection[];
  /** For a flight directly behind a delay, the named group or the section that holds it up. */
  blockersByGroup: Map<Group, Group | DelaySection>;
}

/** Null for a group that has finished. */
function findCurrentHoleId(group: Group, estimates: EstimatesByGroup): string | null {
  const currentHole = estimates.get(group)?.holes.at(-1) ?? group.flight.holeLogs.at(-1);
  if (currentHole?.leftAt !== null) return null;
  return group.flight.course.holes[currentHole.holeNumber - 1]?.id ?? null;
}

/** The holes of `rearGroup` from the last suspect to the first. Empty when all have finished. */
function listSectionHoles(
  rearGroup: Group,
  groups: readonly Group[],
  estimates: EstimatesByGroup,
): number[] {
  const rearHoleNumber = (estimates.get(rearGroup)?.holes ?? rearGroup.flight.holeLogs).at(
    -1,
  )?.holeNumber;
  const route = rearGroup.route.map(({ hole }) => hole);
  const holes = route.slice(route.findIndex(({ number }) => number === rearHoleNumber));
  const indexes = groups.flatMap((group) => {
    const holeId = findCurrentHoleId(group, estimates);
    const index = holes.findIndex(({ id }) => id === holeId);
    return holeId === null ? [] : Math.max(0, index);
  });
  if (!groups.some(({ isUnobserved }) => isUnobserved)) indexes.push(0, UNKNOWN_SECTION_HOLE_COUNT);
  if (indexes.length === 0) return [];
  return holes.slice(Math.min(...indexes), Math.max(...indexes) + 1).map(({ number }) => number);
}

function addOrigin(
  origins: DelayOrigins,
  rearGroup: Group,
  suspects: Suspects,
  model: CourseModel,
  estimates: EstimatesByGroup,
): void {
  const { flightAhead, flightBehind, lostMinutes, playBehind } = suspects;
  const { groups, seenSlowGroup } = narrowSuspects(suspects, model);
  if (seenSlowGroup && !seenSlowGroup.isInferred) {
    origins.evidenceByGroup.set(seenSlowGroup, 'sighting');
    if (seenSlowGroup !== rearGroup) origins.blockersByGroup.set(rearGroup, seenSlowGroup);
    return;
  }
  const section = {
    id: rearGroup.flight.id,
    flightAheadId: flightAhead?.flight.id ?? null,
    flightBehindId: flightBehind?.flight.id ?? null,
    groupIds: groups.map(({ flight }) => flight.id),
    holeNumbers: listSectionHoles(rearGroup, groups, estimates),
    lostMinutes,
    playBehind,
  };
  origins.blockersByGroup.set(rearGroup, section);
  if (section.holeNumbers.length > 0) origins.sections.push(section);
}

export function findDelayOrigins(model: CourseModel, estimates: EstimatesByGroup): DelayOrigins {
  const origins: DelayOrigins = {
    evidenceByGroup: new Map(),
    sections: [],
    blockersByGroup: new Map(),
  };
  const examinedGroups = new Set<Group>();
  const examineSuspects = (rearGroup: Group, suspects: Suspects): void => {
    addOrigin(origins, rearGroup, suspects, model, estimates);
    for (const group of suspects.untrackedGroups) examinedGroups.add(group);
  };

  for (const [group, findings] of model.findingsByGroup) {
    const finding = findings.at(-1);
    if (!finding?.type || !finding.visit.isObserved || group.flight.status !== 'playing') continue;
    if (finding.type === 'section') examineSuspects(group, findSuspectsAhead(group, finding));
    else origins.evidenceByGroup.set(group, finding.type);
  }

  const seenGroups = [...estimates.keys()]
    .filter((group) => group.sightings.length > 0 && findCurrentHoleId(group, estimates))
    .sort((first, second) => getScheduledStart(first.flight) - getScheduledStart(second.flight));
  for (const group of seenGroups) {
    const result = evaluateSighting(group, model);
    if (!result?.isCertainlyLate) continue;
    const suspects = findSuspectsOfSighting(group, result.lateMinutes, model);
    if (!suspects.untrackedGroups.some((suspect) => examinedGroups.has(suspect)))
      examineSuspects(group, suspects);
  }
  return origins;
}
