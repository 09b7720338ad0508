import { compact, uniq } from 'es-toolkit';

import { type CardHole, getCard, sumPars } from '../cards.ts';
import { listNineHoles } from '../nines.ts';
import {
  type CourseDraft,
  type CourseProblem,
  GENDERS,
  type Rating,
  type TeeSet,
} from '../types.ts';

/** For 18 holes: wider than any real course, and narrower than a nine-hole rating. */
const MAX_RATING_TO_PAR_STROKES = 15;

const NINE_NAMES = ['first', 'second'];

type CardProblem = Pick<CourseProblem, 'code' | 'message'>;

/** `holes` is empty while a par is missing. */
function findRatingProblem(
  subject: string,
  { courseRating, slope }: Rating,
  holes: CardHole[],
): CardProblem | null {
  const code = 'invalid_rating';
  if ((courseRating === null) !== (slope === null))
    return { code, message: `${subject} need both a course rating and a slope, or neither` };

  const par = sumPars(holes);
  if (
    courseRating === null ||
    par === 0 ||
    Math.abs(courseRating - par) <= MAX_RATING_TO_PAR_STROKES
  )
    return null;
  return {
    code,
    message: `${subject} are rated ${courseRating}, but par is ${par}. Enter the rating for ${holes.length} holes`,
  };
}

function hasRepeatedStrokeIndex(holes: CardHole[]): boolean {
  return uniq(holes.map(({ strokeIndex }) => strokeIndex)).length < holes.length;
}

export function listCardProblems(teeSet: TeeSet, course: CourseDraft): CourseProblem[] {
  // A missing stroke index is reported for its hole, so it gets a value that repeats no other.
  const ownHoles = course.holes.map(({ number, par, strokeIndex }) => ({
    number,
    par: par ?? 0,
    strokeIndex: strokeIndex ?? -number,
  }));
  const hasAllPars = course.holes.every(({ par }) => par !== null);

  return GENDERS.filter((gender) => gender === 'men' || teeSet.womensCard).flatMap((gender) => {
    const card = getCard({ teeSets: [teeSet], holes: ownHoles }, teeSet.id, gender);
    const subject = `The ${teeSet.name} tees${gender === 'women' ? ' for women' : ''}`;
    const ratedHoles = hasAllPars ? card.holes : [];
    const problems = compact<CardProblem | null | false>([
      findRatingProblem(subject, card, ratedHoles),
      ...card.nineRatings.map((rating, index) =>
        findRatingProblem(
          `${subject} on the ${NINE_NAMES[index]} nine`,
          rating,
          listNineHoles(ratedHoles, index),
        ),
      ),
      hasRepeatedStrokeIndex(card.holes) &&
        !hasRepeatedStrokeIndex(ownHoles) && {
          code: 'repeated_stroke_index',
          message: `${subject} have one stroke index on two holes`,
        },
    ]);
    return problems.map((problem) => ({ ...problem, holeNumber: null, field: 'teeSets' as const }));
  });
}
