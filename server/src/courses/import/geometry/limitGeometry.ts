import { type Area, type CourseDraft, MAX_JSON_BODY_BYTES } from '@fairpace/domain';

import { ApiError } from '../../../errors/apiError.ts';
import { cleanArea, DEFAULT_TOLERANCE_METERS } from './cleanGeometry.ts';

/** Reserves part of the request limit for the scenery, later edits and repeating a nine. */
const MAX_GEOMETRY_BYTES = 0.4 * MAX_JSON_BODY_BYTES;
const MAX_TOLERANCE_METERS = 4;

/** Simplifies fairways, hazards and unassigned outlines until the course fits in a request. */
export function limitGeometrySize(
  course: CourseDraft,
  toleranceMeters = 2 * DEFAULT_TOLERANCE_METERS,
): CourseDraft {
  if (JSON.stringify([course.holes, course.unassignedShapes]).length <= MAX_GEOMETRY_BYTES)
    return course;
  if (toleranceMeters > MAX_TOLERANCE_METERS)
    throw new ApiError(
      'file_too_complex',
      `A course in file exceeds the limit of ${Math.floor(MAX_GEOMETRY_BYTES)} bytes of geometry`,
    );

  function simplifyArea<Shape extends Area>(area: Shape): Shape {
    return { ...area, ...cleanArea(area, toleranceMeters) };
  }
  const holes = course.holes.map((hole) => ({
    ...hole,
    fairways: hole.fairways.map(simplifyArea),
    hazards: hole.hazards.map(simplifyArea),
  }));
  const unassignedShapes = course.unassignedShapes?.map((shape) =>
    shape.type === 'line' ? shape : simplifyArea(shape),
  );
  return limitGeometrySize({ ...course, holes, unassignedShapes }, 2 * toleranceMeters);
}
