import { MS_PER_MINUTE, type Timestamp } from '../time.ts';
import { createStageTracker } from './stageTimes.ts';
import type { DetectorState, FlightProgress, HoleDetectorState } from './types.ts';

/** After this long without a fix, the time of a hole change is not known. */
const SIGNAL_GAP_MS = 3 * MS_PER_MINUTE;

export const INITIAL_HOLE_STATE: HoleDetectorState = {
  isTeePending: false,
  isTeeShotPending: false,
  greenApproach: null,
  greenVisit: null,
  revert: null,
  recovery: null,
  recoveredFromIndex: null,
  blockedIndex: null,
  rewind: null,
  shelter: null,
  holedOutAt: null,
};

export function createFlightProgress(): FlightProgress {
  return {
    status: 'waiting',
    placement: 'none',
    holeLogs: [],
    finishedAt: null,
    lastFix: null,
    detector: {
      ...INITIAL_HOLE_STATE,
      lastFixAt: null,
      lastCommand: null,
      lastActionAt: null,
      teeVisitAt: null,
      provisionalStart: null,
      estimatedEntryIndexes: [],
      isFinishProvisional: false,
      stageTracker: createStageTracker(),
    },
  };
}

export function updateDetector(
  progress: FlightProgress,
  changes: Partial<DetectorState>,
): FlightProgress {
  return { ...progress, detector: { ...progress.detector, ...changes } };
}

export function recordAction(progress: FlightProgress, at: Timestamp): FlightProgress {
  return updateDetector(progress, {
    lastActionAt: Math.max(at, progress.detector.lastActionAt ?? at),
  });
}

export function followsSignalGap({ detector }: FlightProgress, at: Timestamp): boolean {
  return detector.lastFixAt === null || at - detector.lastFixAt > SIGNAL_GAP_MS;
}
