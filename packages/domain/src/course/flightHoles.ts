import { createCirclePolygon } from '../geometry/index.ts';
import type { Hole, HoleCondition, ParTimeFactors } from './types.ts';

/** A temporary green is mown into the approach, and is much smaller than a real one. */
const TEMPORARY_GREEN_RADIUS_METERS = 10;

interface Group {
  groupSize: number;
  usesCarts: boolean;
}

interface CourseWithConditions {
  holes: readonly Hole[];
  conditions: readonly HoleCondition[];
  parTimeFactors?: ParTimeFactors | null;
}

/** A `groupSize` of 1 counts as a four-ball: one phone is no evidence that its owner plays alone. */
export function getParTimeFactor(
  parTimeFactors: ParTimeFactors | null | undefined,
  { groupSize, usesCarts }: Group,
): number {
  if (!parTimeFactors) return 1;
  const { twoBall, threeBall, fourBall } = parTimeFactors[usesCarts ? 'carts' : 'walking'];
  if (groupSize === 2) return twoBall;
  return groupSize === 3 ? threeBall : fourBall;
}

export function findHoleCondition(
  conditions: readonly HoleCondition[],
  { holeId, type }: Pick<HoleCondition, 'holeId' | 'type'>,
  date: string,
): HoleCondition | undefined {
  return conditions.find(
    (condition) =>
      condition.holeId === holeId &&
      condition.type === type &&
      condition.firstDate <= date &&
      date <= condition.lastDate,
  );
}

export function listClosedHoleNumbers(
  { holes, conditions }: CourseWithConditions,
  date: string,
): number[] {
  return holes
    .filter(({ id }) => findHoleCondition(conditions, { holeId: id, type: 'closed' }, date))
    .map(({ number }) => number);
}

/** The course's holes, each with the temporary green that it has on `date`. */
export function listHolesOnDate({ holes, conditions }: CourseWithConditions, date: string): Hole[] {
  return holes.map((hole) => {
    const target = { holeId: hole.id, type: 'temporary_green' } as const;
    const greenCentre = findHoleCondition(conditions, target, date)?.greenCentre;
    if (!greenCentre) return hole;
    return {
      ...hole,
      greenCentre,
      greenPolygon: createCirclePolygon(greenCentre, TEMPORARY_GREEN_RADIUS_METERS),
      centreLine: [...hole.centreLine.slice(0, -1), greenCentre],
    };
  });
}

/** Every hole of the course, with the greens of `playDate` and the par times of `group`. */
export function listFlightHoles(
  course: CourseWithConditions,
  group: Group,
  playDate: string,
): readonly Hole[] {
  const holes = course.conditions.length > 0 ? listHolesOnDate(course, playDate) : course.holes;
  const factor = getParTimeFactor(course.parTimeFactors, group);
  if (factor === 1) return holes;
  return holes.map((hole) => ({ ...hole, parTimeMin: hole.parTimeMin * factor }));
}
