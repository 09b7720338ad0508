import {
  attachUnassignedShapes,
  type CourseDraft,
  findCourseLocation,
  findMissingPoint,
  type HoleDraft,
  isNearCourseLocation,
  type LatLng,
  replaceHole,
  setHolePart,
} from '@fairpace/domain';
import lookUpTimeZone from '@photostructure/tz-lookup';

import type { MapTarget } from './holeShapes';

/** A time zone that the admin chose stays until the course moves to another location. */
function updateTimeZone(before: CourseDraft, after: CourseDraft): CourseDraft {
  const [oldLocation, location] = [findCourseLocation(before), findCourseLocation(after)];
  if (!location || (oldLocation && isNearCourseLocation(location, oldLocation))) return after;
  return { ...after, timeZone: lookUpTimeZone(location.lat, location.lng) };
}

/** Sets `target` to `points`. A hole that this completes gets the imported outlines around it. */
export function placePoints(
  course: CourseDraft,
  hole: HoleDraft | undefined,
  target: MapTarget,
  points: LatLng[],
): CourseDraft {
  if (target.kind === 'centre')
    return updateTimeZone(course, { ...course, centre: points[0] ?? null });
  if (!hole) return course;

  const edited = replaceHole(course, setHolePart(hole, target, points));
  return updateTimeZone(
    course,
    findMissingPoint(hole) ? attachUnassignedShapes(edited, hole.number) : edited,
  );
}
