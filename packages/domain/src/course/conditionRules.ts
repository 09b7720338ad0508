import { calculateDistanceMeters, projectOntoLine } from '../geometry/index.ts';
import { getNineIndex, listNineHoles } from './nines.ts';
import type { PlayingHole, HoleCondition } from './types.ts';

/** Any nine consecutive holes then include an open one. */
export const MAX_CLOSED_HOLES_PER_NINE = 4;
const MAX_GREEN_OFFSET_METERS = 80;
const MIN_GREEN_TO_TEE_METERS = 30;

export interface ConditionProblem {
  field: keyof HoleCondition;
  /** In the user's words. */
  message: string;
}

interface ConditionContext {
  holes: readonly PlayingHole[];
  /** The stored conditions, which can include an earlier version of the one being checked. */
  conditions: readonly HoleCondition[];
  today: string;
}

function findGreenProblem(
  { greenCentre }: HoleCondition,
  hole: PlayingHole,
): ConditionProblem | null {
  const isOnHole =
    greenCentre !== null &&
    projectOntoLine(greenCentre, hole.centreLine).offsetMeters <= MAX_GREEN_OFFSET_METERS &&
    calculateDistanceMeters(greenCentre, hole.tee) >= MIN_GREEN_TO_TEE_METERS;
  return isOnHole
    ? null
    : { field: 'greenCentre', message: 'Place the green on this hole, away from its tee' };
}

/** The reason why `condition` cannot be stored, or null. */
export function findConditionProblem(
  condition: HoleCondition,
  { holes, conditions, today }: ConditionContext,
): ConditionProblem | null {
  const { id, holeId, type, firstDate, lastDate } = condition;
  const hole = holes.find((candidate) => candidate.id === holeId);
  if (!hole) return { field: 'holeId', message: 'Choose a hole of this course' };
  if (lastDate < firstDate)
    return { field: 'lastDate', message: 'The last day is before the first' };
  if (lastDate < today) return { field: 'lastDate', message: 'Choose today or a later day' };

  const overlappingHoleIds = conditions
    .filter((other) => other.id !== id && other.type === type)
    .filter((other) => other.firstDate <= lastDate && firstDate <= other.lastDate)
    .map((other) => other.holeId);
  if (overlappingHoleIds.includes(holeId))
    return { field: 'firstDate', message: 'This is already set for some of these days' };
  if (type === 'temporary_green') return findGreenProblem(condition, hole);

  const nineHoles = listNineHoles(holes, getNineIndex(hole.number));
  const closedCount = nineHoles.filter((other) => overlappingHoleIds.includes(other.id)).length;
  if (closedCount < MAX_CLOSED_HOLES_PER_NINE) return null;
  const message = `At most ${MAX_CLOSED_HOLES_PER_NINE} holes of a nine can be closed. To close more, unpublish the course`;
  return { field: 'holeId', message };
}
