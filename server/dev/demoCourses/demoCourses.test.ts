import { calculateDistanceMeters, isInsidePolygon, listCourseProblems } from '@fairpace/domain';
import { sumBy, uniqBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createAlderParkCourses,
  createHeronLakesCourse,
  createSaltmarshLinksCourse,
} from './index.ts';

describe.each([
  ['Heron Lakes', createHeronLakesCourse(), 72],
  ['Saltmarsh Links', createSaltmarshLinksCourse(), 36],
  ['Alder Park', createAlderParkCourses()[0], 72],
])('%s', (_name, course, expectedPar) => {
  it('can be published', () => {
    expect(listCourseProblems(course)).toEqual([]);
  });

  it(`has par ${expectedPar}`, () => {
    expect(sumBy(course.holes, (hole) => hole.par)).toBe(expectedPar);
  });

  it('has a short walk from each green to the next tee', () => {
    const longWalks = course.holes.filter((hole) => {
      const nextHole = course.holes[hole.number % course.holeCount];
      const limitMeters = hole.number % 9 === 0 ? 160 : 70;
      return calculateDistanceMeters(hole.greenCentre, nextHole.tee) > limitMeters;
    });

    expect(longWalks).toEqual([]);
  });

  it('has no overlapping tee boxes, fairways or hazards', () => {
    const shapes = uniqBy(
      course.holes.flatMap((hole) =>
        [
          ...hole.teeBoxes.map((polygon) => ({ type: 'tee', polygon })),
          ...hole.fairways,
          ...hole.hazards,
        ].map(({ type = 'fairway', polygon }) => ({ label: `${type} ${hole.number}`, polygon })),
      ),
      ({ polygon }) => JSON.stringify(polygon[0]),
    );

    const overlaps = shapes.flatMap((shape) =>
      shapes
        .filter(
          (other) =>
            other !== shape && calculateDistanceMeters(shape.polygon[0], other.polygon[0]) < 500,
        )
        .filter((other) => shape.polygon.some((point) => isInsidePolygon(point, other.polygon)))
        .map((other) => `${shape.label} and ${other.label}`),
    );

    expect(overlaps).toEqual([]);
  });
});
