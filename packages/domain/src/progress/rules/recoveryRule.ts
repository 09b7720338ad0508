import { meanBy, minBy } from 'es-toolkit';

import type { PlayingHole } from '../../course/index.ts';
import { projectOntoLine } from '../../geometry/index.ts';
import { calculateActiveMinutes } from '../../pace/delta.ts';
import { MS_PER_MINUTE } from '../../time.ts';
import { followsSignalGap, updateDetector } from '../detectorState.ts';
import {
  calculateLineDistanceMeters,
  isOnAnyTee,
  isOnGreen,
  OFF_HOLE_METERS,
  ON_HOLE_METERS,
} from '../holeAreas.ts';
import { returnToHole } from '../holeChanges.ts';
import { findHole, getCurrentIndex, listPlannedHoles } from '../plannedHoles.ts';
import { advanceAutomatically } from './revertRule.ts';
import { isReturningFromSuspension } from '../suspensions.ts';
import type { DetectorState, Fix, FlightContext, FlightProgress } from '../types.ts';

const RECOVERY_DURATION_MS = 2 * MS_PER_MINUTE;
const RECOVERY_PROGRESS_METERS = 50;

interface RecoveryEvidence {
  recovery: DetectorState['recovery'];
  isConclusive: boolean;
  /** False while the flight has stayed in one spot. */
  hasAdvanced: boolean;
}

/** The fractional hole index at which a flight that keeps to par time would be. */
export function calculateExpectedIndex(
  progress: FlightProgress,
  fix: Fix,
  { holes, plan, suspensions }: FlightContext,
): number {
  const enteredAt = progress.holeLogs.at(-1)?.enteredAt ?? plan.teeTime;
  const minutes = calculateActiveMinutes(enteredAt, fix.at, suspensions);
  return (
    Math.max(0, getCurrentIndex(progress)) + minutes / meanBy(holes, (hole) => hole.parTimeMin)
  );
}

/**
 * The index of the hole that `fix` is on. Where holes overlap, as all do on a nine that is played
 * twice, it is the one nearest to `expectedIndex`.
 */
function findOccupiedIndex(
  progress: FlightProgress,
  fix: Fix,
  holes: readonly PlayingHole[],
  expectedIndex: number,
): number | undefined {
  const occupiedIndexes = holes.flatMap((hole, index) =>
    calculateLineDistanceMeters(fix, hole) <= ON_HOLE_METERS ? [index] : [],
  );
  return (
    occupiedIndexes.find((index) => index === progress.detector.recovery?.holeIndex) ??
    minBy(occupiedIndexes, (index) => Math.abs(index - expectedIndex))
  );
}

/** Adds `fix` to the evidence that the flight plays one of `holes`, which start the playing order. */
export function collectRecoveryEvidence(
  progress: FlightProgress,
  fix: Fix,
  holes: readonly PlayingHole[],
  context: FlightContext,
): RecoveryEvidence {
  const expectedIndex = calculateExpectedIndex(progress, fix, context);
  const holeIndex = findOccupiedIndex(progress, fix, holes, expectedIndex) ?? -1;
  const hole = holes[holeIndex];
  if (!hole) return { recovery: null, isConclusive: false, hasAdvanced: false };

  const { progressMeters } = projectOntoLine(fix, hole.centreLine);
  const { recovery } = progress.detector;
  if (recovery?.holeIndex !== holeIndex) {
    const isEstimated = followsSignalGap(progress, fix.at) || !isOnAnyTee(fix, hole, context.plan);
    return {
      recovery: { holeIndex, firstFixAt: fix.at, minProgressMeters: progressMeters, isEstimated },
      isConclusive: false,
      hasAdvanced: false,
    };
  }
  const minProgressMeters = Math.min(recovery.minProgressMeters, progressMeters);
  const hasAdvanced = progressMeters - minProgressMeters >= RECOVERY_PROGRESS_METERS;
  // A flight makes no progress while it tees off or putts. That counts if it had time to get there.
  const isAtHoleEnd =
    holeIndex <= expectedIndex && (isOnGreen(fix, hole) || isOnAnyTee(fix, hole, context.plan));
  return {
    recovery: { ...recovery, minProgressMeters },
    isConclusive:
      fix.at - recovery.firstFixAt >= RECOVERY_DURATION_MS && (hasAdvanced || isAtHoleEnd),
    hasAdvanced,
  };
}

/** Finds the flight on a later hole after lost signal or a skipped hole. */
export function applyRecoveryRule(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const hole = findHole(progress, context);
  if (!hole) return progress;
  if (
    calculateLineDistanceMeters(fix, hole) <= OFF_HOLE_METERS ||
    isReturningFromSuspension(fix.at, context.suspensions)
  )
    return progress.detector.recovery ? updateDetector(progress, { recovery: null }) : progress;

  const holes = listPlannedHoles(context);
  const { recovery, isConclusive } = collectRecoveryEvidence(progress, fix, holes, context);
  if (!recovery || !isConclusive) return updateDetector(progress, { recovery });

  // Playing a hole that the previous recovery passed over shows that that recovery was wrong.
  const { holeIndex, firstFixAt, isEstimated } = recovery;
  const currentIndex = getCurrentIndex(progress);
  const originIndex =
    holeIndex > currentIndex ? currentIndex : progress.detector.recoveredFromIndex;
  if (originIndex === null || holeIndex <= originIndex)
    return updateDetector(progress, { recovery: null });

  const origin = originIndex === currentIndex ? progress : returnToHole(progress, originIndex);
  const change = { holeIndex, at: firstFixAt, source: 'recovered', isEstimated } as const;
  return updateDetector(advanceAutomatically(origin, fix, change, context), {
    recoveredFromIndex: originIndex,
  });
}
