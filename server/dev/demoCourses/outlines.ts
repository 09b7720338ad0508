import { type LatLng, roundPoint } from '@fairpace/domain';
import { range, sumBy } from 'es-toolkit';

import type { RandomSource } from '../simulation/random.ts';

const BLOB_VERTEX_COUNT = 36;
const BLOB_HARMONICS = { 3: 0.11, 4: 0.03 };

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

/** A periodic function around 1. `harmonics` maps lobe counts to amplitudes; phases are random. */
export function createWave(
  harmonics: Record<number, number>,
  random: RandomSource,
): (radians: number) => number {
  const terms = Object.entries(harmonics).map(([lobeCount, amplitude]) => ({
    lobeCount: Number(lobeCount),
    amplitude,
    phase: 2 * Math.PI * random(),
  }));
  return (radians) =>
    1 +
    sumBy(
      terms,
      ({ lobeCount, amplitude, phase }) => amplitude * Math.cos(lobeCount * radians + phase),
    );
}

/** A lobed outline. `toPoint` maps the unit disc onto the course. */
export function createBlob(
  toPoint: (x: number, y: number) => LatLng,
  random: RandomSource,
): LatLng[] {
  const getRadius = createWave(BLOB_HARMONICS, random);
  return range(BLOB_VERTEX_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / BLOB_VERTEX_COUNT;
    const radius = getRadius(angle);
    const x = Math.cos(angle);
    // A narrow waist keeps the ends round when the outline is stretched along x.
    const y = Math.sin(angle) * (0.72 + 0.8 * x ** 2);
    return roundPoint(toPoint(radius * x, radius * y));
  });
}
