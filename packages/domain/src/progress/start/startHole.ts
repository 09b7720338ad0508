import { meanBy } from 'es-toolkit';

import type { PlayingHole } from '../../course/index.ts';
import { projectOntoLine } from '../../geometry/index.ts';
import { MS_PER_MINUTE, type Timestamp } from '../../time.ts';
import { isAccuracyAcceptable } from '../fixes/fixFilter.ts';
import { calculateLineDistanceMeters, isDownHole, ON_HOLE_METERS } from '../holeAreas.ts';
import { listPlannedHoles } from '../plannedHoles.ts';
import type { Fix, FlightContext, FlightProgress } from '../types.ts';

const NINE_START_HOLE_NUMBERS = [1, 10];
const MIN_PLAY_DURATION_MS = 2 * MS_PER_MINUTE;
const MIN_PLAY_PROGRESS_METERS = 80;
/** After the par time of this many holes, the flight can have played its way to the other nine. */
const MAX_ELAPSED_HOLE_COUNT = 4;

/** Kept on the phone only. It holds no coordinates. */
export interface StartHoleState {
  evidence: { firstFixAt: Timestamp; minProgressMeters: number } | null;
  /** Set once the flight is seen playing the first hole of the other nine. */
  offer: { holeNumber: number; startedAt: Timestamp } | null;
}

export const INITIAL_START_HOLE_STATE: StartHoleState = { evidence: null, offer: null };

function isInOpeningPeriod(
  { status, holeLogs }: FlightProgress,
  at: Timestamp,
  { holes }: FlightContext,
): boolean {
  if (status !== 'playing') return status === 'waiting';
  const minutes = (at - (holeLogs[0]?.enteredAt ?? at)) / MS_PER_MINUTE;
  return (
    minutes < MAX_ELAPSED_HOLE_COUNT * meanBy(holes, (hole) => hole.parTimeMin) &&
    !holeLogs.some((log) => log.source === 'gps' && log.leftAt !== null && !log.isEstimated)
  );
}

/** False on a nine that is played twice, where `hole` is also the planned first hole. */
function isOnOtherNine(position: Fix, hole: PlayingHole, context: FlightContext): boolean {
  const distanceMeters = calculateLineDistanceMeters(position, hole);
  return (
    distanceMeters <= ON_HOLE_METERS &&
    listPlannedHoles(context)
      .slice(0, 2)
      .every((openingHole) => distanceMeters < calculateLineDistanceMeters(position, openingHole))
  );
}

/** Notices a flight that starts on the other nine. Call it with every position of the phone. */
export function detectStartHole(
  state: StartHoleState,
  position: Fix,
  progress: FlightProgress,
  context: FlightContext,
): StartHoleState {
  const { holes, plan } = context;
  if (state.offer)
    return state.offer.holeNumber === plan.startHole ? INITIAL_START_HOLE_STATE : state;
  if (!isAccuracyAcceptable(position.accuracyMeters)) return state;
  if (!isInOpeningPeriod(progress, position.at, context)) return INITIAL_START_HOLE_STATE;

  const hole = holes.find(
    (candidate) =>
      NINE_START_HOLE_NUMBERS.includes(candidate.number) &&
      isOnOtherNine(position, candidate, context),
  );
  if (!hole) return INITIAL_START_HOLE_STATE;

  const { progressMeters } = projectOntoLine(position, hole.centreLine);
  const firstFixAt = state.evidence?.firstFixAt ?? position.at;
  const minProgressMeters = Math.min(state.evidence?.minProgressMeters ?? Infinity, progressMeters);
  const isPlaying =
    position.at - firstFixAt >= MIN_PLAY_DURATION_MS &&
    progressMeters - minProgressMeters >= MIN_PLAY_PROGRESS_METERS &&
    isDownHole(position, hole, plan);
  return isPlaying
    ? { evidence: null, offer: { holeNumber: hole.number, startedAt: firstFixAt } }
    : { evidence: { firstFixAt, minProgressMeters }, offer: null };
}
