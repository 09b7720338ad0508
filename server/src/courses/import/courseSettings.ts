import {
  type CourseDraft,
  type HoleDraft,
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

/** A course's own name, such as "North", follows the club's unless the club's contains it. */
function createName(holes: CourseHole[], boundaryName = ''): string {
  const prefix = findMostFrequent(holes.map(({ labelPrefix }) => labelPrefix));
  const commonPrefix = holes.every(({ labelPrefix }) => labelPrefix === prefix)
    ? prefix
    : undefined;
  const nineNames = partition(holes, ({ numbers }) => numbers.some((number) => number <= 9)).map(
    (nine) => findMostFrequent(nine.map(({ courseName }) => courseName)),
  );
  const ownName = uniq(compact(nineNames)).join(' / ') || (commonPrefix ?? '');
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

export function inferCourseSettings(sourceHoles: CourseHole[], holes: HoleDraft[]): CourseSettings {
  const boundary = findMostFrequent(sourceHoles.map((hole) => hole.boundary)) ?? {};
  const ends = sourceHoles.flatMap(({ start, end }) => [start, end]);
  const centre = roundPoint({
    lat: meanBy(ends, ({ lat }) => lat),
    lng: meanBy(ends, ({ lng }) => lng),
  });
  const [firstPhone] = (boundary.phone ?? boundary['contact:phone'] ?? '').split(';');
  const teeSets = listTeeSets(holes);
  return {
    name: cleanText(createName(sourceHoles, boundary.name), MAX_NAME_LENGTH) || UNNAMED_COURSE_NAME,
    town: cleanText(boundary['addr:city'] ?? boundary['addr:suburb'] ?? '', MAX_NAME_LENGTH),
    centre,
    timeZone: lookUpTimeZone(centre.lat, centre.lng),
    proShopPhone: phoneField.safeParse(firstPhone).data ?? null,
    attribution: OSM_ATTRIBUTION,
    ...(teeSets.length > 0 && { teeSets }),
  };
}
