import type { Timestamp } from '../../time.ts';
import { updateDetector } from '../detectorState.ts';
import { isAccuracyAcceptable } from '../fixes/fixFilter.ts';
import { listPlannedHoles } from '../plannedHoles.ts';
import { calculateExpectedIndex, collectRecoveryEvidence } from '../rules/recoveryRule.ts';
import { isReturningFromSuspension } from '../suspensions.ts';
import type { DetectorState, Fix, FlightContext, FlightProgress } from '../types.ts';

/** No flight plays more than this many holes in the par time of one. */
const MAX_HOLES_PER_PAR_TIME = 1.5;

/** Kept on the phone only. It holds no coordinates. */
export interface MissedStartState {
  evidence: DetectorState['recovery'];
  /** Set once the evidence is conclusive. The phone sends it in place of the positions. */
  command: { type: 'tee_off'; at: Timestamp } | null;
}

export const INITIAL_MISSED_START_STATE: MissedStartState = { evidence: null, command: null };

/**
 * Starts a flight that had no signal on its opening holes. Call it with each position that is not
 * reportable. It requires progress along a hole, which a phone in a house beside it never makes.
 */
export function detectMissedStart(
  { evidence }: MissedStartState,
  position: Fix,
  progress: FlightProgress,
  context: FlightContext,
): MissedStartState {
  const { plan, suspensions } = context;
  if (
    progress.status !== 'waiting' ||
    position.at < plan.teeTime ||
    isReturningFromSuspension(position.at, suspensions)
  )
    return INITIAL_MISSED_START_STATE;
  if (!isAccuracyAcceptable(position.accuracyMeters)) return { evidence, command: null };

  const maxHoleIndex = calculateExpectedIndex(progress, position, context) * MAX_HOLES_PER_PAR_TIME;
  const { recovery, isConclusive, hasAdvanced } = collectRecoveryEvidence(
    updateDetector(progress, { recovery: evidence }),
    position,
    listPlannedHoles(context).filter((_hole, index) => index <= maxHoleIndex),
    context,
  );
  if (!isConclusive || !hasAdvanced) return { evidence: recovery, command: null };

  // The reducer ignores a command that is older than the last one.
  const at = Math.max(plan.teeTime, progress.detector.lastCommand?.at ?? 0);
  return { evidence: null, command: { type: 'tee_off', at } };
}
