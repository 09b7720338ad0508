import { sum } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { allocateHandicapStrokes, calculatePlayingHandicap } from './handicap.ts';

function createHoles(holeCount, getStrokeIndex = (index) => index + 1) {
  return Array.from({ length: holeCount }, (_, index) => ({
    number: index + 1,
    par: 4,
    strokeIndex: getStrokeIndex(index),
  }));
}

function createInput(overrides) {
  return {
    teeSet: { courseRating: 71.1, slope: 129 },
    courseHoles: createHoles(18),
    holeCount: 18,
    ...overrides,
  };
}

describe('calculatePlayingHandicap', () => {
  it.each([
    [27.7, 26],
    [7.9, 7],
  ])('matches the published example for index %d at 85%%', (handicapIndex, expected) => {
    expect(calculatePlayingHandicap(createInput({ handicapIndex, allowancePercent: 85 }))).toBe(
      expected,
    );
  });

  it('matches the published example for nine holes', () => {
    const teeSet = { courseRating: 35.3, slope: 121 };

    expect(
      calculatePlayingHandicap({
        handicapIndex: 8.7,
        teeSet,
        courseHoles: createHoles(9),
        holeCount: 9,
      }),
    ).toBe(4);
  });

  it('halves the rating difference for nine holes of an 18-hole course', () => {
    const input = createInput({
      handicapIndex: 20,
      teeSet: { courseRating: 68, slope: 113 },
      holeCount: 9,
    });

    expect(calculatePlayingHandicap(input)).toBe(8);
  });

  it('rounds the halved index to one decimal first', () => {
    expect(
      calculatePlayingHandicap(createInput({ handicapIndex: 8.9, teeSet: null, holeCount: 9 })),
    ).toBe(5);
  });

  it('uses the index on an unrated tee', () => {
    const input = createInput({ handicapIndex: 27.4, teeSet: { courseRating: null, slope: null } });

    expect(calculatePlayingHandicap(input)).toBe(27);
  });

  it('rounds .5 up despite floating-point error', () => {
    const input = createInput({ handicapIndex: 10.4, teeSet: { courseRating: 71.1, slope: 113 } });

    expect(calculatePlayingHandicap(input)).toBe(10);
  });

  it('is negative for a scratch golfer on a tee rated below par', () => {
    expect(calculatePlayingHandicap(createInput({ handicapIndex: 0 }))).toBe(-1);
  });

  it('is null without an index', () => {
    expect(calculatePlayingHandicap(createInput({ handicapIndex: null }))).toBeNull();
  });
});

describe('allocateHandicapStrokes', () => {
  const holes = createHoles(9, (index) => 18 - 2 * index);

  it.each([
    [0, [0, 0, 0, 0, 0, 0, 0, 0, 0]],
    [3, [0, 0, 0, 0, 0, 0, 1, 1, 1]],
    [20, [2, 2, 2, 2, 2, 2, 2, 3, 3]],
    [-2, [-1, -1, 0, 0, 0, 0, 0, 0, 0]],
  ])('allocates %d by the stroke index order of the played holes', (playingHandicap, expected) => {
    const strokes = allocateHandicapStrokes(playingHandicap, holes);

    expect(holes.map((hole) => strokes.get(hole.number))).toEqual(expected);
  });

  it('allocates every stroke of a handicap above 54', () => {
    expect(sum([...allocateHandicapStrokes(61, createHoles(18)).values()])).toBe(61);
  });
});
