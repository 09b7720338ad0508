import type { HoleLog } from '../../progress/types.ts';
import { calculateMedian } from '../quantiles.ts';

// A phone that stays in a cart is weaker evidence than one that walks. It shows no walking speed,
// and where it is parked it cannot tell putting from waiting on the next tee.

/** Above a brisk walk. */
export const MIN_CART_METERS_PER_SECOND = 1.8;

export function isInCart(holeLogs: readonly HoleLog[]): boolean {
  const speeds: number[] = [];
  for (const { stageTimes } of holeLogs)
    if (stageTimes?.movingSeconds) speeds.push(stageTimes.movingMeters / stageTimes.movingSeconds);
  return calculateMedian(speeds) >= MIN_CART_METERS_PER_SECOND;
}
