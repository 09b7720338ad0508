import { describe, expect, it } from 'vitest';

import {
  createContext,
  createHoleWalk,
  createInput,
  createRound,
  createStay,
  listEntries,
  reduceInputs,
  toTimestamp,
} from '../../test/progressFactories.ts';
import {
  applyRecordedInputs,
  calculateFlightProgress,
  createFlightRecord,
} from './flightRecord.ts';

const CLUBHOUSE = [-200, 0];
const ROUND = createRound([1, 2, 3, 4]);

function fromDevice(deviceId, fixes) {
  return fixes.map((fix) => ({ ...fix, deviceId }));
}

function calculateRecord(inputs) {
  return applyRecordedInputs(createFlightRecord(), inputs.flat(), createContext()).record;
}

function dropPeriod(fixes, startSeconds, endSeconds) {
  return fixes.filter(({ at }) => at < toTimestamp(startSeconds) || at > toTimestamp(endSeconds));
}

describe('the device whose fixes count', () => {
  it('is not one in the clubhouse while the playing one has no signal', () => {
    const playing = fromDevice('playing', dropPeriod(ROUND, 400, 520));

    const record = calculateRecord([
      playing,
      fromDevice('idle', createStay([15, 1290], CLUBHOUSE)),
    ]);

    expect(listEntries(record.progress)).toEqual(listEntries(reduceInputs(ROUND)));
  });

  it('is the playing one when the first one stays by the first tee', () => {
    const idle = fromDevice('idle', createStay([-60, 1290], [-30, 0]));

    const record = calculateRecord([idle, fromDevice('playing', ROUND)]);

    expect(listEntries(record.progress)).toEqual(listEntries(reduceInputs(ROUND)));
  });

  it("is a partner's when the first one stops", () => {
    const record = calculateRecord([
      fromDevice('a', dropPeriod(ROUND, 400, 9000)),
      fromDevice('b', ROUND),
    ]);

    expect(listEntries(record.progress)).toEqual(listEntries(reduceInputs(ROUND)));
  });

  it('stays the same while a partner walks off along another hole', () => {
    const partner = fromDevice('partner', createHoleWalk(9, 345));

    const record = calculateRecord([fromDevice('playing', ROUND), partner]);

    expect(record.progress).toEqual(reduceInputs(ROUND));
  });

  it('is one that its golfer selects', () => {
    const selection = { ...createInput('select_device', 100), deviceId: 'b' };

    const record = calculateRecord([fromDevice('a', ROUND), fromDevice('b', ROUND), selection]);

    expect(record.tracking.selected.deviceId).toBe('b');
  });
});

it('calculates the same progress when the scores arrive before the fixes', () => {
  const scores = [createInput('score', 320, 1), createInput('score', 650, 2)];

  expect(calculateFlightProgress([...scores, ...ROUND], createContext())).toEqual(
    calculateFlightProgress([...ROUND, ...scores], createContext()),
  );
});
