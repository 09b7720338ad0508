export { countPhysicalHoles } from './courseLayout.ts';
export { calculateCoursePace } from './coursePace.ts';
export { hasRecentPosition } from './delayCause.ts';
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
export { planTeeIntervals, type TeeIntervalPlan } from './teeIntervalPlanner.ts';
export * from './types.ts';
export { calculateHoleTimes } from './waiting.ts';
