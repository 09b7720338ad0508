import type { PlayingHole } from '../../course/index.ts';
import { calculateLineLengthMeters, projectOntoLine } from '../../geometry/index.ts';
import { MAX_RETURN_MS } from '../../pace/delta.ts';
import { followsSignalGap, updateDetector } from '../detectorState.ts';
import { isOnAnyTee, OFF_HOLE_METERS } from '../holeAreas.ts';
import { endAbsence, updateHoleLog } from '../holeChanges.ts';
import { findHole, getCurrentIndex } from '../plannedHoles.ts';
import { isPlaySuspended } from '../suspensions.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

// After a suspension, a flight's clock and detection restart when it is back where it stopped.

const STOP_RADIUS_METERS = 30;
/** Progress towards the green that shows play from a ball beyond the place of the stop. */
const PLAY_PROGRESS_METERS = 50;

/** Opens an absence at the first fix after the start of a suspension. */
export function detectShelter(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { lastFix, detector, status } = progress;
  if (!lastFix || detector.shelter || status !== 'playing') return progress;
  const suspension = context.suspensions.find(
    ({ startedAt }) => lastFix.at < startedAt && startedAt <= fix.at,
  );
  if (!suspension || followsSignalGap(progress, suspension.startedAt)) return progress;
  const hole = findHole(progress, context);
  if (!hole) return progress;

  const absences = [
    ...(progress.holeLogs.at(-1)?.absences ?? []),
    { startedAt: suspension.startedAt, endedAt: null },
  ];
  const stopProgressMeters = projectOntoLine(lastFix, hole.centreLine).progressMeters;
  return updateDetector(updateHoleLog(progress, getCurrentIndex(progress), { absences }), {
    shelter: { stopProgressMeters, minProgressMeters: null },
  });
}

/** A flight that stopped on a green can have holed out, and go back to the next tee. */
function isOnTeeAfterStop(
  progress: FlightProgress,
  fix: Fix,
  hole: PlayingHole,
  context: FlightContext,
): boolean {
  const stopProgressMeters = progress.detector.shelter?.stopProgressMeters ?? 0;
  const nextHole = findHole(progress, context, 1);
  return (
    calculateLineLengthMeters(hole.centreLine) - stopProgressMeters <= STOP_RADIUS_METERS &&
    nextHole !== undefined &&
    isOnAnyTee(fix, nextHole, context.plan)
  );
}

export function detectReturn(
  progress: FlightProgress,
  fix: Fix,
  context: FlightContext,
): FlightProgress {
  const { shelter } = progress.detector;
  if (!shelter || isPlaySuspended(fix.at, context.suspensions)) return progress;
  const hole = findHole(progress, context);
  const resumedAt = context.suspensions
    .filter(({ startedAt }) => startedAt <= fix.at)
    .at(-1)?.endedAt;
  const deadline = (resumedAt ?? -Infinity) + MAX_RETURN_MS;
  if (!hole || fix.at >= deadline || isOnTeeAfterStop(progress, fix, hole, context))
    return endAbsence(progress, Math.min(fix.at, deadline));

  const { offsetMeters, progressMeters } = projectOntoLine(fix, hole.centreLine);
  if (offsetMeters > OFF_HOLE_METERS) return progress;
  const minProgressMeters = Math.min(shelter.minProgressMeters ?? Infinity, progressMeters);
  const beyondStopMeters = progressMeters - shelter.stopProgressMeters;
  const isBack =
    Math.abs(beyondStopMeters) <= STOP_RADIUS_METERS ||
    (beyondStopMeters > 0 && progressMeters - minProgressMeters >= PLAY_PROGRESS_METERS);
  return isBack
    ? endAbsence(progress, fix.at)
    : updateDetector(progress, { shelter: { ...shelter, minProgressMeters } });
}
