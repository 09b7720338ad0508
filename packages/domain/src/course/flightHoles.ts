import { createCirclePolygon, type LatLng, projectOntoLine } from '../geometry/index.ts';
import type { HoleCondition, ParTimeFactors, PlayingHole } from './types.ts';

/** A temporary green is mown into the approach, and is much smaller than a real one. */
const TEMPORARY_GREEN_RADIUS_METERS = 10;

interface Group {
  groupSize: number;
  usesCarts: boolean;
}

interface CourseWithConditions<CourseHole = PlayingHole> {
  holes: readonly CourseHole[];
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

function findHoleCondition(
  conditions: readonly HoleCondition[],
  { holeId, type }: { holeId: string | undefined; type: HoleCondition['type'] },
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

export function findTemporaryGreen(
  conditions: readonly HoleCondition[],
  holeId: string | undefined,
  date: string,
): Pick<PlayingHole, 'greenCentre' | 'greenPolygon'> | undefined {
  const greenCentre = findHoleCondition(
    conditions,
    { holeId, type: 'temporary_green' },
    date,
  )?.greenCentre;
  if (!greenCentre) return undefined;
  return {
    greenCentre,
    greenPolygon: createCirclePolygon(greenCentre, TEMPORARY_GREEN_RADIUS_METERS),
  };
}

/** Ends the line at `greenCentre`, without the points that lie beyond it. */
function shortenCentreLine(centreLine: LatLng[], greenCentre: LatLng): LatLng[] {
  const { progressMeters } = projectOntoLine(greenCentre, centreLine);
  const earlierPoints = centreLine
    .slice(0, -1)
    .filter(
      (point, index) =>
        index === 0 || projectOntoLine(point, centreLine).progressMeters < progressMeters,
    );
  return [...earlierPoints, greenCentre];
}

/** The course's holes, each with the temporary green that it has on `date`. */
export function listHolesOnDate<CourseHole extends PlayingHole>(
  { holes, conditions }: CourseWithConditions<CourseHole>,
  date: string,
): CourseHole[] {
  return holes.map((hole) => {
    const green = findTemporaryGreen(conditions, hole.id, date);
    if (!green) return hole;
    return { ...hole, ...green, centreLine: shortenCentreLine(hole.centreLine, green.greenCentre) };
  });
}

/** Every hole of the course, with the greens of `playDate` and the par times of `group`. */
export function listFlightHoles<CourseHole extends PlayingHole>(
  course: CourseWithConditions<CourseHole>,
  group: Group,
  playDate: string,
): readonly CourseHole[] {
  const holes = course.conditions.length > 0 ? listHolesOnDate(course, playDate) : course.holes;
  const factor = getParTimeFactor(course.parTimeFactors, group);
  if (factor === 1) return holes;
  return holes.map((hole) => ({ ...hole, parTimeMin: hole.parTimeMin * factor }));
}
