import { type LatLng, movePoint, roundPoint } from '@fairpace/domain';
import { range } from 'es-toolkit';

import type { RandomSource } from '../simulation/random.ts';
import { createBlob, createWave } from './outlines.ts';

const GREEN_RADIUS_METERS = 15.5;
/** Relative amplitudes for two and three lobes. */
const GREEN_HARMONICS = { 2: 0.17, 3: 0.065 };
const COLLAR_WIDTH_METERS = 4.5;
const BUNKER_HALF_WIDTH_METERS = 5.5;
const DEGREES_PER_CLOCK_HOUR = 30;

/** Polar coordinates around a green: degrees from the line of play, and metres from its edge. */
export type GreenFrame = (degrees: number, marginMeters: number) => LatLng;

export function createGreenFrame(
  centre: LatLng,
  bearingDegrees: number,
  random: RandomSource,
): GreenFrame {
  const getScale = createWave(GREEN_HARMONICS, random);
  return (degrees, marginMeters) => {
    const radius = GREEN_RADIUS_METERS * getScale((degrees * Math.PI) / 180);
    return roundPoint(movePoint(centre, radius + marginMeters, bearingDegrees + degrees));
  };
}

export function createGreen(toPoint: GreenFrame): LatLng[] {
  return range(0, 360, 9).map((degrees) => toPoint(degrees, 0));
}

/** The part of the fairway's outline that wraps around the green, from left to right. */
export function createCollar(toPoint: GreenFrame): LatLng[] {
  return range(-140, 141, 28).map((degrees) => toPoint(degrees, COLLAR_WIDTH_METERS));
}

export function createGreenBunker(
  toPoint: GreenFrame,
  clockHour: number,
  random: RandomSource,
): LatLng[] {
  const halfArcDegrees = 19 + 7 * random();
  return createBlob(
    (x, y) =>
      toPoint(
        clockHour * DEGREES_PER_CLOCK_HOUR + x * halfArcDegrees,
        COLLAR_WIDTH_METERS + (1.25 + y) * BUNKER_HALF_WIDTH_METERS,
      ),
    random,
  );
}
