import {
  calculateLineLengthMeters,
  findPointAlongLine,
  type Fix,
  FIX_INTERVAL_MS,
  getFixBucket,
  getTeePoint,
  type Hole,
  type LatLng,
  movePoint,
  type Timestamp,
} from '@fairpace/domain';
import { clamp, range } from 'es-toolkit';

import { createRandomSource } from '../simulation/random.ts';
import type { SimulatedFlight } from '../simulation/types.ts';

const ACCURACY_METERS = 5;

/** A walk along `line`, between two fractions of its length. */
interface Walk {
  line: LatLng[];
  fromProgress: number;
  toProgress: number;
  startedAt: Timestamp;
  endedAt: Timestamp;
}

/** After its last green, a flight walks back to its first tee, where the clubhouse is. */
function listWalks({ playedHoles }: SimulatedFlight<Hole>, teeSetId: string | null): Walk[] {
  return playedHoles.flatMap(({ hole, stages, leftAt }, holeIndex) => {
    const holeLine = [getTeePoint(hole, teeSetId), ...hole.centreLine.slice(1)];
    const nextHole = playedHoles[(holeIndex + 1) % playedHoles.length]?.hole ?? hole;
    const transferLine = [hole.greenCentre, getTeePoint(nextHole, teeSetId)];
    return stages.map(({ progress, endedAt: startedAt }, stageIndex): Walk => {
      const nextStage = stages[stageIndex + 1];
      if (!nextStage)
        return { line: transferLine, fromProgress: 0, toProgress: 1, startedAt, endedAt: leftAt };
      const { progress: toProgress, arrivedAt: endedAt } = nextStage;
      return { line: holeLine, fromProgress: progress, toProgress, startedAt, endedAt };
    });
  });
}

/** Before the walk starts and after it ends, the flight stands at that end of it. */
function findPosition(walk: Walk, at: Timestamp): LatLng {
  const timeFraction = clamp((at - walk.startedAt) / (walk.endedAt - walk.startedAt), 0, 1);
  const progress = walk.fromProgress + timeFraction * (walk.toProgress - walk.fromProgress);
  return findPointAlongLine(walk.line, progress * calculateLineLengthMeters(walk.line));
}

/** The fixes that the flight's phone records after `from`, up to and including `to`. */
export function listFixes(
  flight: SimulatedFlight<Hole>,
  teeSetId: string | null,
  from: Timestamp,
  to: Timestamp,
): Fix[] {
  const walks = listWalks(flight, teeSetId);
  return range(getFixBucket(from) + 1, getFixBucket(to) + 1).flatMap((bucket) => {
    const at = bucket * FIX_INTERVAL_MS;
    const walk = walks.find(({ endedAt }) => endedAt > at) ?? walks.at(-1);
    if (!walk) return [];
    const random = createRandomSource('fix', flight.teeTime, bucket);
    const point = movePoint(findPosition(walk, at), random() * ACCURACY_METERS, random() * 360);
    return { ...point, at, accuracyMeters: ACCURACY_METERS };
  });
}
