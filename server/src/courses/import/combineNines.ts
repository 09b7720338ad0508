import {
  calculateBounds,
  calculateDistanceMeters,
  HOLES_PER_NINE,
  nineNameField,
} from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import { findNineName } from './courseSettings.ts';
import type { CourseHole } from './groupCourses.ts';
import { SpatialIndex } from './geometry/spatialIndex.ts';

/** The nines of one club meet somewhere, though not always at their first and last holes. */
const MAX_GAP_METERS = 600;
/** A resort with more nines has too many pairs to list. */
const MAX_COMBINED_NINES = 5;
const MIN_FOUND_HOLE_COUNT = 7;

function isNine(group: CourseHole[]): boolean {
  return (
    group.length >= MIN_FOUND_HOLE_COUNT &&
    group.every(({ numbers }) => numbers.every((number) => number <= HOLES_PER_NINE))
  );
}

function canCombine(first: CourseHole[], second: CourseHole[]): boolean {
  return first.some(({ end }) =>
    second.some(({ start }) => calculateDistanceMeters(end, start) <= MAX_GAP_METERS),
  );
}

/** The name that a nine has in the club's hole labels, or '' when the file gives no usable one. */
export function getNineLabel(nine: CourseHole[]): string {
  return nineNameField.safeParse(findNineName(nine)).data ?? '';
}

/** Each pair of neighbouring nines that are both numbered from 1, in order of name. */
export function listNinePairs(groups: CourseHole[][]): [CourseHole[], CourseHole[]][] {
  const nines = sortBy(groups.filter(isNine), [getNineLabel]);
  const nineIndex = new SpatialIndex(nines, (nine) =>
    calculateBounds(nine.map(({ start }) => start)),
  );
  return nines.flatMap((first, index) => {
    // `calculateBounds` approximates its margin, so the margin exceeds the gap.
    const neighbours = nineIndex
      .searchItems(
        calculateBounds(
          first.map(({ end }) => end),
          2 * MAX_GAP_METERS,
        ),
      )
      .filter((other) => other !== first && canCombine(first, other));
    if (neighbours.length >= MAX_COMBINED_NINES) return [];
    return neighbours
      .filter((second) => nines.indexOf(second) > index)
      .map((second): [CourseHole[], CourseHole[]] => [first, second]);
  });
}
