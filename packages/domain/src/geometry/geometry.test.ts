import { describe, expect, it } from 'vitest';

import {
  calculateDistanceMeters,
  calculateDistanceToPolygonMeters,
  createCirclePolygon,
  movePoint,
  projectOntoLine,
} from './geometry.ts';

const ORIGIN = { lat: 52, lng: 5 };

describe('calculateDistanceMeters', () => {
  it('measures one degree of latitude as 111.195 km', () => {
    expect(calculateDistanceMeters(ORIGIN, { lat: 53, lng: 5 })).toBeCloseTo(111_195, 0);
  });

  it('measures across the antimeridian', () => {
    const meters = calculateDistanceMeters({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 });

    expect(meters).toBeCloseTo(111.2, 1);
  });
});

describe('projectOntoLine', () => {
  const line = [ORIGIN, movePoint(ORIGIN, 100, 0), movePoint(ORIGIN, 300, 0)];
  const point = movePoint(movePoint(ORIGIN, 180, 0), 30, 90);

  it('returns the distance to the line', () => {
    expect(projectOntoLine(point, line).offsetMeters).toBeCloseTo(30, 1);
  });

  it('returns the distance along the line', () => {
    expect(projectOntoLine(point, line).progressMeters).toBeCloseTo(180, 1);
  });
});

describe('calculateDistanceToPolygonMeters', () => {
  const polygon = createCirclePolygon(ORIGIN, 15);

  it('returns 0 inside the polygon', () => {
    expect(calculateDistanceToPolygonMeters(movePoint(ORIGIN, 10, 45), polygon)).toBe(0);
  });

  it('measures to the nearest edge from outside', () => {
    expect(calculateDistanceToPolygonMeters(movePoint(ORIGIN, 40, 0), polygon)).toBeCloseTo(25, 1);
  });
});
