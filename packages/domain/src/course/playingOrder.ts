import type { LatLng } from '../geometry/index.ts';
import { getNineIndex, HOLES_PER_NINE } from './nines.ts';
import type { Hole } from './types.ts';

export interface PlayingOrder {
  startHole: number;
  holeCount: number;
  closedHoleNumbers?: readonly number[];
  /** A shotgun start over nine holes stays on the nine of `startHole`. */
  isShotgunStart?: boolean;
}

/**
 * The holes that a flight plays, in order and without the closed ones. `holes` must be sorted by
 * number; the order wraps.
 */
export function listHolesInPlayingOrder<CourseHole extends { number: number }>(
  holes: readonly CourseHole[],
  { startHole, holeCount, closedHoleNumbers = [], isShotgunStart }: PlayingOrder,
): CourseHole[] {
  const staysOnNine = isShotgunStart === true && holeCount === HOLES_PER_NINE;
  return [...holes.slice(startHole - 1), ...holes.slice(0, startHole - 1)]
    .filter(({ number }) => !staysOnNine || getNineIndex(number) === getNineIndex(startHole))
    .slice(0, holeCount)
    .filter(({ number }) => !closedHoleNumbers.includes(number));
}

export function getTeePoint(
  hole: Pick<Hole, 'tee' | 'teePoints'>,
  teeSetId: string | null,
): LatLng {
  return hole.teePoints.find((teePoint) => teePoint.teeSetId === teeSetId)?.point ?? hole.tee;
}

interface HoleClosures {
  /** The holes that the course has closed now. */
  closedHoleNumbers: readonly number[];
  /** The holes that the flight has entered or scored. */
  reachedHoleNumbers: readonly number[];
}

/**
 * The flight's closed holes, in ascending order. Up to the last hole that it has reached they stay
 * as in `plan`, so that its hole logs and scores keep their holes.
 */
export function mergeClosedHoles(
  holes: readonly { number: number }[],
  plan: PlayingOrder,
  { closedHoleNumbers, reachedHoleNumbers }: HoleClosures,
): number[] {
  const order = listHolesInPlayingOrder(holes, { ...plan, closedHoleNumbers: [] }).map(
    ({ number }) => number,
  );
  const passedNumbers = order.slice(
    0,
    Math.max(0, ...reachedHoleNumbers.map((number) => order.indexOf(number) + 1)),
  );
  return holes
    .map(({ number }) => number)
    .filter((number) =>
      (passedNumbers.includes(number) ? plan.closedHoleNumbers : closedHoleNumbers)?.includes(
        number,
      ),
    );
}
