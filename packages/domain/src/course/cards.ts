import { pick, sumBy } from 'es-toolkit';

import { getNineIndex } from './nines.ts';
import type { Gender, Hole, Rating, TeeSet } from './types.ts';

export type CardHole = Pick<Hole, 'number' | 'par' | 'strokeIndex'>;

/** All that scoring needs of a course. */
export interface CourseCards {
  teeSets: TeeSet[];
  holes: CardHole[];
}

/** The card of one tee set and gender, with every hole of the course. */
export interface Card extends Rating {
  holes: CardHole[];
  nineRatings: Rating[];
}

export function pickCourseCards({ teeSets, holes }: CourseCards): CourseCards {
  return { teeSets, holes: holes.map((hole) => pick(hole, ['number', 'par', 'strokeIndex'])) };
}

/** Without a tee set, the holes' own values and no rating. A null `gender` selects the men's card. */
export function getCard(
  { teeSets, holes }: CourseCards,
  teeSetId: string | null,
  gender: Gender | null,
): Card {
  const teeSet = teeSets.find(({ id }) => id === teeSetId);
  const teeCard = (gender === 'women' && teeSet?.womensCard) || teeSet;
  return {
    courseRating: teeCard?.courseRating ?? null,
    slope: teeCard?.slope ?? null,
    nineRatings: teeCard?.nineRatings ?? [],
    holes: holes.map(({ number, par, strokeIndex }) => ({
      number,
      par: teeCard?.pars?.[number - 1] ?? par,
      strokeIndex: teeCard?.strokeIndexes?.[number - 1] ?? strokeIndex,
    })),
  };
}

export function sumPars(holes: readonly Pick<Hole, 'par'>[]): number {
  return sumBy(holes, ({ par }) => par);
}

/** The index of the one nine that holds all of `holes`, or null. */
export function findSingleNineIndex(holes: readonly Pick<Hole, 'number'>[]): number | null {
  const [nineIndex = null, ...otherIndexes] = new Set(
    holes.map(({ number }) => getNineIndex(number)),
  );
  return otherIndexes.length === 0 ? nineIndex : null;
}
