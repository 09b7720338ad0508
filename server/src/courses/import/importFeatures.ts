import { groupBy, partition } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import type { ImportedCourse } from '../courseSetup.schemas.ts';
import { buildCourses } from './buildCourses.ts';
import { appendNameSuffix } from './courseSettings.ts';
import { groupCourses } from './groupCourses.ts';
import { extractHoleLines } from './holeLines.ts';
import type { MapFeature } from './mapFeatures.ts';
import { matchShapes } from './matchShapes.ts';
import { extractShapes } from './shapes.ts';
import { describeSkippedFeatures, type SkippedFeature } from './skippedFeatures.ts';
import { requireWithinLimit } from './structureLimits.ts';

const ROUTING_WARNING =
  'The file does not name each course, so holes were grouped by the walks between them. Check the map.';
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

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

/** Turns OpenStreetMap golf features into course drafts, sorted by name. */
export function importFeatures(features: MapFeature[]): ImportedCourse[] {
  const [holeFeatures, areaFeatures] = partition(features, ({ kind }) => kind === 'hole');
  if (holeFeatures.length === 0)
    throw new ApiError(
      'course_file_without_holes',
      `file has no line tagged golf=hole (other golf features: ${areaFeatures.length})`,
    );
  requireWithinLimit(holeFeatures.flatMap(({ lines }) => lines).length, 'holes');

  const skippedFeatures: SkippedFeature[] = [];
  const holeLines = extractHoleLines(holeFeatures, skippedFeatures);
  if (holeLines.length === 0) {
    const reason = describeSkippedFeatures(skippedFeatures).join(' ');
    throw new ApiError('course_file_unusable_holes', `file has no usable hole. ${reason}`, {
      reason,
    });
  }

  const shapes = extractShapes(areaFeatures, holeLines, skippedFeatures);
  const fileWarnings = describeSkippedFeatures(skippedFeatures);
  const courses = groupCourses(matchShapes(holeLines, shapes), shapes)
    .sort((first, second) => second.length - first.length)
    .flatMap(buildCourses)
    .map(({ course, warnings }) => ({ course, warnings: [...warnings, ...fileWarnings] }));
  return numberRepeatedNames(courses).sort((first, second) =>
    NAME_COLLATOR.compare(first.course.name, second.course.name),
  );
}
