import {
  type Area,
  createCourseDraft,
  fillHoleDrafts,
  type HoleDraft,
  MAX_HOLE_COUNT,
  MAX_JSON_BODY_BYTES,
  suggestStrokeIndexes,
} from '@fairpace/domain';
import { groupBy, sortBy } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import type { ImportedCourse } from '../courseSetup.schemas.ts';
import { buildHole } from './buildHole.ts';
import { cleanArea, DEFAULT_TOLERANCE_METERS } from './cleanGeometry.ts';
import { appendNameSuffix, inferCourseSettings } from './courseSettings.ts';
import { listCourseWarnings } from './courseWarnings.ts';
import type { CourseHole } from './groupCourses.ts';

/** Reserves part of the request limit for later edits, and for repeating a nine. */
const MAX_GEOMETRY_BYTES = 0.4 * MAX_JSON_BODY_BYTES;
const MAX_TOLERANCE_METERS = 4;

interface NumberedHole {
  source: CourseHole;
  /** From 1 to 18. The file's number is `number + numberOffset`. */
  number: number;
  numberOffset: number;
  loopIndex: number;
}

function listNumberedHoles(source: CourseHole): NumberedHole[] {
  return source.numbers.map((sourceNumber, loopIndex) => {
    const number = ((sourceNumber - 1) % MAX_HOLE_COUNT) + 1;
    return { source, number, numberOffset: sourceNumber - number, loopIndex };
  });
}

function clearRepeatedStrokeIndexes(holes: HoleDraft[]): HoleDraft[] {
  return holes.map((hole) =>
    holes.find(({ strokeIndex }) => strokeIndex === hole.strokeIndex) === hole
      ? hole
      : { ...hole, strokeIndex: null },
  );
}

/** Simplifies fairways and hazards until the course fits in a request. */
function limitGeometrySize(
  holes: HoleDraft[],
  toleranceMeters = 2 * DEFAULT_TOLERANCE_METERS,
): HoleDraft[] {
  if (JSON.stringify(holes).length <= MAX_GEOMETRY_BYTES) return holes;
  if (toleranceMeters > MAX_TOLERANCE_METERS)
    throw new ApiError(
      'file_too_complex',
      `A course in file exceeds the limit of ${Math.floor(MAX_GEOMETRY_BYTES)} bytes of geometry`,
    );

  function simplifyArea<Shape extends Area>(area: Shape): Shape {
    return { ...area, ...cleanArea(area, toleranceMeters) };
  }
  const simplifiedHoles = holes.map((hole) => ({
    ...hole,
    fairways: hole.fairways.map(simplifyArea),
    hazards: hole.hazards.map(simplifyArea),
  }));
  return limitGeometrySize(simplifiedHoles, 2 * toleranceMeters);
}

function buildCourse(numberedHoles: NumberedHole[]): ImportedCourse {
  const foundHoles = clearRepeatedStrokeIndexes(
    numberedHoles.map(({ source, number, loopIndex }) => buildHole(source, number, loopIndex)),
  );
  const holeCount = foundHoles.every(({ number }) => number <= 9) ? 9 : 18;
  const course = createCourseDraft({
    ...inferCourseSettings(
      numberedHoles.map(({ source }) => source),
      foundHoles,
    ),
    holeCount,
    holes: suggestStrokeIndexes(fillHoleDrafts(limitGeometrySize(foundHoles), holeCount)),
  });
  const reversedHoles = numberedHoles.filter(({ source }) => source.wasReversed);
  return { course, warnings: listCourseWarnings(course, foundHoles, reversedHoles) };
}

/** Holes that are numbered past 18 give one course for each block of 18. */
export function buildCourses(group: CourseHole[]): ImportedCourse[] {
  const numberedHoles = sortBy(group.flatMap(listNumberedHoles), ['number']);
  const blocks = Object.entries(groupBy(numberedHoles, ({ numberOffset }) => numberOffset));
  if (numberedHoles.every(({ numberOffset }) => numberOffset === 0))
    return [buildCourse(numberedHoles)];

  return blocks.map(([key, block]) => {
    const { course, warnings } = buildCourse(block);
    const numberOffset = Number(key);
    const numberRange = `${numberOffset + 1}–${numberOffset + course.holeCount}`;
    if (numberOffset > 0)
      warnings.unshift(`Holes ${numberRange} of the file are numbered 1–${course.holeCount} here.`);
    return {
      course: { ...course, name: appendNameSuffix(course.name, `(holes ${numberRange})`) },
      warnings,
    };
  });
}
