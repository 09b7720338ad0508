import { describe, expect, it } from 'vitest';

import { createCirclePolygon, movePoint } from '../../geometry/index.ts';
import {
  attachUnassignedShapes,
  createCourseDraft,
  createHoleDraft,
  detachHoleShapes,
  listParSuggestions,
  replaceHole,
} from '../index.ts';

function createPoint(east, north) {
  return movePoint(movePoint({ lat: 52, lng: 0 }, east, 90), north, 0);
}

function createArea(type, east, north, radiusMeters) {
  const polygon = createCirclePolygon(createPoint(east, north), radiusMeters);
  return { type, polygon, innerRings: [] };
}

function createDraft(unassignedShapes) {
  return createCourseDraft({ name: 'Dunes', timeZone: 'UTC', holeCount: 9, unassignedShapes });
}

function numberHole(course, number, tee, green) {
  const points = { tee: createPoint(...tee), greenCentre: createPoint(...green) };
  const hole = { ...course.holes[number - 1], ...points };
  return attachUnassignedShapes(replaceHole(course, hole), number);
}

const GREEN = createArea('green', 0, 300, 12);
const TEE = createArea('tee', 0, 0, 5);
const FAIRWAY = createArea('fairway', 0, 200, 30);
const BUNKER = createArea('bunker', 45, 280, 5);

describe('attachUnassignedShapes', () => {
  it('moves the outlines along the hole to it', () => {
    const otherGreen = createArea('green', 200, 0, 12);
    const draft = createDraft([GREEN, TEE, FAIRWAY, BUNKER, otherGreen]);

    const course = numberHole(draft, 1, [0, 0], [4, 304]);

    expect(course.holes[0]).toMatchObject({
      greenPolygon: GREEN.polygon,
      teeBoxes: [TEE.polygon],
      fairways: [{ polygon: FAIRWAY.polygon }],
      hazards: [BUNKER],
    });
    expect(course.unassignedShapes).toEqual([otherGreen]);
  });

  it('centres a click beside the green on that green', () => {
    const { greenCentre } = numberHole(createDraft([GREEN]), 1, [0, 0], [20, 300]).holes[0];

    expect(greenCentre.lng).toBeCloseTo(0, 6);
  });

  it('takes a line that is drawn from the green to the tee, with its par', () => {
    const points = [createPoint(0, 300), createPoint(40, 200), createPoint(0, 0)];
    const draft = createDraft([{ type: 'line', points, par: 4, strokeIndex: 3 }]);

    const [hole] = numberHole(draft, 1, [3, 20], [0, 305]).holes;

    expect(hole).toMatchObject({ tee: points[2], par: 4, strokeIndex: 3 });
    expect(hole.centreLine).toEqual(points.toReversed());
  });

  it('passes a bunker on to a later hole that is nearer', () => {
    const spareGreen = createArea('green', 60, 300, 8);
    const course = numberHole(createDraft([BUNKER, spareGreen]), 1, [0, 0], [0, 300]);

    const { holes } = numberHole(course, 2, [60, 0], [60, 300]);

    expect([holes[0].hazards, holes[1].hazards]).toEqual([[], [BUNKER]]);
  });

  it('gives a double green to both holes', () => {
    const draft = createDraft([createArea('green', 0, 300, 30), createArea('tee', 300, 0, 5)]);
    const course = numberHole(draft, 1, [0, 0], [-15, 300]);

    const { holes } = numberHole(course, 2, [300, 0], [15, 300]);

    expect(holes[1].greenPolygon).toEqual(holes[0].greenPolygon);
    expect(holes[1].greenCentre).toEqual(createPoint(15, 300));
  });

  it('bends the centre line along a dogleg fairway', () => {
    const corners = [
      [-15, 60],
      [40, 240],
      [-15, 370],
      [15, 370],
      [80, 240],
      [15, 60],
    ];
    const polygon = corners.map(([east, north]) => createPoint(east, north));
    const draft = createDraft([{ type: 'fairway', polygon, innerRings: [] }]);

    expect(numberHole(draft, 1, [0, 0], [0, 390]).holes[0].centreLine).toHaveLength(3);
  });
});

it('returns the outlines of a hole that is taken off the map', () => {
  const course = numberHole(createDraft([GREEN, TEE, FAIRWAY, BUNKER]), 1, [0, 0], [0, 300]);

  const { holes, unassignedShapes } = detachHoleShapes(course, course.holes[0]);

  expect(holes[0]).toEqual(createHoleDraft(1));
  expect(unassignedShapes).toEqual([GREEN, TEE, FAIRWAY, BUNKER]);
});

it.each([
  [150, 3],
  [350, 4],
  [480, 5],
])('suggests for %i m par %i', (lengthMeters, par) => {
  const { holes } = numberHole(createDraft([]), 1, [0, 0], [0, lengthMeters]);

  expect(listParSuggestions(holes)).toEqual([{ number: 1, par }]);
});
