import {
  calculateLineLengthMeters,
  type CompleteCourse,
  createCourseDraft,
  findPointAlongLine,
  getDefaultParTimeMin,
  type Hazard,
  type Hole,
  type LatLng,
  movePoint,
  projectOntoLine,
  roundPoint,
} from '@fairpace/domain';
import { randomLcg } from 'd3-random';

import { generateScenery } from './generateScenery.ts';
import { createCollar, createGreen, createGreenBunker, createGreenFrame } from './greenShapes.ts';
import { createFairway, createFairwayBunker, createTeeBox, getBearingAt } from './holeShapes.ts';
import type { CourseLayout, HoleLayout } from './layout.ts';
import { smoothLine, smoothPolygon } from './outlines.ts';

const TEE_SPACING_METERS = 18;
const WATER_IN_PLAY_METERS = 60;

function parsePoints(points: string, clubhouse: LatLng): LatLng[] {
  return points.split(' ').map((pair) => {
    const [east = NaN, north = NaN] = pair.split(',').map(Number);
    return roundPoint(movePoint(movePoint(clubhouse, east, 90), north, 0));
  });
}

function createLake(rings: string, clubhouse: LatLng): Hazard {
  const [polygon = [], ...innerRings] = rings
    .split(' | ')
    .map((ring) => smoothPolygon(parsePoints(ring, clubhouse), 3));
  return { type: 'water', polygon, innerRings };
}

function listLakesInPlay(course: CourseLayout, centreLine: LatLng[]): Hazard[] {
  return course.lakes
    .map((rings) => createLake(rings, course.clubhouse))
    .filter(({ polygon }) =>
      polygon.some(
        (point) => projectOntoLine(point, centreLine).offsetMeters < WATER_IN_PLAY_METERS,
      ),
    );
}

function generateHole(course: CourseLayout, layout: HoleLayout, number: number): Hole {
  const route = parsePoints(layout.route, course.clubhouse);
  const spine = smoothLine(route, 3);
  const lengthMeters = calculateLineLengthMeters(spine);
  const random = randomLcg(lengthMeters % 1);
  const greenCentre = roundPoint(findPointAlongLine(spine, lengthMeters));
  const greenFrame = createGreenFrame(greenCentre, getBearingAt(spine, lengthMeters), random);
  const bunkers = [
    ...layout.fairwayBunkers.map((meters) => createFairwayBunker(spine, meters, random)),
    ...layout.greenBunkers.map((clockHour) => createGreenBunker(greenFrame, clockHour, random)),
  ];
  return {
    id: String(number),
    label: String(number),
    number,
    par: layout.par,
    strokeIndex: layout.strokeIndex,
    parTimeMin: getDefaultParTimeMin(layout.par),
    tee: findPointAlongLine(spine, 0),
    teePoints: course.teeSets.map(({ id }, index) => ({
      teeSetId: id,
      point: roundPoint(findPointAlongLine(spine, index * TEE_SPACING_METERS)),
    })),
    teeBoxes: course.teeSets.map((_, index) =>
      createTeeBox(spine, index * TEE_SPACING_METERS, random),
    ),
    centreLine: layout.par === 3 ? route : smoothLine(route, 2),
    greenCentre,
    greenPolygon: createGreen(greenFrame),
    fairways: [
      { polygon: createFairway(spine, layout, createCollar(greenFrame), random), innerRings: [] },
    ],
    hazards: [
      ...listLakesInPlay(course, spine),
      ...bunkers.map((polygon): Hazard => ({ type: 'bunker', polygon, innerRings: [] })),
    ],
  };
}

/** The same layout always gives the same course. */
export function generateCourse(layout: CourseLayout): CompleteCourse {
  const { name, town, holeCount, teeSets, halfwayBreak, proShopPhone } = layout;
  const holes = layout.holes.map((hole, index) => generateHole(layout, hole, index + 1));
  return {
    ...createCourseDraft({
      name,
      town,
      holeCount,
      teeSets,
      halfwayBreak,
      proShopPhone,
      timeZone: 'Europe/London',
    }),
    centre: layout.clubhouse,
    scenery: generateScenery(holes, layout.treeShare),
    holes,
  };
}
