import { capitalize, pick } from 'es-toolkit';

import { fillHoleDrafts } from '../drafts.ts';
import { hasEqualTees, pickHoleGeometry, SHARED_FIELDS } from '../holeGeometry.ts';
import { getNumberInNine, HOLES_PER_NINE, isNineRepeated, listNines } from '../nines.ts';
import {
  type CourseDraft,
  type HoleDraft,
  TEE_COLOURS,
  type TeeCard,
  type TeeSet,
} from '../types.ts';

/** The most common colours come first. */
const NEW_TEE_COLOURS = ['white', 'yellow', 'red', 'blue', ...TEE_COLOURS] as const;

/** Also removes the tee set's point from every hole. */
export function removeTeeSet(course: CourseDraft, teeSetId: string): CourseDraft {
  return {
    ...course,
    teeSets: course.teeSets.filter(({ id }) => id !== teeSetId),
    holes: course.holes.map((hole) => ({
      ...hole,
      teePoints: hole.teePoints.filter((teePoint) => teePoint.teeSetId !== teeSetId),
    })),
  };
}

/** Adds an unrated tee set with a colour that the course does not use yet. */
export function addTeeSet(course: CourseDraft, id: string): CourseDraft {
  const usedColours = course.teeSets.map(({ colour }) => colour);
  const colour = NEW_TEE_COLOURS.find((candidate) => !usedColours.includes(candidate)) ?? 'white';
  const teeSet = { id, name: capitalize(colour), colour, courseRating: null, slope: null };
  return { ...course, teeSets: [...course.teeSets, teeSet] };
}

/** The rating of a nine and that of the whole course change places. */
function resizeCard(card: TeeCard, holeCount: CourseDraft['holeCount']): TeeCard {
  const noRating = { courseRating: null, slope: null };
  const isOneNine = holeCount === HOLES_PER_NINE;
  return {
    ...(isOneNine ? (card.nineRatings?.[0] ?? noRating) : noRating),
    nineRatings: isOneNine ? [] : [pick(card, ['courseRating', 'slope'])],
    pars: card.pars?.slice(0, HOLES_PER_NINE) ?? [],
    strokeIndexes: card.strokeIndexes?.slice(0, HOLES_PER_NINE) ?? [],
  };
}

/** Removes the second nine or adds an empty one. Also removes a halfway break after the last hole. */
export function setHoleCount(
  course: CourseDraft,
  holeCount: CourseDraft['holeCount'],
): CourseDraft {
  if (holeCount === course.holeCount) return course;
  const { halfwayBreak, holes } = course;
  const teeSets = course.teeSets.map((teeSet): TeeSet => ({
    ...teeSet,
    ...resizeCard(teeSet, holeCount),
    lengthsMeters: teeSet.lengthsMeters?.slice(0, HOLES_PER_NINE) ?? [],
    womensCard: teeSet.womensCard ? resizeCard(teeSet.womensCard, holeCount) : null,
  }));
  return {
    ...course,
    holeCount,
    teeSets,
    nines: listNines({ ...course, holeCount }),
    holes: fillHoleDrafts(holes, holeCount),
    halfwayBreak: halfwayBreak && halfwayBreak.afterHole < holeCount ? halfwayBreak : null,
  };
}

/** Names both entries of a nine that is played twice. */
export function setNineName(course: CourseDraft, nineIndex: number, name: string): CourseDraft {
  const nines = listNines(course).map((nine, index) =>
    index === nineIndex || isNineRepeated(course) ? { ...nine, name } : nine,
  );
  return { ...course, nines };
}

/**
 * On a nine that is played twice, the hole's other loop shows the same green and outlines. The
 * second loop follows the first one's tees until it is given its own.
 */
export function replaceHole(course: CourseDraft, hole: HoleDraft): CourseDraft {
  const before = course.holes[hole.number - 1] ?? hole;
  const holes = course.holes.map((other) => {
    if (other.number === hole.number) return hole;
    if (!isNineRepeated(course) || getNumberInNine(other.number) !== getNumberInNine(hole.number))
      return other;
    const followsTees = other.number > hole.number && hasEqualTees(other, before);
    return { ...other, ...(followsTees ? pickHoleGeometry(hole) : pick(hole, SHARED_FIELDS)) };
  });
  return { ...course, holes };
}
