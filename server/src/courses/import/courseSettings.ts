import {
  type CourseDraft,
  type HoleDraft,
  type LatLng,
  MAX_NAME_LENGTH,
  phoneField,
  TEE_COLOURS,
  type TeeSet,
  roundPoint,
  UNNAMED_COURSE_NAME,
} from '@fairpace/domain';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { capitalize, compact, maxBy, meanBy, partition, uniq } from 'es-toolkit';

import type { CourseHole } from './groupCourses.ts';
import type { Tags } from './mapFeatures.ts';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

type CourseSettings = Pick<CourseDraft, 'name' | 'timeZone'> & Partial<CourseDraft>;

function findMostFrequent<Value>(values: (Value | undefined)[]): Value | undefined {
  return maxBy(compact(values), (value) => values.filter((other) => other === value).length);
}

function cleanText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replaceAll(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
}

/** Shortens `name` as far as the suffix needs. */
export function appendNameSuffix(name: string, suffix: string): string {
  return `${cleanText(name, MAX_NAME_LENGTH - suffix.length - 1)} ${suffix}`;
}

/** The name tag of most holes, or else the words that all have before their number. */
export function findNineName(holes: CourseHole[]): string | undefined {
  const prefix = findMostFrequent(holes.map(({ labelPrefix }) => labelPrefix));
  const hasCommonPrefix = holes.every(({ labelPrefix }) => labelPrefix === prefix);
  return (
    findMostFrequent(holes.map(({ courseName }) => courseName)) ??
    (hasCommonPrefix ? prefix : undefined)
  );
}

/** A course's own name, such as "North", follows the club's unless the club's contains it. */
function createName(holes: CourseHole[], boundaryName: string): string {
  const nines = partition(holes, ({ numbers }) => numbers.some((number) => number <= 9));
  const ownName = uniq(compact(nines.map(findNineName))).join(' / ');
  if (boundaryName.toLowerCase().includes(ownName.toLowerCase())) return boundaryName;
  return ownName.toLowerCase().includes(boundaryName.toLowerCase())
    ? ownName
    : `${boundaryName} – ${ownName}`;
}

function listTeeSets(holes: HoleDraft[]): TeeSet[] {
  const teeSetIds = holes.flatMap(({ teePoints }) => teePoints.map(({ teeSetId }) => teeSetId));
  return TEE_COLOURS.filter((colour) => teeSetIds.includes(colour)).map((colour) => ({
    id: colour,
    name: capitalize(colour),
    colour,
    courseRating: null,
    slope: null,
  }));
}

/** The settings that follow from a course's boundary and from the positions of its holes. */
export function inferSiteSettings(
  boundaries: (Tags | undefined)[],
  points: LatLng[],
  createCourseName = (boundaryName: string): string => boundaryName,
): CourseSettings {
  const boundary = findMostFrequent(boundaries) ?? {};
  const centre = roundPoint({
    lat: meanBy(points, ({ lat }) => lat),
    lng: meanBy(points, ({ lng }) => lng),
  });
  const [firstPhone] = (boundary.phone ?? boundary['contact:phone'] ?? '').split(';');
  return {
    name: cleanText(createCourseName(boundary.name ?? ''), MAX_NAME_LENGTH) || UNNAMED_COURSE_NAME,
    town: cleanText(boundary['addr:city'] ?? boundary['addr:suburb'] ?? '', MAX_NAME_LENGTH),
    centre,
    timeZone: lookUpTimeZone(centre.lat, centre.lng),
    proShopPhone: phoneField.safeParse(firstPhone).data ?? null,
    attribution: OSM_ATTRIBUTION,
  };
}

export function inferCourseSettings(sourceHoles: CourseHole[], holes: HoleDraft[]): CourseSettings {
  const teeSets = listTeeSets(holes);
  return {
    ...inferSiteSettings(
      sourceHoles.map(({ boundary }) => boundary),
      sourceHoles.flatMap(({ start, end }) => [start, end]),
      (boundaryName) => createName(sourceHoles, boundaryName),
    ),
    ...(teeSets.length > 0 && { teeSets }),
  };
}
