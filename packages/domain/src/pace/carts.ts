import type { HoleLog } from '../progress/types.ts';
import { calculateMedian } from './quantiles.ts';

// A phone that stays in a cart is weaker evidence than one that walks. It shows no walking speed,
// and where it is parked it cannot tell putting from waiting on the next tee.

/** Above a brisk walk. */
export const MIN_CART_METERS_PER_SECOND = 1.8;
/** From parking beside a green to driving off. */
const USUAL_GREENSIDE_MINUTES = 6;

export function isInCart(holeLogs: readonly HoleLog[]): boolean {
  const speeds: number[] = [];
  for (const { stageTimes } of holeLogs)
    if (stageTimes?.movingSeconds) speeds.push(stageTimes.movingMeters / stageTimes.movingSeconds);
  return calculateMedian(speeds) >= MIN_CART_METERS_PER_SECOND;
}

/** For a phone in a cart, how long its players probably putted on after the logged hole change. */
export function estimateUnseenPuttingMinutes({ stageTimes }: HoleLog): number {
  const seconds = stageTimes?.greensideSeconds ?? null;
  return seconds === null ? 0 : Math.max(0, USUAL_GREENSIDE_MINUTES - seconds / 60);
}
