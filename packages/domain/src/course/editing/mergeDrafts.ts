import { isEqual, pickBy } from 'es-toolkit';

import { createCourseDraft, createHoleDraft, fillHoleDrafts } from '../drafts.ts';
import { listNines } from '../nines.ts';
import type { CourseDraft, HoleDraft } from '../types.ts';

/** The name of an imported course whose file has none. */
export const UNNAMED_COURSE_NAME = 'Imported course';

function pickChangedFields<Values extends object>(base: Values, changed: Values): Partial<Values> {
  // `pickBy` types each key as a string.
  return pickBy(changed, (value, key) => !isEqual(value, base[key as keyof Values]));
}

function getHole({ holes }: CourseDraft, number: number): HoleDraft {
  return holes[number - 1] ?? createHoleDraft(number);
}

/**
 * Applies the changes from `base` to `changed` to `target`, setting by setting and field by field
 * of each hole. Where `target` differs in the same field, `changed` wins.
 */
export function mergeCourseChanges(
  base: CourseDraft,
  changed: CourseDraft,
  target: CourseDraft,
): CourseDraft {
  const course = { ...target, ...pickChangedFields(base, changed) };
  const teeSetIds = course.teeSets.map(({ id }) => id);
  const holes = fillHoleDrafts(target.holes, course.holeCount).map((targetHole) => {
    const { number } = targetHole;
    const hole = {
      ...targetHole,
      ...pickChangedFields(getHole(base, number), getHole(changed, number)),
    };
    const teePoints = hole.teePoints.filter(({ teeSetId }) => teeSetIds.includes(teeSetId));
    return { ...hole, teePoints };
  });
  return { ...course, holes };
}

export function listChangedHoleNumbers(base: CourseDraft, changed: CourseDraft): number[] {
  return fillHoleDrafts(changed.holes, Math.max(base.holeCount, changed.holeCount))
    .filter((hole) => !isEqual(hole, getHole(base, hole.number)))
    .map(({ number }) => number);
}

/** Replaces the map and the holes. The name stays, as does each setting that the file lacks. */
export function applyImportedCourse(course: CourseDraft, imported: CourseDraft): CourseDraft {
  const {
    name,
    timeZone,
    holeCount,
    centre,
    attribution,
    scenery = [],
    unassignedShapes = [],
    holes,
  } = imported;
  const defaults = createCourseDraft({ name, timeZone, holeCount, holes });
  const target = {
    ...course,
    timeZone,
    holeCount,
    centre,
    attribution,
    scenery,
    unassignedShapes,
    // Without their ids, the server decides by the greens whether these are still the same nines.
    nines: listNines(imported),
    holes,
  };
  return mergeCourseChanges(defaults, imported, target);
}
