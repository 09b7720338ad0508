import {
  calculateBearingDegrees,
  calculateLineLengthMeters,
  findPointAlongLine,
  type LatLng,
  movePoint,
} from '@fairpace/domain';
import { range, sumBy } from 'es-toolkit';

import type { RandomSource } from '../simulation/random.ts';
import type { HoleLayout } from './layout.ts';
import { createBlob, smoothPolygon } from './outlines.ts';

const TEE_BOX_HALF_LENGTH_METERS = 6;
const TEE_BOX_HALF_WIDTH_METERS = 5;
const FAIRWAY_START_METERS = 72;
const PAR_3_APRON_FRACTION = 0.45;
/** The distance from the green's centre at which the fairway is narrowest. */
const NECK_DISTANCE_METERS = 27;
const FAIRWAY_HALF_WIDTH_METERS = 21;
const FAIRWAY_STATION_SPACING_METERS = 20;
const FAIRWAY_BUNKER_OFFSET_METERS = 23;
/** The fairway's half width beside a bunker. */
const PINCHED_HALF_WIDTH_METERS = 12;

/** The smoothed line from the back tee to the green's centre. */
type Spine = LatLng[];

export function getBearingAt(spine: Spine, meters: number): number {
  return calculateBearingDegrees(
    findPointAlongLine(spine, meters - 5),
    findPointAlongLine(spine, meters + 5),
  );
}

/** Local coordinates in metres, with their origin on the spine. */
function createFrame(spine: Spine, meters: number): (forward: number, right: number) => LatLng {
  const origin = findPointAlongLine(spine, meters);
  const bearing = getBearingAt(spine, meters);
  return (forward, right) => movePoint(movePoint(origin, forward, bearing), right, bearing + 90);
}

/** 1 at distance 0, falling smoothly towards 0. */
function calculateFalloff(distance: number, radius: number): number {
  return Math.exp(-((distance / radius) ** 2));
}

export function createTeeBox(spine: Spine, meters: number, random: RandomSource): LatLng[] {
  const toPoint = createFrame(spine, meters);
  const halfLength = TEE_BOX_HALF_LENGTH_METERS * (0.8 + 0.45 * random());
  const offset = TEE_BOX_HALF_WIDTH_METERS * (random() - 0.5);
  // A superellipse: a rectangle with rounded corners.
  const controlPoints = range(8).map((index) => {
    const angle = ((index + 0.5) * Math.PI) / 4;
    return toPoint(
      Math.cbrt(Math.cos(angle)) * halfLength,
      Math.cbrt(Math.sin(angle)) * TEE_BOX_HALF_WIDTH_METERS + offset,
    );
  });
  return smoothPolygon(controlPoints, 1);
}

export function createFairway(
  spine: Spine,
  layout: HoleLayout,
  collar: LatLng[],
  random: RandomSource,
): LatLng[] {
  const holeLength = calculateLineLengthMeters(spine);
  const start = layout.par === 3 ? holeLength * (1 - PAR_3_APRON_FRACTION) : FAIRWAY_START_METERS;
  const end = holeLength - NECK_DISTANCE_METERS;
  const intervalCount = Math.ceil((end - start) / FAIRWAY_STATION_SPACING_METERS);
  const stations = range(intervalCount + 1).map(
    (index) => start + ((end - start) * index) / intervalCount,
  );

  function createEdge(side: -1 | 1): LatLng[] {
    const phase = 2 * Math.PI * random();
    const bunkers = layout.fairwayBunkers.filter((meters) => Math.sign(meters) === side);
    return stations.map((meters) => {
      const naturalWidth = FAIRWAY_HALF_WIDTH_METERS + 4.5 * Math.sin(meters / 21 + phase);
      const pinch = Math.min(
        1,
        sumBy(bunkers, (bunker) => calculateFalloff(meters - Math.abs(bunker), 26)),
      );
      const taper =
        1 - 0.5 * calculateFalloff(meters - start, 14) - 0.52 * calculateFalloff(end - meters, 20);
      const halfWidth = (naturalWidth + (PINCHED_HALF_WIDTH_METERS - naturalWidth) * pinch) * taper;
      return createFrame(spine, meters)(0, side * halfWidth);
    });
  }

  return smoothPolygon([...createEdge(-1), ...collar, ...createEdge(1).reverse()]);
}

export function createFairwayBunker(
  spine: Spine,
  signedMeters: number,
  random: RandomSource,
): LatLng[] {
  const toPoint = createFrame(spine, Math.abs(signedMeters));
  const side = Math.sign(signedMeters);
  const halfLength = 12 + 3 * random();
  return createBlob(
    (x, y) => toPoint(x * halfLength, side * (FAIRWAY_BUNKER_OFFSET_METERS + 7 * y + 3 * x ** 2)),
    random,
  );
}
