import { sum } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getCard } from '../course/index.ts';
import { allocateHandicapStrokes, calculatePlayingHandicap } from './handicap.ts';

function createHoles(holeCount, getStrokeIndex = (index) => index + 1) {
  return Array.from({ length: holeCount }, (_, index) => ({
    number: index + 1,
    par: 4,
    strokeIndex: getStrokeIndex(index),
  }));
}

function createInput({
  teeSet = { courseRating: 71.1, slope: 129 },
  courseHoles = createHoles(18),
  gender = null,
  handicapIndex,
  allowancePercent,
  ...plan
}) {
  const teeSets = teeSet ? [{ id: 'tee', ...teeSet }] : [];
  return {
    handicapIndex,
    allowancePercent,
    card: getCard({ teeSets, holes: courseHoles }, 'tee', gender),
    plan: { startHole: 1, holeCount: 18, ...plan },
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
      calculatePlayingHandicap(
        createInput({
          handicapIndex: 8.7,
          teeSet,
          courseHoles: createHoles(9),
          holeCount: 9,
        }),
      ),
    ).toBe(4);
  });

  it.each([
    [1, 4],
    [10, 6],
  ])('uses the rating of the nine that starts on hole %d', (startHole, expected) => {
    const nineRatings = [
      { courseRating: 31.5, slope: 121 },
      { courseRating: 33.8, slope: 123 },
    ];
    const pars = [3, ...Array(8).fill(4), 3];
    const teeSet = { courseRating: 65.3, slope: 122, nineRatings, pars };

    expect(
      calculatePlayingHandicap(createInput({ handicapIndex: 14, teeSet, startHole, holeCount: 9 })),
    ).toBe(expected);
  });

  it("uses the par, rating and slope of the women's card", () => {
    const teeSet = {
      courseRating: 67,
      slope: 118,
      womensCard: { courseRating: 73.3, slope: 132, pars: [5] },
    };
    const input = createInput({ handicapIndex: 20, teeSet, gender: 'women', allowancePercent: 95 });

    expect(calculatePlayingHandicap(input)).toBe(22);
  });

  it("uses the tee set's own card for a woman where it has no other", () => {
    expect(calculatePlayingHandicap(createInput({ handicapIndex: 20, gender: 'women' }))).toBe(22);
  });

  it.each([
    [3, 9],
    [15, 10],
  ])('leaves out only the stroke of closed hole %d', (holeNumber, expected) => {
    const input = createInput({ handicapIndex: 10, teeSet: null, closedHoleNumbers: [holeNumber] });

    expect(calculatePlayingHandicap(input)).toBe(expected);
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
