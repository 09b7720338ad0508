import { closePolygon, createCirclePolygon, movePoint, roundPoint } from '@fairpace/domain';

import { serializeGeoJson } from '../../dev/demoCourses/osmFiles.ts';
import { parseCourseFile } from '../../src/courses/import/parseCourseFile.ts';

/** Metres east and north of a point near Sydney. */
export function createPoint(east, north) {
  return roundPoint(movePoint(movePoint({ lat: -33.9, lng: 151.1 }, east, 90), north, 0));
}

/** By default a par 4 that runs 300 m north from `east`. */
export function createHoleWay(ref, east, tags = {}) {
  return {
    tags: { golf: 'hole', ref: String(ref), par: '4', ...tags },
    points: [createPoint(east, 0), createPoint(east, 300)],
  };
}

/** Holes 100 m apart in alternating directions, so that each tee is beside the previous green. */
export function createRouting(numbers, firstEast = 0, tags = {}) {
  return numbers.map((number, index) => {
    const way = createHoleWay(number, firstEast + 100 * index, tags);
    return index % 2 === 0 ? way : { ...way, points: way.points.toReversed() };
  });
}

export function createCircleWay(tags, east, north, radiusMeters) {
  return {
    tags,
    points: closePolygon(createCirclePolygon(createPoint(east, north), radiusMeters)),
  };
}

export function parseText(text) {
  return parseCourseFile(Buffer.from(text));
}

export function importWays(ways) {
  return parseText(serializeGeoJson(ways));
}
