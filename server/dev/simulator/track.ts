import {
  calculateLineLengthMeters,
  findPointAlongLine,
  type Fix,
  FIX_INTERVAL_MS,
  getFixBucket,
  getTeePoint,
  type PlayingHole,
  type LatLng,
  movePoint,
  type Timestamp,
} from '@fairpace/domain';
import { clamp, range } from 'es-toolkit';

import { createRandomSource } from '../simulation/random.ts';
import type { SimulatedFlight } from '../simulation/types.ts';

const ACCURACY_METERS = 5;
const CART_PARKING_METERS = 35;

/** A walk along `line`, between two fractions of its length. */
interface Walk {
  line: LatLng[];
  fromProgress: number;
  toProgress: number;
  startedAt: Timestamp;
  endedAt: Timestamp;
}

/** Beside the green, on the way to `nextTee`. */
function findCartParking(hole: PlayingHole, nextTee: LatLng): LatLng {
  const line = [hole.greenCentre, nextTee];
  return findPointAlongLine(
    line,
    Math.min(CART_PARKING_METERS, calculateLineLengthMeters(line) / 2),
  );
}

/** After its last green, a flight walks back to its first tee, where the clubhouse is. */
export function listWalks(
  { playedHoles, usesCart }: SimulatedFlight<PlayingHole>,
  teeSetId: string | null,
): Walk[] {
  return playedHoles.flatMap(({ hole, stages, leftAt }, holeIndex) => {
    const nextHole = playedHoles[(holeIndex + 1) % playedHoles.length]?.hole ?? hole;
    const nextTee = getTeePoint(nextHole, teeSetId);
    const greenStop = usesCart ? findCartParking(hole, nextTee) : hole.greenCentre;
    const holeLine = [getTeePoint(hole, teeSetId), ...hole.centreLine.slice(1, -1), greenStop];
    const transferLine = [greenStop, nextTee];
    return stages.map(({ progress, endedAt: startedAt }, stageIndex): Walk => {
      const nextStage = stages[stageIndex + 1];
      if (!nextStage)
        return { line: transferLine, fromProgress: 0, toProgress: 1, startedAt, endedAt: leftAt };
      const { progress: toProgress, arrivedAt: endedAt } = nextStage;
      return { line: holeLine, fromProgress: progress, toProgress, startedAt, endedAt };
    });
  });
}

/** Before a walk starts and after the last one ends, the flight stands at that end of it. */
export function findPosition(walks: readonly Walk[], at: Timestamp): LatLng {
  const walk = walks.find(({ endedAt }) => endedAt > at) ?? walks.at(-1);
  if (!walk) throw new RangeError('walks must not be empty');
  const timeFraction = clamp((at - walk.startedAt) / (walk.endedAt - walk.startedAt), 0, 1);
  const progress = walk.fromProgress + timeFraction * (walk.toProgress - walk.fromProgress);
  return findPointAlongLine(walk.line, progress * calculateLineLengthMeters(walk.line));
}

/** The fixes that the flight's phone records after `from`, up to and including `to`. */
export function listFixes(
  flight: SimulatedFlight<PlayingHole>,
  teeSetId: string | null,
  from: Timestamp,
  to: Timestamp,
): Fix[] {
  const walks = listWalks(flight, teeSetId);
  return range(getFixBucket(from) + 1, getFixBucket(to) + 1).map((bucket) => {
    const at = bucket * FIX_INTERVAL_MS;
    const random = createRandomSource('fix', flight.teeTime, bucket);
    const point = movePoint(findPosition(walks, at), random() * ACCURACY_METERS, random() * 360);
    return { ...point, at, accuracyMeters: ACCURACY_METERS };
  });
}
