import { describe, expect, it } from 'vitest';

import {
  createContext,
  createHoles,
  createHoleWalk,
  createInput,
  createRound,
  createStay,
  getTee,
  reduceInputs,
  toTimestamp,
} from '../../../test/progressFactories.ts';
import { detectStartHole, INITIAL_START_HOLE_STATE } from './startHole.ts';

function findOffer(positions, inputs = [], context = createContext()) {
  const progress = reduceInputs(inputs, context);
  return positions.reduce(
    (state, position) => detectStartHole(state, position, progress, context),
    INITIAL_START_HOLE_STATE,
  ).offer;
}

describe('a flight that plans to start on hole 1', () => {
  it.each([
    ['is waiting', []],
    ['tapped "Tee off"', [createInput('tee_off', 0)]],
  ])('is offered hole 10 when it %s and plays that hole', (_description, inputs) => {
    expect(findOffer(createHoleWalk(10, 60), inputs)).toEqual({
      holeNumber: 10,
      startedAt: toTimestamp(60),
    });
  });

  it('is offered nothing while it stands on the tenth tee', () => {
    expect(findOffer(createStay([0, 600], getTee(10)))).toBeNull();
  });

  it('is offered nothing after it has played hole 1', () => {
    expect(findOffer(createHoleWalk(10, 700), createRound([1, 2]))).toBeNull();
  });

  it('is offered nothing on a nine that is played twice', () => {
    expect(findOffer(createHoleWalk(1), [], createContext({ holes: createHoles(9) }))).toBeNull();
  });
});
