import {
  applySuggestedPars,
  type CourseDraft,
  createCourseDraft,
  fillHoleDrafts,
  type HoleDraft,
  HOLES_PER_NINE,
  interleaveStrokeIndexes,
  type LatLng,
  MAX_HOLE_COUNT,
  suggestStrokeIndexes,
} from '@fairpace/domain';
import { groupBy, sortBy } from 'es-toolkit';

import type { ImportedCourse } from '../courseSetup.schemas.ts';
import { buildHole } from './buildHole.ts';
import { getNineLabel } from './combineNines.ts';
import { appendNameSuffix, inferCourseSettings, inferSiteSettings } from './courseSettings.ts';
import { listCourseWarnings } from './courseWarnings.ts';
import type { CourseHole } from './groupCourses.ts';
import { limitGeometrySize } from './geometry/limitGeometry.ts';
import type { SceneryIndex } from './scenery.ts';
import {
  estimateHoleCount,
  listAdjoiningSites,
  type LocatedShape,
  selectSiteShapes,
} from './unassignedShapes.ts';

/** A nine-hole club has up to three practice greens. */
const MAX_NINE_HOLE_GREEN_COUNT = 12;

/** What a file holds besides its numbered holes. */
export interface CourseContext {
  unassignedShapes: LocatedShape[];
  /** The unassigned greens and lines, grouped by the course that they can belong to. */
  sites: LocatedShape[][];
  scenery: SceneryIndex;
}

interface NumberedHole {
  source: CourseHole;
  /** From 1 to 18. The file's number is `number + numberOffset`. */
  number: number;
  numberOffset: number;
  loopIndex: number;
}

function listNumberedHoles(source: CourseHole): NumberedHole[] {
  return source.numbers.map((sourceNumber, loopIndex) => {
    const number = ((sourceNumber - 1) % MAX_HOLE_COUNT) + 1;
    return { source, number, numberOffset: sourceNumber - number, loopIndex };
  });
}

function clearRepeatedStrokeIndexes(holes: HoleDraft[]): HoleDraft[] {
  return holes.map((hole) =>
    holes.find(({ strokeIndex }) => strokeIndex === hole.strokeIndex) === hole
      ? hole
      : { ...hole, strokeIndex: null },
  );
}

/** The pars stay unset, so that the admin has to check the suggested ones. */
function fillStrokeIndexes(holes: HoleDraft[]): HoleDraft[] {
  return suggestStrokeIndexes(applySuggestedPars(holes)).map((hole, index) => ({
    ...hole,
    par: holes[index]?.par ?? null,
  }));
}

function createSurroundings(
  siteShapes: LocatedShape[],
  playPoints: LatLng[],
  scenery: SceneryIndex,
): Pick<CourseDraft, 'scenery' | 'unassignedShapes'> {
  return {
    scenery: scenery.findScenery(playPoints),
    unassignedShapes: siteShapes.map(({ shape }) => shape),
  };
}

function buildCourse(
  numberedHoles: NumberedHole[],
  context: CourseContext,
  adjustHoles = (holes: HoleDraft[]): HoleDraft[] => holes,
): ImportedCourse {
  const sources = numberedHoles.map(({ source }) => source);
  const foundHoles = clearRepeatedStrokeIndexes(
    adjustHoles(
      numberedHoles.map(({ source, number, loopIndex }) => buildHole(source, number, loopIndex)),
    ),
  );
  const holePoints = sources.flatMap(({ points }) => points);
  const boundaryNames = sources.map(({ boundary }) => boundary?.name);
  const spareHoles = listAdjoiningSites(context.sites, holePoints, boundaryNames);
  const hasOneNine =
    foundHoles.every(({ number }) => number <= HOLES_PER_NINE) &&
    (foundHoles.length === HOLES_PER_NINE ||
      foundHoles.length + estimateHoleCount(spareHoles) <= MAX_NINE_HOLE_GREEN_COUNT);
  const holeCount = hasOneNine ? 9 : 18;
  const sparePoints =
    foundHoles.length < holeCount ? spareHoles.map(({ position }) => position) : [];
  const points = [...holePoints, ...sparePoints];
  const siteShapes = selectSiteShapes(context.unassignedShapes, points, boundaryNames);
  const course = createCourseDraft({
    ...inferCourseSettings(sources, foundHoles),
    ...createSurroundings(siteShapes, points, context.scenery),
    holeCount,
    holes: fillStrokeIndexes(fillHoleDrafts(foundHoles, holeCount)),
  });
  const reversedHoles = numberedHoles.filter(({ source }) => source.wasReversed);
  return {
    course: limitGeometrySize(course),
    warnings: listCourseWarnings(course, foundHoles, reversedHoles),
  };
}

/** Holes that are numbered past 18 give one course for each block of 18. */
export function buildCourses(group: CourseHole[], context: CourseContext): ImportedCourse[] {
  const numberedHoles = sortBy(group.flatMap(listNumberedHoles), ['number']);
  const blocks = Object.entries(groupBy(numberedHoles, ({ numberOffset }) => numberOffset));
  if (numberedHoles.every(({ numberOffset }) => numberOffset === 0))
    return [buildCourse(numberedHoles, context)];

  return blocks.map(([key, block]) => {
    const { course, warnings } = buildCourse(block, context);
    const numberOffset = Number(key);
    const numberRange = `${numberOffset + 1}–${numberOffset + course.holeCount}`;
    if (numberOffset > 0)
      warnings.unshift(`Holes ${numberRange} of the file are numbered 1–${course.holeCount} here.`);
    return {
      course: { ...course, name: appendNameSuffix(course.name, `(holes ${numberRange})`) },
      warnings,
    };
  });
}

/** An 18-hole course that plays `first` and then `second`, which are both numbered from 1. */
export function buildCombination(
  [first, second]: [CourseHole[], CourseHole[]],
  context: CourseContext,
): ImportedCourse {
  const renumberedHoles = second.map((hole) => ({
    ...hole,
    numbers: hole.numbers.map((number) => number + HOLES_PER_NINE),
  }));
  const numberedHoles = sortBy([...first, ...renumberedHoles].flatMap(listNumberedHoles), [
    'number',
  ]);
  const { course, warnings } = buildCourse(numberedHoles, context, interleaveStrokeIndexes);
  const nines = [first, second].map((nine) => ({ name: getNineLabel(nine) }));
  return { course: { ...course, nines }, warnings };
}

/** A draft without holes, for the admin to number. `site` holds its greens and lines. */
export function buildUnnumberedCourse(
  site: LocatedShape[],
  context: CourseContext,
): ImportedCourse {
  const points = site.map(({ position }) => position);
  const boundaries = site.map(({ boundary }) => boundary);
  const boundaryNames = boundaries.map((boundary) => boundary?.name);
  const siteShapes = selectSiteShapes(context.unassignedShapes, points, boundaryNames);
  const playPoints = siteShapes
    .filter(({ shape }) => shape.type !== 'water')
    .map(({ position }) => position);
  const course = createCourseDraft({
    ...inferSiteSettings(boundaries, points),
    ...createSurroundings(siteShapes, playPoints, context.scenery),
    holeCount: estimateHoleCount(site) <= MAX_NINE_HOLE_GREEN_COUNT ? 9 : 18,
  });
  return { course: limitGeometrySize(course), warnings: listCourseWarnings(course, [], []) };
}
