import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { summarizeCourseFile } from '../../dev/summarizeCourseFile.ts';
import { exportCourse } from '../../src/courses/setup/exportCourse.ts';
import {
  createCircleWay,
  createHoleWay,
  createRouting,
  importWays,
  parseText,
} from '../support/courseFiles.ts';

/** Greens and tee boxes 100 m apart, without lines. */
function createOutlines(count, firstEast = 0) {
  return range(count).flatMap((index) => [
    createCircleWay({ golf: 'green' }, firstEast + 100 * index, 300, 12),
    createCircleWay({ golf: 'tee' }, firstEast + 100 * index, 0, 5),
  ]);
}

it('gives a draft for greens and tees without lines', () => {
  const [{ course, warnings }] = importWays(createOutlines(18));

  expect(course).toMatchObject({ holeCount: 18, timeZone: 'Australia/Sydney' });
  expect(course.unassignedShapes).toHaveLength(36);
  expect(warnings).toEqual([expect.stringMatching(/18 greens and 18 tee boxes, but no hole/)]);
});

it('takes ten greens for a nine with a practice green', () => {
  expect(importWays(createOutlines(10))[0].course.holeCount).toBe(9);
});

it('keeps a line without a number, with its par', () => {
  const [{ course }] = importWays([createHoleWay('', 0)]);

  expect(course.unassignedShapes).toEqual([
    { type: 'line', points: createHoleWay('', 0).points, par: 4, strokeIndex: null },
  ]);
});

it('gives 18 holes when three are numbered and fifteen are not', () => {
  const courses = importWays([...createRouting([1, 2, 3]), ...createOutlines(15, 300)]);

  expect(courses.map(({ course }) => course.holeCount)).toEqual([18]);
});

it('offers an unnumbered course beside a numbered one', () => {
  const courses = importWays([...createRouting(range(1, 19)), ...createOutlines(9, 4000)]);

  expect(courses.map(({ course }) => course.holeCount)).toEqual([18, 9]);
});

it('takes spare greens without tees for a practice ground', () => {
  const greens = range(9).map((index) => createCircleWay({ golf: 'green' }, 40 * index, 500, 9));

  expect(importWays([...createRouting(range(1, 10)), ...greens])).toHaveLength(1);
});

it('counts the greens that belong to no hole', () => {
  const courses = importWays([createHoleWay(1, 0), ...createOutlines(3)]);

  expect(summarizeCourseFile(courses).unassignedGreenCount).toBe(2);
});

it('leaves a missing par unset, and suggests one', () => {
  const summary = summarizeCourseFile(importWays([createHoleWay(1, 0, { par: '' })]));

  expect(summary.courses[0].holes).toEqual([{ number: 1, par: null, suggestedPar: 4 }]);
});

it('imports the export of an unnumbered draft unchanged', () => {
  const wood = createCircleWay({ natural: 'wood' }, 50, 150, 20);
  const [{ course }] = importWays([...createOutlines(9), wood]);

  expect(parseText(JSON.stringify(exportCourse(course)))[0].course).toEqual(course);
});
