import { mean, round, sum, uniqBy } from 'es-toolkit';

import { getNumberInNine, HOLES_PER_NINE, listNineHoles, listNines } from '../nines.ts';
import { interleaveStrokeIndexes } from './strokeIndexes.ts';
import type { CourseDraft, HoleDraft, Rating, TeeCard, TeeSet } from '../types.ts';

/** One nine of a course, with that course's cards. */
export interface NineSource {
  course: CourseDraft;
  nineIndex: number;
}

/** A nine, with its entry for one tee set or card if it has one. */
type NinePart<Value> = NineSource & { value: Value | null | undefined };

const NO_RATING: Rating = { courseRating: null, slope: null };

function getNineRating({ course, nineIndex, value: card }: NinePart<TeeCard>): Rating {
  const rating = course.holeCount === HOLES_PER_NINE ? card : card?.nineRatings?.[nineIndex];
  return rating ? { courseRating: rating.courseRating, slope: rating.slope } : NO_RATING;
}

/** Two nines are rated with the sum of their ratings and the mean of their slopes. */
function joinRatings(ratings: Rating[]): Rating {
  const courseRatings = ratings.flatMap(({ courseRating }) => courseRating ?? []);
  const slopes = ratings.flatMap(({ slope }) => slope ?? []);
  if (courseRatings.length < ratings.length || slopes.length < ratings.length) return NO_RATING;
  return { courseRating: round(sum(courseRatings), 1), slope: round(mean(slopes)) };
}

function joinHoleValues<Value>(
  parts: NinePart<Value>[],
  getValues: (value: Value) => (number | null)[] | undefined,
): (number | null)[] {
  const values = parts.flatMap(({ course, nineIndex, value }) =>
    listNineHoles(course.holes, nineIndex).map(
      ({ number }) => (value && getValues(value)?.[number - 1]) ?? null,
    ),
  );
  return values.some((value) => value !== null) ? values : [];
}

function joinHoles(sources: NineSource[]): HoleDraft[] {
  return sources.flatMap(({ course, nineIndex }, index) =>
    listNineHoles(course.holes, nineIndex).map((hole) => ({
      ...hole,
      number: index * HOLES_PER_NINE + getNumberInNine(hole.number),
    })),
  );
}

function joinCards(parts: NinePart<TeeCard>[]): TeeCard {
  const nineRatings = parts.map(getNineRating);
  const ownIndexes = joinHoleValues(parts, (card) => card.strokeIndexes);
  const holes = joinHoles(parts).map((hole, index) => ({
    ...hole,
    strokeIndex: ownIndexes[index] ?? hole.strokeIndex,
  }));
  return {
    ...joinRatings(nineRatings),
    nineRatings,
    pars: joinHoleValues(parts, (card) => card.pars),
    strokeIndexes:
      ownIndexes.length > 0
        ? interleaveStrokeIndexes(holes).map(({ strokeIndex }) => strokeIndex)
        : [],
  };
}

/** Courses that were set up separately give one tee set different ids. */
function findTeeSet(teeSets: TeeSet[], { id, name }: TeeSet): TeeSet | undefined {
  return teeSets.find((other) => other.id === id) ?? teeSets.find((other) => other.name === name);
}

function joinTeeSet(teeSet: TeeSet, sources: NineSource[]): TeeSet {
  const parts = sources.map((source) => ({
    ...source,
    value: findTeeSet(source.course.teeSets, teeSet),
  }));
  const womensParts = parts.map((part) => ({ ...part, value: part.value?.womensCard }));
  return {
    ...teeSet,
    ...joinCards(parts),
    lengthsMeters: joinHoleValues(parts, ({ lengthsMeters }) => lengthsMeters),
    womensCard: womensParts.some(({ value }) => value) ? joinCards(womensParts) : null,
  };
}

function adoptTeeSets({ course, nineIndex }: NineSource, teeSets: TeeSet[]): NineSource {
  const holes = course.holes.map((hole) => ({
    ...hole,
    teePoints: course.teeSets.flatMap((teeSet) => {
      const teeSetId = findTeeSet(teeSets, teeSet)?.id;
      const point = hole.teePoints.find((teePoint) => teePoint.teeSetId === teeSet.id)?.point;
      return teeSetId && point ? { teeSetId, point } : [];
    }),
  }));
  return { course: { ...course, holes }, nineIndex };
}

/**
 * The 18-hole course that plays two nines, or one nine twice, with the settings and tee sets of the
 * first. Its cards are a starting point: a printed card can have other stroke indexes.
 */
export function joinNines(first: NineSource, second: NineSource): CourseDraft {
  const sources = [first, adoptTeeSets(second, first.course.teeSets)];
  return {
    ...first.course,
    holeCount: 18,
    nines: sources.map(({ course, nineIndex }) => listNines(course)[nineIndex] ?? { name: '' }),
    teeSets: first.course.teeSets.map((teeSet) => joinTeeSet(teeSet, sources)),
    scenery: uniqBy(
      sources.flatMap(({ course }) => course.scenery ?? []),
      (shape) => JSON.stringify(shape),
    ),
    holes: interleaveStrokeIndexes(joinHoles(sources)),
  };
}
