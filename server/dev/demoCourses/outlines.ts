import type { LatLng } from '@fairpace/domain';
import { range, round } from 'es-toolkit';

/** Returns a number from 0 to 1. */
export type RandomSource = () => number;

const BLOB_CONTROL_POINT_COUNT = 9;
const COORDINATE_DECIMALS = 7;

export function roundPoint({ lat, lng }: LatLng): LatLng {
  return { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) };
}

function interpolatePoint(from: LatLng, to: LatLng, fraction: number): LatLng {
  return roundPoint({
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  });
}

/** One step of Chaikin's algorithm, which doubles the vertex count. */
function cutCorners(polygon: LatLng[]): LatLng[] {
  return polygon.flatMap((vertex, index) => {
    const nextVertex = polygon[(index + 1) % polygon.length] ?? vertex;
    return [0.25, 0.75].map((fraction) => interpolatePoint(vertex, nextVertex, fraction));
  });
}

export function smoothPolygon(controlPoints: LatLng[], iterationCount = 2): LatLng[] {
  return range(iterationCount).reduce(cutCorners, controlPoints);
}

/** Keeps both ends of the line. */
export function smoothLine(controlPoints: LatLng[], iterationCount: number): LatLng[] {
  return range(iterationCount).reduce(
    (line) => [...line.slice(0, 1), ...cutCorners(line).slice(0, -2), ...line.slice(-1)],
    controlPoints,
  );
}

/** An irregular rounded outline. `toPoint` maps the unit disc onto the course. */
export function createBlob(
  toPoint: (x: number, y: number) => LatLng,
  irregularity: number,
  random: RandomSource,
): LatLng[] {
  const controlPoints = range(BLOB_CONTROL_POINT_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / BLOB_CONTROL_POINT_COUNT;
    const radius = 1 - irregularity * random() ** 2;
    return toPoint(radius * Math.cos(angle), radius * Math.sin(angle));
  });
  return smoothPolygon(controlPoints);
}
