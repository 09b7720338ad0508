import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createCirclePolygon, movePoint } from '../geometry/index.ts';
import {
  completeCourse,
  completeHole,
  createCourseDraft,
  createHoleDraft,
  findSelfCrossing,
  isFlagOnGreen,
  listCourseProblems,
  removeTeeSet,
  joinNines,
  replaceHole,
  setCardValues,
  setHoleCount,
  suggestStrokeIndexes,
  swapLatLng,
} from './index.ts';

const ORIGIN = { lat: 52, lng: -1 };
const RATED_TEES = { id: 'red', name: 'Red', colour: 'red', courseRating: 35.3, slope: 121 };

/** A par 4 that is longer for a higher number. */
function createHole(number, overrides = {}) {
  const tee = movePoint(ORIGIN, 100 * (number - 1), 90);
  const greenCentre = movePoint(tee, 300 + number, 0);
  return {
    ...createHoleDraft(number),
    par: 4,
    strokeIndex: number,
    tee,
    greenCentre,
    ...overrides,
  };
}

function createNine(firstHoleOverrides = {}, overrides = {}) {
  const holes = range(1, 10).map((number) =>
    createHole(number, number === 1 ? firstHoleOverrides : {}),
  );
  return createCourseDraft({ name: 'Test', timeZone: 'UTC', holeCount: 9, holes, ...overrides });
}

const { tee, greenCentre } = createHole(1);
const [north, east, south, west] = createCirclePolygon(greenCentre, 14, 4);

describe('completeHole', () => {
  it.each([
    [3, 11],
    [4, 14],
    [5, 17],
  ])('gives par %i a par time of %i minutes', (par, expectedMinutes) => {
    expect(completeHole(createHole(1, { par })).parTimeMin).toBe(expectedMinutes);
  });

  it('draws a straight centre line', () => {
    expect(completeHole(createHole(1)).centreLine).toEqual([tee, greenCentre]);
  });

  it('keeps the values that are set', () => {
    const values = {
      parTimeMin: 12,
      centreLine: [tee, west, greenCentre],
      greenPolygon: [north, east, south, west],
    };

    expect(completeHole(createHole(1, values))).toMatchObject(values);
  });
});

describe('completeCourse', () => {
  it('centres the course on the first tee', () => {
    expect(completeCourse(createNine()).centre).toEqual(tee);
  });

  it('returns null while a hole is incomplete', () => {
    expect(completeCourse(createNine({ par: null }))).toBeNull();
  });
});

describe('listCourseProblems', () => {
  it('accepts holes with only a par, a stroke index, a tee and a green centre', () => {
    expect(listCourseProblems(createNine())).toEqual([]);
  });

  it('lists what an empty hole lacks', () => {
    expect(listCourseProblems(createNine(createHoleDraft(1))).map(({ field }) => field)).toEqual([
      'par',
      'strokeIndex',
      'tee',
      'greenCentre',
    ]);
  });

  it.each([
    ['The tee has its latitude and longitude swapped', { tee: swapLatLng(tee) }],
    ['The tee is 111 km from the rest of the course', { tee: { lat: 53, lng: -1 } }],
    ['The green outline crosses itself', { greenPolygon: [north, south, east, west] }],
    [
      'A fairway outline crosses itself',
      { fairways: [{ polygon: [north, south, east, west], innerRings: [] }] },
    ],
    ['A tee box has more than 2000 points', { teeBoxes: [createCirclePolygon(tee, 5, 2001)] }],
    [
      'The green centre is outside the green outline',
      { greenPolygon: createCirclePolygon(tee, 14) },
    ],
    ['The tee is 0 m from the green. Check both positions', { tee: greenCentre }],
    ['The centre line must run from the tee to the green', { centreLine: [greenCentre, tee] }],
  ])('reports "%s"', (message, overrides) => {
    expect(listCourseProblems(createNine(overrides))).toMatchObject([{ holeNumber: 1, message }]);
  });

  it('reports a repeated stroke index on both holes', () => {
    expect(listCourseProblems(createNine({ strokeIndex: 5 }))).toMatchObject([
      { holeNumber: 1, message: 'Stroke index 5 is also on hole 5' },
      { holeNumber: 5, message: 'Stroke index 5 is also on hole 1' },
    ]);
  });

  it.each([
    ['The course centre has its latitude and longitude swapped', { centre: swapLatLng(ORIGIN) }],
    [
      'The halfway break must come before hole 9',
      { halfwayBreak: { afterHole: 9, maxMinutes: 10 } },
    ],
    [
      'Two tee sets are named RED',
      { teeSets: [RATED_TEES, { ...RATED_TEES, id: 'other', name: 'RED' }] },
    ],
    [
      'The Red tees need both a course rating and a slope, or neither',
      { teeSets: [{ ...RATED_TEES, slope: null }] },
    ],
    [
      'The Red tees are rated 70.6, but par is 36. Enter the rating for 9 holes',
      { teeSets: [{ ...RATED_TEES, courseRating: 70.6 }] },
    ],
  ])('reports "%s"', (message, overrides) => {
    expect(listCourseProblems(createNine({}, overrides))).toMatchObject([
      { holeNumber: null, message },
    ]);
  });
});

describe('findSelfCrossing', () => {
  it('returns the edges that cross', () => {
    expect(findSelfCrossing([north, south, east, west])).toEqual([0, 2]);
  });

  it('accepts a repeated vertex', () => {
    expect(findSelfCrossing([north, east, east, south, west, north])).toBeNull();
  });
});

describe('suggestStrokeIndexes', () => {
  it('ranks by length, with odd indexes on the front nine', () => {
    const holes = suggestStrokeIndexes(
      range(1, 19).map((number) => createHole(number, { strokeIndex: null })),
    );

    expect(holes.map((hole) => hole.strokeIndex)).toEqual([
      17, 15, 13, 11, 9, 7, 5, 3, 1, 18, 16, 14, 12, 10, 8, 6, 4, 2,
    ]);
  });

  it('keeps the indexes that are set', () => {
    expect(suggestStrokeIndexes(createNine({ strokeIndex: null }).holes)).toEqual(
      createNine().holes,
    );
  });
});

describe('a nine played twice', () => {
  function repeatNine(course) {
    const source = { course: { ...course, nines: [{ id: 'nine', name: '' }] }, nineIndex: 0 };
    return joinNines(source, source);
  }

  it('interleaves the stroke indexes of the two loops', () => {
    const { holes } = repeatNine(createNine({ strokeIndex: 17 }));

    expect(holes.map((hole) => hole.strokeIndex)).toEqual([
      17, 1, 3, 5, 7, 9, 11, 13, 15, 18, 2, 4, 6, 8, 10, 12, 14, 16,
    ]);
  });

  it('adds the ratings of its nines', () => {
    expect(repeatNine(createNine({}, { teeSets: [RATED_TEES] })).teeSets[0].courseRating).toBe(
      70.6,
    );
  });

  it('has its nine-hole rating again when the second loop is removed', () => {
    const course = repeatNine(createNine({}, { teeSets: [RATED_TEES] }));

    expect(setHoleCount(course, 9).teeSets[0].courseRating).toBe(35.3);
  });

  it('moves the green of both loops', () => {
    const course = repeatNine(createNine());
    const point = movePoint(greenCentre, 5, 0);

    const { holes } = replaceHole(course, { ...course.holes[9], greenCentre: point });

    expect(holes[0].greenCentre).toEqual(point);
  });

  it('keeps a tee that the second loop was given', () => {
    const course = repeatNine(createNine());
    const ownTee = movePoint(tee, 20, 0);
    const edited = replaceHole(course, { ...course.holes[9], tee: ownTee });

    const { holes } = replaceHole(edited, { ...edited.holes[0], tee: movePoint(tee, 5, 90) });

    expect(holes[9].tee).toEqual(ownTee);
  });
});

it("reports a stroke index that the women's card repeats", () => {
  const key = { teeSetId: 'red', gender: 'women' };
  const course = setCardValues(createNine({}, { teeSets: [RATED_TEES] }), key, 'strokeIndex', [2]);

  expect(listCourseProblems(course)).toMatchObject([
    { message: 'The Red tees for women have one stroke index on two holes' },
  ]);
});

it('removes a tee set together with its points', () => {
  const course = createNine(
    { teePoints: [{ teeSetId: 'red', point: tee }] },
    { teeSets: [RATED_TEES] },
  );

  expect(removeTeeSet(course, 'red')).toEqual(createNine({}, { teeSets: [] }));
});

it.each([
  [13, 1, true],
  [15, 1, false],
  [0, 10, false],
])(
  'judges a flag %i m from the first green centre, for hole %i, as on the green: %s',
  (meters, holeNumber, expected) => {
    expect(
      isFlagOnGreen({ holeNumber, point: movePoint(greenCentre, meters, 0) }, createNine().holes),
    ).toBe(expected);
  },
);
