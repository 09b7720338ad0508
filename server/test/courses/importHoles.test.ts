import {
  calculateDistanceMeters,
  closePolygon,
  findSelfCrossing,
  MAX_JSON_BODY_BYTES,
  movePoint,
} from '@fairpace/domain';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { courseDraftSchema } from '../../src/courses/courseSetup.schemas.ts';
import {
  createCircleWay,
  createHoleWay,
  createPoint,
  createRouting,
  importWays,
} from '../support/courseFiles.ts';

function importHoles(ways) {
  return importWays(ways)[0].course.holes;
}

describe('hole lines', () => {
  it.each([
    { ref: '07' },
    { ref: '7a' },
    { ref: 'Hole 7' },
    { ref: '', name: '7th' },
    { ref: '', name: 'Par 3 course, 7' },
    { ref: '', name: 'No. 2 Hole 7' },
  ])('reads number 7 from %j', (tags) => {
    expect(importHoles([createHoleWay(1, 0, tags)])[6].par).toBe(4);
  });

  it('gives both loops of a hole numbered 1;10 their own values', () => {
    const holes = importHoles([createHoleWay('1;10', 0, { par: '4;5', handicap: '7;8' })]);

    expect([holes[0], holes[9]]).toMatchObject([
      { par: 4, strokeIndex: 7 },
      { par: 5, strokeIndex: 8 },
    ]);
  });

  it('reverses a line that starts on the green', () => {
    const [{ course, warnings }] = importWays([
      createHoleWay(1, 0),
      createCircleWay({ golf: 'green' }, 0, 0, 12),
    ]);

    expect(course.holes[0].tee).toEqual(createPoint(0, 300));
    expect(warnings).toContain('Hole 1: drawn from the green to the tee, and turned around.');
  });

  it('joins a hole that is drawn as two ways', () => {
    const secondPart = {
      tags: { golf: 'hole', ref: '1' },
      points: [createPoint(0, 300), createPoint(90, 400)],
    };

    const [hole] = importHoles([secondPart, createHoleWay(1, 0)]);

    expect(hole).toMatchObject({
      par: 4,
      tee: createPoint(0, 0),
      greenCentre: createPoint(90, 400),
    });
  });

  it('keeps only the longest of several lines to one green', () => {
    const forwardLine = {
      ...createHoleWay(1, 0),
      points: [createPoint(10, 50), createPoint(0, 300)],
    };

    const courses = importWays([forwardLine, createHoleWay(1, 0)]);

    expect(courses.map(({ course }) => course.holes[0].tee)).toEqual([createPoint(0, 0)]);
  });

  it('reports missing holes', () => {
    expect(importWays(createRouting([1, 5, 7, 8]))[0].warnings).toContain(
      'Holes 2–4, 6 and 9: missing from the file.',
    );
  });

  it.each(['', '6', 'four'])('leaves par %j unset', (par) => {
    const [{ course, warnings }] = importWays([createHoleWay(1, 0, { par })]);

    expect(course.holes[0].par).toBeNull();
    expect(warnings).toContainEqual(expect.stringMatching(/^Hole 1: no par from 3 to 5/));
  });

  it('replaces a repeated stroke index', () => {
    const [{ course, warnings }] = importWays(createRouting([1, 2], 0, { handicap: '5' }));

    expect(course.holes.slice(0, 2).map((hole) => hole.strokeIndex)).toEqual([5, 1]);
    expect(warnings).toContainEqual(expect.stringMatching(/^Hole 2: the stroke index/));
  });
});

describe('shapes', () => {
  it("uses the green's centroid, not the end of the line", () => {
    const [hole] = importHoles([
      createHoleWay(1, 0),
      createCircleWay({ golf: 'green' }, 8, 300, 14),
    ]);

    expect(calculateDistanceMeters(hole.greenCentre, createPoint(8, 300))).toBeLessThan(0.1);
  });

  it('gives each hole of a double green its own centre', () => {
    const [first, second] = importHoles([
      createHoleWay(1, 0),
      createHoleWay(2, 40),
      createCircleWay({ golf: 'green' }, 20, 300, 35),
    ]);

    expect([first.greenCentre, second.greenCentre]).toEqual([
      createPoint(0, 300),
      createPoint(40, 300),
    ]);
    expect([first.greenPolygon.length, second.greenPolygon.length]).toEqual([16, 16]);
  });

  it('leaves out a practice green', () => {
    const [hole] = importHoles([
      createHoleWay(1, 0),
      createCircleWay({ golf: 'green' }, 60, 300, 12),
    ]);

    expect(hole.greenPolygon).toBeNull();
  });

  it('gives a bunker between a green and the next tee to the green', () => {
    const holes = importHoles([
      ...createRouting([1, 2]),
      createCircleWay({ golf: 'bunker' }, 55, 300, 5),
    ]);

    expect([holes[0].hazards.length, holes[1].hazards.length]).toEqual([1, 0]);
  });

  it('gives a lake to each hole beside it', () => {
    const holes = importHoles([
      ...createRouting([1, 2, 3]),
      createCircleWay({ natural: 'water' }, 50, 150, 30),
    ]);

    expect(holes.slice(0, 3).map((hole) => hole.hazards.length)).toEqual([1, 1, 0]);
  });

  it('cuts a large lake off near the course', () => {
    const [hole] = importHoles([
      createHoleWay(1, 0),
      createCircleWay({ natural: 'water' }, 20_020, 150, 20_000),
    ]);

    const distances = hole.hazards[0].polygon.map((point) =>
      calculateDistanceMeters(point, hole.tee),
    );
    expect(Math.max(...distances)).toBeLessThan(1000);
  });

  it('creates tee sets from tee colours', () => {
    const [{ course }] = importWays([
      createHoleWay(1, 0),
      createCircleWay({ golf: 'tee', tee: 'white;yellow' }, 0, 0, 5),
      createCircleWay({ golf: 'tee', tee: 'red' }, 0, 50, 5),
    ]);

    expect(course.teeSets.map(({ name }) => name)).toEqual(['White', 'Yellow', 'Red']);
    expect(
      calculateDistanceMeters(course.holes[0].teePoints[2].point, createPoint(0, 50)),
    ).toBeLessThan(0.1);
  });

  it('repairs an outline with a small loop', () => {
    const corners = [
      [-20, 100],
      [20, 100],
      [20, 252],
      [22, 250],
      [-20, 250],
    ];
    const fairway = {
      tags: { golf: 'fairway' },
      points: closePolygon(corners.map((corner) => createPoint(...corner))),
    };

    const [hole] = importHoles([createHoleWay(1, 0), fairway]);

    expect(hole.fairways.map(({ polygon }) => findSelfCrossing(polygon))).toEqual([null]);
  });

  it('simplifies a detailed outline until the course can be saved', () => {
    const shoreline = range(12_000).map((index) =>
      movePoint(createPoint(850, 150), 900 + 0.5 * (index % 2), index * 0.03),
    );

    const [{ course }] = importWays([
      ...createRouting(range(1, 19)),
      { tags: { natural: 'water' }, points: closePolygon(shoreline) },
    ]);

    expect(course.holes[17].hazards).toHaveLength(1);
    expect(courseDraftSchema.safeParse(course).error).toBeUndefined();
    expect(JSON.stringify(course).length).toBeLessThan(MAX_JSON_BODY_BYTES);
  });
});
