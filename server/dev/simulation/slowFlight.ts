import { randomInt, randomUniform } from 'd3-random';

import { createRandomSource } from './random.ts';
import type { FlightStart } from './types.ts';

const MIN_SLOW_PACE_FACTOR = 1.15;
const MAX_SLOW_PACE_FACTOR = 1.25;

/** Makes one flight, chosen by `seed`, 15 to 25% slower. It is the only one with a `paceFactor`. */
export function injectSlowFlight(
  starts: readonly FlightStart[],
  seed: number,
  playThroughHoleNumber?: number,
): FlightStart[] {
  const random = createRandomSource('slow flight', seed);
  const slowIndex = randomInt.source(random)(starts.length)();
  const paceFactor = randomUniform.source(random)(MIN_SLOW_PACE_FACTOR, MAX_SLOW_PACE_FACTOR)();
  return starts.map((start, index) =>
    index === slowIndex ? { ...start, paceFactor, playThroughHoleNumber } : start,
  );
}
