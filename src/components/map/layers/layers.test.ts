import {
  calculateDistanceToPolygonMeters,
  createHoleDraft,
  isInsidePolygon,
} from '@fairpace/domain';

import { lightTheme } from '@/theme';

import { createMapHole, createPoint, createRectangle } from '../../../../test/support/maps';
import { buildCourseLayers } from './courseLayers';
import { buildHoleLayers, buildNeighbourLayers } from './holeLayers';

const PALETTE = lightTheme.map.hole;

function findTopLayerId(layers, east, north) {
  return layers.findLast(({ polygons }) =>
    polygons.some((polygon) => isInsidePolygon(createPoint(east, north), polygon)),
  )?.id;
}

describe('buildCourseLayers', () => {
  it('paints an island above its lake, and a fairway and green above the island', () => {
    const lake = {
      type: 'water',
      polygon: createRectangle([50, 420], [-80, 80]),
      innerRings: [createRectangle([90, 380], [-30, 30])],
    };

    const layers = buildCourseLayers([createMapHole(1, { hazards: [lake] })], PALETTE);

    expect([70, 95, 200, 334, 350].map((east) => findTopLayerId(layers, east, 0))).toEqual([
      'island-water',
      'water-islands',
      'fairways',
      'fringes',
      'greens',
    ]);
  });

  it('paints a stream above the fairway that it crosses', () => {
    const stream = {
      type: 'water',
      polygon: createRectangle([200, 205], [-90, 90]),
      innerRings: [],
    };

    const layers = buildCourseLayers([createMapHole(1, { hazards: [stream] })], PALETTE);

    expect(findTopLayerId(layers, 202, 0)).toBe('open-water');
  });

  it('draws a lake that two holes share once', () => {
    const hazards = [
      { type: 'water', polygon: createRectangle([100, 200], [30, 70]), innerRings: [] },
    ];

    const layers = buildCourseLayers(
      [createMapHole(1, { hazards }), createMapHole(2, { hazards })],
      PALETTE,
    );

    expect(layers.find(({ id }) => id === 'open-water').polygons).toHaveLength(1);
  });

  it.each([
    ['nothing', {}, []],
    ['only a tee', { tee: createPoint(0, 0) }, ['tee-boxes']],
    ['only a green centre', { greenCentre: createPoint(0, 0) }, ['fringes', 'greens']],
    [
      'its tee on its green centre',
      { tee: createPoint(0, 0), greenCentre: createPoint(0, 0) },
      ['first-cut', 'fringes', 'tee-boxes', 'greens'],
    ],
  ])('draws a draft that has %s', (_, values, expectedIds) => {
    const layers = buildCourseLayers([{ ...createHoleDraft(1), ...values }], PALETTE);

    expect(layers.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('buildHoleLayers', () => {
  it('keeps the mowing stripes inside the fairway', () => {
    const hole = createMapHole();

    const { polygons } = buildHoleLayers(hole, PALETTE).find(({ id }) => id === 'fairway-stripes');

    const distances = polygons
      .flat()
      .map((point) => calculateDistanceToPolygonMeters(point, hole.fairways[0].polygon));
    expect(Math.max(...distances)).toBeCloseTo(0, 1);
  });
});

describe('buildNeighbourLayers', () => {
  it('draws only the other holes nearby', () => {
    const holes = [1, 2, 9].map((number) => createMapHole(number));

    const layers = buildNeighbourLayers(holes[0], holes, PALETTE);

    expect([0, 100, 800].map((north) => findTopLayerId(layers, 350, north))).toEqual([
      undefined,
      'neighbour-greens',
      undefined,
    ]);
  });
});
