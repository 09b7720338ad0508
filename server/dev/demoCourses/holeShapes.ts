import {
  calculateBearingDegrees,
  calculateLineLengthMeters,
  findPointAlongLine,
  type LatLng,
  movePoint,
} from '@fairpace/domain';
import { range, sumBy } from 'es-toolkit';

import type { HoleLayout } from './layout.ts';
import { createBlob, type RandomSource, smoothPolygon } from './outlines.ts';

const GREEN_HALF_LENGTH_METERS = 19;
const GREEN_HALF_WIDTH_METERS = 15;
const TEE_BOX_HALF_LENGTH_METERS = 6;
const TEE_BOX_HALF_WIDTH_METERS = 4.5;
const FAIRWAY_START_METERS = 85;
const PAR_3_APRON_LENGTH_METERS = 52;
const FAIRWAY_HALF_WIDTH_METERS = 20;
const FAIRWAY_STATION_SPACING_METERS = 20;
const FAIRWAY_BUNKER_OFFSET_METERS = 24;
/** The fairway's half width beside a bunker. */
const PINCHED_HALF_WIDTH_METERS = 12;
const DEGREES_PER_CLOCK_HOUR = 30;

/** The smoothed line from the back tee to the green's centre. */
type Spine = LatLng[];

function getBearingAt(spine: Spine, meters: number): number {
  return calculateBearingDegrees(
    findPointAlongLine(spine, meters - 5),
    findPointAlongLine(spine, meters + 5),
  );
}

/** Local coordinates in metres, with their origin on the spine. */
function createFrame(
  spine: Spine,
  meters: number,
  rotationDegrees = 0,
): (forward: number, right: number) => LatLng {
  const origin = findPointAlongLine(spine, meters);
  const bearing = getBearingAt(spine, meters) + rotationDegrees;
  return (forward, right) => movePoint(movePoint(origin, forward, bearing), right, bearing + 90);
}

/** 1 at distance 0, falling smoothly towards 0. */
function calculateFalloff(distance: number, radius: number): number {
  return Math.exp(-((distance / radius) ** 2));
}

export function createTeeBox(spine: Spine, meters: number): LatLng[] {
  const toPoint = createFrame(spine, meters);
  // A superellipse: a rectangle with rounded corners.
  const controlPoints = range(8).map((index) => {
    const angle = ((index + 0.5) * Math.PI) / 4;
    return toPoint(
      Math.cbrt(Math.cos(angle)) * TEE_BOX_HALF_LENGTH_METERS,
      Math.cbrt(Math.sin(angle)) * TEE_BOX_HALF_WIDTH_METERS,
    );
  });
  return smoothPolygon(controlPoints, 1);
}

export function createGreen(spine: Spine, random: RandomSource): LatLng[] {
  const toPoint = createFrame(spine, calculateLineLengthMeters(spine), 70 * (random() - 0.5));
  return createBlob(
    (x, y) => toPoint(x * GREEN_HALF_LENGTH_METERS, y * GREEN_HALF_WIDTH_METERS),
    0.28,
    random,
  );
}

export function createFairway(spine: Spine, layout: HoleLayout, random: RandomSource): LatLng[] {
  const holeLength = calculateLineLengthMeters(spine);
  const start = layout.par === 3 ? holeLength - PAR_3_APRON_LENGTH_METERS : FAIRWAY_START_METERS;
  const end = holeLength - GREEN_HALF_LENGTH_METERS / 3;
  const intervalCount = Math.ceil((end - start) / FAIRWAY_STATION_SPACING_METERS);
  const stations = range(intervalCount + 1).map(
    (index) => start + ((end - start) * index) / intervalCount,
  );

  function createEdge(side: -1 | 1): LatLng[] {
    const phase = 2 * Math.PI * random();
    const bunkers = layout.fairwayBunkers.filter((meters) => Math.sign(meters) === side);
    return stations.map((meters) => {
      const naturalWidth = FAIRWAY_HALF_WIDTH_METERS + 4 * Math.sin(meters / 26 + phase);
      const pinch = Math.min(
        1,
        sumBy(bunkers, (bunker) => calculateFalloff(meters - Math.abs(bunker), 26)),
      );
      const taper =
        1 - 0.5 * calculateFalloff(meters - start, 14) - 0.55 * calculateFalloff(end - meters, 32);
      const halfWidth = (naturalWidth + (PINCHED_HALF_WIDTH_METERS - naturalWidth) * pinch) * taper;
      return createFrame(spine, meters)(0, side * halfWidth);
    });
  }

  return smoothPolygon([...createEdge(-1), ...createEdge(1).reverse()]);
}

export function createFairwayBunker(
  spine: Spine,
  signedMeters: number,
  random: RandomSource,
): LatLng[] {
  const toPoint = createFrame(spine, Math.abs(signedMeters));
  const side = Math.sign(signedMeters);
  const halfLength = 12 + 5 * random();
  return createBlob(
    (x, y) => toPoint(x * halfLength, side * (FAIRWAY_BUNKER_OFFSET_METERS + 8 * y + 3 * x ** 2)),
    0.65,
    random,
  );
}

/** Drawn in polar coordinates, so that it curves around the green. */
export function createGreenBunker(spine: Spine, clockHour: number, random: RandomSource): LatLng[] {
  const holeLength = calculateLineLengthMeters(spine);
  const greenCentre = findPointAlongLine(spine, holeLength);
  const bearing = getBearingAt(spine, holeLength) + clockHour * DEGREES_PER_CLOCK_HOUR;
  const halfArcDegrees = 22 + 12 * random();
  return createBlob(
    (x, y) =>
      movePoint(greenCentre, GREEN_HALF_LENGTH_METERS + 5 + 6 * y, bearing + x * halfArcDegrees),
    0.5,
    random,
  );
}
