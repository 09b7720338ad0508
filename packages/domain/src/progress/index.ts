export {
  getResumeDeadline,
  MIN_RESUME_WINDOW_MS,
  NO_FIX_TIMEOUT_MINUTES,
  WAITING_TIMEOUT_MINUTES,
} from './abandonment.ts';
export * from './applyFlightInput.ts';
export { createFlightProgress } from './detectorState.ts';
export {
  FAILOVER_TIMEOUT_MS,
  findMovement,
  isRedundantFix,
  isWithGroup,
} from './deviceSelection.ts';
export * from './fixFilter.ts';
export * from './flightRecord.ts';
export * from './missedStart.ts';
export type { StageTimes } from './stageTimes.ts';
export { getCurrentHoleNumber } from './plannedHoles.ts';
export * from './startHole.ts';
export * from './startHoleChange.ts';
export * from './startRules.ts';
export { isPlaySuspended } from './suspensions.ts';
export * from './trackingStop.ts';
export * from './types.ts';
