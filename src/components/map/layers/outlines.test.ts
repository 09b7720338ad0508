import { calculateDistanceToPolygonMeters, closePolygon, projectOntoLine } from '@fairpace/domain';

import { createPoint, createRectangle } from '../../../../test/support/maps';
import { bufferLine, bufferPolygon, roundCorners } from './outlines';

const SQUARE = createRectangle([0, 30], [0, 30]);

it.each([
  ['anticlockwise', SQUARE],
  ['clockwise', [...SQUARE].reverse()],
])('buffers a polygon outwards when it is %s', (_, polygon) => {
  const distances = bufferPolygon(polygon, 3).map((point) =>
    Math.round(calculateDistanceToPolygonMeters(point, polygon)),
  );

  expect(new Set(distances)).toEqual(new Set([3]));
});

it('buffers a dogleg by the same distance all round', () => {
  const line = [createPoint(0, 0), createPoint(0, 200), createPoint(100, 300)];

  const distances = bufferLine(line, 30).map((point) =>
    Math.round(projectOntoLine(point, line).offsetMeters),
  );

  expect(new Set(distances)).toEqual(new Set([30]));
});

it('rounds a right angle by less than a metre', () => {
  const outline = closePolygon(roundCorners(SQUARE));

  expect(projectOntoLine(SQUARE[0], outline).offsetMeters).toBeCloseTo(0.9, 1);
});
