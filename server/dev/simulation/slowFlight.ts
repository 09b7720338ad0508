import { randomInt, randomUniform } from 'd3-random';

import { createRandomSource } from './random.ts';
import type { FlightStart } from './types.ts';

const MIN_EXTRA_TIME_SHARE = 0.15;
const MAX_EXTRA_TIME_SHARE = 0.25;

/** Shots and walking each take about half of a hole, so one of them alone needs twice the share. */
export const SLOW_FLIGHT_TYPES = {
  everything: { shots: 1, moving: 1, fromHoleIndex: 0 },
  onlyShots: { shots: 2, moving: 0, fromHoleIndex: 0 },
  onlyWalking: { shots: 0, moving: 2, fromHoleIndex: 0 },
  fromMidRound: { shots: 1, moving: 1, fromHoleIndex: 7 },
};
export type SlowFlightType = keyof typeof SLOW_FLIGHT_TYPES;

interface SlowFlightOptions extends Pick<FlightStart, 'playThroughHoleNumber'> {
  type?: SlowFlightType;
}

/** Makes one four-ball, chosen by `seed`, 15 to 25% slower. It is the only one with `slowness`. */
export function injectSlowFlight(
  starts: readonly FlightStart[],
  seed: number,
  { type = 'everything', playThroughHoleNumber }: SlowFlightOptions = {},
): FlightStart[] {
  const random = createRandomSource('slow flight', seed);
  const slowIndex = randomInt.source(random)(starts.length)();
  const share = randomUniform.source(random)(MIN_EXTRA_TIME_SHARE, MAX_EXTRA_TIME_SHARE)();
  const { shots, moving, fromHoleIndex } = SLOW_FLIGHT_TYPES[type];
  const slowness = { shots: 1 + shots * share, moving: 1 + moving * share, fromHoleIndex };
  return starts.map((start, index) =>
    index === slowIndex
      ? {
          ...start,
          paceFactor: 1,
          slowness,
          isTwoBall: false,
          usesCart: start.usesCart && type !== 'onlyWalking',
          playThroughHoleNumber,
        }
      : start,
  );
}
