import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  createCircleWay,
  createHoleWay,
  createPoint,
  createRouting,
  importWays,
} from '../support/courseFiles.ts';

function createBoundary(name, east, radiusMeters, tags = {}) {
  return createCircleWay({ leisure: 'golf_course', name, ...tags }, east, 150, radiusMeters);
}

function countHolesByCourse(ways) {
  return Object.fromEntries(
    importWays(ways).map(({ course }) => [
      course.name,
      course.holes.filter((hole) => hole.tee).length,
    ]),
  );
}

it('takes the settings from the boundary and the location', () => {
  const boundary = createBoundary('Dunes', 0, 500, {
    'addr:city': 'Sydney',
    phone: '+61 2 5550 1234;+61 2 5550 9999',
  });

  const [{ course }] = importWays([createHoleWay(1, 0), boundary]);

  expect(course).toMatchObject({
    name: 'Dunes',
    town: 'Sydney',
    proShopPhone: '+61 2 5550 1234',
    timeZone: 'Australia/Sydney',
    attribution: '© OpenStreetMap contributors',
  });
});

it("separates courses by their own boundaries inside a resort's", () => {
  const boundaries = [
    createBoundary('Resort', 400, 2000),
    createBoundary('West', 100, 250),
    createBoundary('East', 650, 250),
  ];

  const counts = countHolesByCourse([
    ...createRouting([1, 2, 3]),
    ...createRouting([1, 2], 600),
    ...boundaries,
  ]);

  expect(counts).toEqual({ East: 2, West: 3 });
});

it('prefers a name tag to the boundary around the hole', () => {
  const counts = countHolesByCourse([
    ...createRouting([1, 2]),
    createHoleWay(3, 500, { 'golf:course:name': 'West' }),
    ...createRouting([1, 2], 600),
    createBoundary('The West Course', 100, 250),
    createBoundary('The East Course', 650, 250),
  ]);

  expect(counts).toEqual({ 'The East Course': 2, 'The West Course': 3 });
});

it('separates courses in one boundary by their name tags', () => {
  const counts = countHolesByCourse([
    ...createRouting([1, 2], 0, { 'course:name': 'North' }),
    ...createRouting([1, 2, 3], 50, { 'course:name': 'South' }),
    createBoundary('Dunes', 0, 900),
  ]);

  expect(counts).toEqual({ 'Dunes – North': 2, 'Dunes – South': 3 });
});

it('separates nines by the prefix of their hole numbers', () => {
  expect(countHolesByCourse(createRouting(['Red 1', 'Blue 2', 'Blue 1', 'Red 2']))).toEqual({
    Blue: 2,
    Red: 2,
  });
});

it('separates unnamed courses by their routing, with a warning', () => {
  const courses = importWays([...createRouting([1, 2, 3]), ...createRouting([1, 2, 3], 400)]);

  expect(courses.map(({ course }) => course.holes[2].tee)).toEqual([
    createPoint(200, 0),
    createPoint(600, 0),
  ]);
  expect(courses[0].warnings[0]).toMatch(/grouped by the walks/);
});

it('keeps a hole that lies just outside the boundary', () => {
  expect(
    countHolesByCourse([...createRouting([1, 2, 3, 4]), createBoundary('Dunes', 0, 260)]),
  ).toEqual({ Dunes: 4 });
});

it('joins two named nines that are numbered 1 to 18', () => {
  const counts = countHolesByCourse([
    ...createRouting(range(1, 10), 0, { 'course:name': 'Lakes' }),
    ...createRouting(range(10, 19), 900, { 'course:name': 'Woods' }),
  ]);

  expect(counts).toEqual({ 'Lakes / Woods': 18 });
});

it('splits 27 holes into 18 and 9', () => {
  expect(countHolesByCourse(createRouting(range(1, 28)))).toEqual({
    'Imported course (holes 1–18)': 18,
    'Imported course (holes 19–27)': 9,
  });
});

it('warns about a course in the open sea', () => {
  const hole = {
    ...createHoleWay(1, 0),
    points: [
      { lat: -30, lng: 80 },
      { lat: -30.003, lng: 80 },
    ],
  };

  expect(importWays([hole])[0].warnings).toContainEqual(expect.stringMatching(/may be swapped/));
});

function createNamedNines(names, spacingMeters = 20) {
  return names.flatMap((name, index) =>
    range(1, 10).map((number) =>
      createHoleWay(number, spacingMeters * index + 70 * number, {
        'course:name': name,
        handicap: String(10 - number),
      }),
    ),
  );
}

it('offers each pair of three nines as 18 holes', () => {
  expect(countHolesByCourse(createNamedNines(['Red', 'White', 'Blue']))).toEqual({
    Blue: 9,
    'Blue / Red': 18,
    'Blue / White': 18,
    Red: 9,
    'Red / White': 18,
    White: 9,
  });
});

it('names the nines of a combination', () => {
  const { course } = importWays(createNamedNines(['Red', 'White']))[1];

  expect(course.nines).toEqual([{ name: 'Red' }, { name: 'White' }]);
});

it('gives the first nine of a combination the odd stroke indexes', () => {
  const { course } = importWays(createNamedNines(['Red', 'White']))[1];

  expect(course.holes.map(({ strokeIndex }) => strokeIndex)).toEqual([
    17, 15, 13, 11, 9, 7, 5, 3, 1, 18, 16, 14, 12, 10, 8, 6, 4, 2,
  ]);
});

it('does not combine the nines of two clubs', () => {
  expect(importWays(createNamedNines(['Red', 'White'], 5000))).toHaveLength(2);
});
