export { MIN_CART_METERS_PER_SECOND } from './traffic/carts.ts';
export { calculateCoursePace } from './coursePace.ts';
export * from './causes/delayAccount.ts';
export {
  calculateActiveMinutes,
  calculateDeltaMinutes,
  calculateHoleMinutes,
  getFlightClockTime,
  getPaceStatus,
  MIN_PLAYED_PAR_TIME_RATIO,
} from './delta.ts';
export { listFlightsAhead } from './flightsAhead.ts';
export { calculateRoundTime } from './roundTime.ts';
export { MIN_GREEN_SECONDS, MIN_MOVING_METERS } from './evidence/stageSamples.ts';
export { planTeeIntervals, type TeeIntervalPlan } from './forecast/teeIntervalPlanner.ts';
export { hasRecentPosition, isPlaced, isTracked } from './traffic/tracking.ts';
export * from './types.ts';
export { calculateHoleTimes } from './causes/waiting.ts';
