import { range } from 'es-toolkit';
import fc from 'fast-check';

import { layOutPills } from './flightLayout';

const VIEWPORT = { width: 600, height: 700 };

function createRequest(x, y, overrides = {}) {
  return { point: { x, y }, width: 76, isHighPriority: false, ...overrides };
}

function listPlacements(requests, viewport = VIEWPORT) {
  return layOutPills(requests, viewport).map(({ placement }) => placement);
}

function countOverlaps(placements) {
  return placements.flatMap((first, index) =>
    placements
      .slice(0, index)
      .filter(
        (second) =>
          Math.abs(first.centre.x - second.centre.x) < (first.width + second.width) / 2 &&
          Math.abs(first.centre.y - second.centre.y) < (first.height + second.height) / 2,
      ),
  ).length;
}

it('puts a pill directly above its flight', () => {
  expect(listPlacements([createRequest(10, 50)])).toMatchObject([
    { centre: { x: 10, y: 31 }, isCompact: false, isDisplaced: false },
  ]);
});

it('keeps the text of six flights on one tee', () => {
  const placements = listPlacements(range(6).map(() => createRequest(0, 0)));

  expect(placements.filter(({ isCompact }) => isCompact)).toEqual([]);
  expect(countOverlaps(placements)).toBe(0);
});

it('moves a pill at the edge into the viewport', () => {
  expect(listPlacements([createRequest(295, 0)])).toMatchObject([
    { centre: { x: 261 }, isDisplaced: true },
  ]);
});

it('keeps only the text of high-priority flights on a dense map', () => {
  const requests = range(30).map((index) =>
    createRequest(index * 8 - 120, 0, { isHighPriority: index === 0 }),
  );

  const placements = listPlacements(requests, { width: 360, height: 300 });

  expect(placements.map(({ isCompact }) => isCompact)).toEqual([false, ...Array(29).fill(true)]);
});

it('lets no two of 60 flights overlap', () => {
  const coordinate = fc.noBias(fc.integer({ min: -280, max: 280 }));

  fc.assert(
    fc.property(
      fc.array(fc.tuple(coordinate, coordinate), { minLength: 60, maxLength: 60 }),
      (points) => {
        expect(countOverlaps(listPlacements(points.map(([x, y]) => createRequest(x, y))))).toBe(0);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});
