import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { range } from 'es-toolkit';

import { createRandomSource } from './random.ts';
import type { FlightStart, SimulationHole } from './types.ts';

const SECOND_TEE_HOLE_NUMBER = 10;
const EMPTY_TEE_TIME_PROBABILITY = 0.1;
const CART_PROBABILITY = 0.25;
const TWO_BALL_PROBABILITY = 0.15;

interface StartOptions {
  firstTeeTime: Timestamp;
  intervalMinutes: number;
  flightCount: number;
}

export function createOneTeeStarts({
  firstTeeTime,
  intervalMinutes,
  flightCount,
}: StartOptions): FlightStart[] {
  return range(flightCount).map((index) => ({
    teeTime: firstTeeTime + index * intervalMinutes * MS_PER_MINUTE,
    startHole: 1,
  }));
}

/** Half of the flights start on hole 1, and half at the same times on hole 10. */
export function createTwoTeeStarts(options: StartOptions): FlightStart[] {
  return createOneTeeStarts({ ...options, flightCount: options.flightCount / 2 }).flatMap(
    (start) => [start, { ...start, startHole: SECOND_TEE_HOLE_NUMBER }],
  );
}

/** One flight on every hole, and a second one an interval later on each par 5. */
export function createShotgunStarts(
  holes: readonly SimulationHole[],
  options: Omit<StartOptions, 'flightCount'>,
): FlightStart[] {
  return holes.flatMap(({ number, par }) =>
    createOneTeeStarts({ ...options, flightCount: par === 5 ? 2 : 1 }).map((start) => ({
      ...start,
      startHole: number,
    })),
  );
}

/** Leaves each start tracked with the probability `trackedShare`. */
export function hideStarts<Start extends FlightStart>(
  starts: readonly Start[],
  trackedShare: number,
  seed: number,
): Start[] {
  const random = createRandomSource('tracked', seed);
  return starts.map((start) => ({ ...start, isUntracked: random() >= trackedShare }));
}

/** Leaves tee times empty, and mixes carts and two-balls among the walking four-balls. */
export function varyStarts(starts: readonly FlightStart[], seed: number): FlightStart[] {
  const random = createRandomSource('variety', seed);
  return starts
    .filter(() => random() >= EMPTY_TEE_TIME_PROBABILITY)
    .map((start) => ({
      ...start,
      usesCart: random() < CART_PROBABILITY,
      isTwoBall: random() < TWO_BALL_PROBABILITY,
    }));
}
