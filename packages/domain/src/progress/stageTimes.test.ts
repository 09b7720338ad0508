import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createHoles, getPosition, toPoint, toTimestamp } from '../../test/progressFactories.ts';
import { calculateStageTimes, createStageTracker, trackStages } from './stageTimes.ts';

const [HOLE] = createHoles();

/** One fix every `intervalSeconds` at each of `positions`, in metres down the hole. */
function measureStages(
  positions,
  { intervalSeconds = 15, inaccurateIndexes = [], tracker = createStageTracker() } = {},
) {
  const fixes = positions.map((meters, index) => ({
    ...toPoint(getPosition(1, meters)),
    at: toTimestamp(index * intervalSeconds),
    accuracyMeters: inaccurateIndexes.includes(index) ? 25 : 5,
  }));
  return calculateStageTimes(fixes.reduce((state, fix) => trackStages(state, fix, HOLE), tracker));
}

function repeatPosition(meters, fixCount) {
  return range(fixCount).map(() => meters);
}

describe('stage times', () => {
  it('are null for a hole without fixes', () => {
    expect(measureStages([])).toBeNull();
  });

  it('count the time at the green', () => {
    expect(measureStages([200, ...repeatPosition(300, 12)]).greenSeconds).toBe(180);
  });

  it('count a cart that is parked 40 m from the green as greenside only', () => {
    expect(measureStages([200, ...repeatPosition(246, 12)])).toMatchObject({
      greenSeconds: 0,
      greensideSeconds: 180,
    });
  });

  it.each([
    ['short', 3],
    ['long', 20],
  ])('leave a %s stop on the fairway out of the walking speed', (_name, fixCount) => {
    const positions = [
      ...range(0, 144, 18),
      ...repeatPosition(144, fixCount),
      ...range(144, 260, 18),
    ];

    const { movingMeters, movingSeconds } = measureStages(positions);

    expect(movingMeters / movingSeconds).toBeCloseTo(1.2, 1);
  });

  it('leave an inaccurate fix out of the walking speed', () => {
    const stageTimes = measureStages([18, 36, 54, 72, 90, 130], { inaccurateIndexes: [5] });

    expect(stageTimes).toMatchObject({ movingMeters: 72, movingSeconds: 60 });
  });

  it('leave the way to the tee out of the walking speed', () => {
    expect(measureStages([0, 0, 18, 36, 54, 72])).toMatchObject({
      movingMeters: 36,
      movingSeconds: 30,
    });
  });

  it('have no green time after a signal gap at the green', () => {
    expect(measureStages([200, 300], { intervalSeconds: 240 }).greenSeconds).toBeNull();
  });

  it('continue on a reopened hole', () => {
    const tracker = createStageTracker(measureStages([200, 300, 300]));

    expect(measureStages([300, 300], { tracker }).greenSeconds).toBe(45);
  });
});
