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
} from './fixes/deviceSelection.ts';
export * from './fixes/fixFilter.ts';
export * from './flightRecord.ts';
export * from './start/missedStart.ts';
export type { StageTimes } from './stageTimes.ts';
export { getCurrentHoleNumber } from './plannedHoles.ts';
export * from './start/startHole.ts';
export * from './start/startHoleChange.ts';
export * from './start/startRules.ts';
export { isPlaySuspended } from './suspensions.ts';
export * from './fixes/trackingStop.ts';
export * from './types.ts';
