import { calculateBounds, calculateDistanceMeters, countCoveredSamples } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import { listSearchTerms } from '../searchText.ts';
import { parseCourseName, parseLabelPrefix } from './holeTags.ts';
import type { Tags } from './mapFeatures.ts';
import type { MatchedHole } from './matchShapes.ts';
import type { Shape } from './shapes.ts';
import { SpatialIndex } from './geometry/spatialIndex.ts';

const LINK_RANGE_METERS = 1200;
const MAX_WALK_METERS = 300;
const MIN_BOUNDARY_COVERAGE = 0.5;
const GENERIC_NAME_TERMS = new Set(['the', 'golf', 'course', 'club', 'links', 'nine']);

/** A hole with the evidence of which course it belongs to. */
export interface CourseHole extends MatchedHole {
  /** The tags of the leisure=golf_course area around the hole. */
  boundary: Tags | undefined;
  courseName: string | undefined;
  labelPrefix: string | undefined;
}

/** The proposal that two holes are on one course. A lower rank is stronger evidence. */
interface Link {
  from: CourseHole;
  to: CourseHole;
  rank: number;
  walkMeters: number;
}

/** "Old" and "The Old Course" have the same key. */
function getNameKey(name: string): string {
  return listSearchTerms(name)
    .filter((term) => !GENERIC_NAME_TERMS.has(term))
    .join(' ');
}

/**
 * The boundary that the hole's course name refers to, because boundaries are drawn loosely.
 * Otherwise the smallest around most of the hole, because a resort's encloses its courses'.
 */
function findBoundary(hole: MatchedHole, boundaryIndex: SpatialIndex<Shape>): Tags | undefined {
  const boundaries = boundaryIndex.findItems(calculateBounds(hole.points, MAX_WALK_METERS));
  const courseName = parseCourseName(hole.tags);
  const namedBoundary = boundaries.find(
    ({ tags }) => courseName && tags.name && getNameKey(tags.name) === getNameKey(courseName),
  );
  if (namedBoundary) return namedBoundary.tags;

  const enclosingBoundaries = boundaries.filter(
    (boundary) =>
      countCoveredSamples(boundary.area.polygon, hole) >=
      hole.samples.length * MIN_BOUNDARY_COVERAGE,
  );
  return sortBy(enclosingBoundaries, [({ tags }) => Number(!tags.name), 'size'])[0]?.tags;
}

function createLink(from: CourseHole, to: CourseHole): Link | null {
  const isConsecutive = from.numbers.some((number) => to.numbers.includes(number + 1));
  const sharesName = from.courseName !== undefined && from.courseName === to.courseName;
  const sharesBoundary = from.boundary?.name === to.boundary?.name;
  if (!sharesName && !sharesBoundary && !isConsecutive) return null;

  const walkMeters = calculateDistanceMeters(from.end, to.start);
  if (!sharesName && !sharesBoundary && walkMeters > MAX_WALK_METERS) return null;

  // Each piece of evidence outweighs all that follow it.
  const evidence = [sharesName, sharesBoundary, from.labelPrefix === to.labelPrefix, isConsecutive];
  const rank = evidence.reduce((sum, isPresent) => 2 * sum + Number(!isPresent), 0);
  return { from, to, rank, walkMeters };
}

function hasCommonNumber(first: CourseHole[], second: CourseHole[]): boolean {
  const firstNumbers = new Set(first.flatMap(({ numbers }) => numbers));
  return second.some(({ numbers }) => numbers.some((number) => firstNumbers.has(number)));
}

function hasNameConflict(first: CourseHole[], second: CourseHole[]): boolean {
  const [firstName, secondName] = [first, second].map(
    (group) => group.find((hole) => hole.courseName)?.courseName,
  );
  return firstName && secondName ? getNameKey(firstName) !== getNameKey(secondName) : false;
}

function mergeLinkedHoles(holes: CourseHole[], links: Link[]): CourseHole[][] {
  const groupsByHole = new Map(holes.map((hole) => [hole, [hole]]));

  function applyLink({ from, to }: Link, conflictChecks: (typeof hasCommonNumber)[]): void {
    const first = groupsByHole.get(from) ?? [];
    const second = groupsByHole.get(to) ?? [];
    if (first === second || conflictChecks.some((hasConflict) => hasConflict(first, second)))
      return;
    first.push(...second);
    for (const hole of second) groupsByHole.set(hole, first);
  }

  for (const link of links) applyLink(link, [hasCommonNumber, hasNameConflict]);
  // The two nines of one course can each have a name.
  const turnLinks = links.filter(({ from, to }) => from.numbers[0] === 9 && to.numbers[0] === 10);
  for (const link of turnLinks) applyLink(link, [hasCommonNumber]);
  return [...new Set(groupsByHole.values())];
}

/**
 * Groups holes into courses with Kruskal's algorithm: it applies the strongest links first, and
 * skips a link that would put one hole number, or two course names, on one course.
 */
export function groupCourses(matchedHoles: MatchedHole[], shapes: Shape[]): CourseHole[][] {
  const boundaries = shapes.filter(({ kind }) => kind === 'boundary');
  const boundaryIndex = new SpatialIndex(boundaries, ({ area }) => calculateBounds(area.polygon));
  const holes = matchedHoles.map((hole): CourseHole => ({
    ...hole,
    boundary: findBoundary(hole, boundaryIndex),
    courseName: parseCourseName(hole.tags),
    labelPrefix: parseLabelPrefix(hole.tags),
  }));

  const teeIndex = new SpatialIndex(holes, ({ start }) => calculateBounds([start]));
  const links = holes.flatMap((from) =>
    teeIndex
      .findItems(calculateBounds([from.end], LINK_RANGE_METERS))
      .flatMap((to) => createLink(from, to) ?? []),
  );
  links.sort((first, second) => first.rank - second.rank || first.walkMeters - second.walkMeters);
  return mergeLinkedHoles(holes, links);
}
