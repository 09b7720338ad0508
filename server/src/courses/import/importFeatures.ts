import { type CourseDraft, findMissingPoint } from '@fairpace/domain';
import { countBy, groupBy, partition, sortBy, sumBy } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import type { ImportedCourse } from '../courseSetup.schemas.ts';
import {
  buildCombination,
  buildCourses,
  buildUnnumberedCourse,
  type CourseContext,
} from './buildCourses.ts';
import { listNinePairs } from './combineNines.ts';
import { appendNameSuffix } from './courseSettings.ts';
import { groupCourses } from './groupCourses.ts';
import { extractHoleLines } from './holeLines.ts';
import { isPlayFeature, isSceneryFeature, type MapFeature } from './mapFeatures.ts';
import { matchShapes } from './matchShapes.ts';
import { SceneryIndex } from './scenery.ts';
import { extractShapes } from './shapes.ts';
import { describeSkippedFeatures, type SkippedFeature } from './skippedFeatures.ts';
import { requireWithinLimit } from './structureLimits.ts';
import { estimateHoleCount, groupSites, listUnassignedShapes } from './unassignedShapes.ts';

const ROUTING_WARNING =
  'The file does not name each course, so holes were grouped by the walks between them. Check the map.';
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });
/** Fewer spare greens beside a numbered course are not a course of their own. */
const MIN_UNNUMBERED_HOLE_COUNT = 8;

function numberRepeatedNames(courses: ImportedCourse[]): ImportedCourse[] {
  // The quotes keep a name such as "constructor" apart from the properties of every object.
  const coursesByName = groupBy(courses, ({ course }) => JSON.stringify(course.name));
  return Object.values(coursesByName).flatMap((group) =>
    group.length === 1
      ? group
      : group.map(({ course, warnings }, index) => ({
          course: { ...course, name: appendNameSuffix(course.name, `(${index + 1})`) },
          warnings: [ROUTING_WARNING, ...warnings],
        })),
  );
}

/** A practice ground has many greens too, but few tees, fairways and hole lines. */
function isPracticeGround({ unassignedShapes = [] }: CourseDraft): boolean {
  const counts = countBy(unassignedShapes, ({ type }) => type);
  return (['tee', 'fairway', 'line'] as const).every(
    (type) => (counts[type] ?? 0) < MIN_UNNUMBERED_HOLE_COUNT,
  );
}

/** A draft for each group of unnumbered greens or lines that no numbered course accounts for. */
function buildUnnumberedCourses(
  numberedCourses: ImportedCourse[],
  context: CourseContext,
): ImportedCourse[] {
  const { sites } = context;
  const largestCount = Math.max(0, ...sites.map(estimateHoleCount));
  const minHoleCount =
    numberedCourses.length > 0
      ? MIN_UNNUMBERED_HOLE_COUNT
      : Math.min(MIN_UNNUMBERED_HOLE_COUNT, largestCount);
  return sites
    .filter((site) => {
      const missingCount = sumBy(numberedCourses, ({ course }) =>
        site.some(({ shape }) => course.unassignedShapes?.includes(shape))
          ? course.holes.filter(findMissingPoint).length
          : 0,
      );
      return estimateHoleCount(site) - missingCount >= minHoleCount;
    })
    .map((site) => buildUnnumberedCourse(site, context))
    .filter(({ course }) => numberedCourses.length === 0 || !isPracticeGround(course));
}

function createNoCourseError(skippedFeatures: SkippedFeature[]): ApiError {
  const reason = describeSkippedFeatures(skippedFeatures).join(' ');
  return reason
    ? new ApiError('course_file_unusable_holes', `file has no usable hole. ${reason}`, { reason })
    : new ApiError(
        'course_file_without_holes',
        'file has no feature tagged golf=hole, golf=green, golf=tee or golf=fairway',
      );
}

/** Turns OpenStreetMap golf features into course drafts, sorted by name. */
export function importFeatures(features: MapFeature[]): ImportedCourse[] {
  const [holeFeatures, areaFeatures] = partition(
    // A tee or a green that is mapped as a point has no outline to import.
    features.filter(isPlayFeature).filter(({ point }) => point === null),
    ({ kind }) => kind === 'hole',
  );
  requireWithinLimit(holeFeatures.flatMap(({ lines }) => lines).length, 'holes');

  const skippedFeatures: SkippedFeature[] = [];
  const holeLines = extractHoleLines(holeFeatures, skippedFeatures);
  const shapes = extractShapes(areaFeatures, holeLines, skippedFeatures);
  const holes = matchShapes(holeLines, shapes);
  const unassignedShapes = listUnassignedShapes(holes, shapes);
  const context = {
    unassignedShapes,
    sites: groupSites(unassignedShapes),
    scenery: new SceneryIndex(features.filter(isSceneryFeature)),
  };
  const numberedHoles = holes.filter(({ numbers }) => numbers.length > 0);
  const groups = sortBy(groupCourses(numberedHoles, shapes), [({ length }) => -length]);
  const numberedCourses = groups.flatMap((group) => buildCourses(group, context));
  const courses = [
    ...numberedCourses,
    ...listNinePairs(groups).map((pair) => buildCombination(pair, context)),
    ...buildUnnumberedCourses(numberedCourses, context),
  ];
  if (courses.length === 0) throw createNoCourseError(skippedFeatures);

  const fileWarnings = describeSkippedFeatures(skippedFeatures);
  return numberRepeatedNames(courses)
    .map(({ course, warnings }) => ({ course, warnings: [...warnings, ...fileWarnings] }))
    .sort((first, second) => NAME_COLLATOR.compare(first.course.name, second.course.name));
}
