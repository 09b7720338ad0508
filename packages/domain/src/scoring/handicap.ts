import { sumBy } from 'es-toolkit';

import type { Hole, TeeSet } from '../course/index.ts';

const STANDARD_SLOPE = 113;
const FULL_ALLOWANCE_PERCENT = 100;

/** Larger than the binary floating-point error of a product whose exact value ends in .5. */
const ROUNDING_TOLERANCE = 1e-9;

export type CardHole = Pick<Hole, 'number' | 'par' | 'strokeIndex'>;

interface PlayingHandicapInput {
  handicapIndex: number | null;
  teeSet: Pick<TeeSet, 'courseRating' | 'slope'> | null | undefined;
  /** Every hole of the course, because `courseRating` covers all of them. */
  courseHoles: readonly Pick<Hole, 'par'>[];
  /** The number of holes that the round plays. */
  holeCount: number;
  /** The event's allowance. An open round has the full allowance. */
  allowancePercent?: number;
}

function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + ROUNDING_TOLERANCE);
}

function calculateCourseHandicap(
  handicapIndex: number,
  { teeSet, courseHoles, holeCount }: PlayingHandicapInput,
): number {
  const roundIndex = holeCount === 9 ? roundHalfUp((handicapIndex / 2) * 10) / 10 : handicapIndex;
  if (!teeSet || teeSet.courseRating === null || teeSet.slope === null) return roundIndex;

  const ratingOverPar = teeSet.courseRating - sumBy(courseHoles, (hole) => hole.par);
  const playedShare = holeCount / courseHoles.length;
  return (roundIndex * teeSet.slope) / STANDARD_SLOPE + ratingOverPar * playedShare;
}

/** Null without a `handicapIndex`. Negative for a low index on a tee that is rated below par. */
export function calculatePlayingHandicap(input: PlayingHandicapInput): number | null {
  const { handicapIndex, allowancePercent = FULL_ALLOWANCE_PERCENT } = input;
  if (handicapIndex === null) return null;
  const courseHandicap = calculateCourseHandicap(handicapIndex, input);
  return roundHalfUp((courseHandicap * allowancePercent) / FULL_ALLOWANCE_PERCENT);
}

/**
 * The handicap strokes of each hole, by hole number, from the lowest stroke index of `holes`.
 * A negative `playingHandicap` gives strokes back from the highest stroke index.
 */
export function allocateHandicapStrokes(
  playingHandicap: number,
  holes: readonly CardHole[],
): Map<number, number> {
  const strokesOnEveryHole = Math.floor(playingHandicap / holes.length);
  const remainingStrokes = playingHandicap - strokesOnEveryHole * holes.length;
  const sortedHoles = [...holes].sort(
    (first, second) => first.strokeIndex - second.strokeIndex || first.number - second.number,
  );
  return new Map(
    sortedHoles.map((hole, index) => [
      hole.number,
      strokesOnEveryHole + (index < remainingStrokes ? 1 : 0),
    ]),
  );
}
