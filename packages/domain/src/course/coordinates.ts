import { round } from 'es-toolkit';

import { calculateDistanceMeters, type LatLng } from '../geometry/index.ts';
import type { CourseProblem } from './types.ts';

const COURSE_RADIUS_METERS = 10_000;
/** One centimetre, as in OpenStreetMap. */
const COORDINATE_DECIMALS = 7;

export function roundPoint({ lat, lng }: LatLng): LatLng {
  return { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) };
}

export function isValidLatLng({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function swapLatLng({ lat, lng }: LatLng): LatLng {
  return { lat: lng, lng: lat };
}

export function isNearCourseLocation(point: LatLng, courseLocation: LatLng): boolean {
  return (
    isValidLatLng(point) && calculateDistanceMeters(point, courseLocation) <= COURSE_RADIUS_METERS
  );
}

/** `subject` starts the message, as in "The tee". */
export function findLocationProblem(
  subject: string,
  points: readonly LatLng[],
  courseLocation: LatLng | null,
): Pick<CourseProblem, 'code' | 'message'> | null {
  const outlier =
    courseLocation && points.find((point) => !isNearCourseLocation(point, courseLocation));
  if (!outlier) return null;
  if (isNearCourseLocation(swapLatLng(outlier), courseLocation))
    return {
      code: 'swapped_coordinates',
      message: `${subject} has its latitude and longitude swapped`,
    };

  const kilometers = Math.round(calculateDistanceMeters(outlier, courseLocation) / 1000);
  return {
    code: 'far_from_course',
    message: `${subject} is ${kilometers} km from the rest of the course`,
  };
}
