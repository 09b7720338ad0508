import { sumBy } from 'es-toolkit';

import { MIN_PLAYED_PAR_TIME_RATIO } from '../../pace/delta.ts';
import { MS_PER_MINUTE, type Timestamp } from '../../time.ts';
import { estimateAbandonedHole, hasPosition, resumeAbandonedFlight } from '../abandonment.ts';
import { recordAction, updateDetector } from '../detectorState.ts';
import { startClock } from '../holeChanges.ts';
import { setHole } from './manualRule.ts';
import { getCurrentIndex, listPlannedHoles } from '../plannedHoles.ts';
import { confirmTeeShot, updateTurn } from './turnRule.ts';
import type { FlightContext, FlightProgress, ScoreInput } from '../types.ts';

/** False for a score that was typed on a hole which the flight cannot have reached. */
function isReachable(
  progress: FlightProgress,
  holeIndex: number,
  at: Timestamp,
  context: FlightContext,
): boolean {
  const passedHoles = listPlannedHoles(context).slice(getCurrentIndex(progress), holeIndex);
  const minutes = (at - (progress.holeLogs.at(-1)?.enteredAt ?? at)) / MS_PER_MINUTE;
  return minutes >= sumBy(passedHoles, (hole) => hole.parTimeMin) * MIN_PLAYED_PAR_TIME_RATIO;
}

function completeScoredHole(
  progress: FlightProgress,
  holeIndex: number,
  at: Timestamp,
  context: FlightContext,
): FlightProgress {
  if (holeIndex + 1 < listPlannedHoles(context).length) {
    const advanced = setHole(progress, holeIndex + 1, at, context);
    return updateTurn(updateDetector(advanced, { isTeeShotPending: true }), false);
  }
  // The flight keeps playing, because the other players' scores follow.
  const onLastHole = confirmTeeShot(setHole(progress, holeIndex, at, context));
  return updateDetector(onLastHole, { holedOutAt: onLastHole.detector.holedOutAt ?? at });
}

/** A score starts a flight that is due, and moves one that has no position past the scored hole. */
export function applyScore(
  progress: FlightProgress,
  { at, holeNumber }: ScoreInput,
  context: FlightContext,
): FlightProgress {
  if (at < (progress.detector.lastActionAt ?? at)) return progress;

  let result = estimateAbandonedHole(resumeAbandonedFlight(progress, at, context), at, context);
  result = recordAction(result, at);
  const { teeTime } = context.plan;
  if (result.status === 'waiting' && at >= teeTime)
    result = startClock(result, { at: teeTime, source: 'manual', isEstimated: true }, context);

  const holeIndex = listPlannedHoles(context).findIndex((hole) => hole.number === holeNumber);
  const currentIndex = getCurrentIndex(result);
  if (result.status !== 'playing' || holeIndex < currentIndex) return result;
  if (hasPosition(result, at, context))
    return holeIndex === currentIndex ? confirmTeeShot(result) : result;
  return isReachable(result, holeIndex, at, context)
    ? completeScoredHole(result, holeIndex, at, context)
    : result;
}
