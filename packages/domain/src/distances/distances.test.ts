import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCirclePolygon, movePoint } from '../geometry/index.ts';
import {
  calculateGreenDepth,
  calculateGreenDistances,
  calculateHoleLengthMeters,
  calculateTargetDistances,
  getDistanceOrigin,
  listHazardsAhead,
} from './index.ts';

const METERS_PER_DEGREE = 111_195;

/** A point in metres east and north of the tee, which is at latitude 60. */
function createPoint(east, north) {
  return { lat: 60 + north / METERS_PER_DEGREE, lng: 10 + (2 * east) / METERS_PER_DEGREE };
}

function createRectangle([west, east], [south, north]) {
  return [
    createPoint(west, south),
    createPoint(east, south),
    createPoint(east, north),
    createPoint(west, north),
  ];
}

function createHazard(type, eastRange, northRange, innerRings = []) {
  return { type, polygon: createRectangle(eastRange, northRange), innerRings };
}

const TEE = createPoint(0, 0);

function createHole(overrides = {}) {
  return {
    tee: TEE,
    teePoints: [{ teeSetId: 'red', point: createPoint(0, 40) }],
    centreLine: [TEE, createPoint(0, 350)],
    greenCentre: createPoint(0, 350),
    greenPolygon: createRectangle([-10, 10], [335, 365]),
    hazards: [],
    ...overrides,
  };
}

function createDogleg(overrides = {}) {
  return createHole({
    centreLine: [TEE, createPoint(0, 220), createPoint(150, 220)],
    greenCentre: createPoint(150, 220),
    greenPolygon: createRectangle([135, 165], [210, 230]),
    ...overrides,
  });
}

const matchMeters = (meters) => expect.closeTo(meters, 0);

describe('calculateGreenDistances', () => {
  it('measures the flag, front, centre and back', () => {
    const distances = calculateGreenDistances(
      createPoint(0, 204),
      createHole(),
      createPoint(0, 354),
    );

    expect(distances).toEqual({
      flagMeters: matchMeters(150),
      frontMeters: matchMeters(131),
      centreMeters: matchMeters(146),
      backMeters: matchMeters(161),
    });
  });

  it('has no flag distance when no flag is set', () => {
    expect(calculateGreenDistances(TEE, createHole(), null).flagMeters).toBeNull();
  });

  it('takes front and back along the line of play from beside the green', () => {
    const distances = calculateGreenDistances(createPoint(-50, 350), createHole(), null);

    expect(distances).toMatchObject({ frontMeters: matchMeters(40), backMeters: matchMeters(60) });
  });

  it('ignores the other half of a double green', () => {
    const hole = createHole({ greenPolygon: createRectangle([-90, 10], [335, 365]) });

    expect(calculateGreenDistances(createPoint(0, 300), hole, null).backMeters).toBeCloseTo(65, 0);
  });

  it('has no front distance from on the green', () => {
    const distances = calculateGreenDistances(createPoint(0, 340), createHole(), null);

    expect(distances).toMatchObject({ frontMeters: null, backMeters: matchMeters(25) });
  });

  it('uses the nearest and farthest vertices when the line misses the green', () => {
    const hole = createHole({ greenPolygon: createRectangle([2, 10], [335, 365]) });

    expect(calculateGreenDistances(TEE, hole, null)).toMatchObject({
      frontMeters: matchMeters(335),
      backMeters: matchMeters(365),
    });
  });

  it('finds both edges of a round green from any direction', () => {
    const hole = createHole({ greenPolygon: createCirclePolygon(createPoint(0, 350), 14) });

    fc.assert(
      fc.property(fc.integer({ min: 20, max: 600 }), fc.nat(359), (meters, bearing) => {
        const origin = movePoint(hole.greenCentre, meters, bearing);

        const { frontMeters, centreMeters, backMeters } = calculateGreenDistances(
          origin,
          hole,
          null,
        );

        expect(centreMeters - frontMeters).toBeCloseTo(14, 0);
        expect(backMeters - centreMeters).toBeCloseTo(14, 0);
      }),
      { seed: 1 },
    );
  });
});

it("measures the green's depth and the flag's along the approach", () => {
  expect(calculateGreenDepth(createHole(), createPoint(8, 344))).toMatchObject({
    depthMeters: matchMeters(30),
    flagDepthMeters: matchMeters(9),
  });
});

describe('listHazardsAhead', () => {
  it('gives the reach, carry and side of each hazard, nearest first', () => {
    const hazards = [
      createHazard('water', [8, 12], [250, 290]),
      createHazard('bunker', [-12, -8], [200, 220]),
    ];

    expect(listHazardsAhead(TEE, createHole({ hazards }))).toMatchObject([
      {
        hazardIndex: 1,
        type: 'bunker',
        side: 'left',
        reachMeters: matchMeters(200),
        carryMeters: matchMeters(220),
      },
      {
        hazardIndex: 0,
        type: 'water',
        side: 'right',
        reachMeters: matchMeters(250),
        carryMeters: matchMeters(290),
      },
    ]);
  });

  it.each([
    ['behind the golfer', createHazard('bunker', [-10, 10], [80, 95])],
    ['of sand, over 35 m from the line of play', createHazard('bunker', [40, 50], [200, 250])],
    ['of water, over 55 m from the line of play', createHazard('water', [60, 90], [200, 250])],
    ['in which the golfer stands', createHazard('bunker', [-5, 5], [95, 110])],
  ])('omits a hazard %s', (_, hazard) => {
    expect(listHazardsAhead(createPoint(0, 100), createHole({ hazards: [hazard] }))).toEqual([]);
  });

  it('lists a lake that lies 50 m beside the line of play', () => {
    const hazards = [createHazard('water', [50, 90], [200, 250])];

    expect(listHazardsAhead(TEE, createHole({ hazards }))).toMatchObject([{ side: 'right' }]);
  });

  it('measures a long ditch where it crosses the hole', () => {
    const hazards = [createHazard('water', [-400, 400], [240, 245])];

    expect(listHazardsAhead(TEE, createHole({ hazards }))).toMatchObject([
      { side: 'centre', reachMeters: matchMeters(240), carryMeters: matchMeters(247.3) },
    ]);
  });

  it('carries the water around an island green at the front of the island', () => {
    const island = createRectangle([-15, 15], [330, 370]);
    const hazards = [createHazard('water', [-60, 60], [260, 420], [island])];

    expect(listHazardsAhead(createPoint(0, 220), createHole({ hazards }))).toMatchObject([
      { reachMeters: matchMeters(40), carryMeters: matchMeters(110) },
    ]);
  });

  it('labels a bunker beyond the green as long', () => {
    const hazards = [createHazard('bunker', [-6, 6], [368, 375])];

    expect(listHazardsAhead(TEE, createHole({ hazards }))).toMatchObject([{ side: 'long' }]);
  });

  it('follows a dogleg from the tee', () => {
    const hazards = [createHazard('bunker', [-25, -15], [190, 210])];

    expect(listHazardsAhead(TEE, createDogleg({ hazards }))).toMatchObject([{ side: 'left' }]);
  });

  it('aims across the corner of a dogleg when the green is in range', () => {
    const hazards = [createHazard('water', [60, 90], [165, 183])];

    expect(listHazardsAhead(createPoint(10, 140), createDogleg({ hazards }))).toMatchObject([
      { side: 'centre' },
    ]);
  });
});

describe('calculateTargetDistances', () => {
  it('measures to the target and from there to the flag', () => {
    expect(
      calculateTargetDistances(TEE, createPoint(0, 200), createHole(), createPoint(0, 360)),
    ).toEqual({
      targetMeters: matchMeters(200),
      remainingMeters: matchMeters(160),
    });
  });

  it('measures what remains to the centre when no flag is set', () => {
    const { remainingMeters } = calculateTargetDistances(
      TEE,
      createPoint(0, 200),
      createHole(),
      null,
    );

    expect(remainingMeters).toBeCloseTo(150, 0);
  });
});

describe('calculateHoleLengthMeters', () => {
  it('measures around a dogleg', () => {
    expect(calculateHoleLengthMeters(createDogleg(), null)).toBeCloseTo(370, 0);
  });

  it("starts at the tee set's point", () => {
    expect(calculateHoleLengthMeters(createDogleg(), 'red')).toBeCloseTo(330, 0);
  });
});

describe('getDistanceOrigin', () => {
  it('is the position of a golfer near the hole', () => {
    const position = createPoint(150, 350);

    expect(getDistanceOrigin(createHole(), 'red', position)).toEqual({
      point: position,
      isTee: false,
    });
  });

  it.each([
    ['without a position', null],
    ['far from the hole', createPoint(900, 0)],
  ])("is the tee set's point %s", (_, position) => {
    expect(getDistanceOrigin(createHole(), 'red', position)).toEqual({
      point: createPoint(0, 40),
      isTee: true,
    });
  });
});
