import { randomUUID } from 'node:crypto';

import {
  countMatchingGreens,
  type CourseDraft,
  type HoleDraft,
  HOLES_PER_NINE,
  listNineHoles,
  listNines,
  type Nine,
} from '@fairpace/domain';

export interface ClubNine extends Nine {
  holes: Pick<HoleDraft, 'greenCentre'>[];
  /** The courses that play it. */
  courseIds: string[];
}

interface StoredNines {
  courseId: string;
  /** The nines that the course has played so far, in order. */
  currentNines: Nine[];
  clubNines: ClubNine[];
}

type Greens = ClubNine['holes'];

/** All nine must match, because holes 9 and 18 of a full course can share a double green. */
function hasSameGreens(holes: Greens, otherHoles: Greens): boolean {
  return countMatchingGreens(holes, otherHoles) === HOLES_PER_NINE;
}

/** Other holes may replace a nine's own only when no other course or loop plays it. */
function canKeepNine(nine: ClubNine, holes: Greens, isPlayedElsewhere: boolean): boolean {
  return !isPlayedElsewhere || countMatchingGreens(holes, nine.holes) > HOLES_PER_NINE / 2;
}

function findNineId(
  course: CourseDraft,
  nineIndex: number,
  resolvedNines: Nine[],
  { courseId, currentNines, clubNines }: StoredNines,
): string | undefined {
  const holes = listNineHoles(course.holes, nineIndex);
  const [firstNine] = resolvedNines;
  if (firstNine && hasSameGreens(holes, listNineHoles(course.holes, 0))) return firstNine.id;

  const currentNine = clubNines.find(({ id }) => id === currentNines[nineIndex]?.id);
  const matchingNine = [currentNine, ...clubNines].find(
    (nine) => nine && hasSameGreens(holes, nine.holes),
  );
  if (matchingNine || !currentNine) return matchingNine?.id;

  const isPlayedElsewhere =
    currentNine.id === firstNine?.id || currentNine.courseIds.some((id) => id !== courseId);
  return canKeepNine(currentNine, holes, isPlayedElsewhere) ? currentNine.id : undefined;
}

/**
 * Gives each nine of `course` that lacks an id the id of the club's nine with the same greens, else
 * of the nine that the course has in that position, else a new one. Only a nine that the course
 * already plays and names by id can lose its name.
 */
export function resolveNines(course: CourseDraft, stored: StoredNines): Nine[] {
  const resolvedNines: Nine[] = [];
  for (const [nineIndex, draft] of listNines(course).entries()) {
    const id = draft.id ?? findNineId(course, nineIndex, resolvedNines, stored) ?? randomUUID();
    const storedName = stored.clubNines.find((nine) => nine.id === id)?.name ?? '';
    const isCurrent = stored.currentNines.some((nine) => nine.id === draft.id);
    const name = isCurrent ? draft.name : draft.name || storedName;
    resolvedNines.push(resolvedNines.find((nine) => nine.id === id) ?? { id, name });
  }
  return resolvedNines;
}
