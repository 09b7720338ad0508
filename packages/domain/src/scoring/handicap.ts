import { difference, sumBy } from 'es-toolkit';

import {
  type Card,
  type CardHole,
  findSingleNineIndex,
  HOLES_PER_NINE,
  listHolesInPlayingOrder,
  type PlayingOrder,
  sumPars,
} from '../course/index.ts';

const STANDARD_SLOPE = 113;
const FULL_ALLOWANCE_PERCENT = 100;

/** Larger than the binary floating-point error of a product whose exact value ends in .5. */
const ROUNDING_TOLERANCE = 1e-9;

interface PlayingHandicapInput {
  handicapIndex: number | null;
  /** A start list's figure for this tee and these holes. `handicapIndex` takes precedence. */
  courseHandicap?: number | null;
  /** The card of the player's own tee set and gender. */
  card: Card;
  plan: PlayingOrder;
  /** The event's allowance. An open round has the full allowance. */
  allowancePercent?: number;
}

function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + ROUNDING_TOLERANCE);
}

/** The one rounding of a playing handicap. */
export function applyAllowance(courseHandicap: number, allowancePercent: number): number {
  return roundHalfUp((courseHandicap * allowancePercent) / FULL_ALLOWANCE_PERCENT);
}

/**
 * Unrounded, for all holes of `plan`, closed ones included. Nine holes use that nine's own rating;
 * without one, they take their share of the whole course's.
 */
export function calculateCourseHandicap(
  handicapIndex: number,
  card: Card,
  { startHole, holeCount, isShotgunStart }: PlayingOrder,
): number {
  const isNineHoles = holeCount === HOLES_PER_NINE;
  const roundIndex = isNineHoles ? roundHalfUp((handicapIndex / 2) * 10) / 10 : handicapIndex;
  const holes = listHolesInPlayingOrder(card.holes, { startHole, holeCount, isShotgunStart });
  const nineIndex = findSingleNineIndex(holes);
  const nineRating = nineIndex === null ? undefined : card.nineRatings[nineIndex];
  const [{ courseRating, slope }, ratedHoles] =
    nineRating && nineRating.courseRating !== null ? [nineRating, holes] : [card, card.holes];
  if (courseRating === null || slope === null) return roundIndex;

  const ratingOverPar = courseRating - sumPars(ratedHoles);
  return (roundIndex * slope) / STANDARD_SLOPE + ratingOverPar * (holeCount / ratedHoles.length);
}

/**
 * Null without a handicap. Negative for a low index on a tee that is rated below par.
 * The strokes that fall on closed holes are left out, so every other hole keeps its own.
 */
export function calculatePlayingHandicap(input: PlayingHandicapInput): number | null {
  const { handicapIndex, card, plan, allowancePercent = FULL_ALLOWANCE_PERCENT } = input;
  const courseHandicap =
    handicapIndex === null
      ? (input.courseHandicap ?? null)
      : calculateCourseHandicap(handicapIndex, card, plan);
  if (courseHandicap === null) return null;
  const fullHandicap = applyAllowance(courseHandicap, allowancePercent);

  const allHoles = listHolesInPlayingOrder(card.holes, { ...plan, closedHoleNumbers: [] });
  const closedHoles = difference(allHoles, listHolesInPlayingOrder(card.holes, plan));
  const strokesByHole = allocateHandicapStrokes(fullHandicap, allHoles);
  return fullHandicap - sumBy(closedHoles, ({ number }) => strokesByHole.get(number) ?? 0);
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
