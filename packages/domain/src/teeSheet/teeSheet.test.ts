import { describe, expect, it } from 'vitest';

import { getClearance } from './landingArea.ts';
import { splitStartQueue } from './startQueue.ts';

const MINUTE = 60_000;

function findNextOffMinute(nowMinute, overridesByMinute = {}) {
  const groups = [0, 10, 20].map((minute) => ({
    teeTime: minute * MINUTE,
    teedOffAt: null,
    isOnTee: false,
    ...overridesByMinute[minute],
  }));
  return splitStartQueue(groups, 10, nowMinute * MINUTE).waiting[0].teeTime / MINUTE;
}

describe('splitStartQueue', () => {
  it('keeps an unmarked group next off just after its time', () => {
    expect(findNextOffMinute(4)).toBe(0);
  });

  it('assumes that an unmarked group has gone after half an interval', () => {
    expect(findNextOffMinute(5)).toBe(10);
  });

  it('waits for the next group while the tee runs late', () => {
    expect(findNextOffMinute(24, { 0: { teedOffAt: 14 * MINUTE } })).toBe(10);
  });

  it('does not assume the start of a group whose phone is on the tee', () => {
    expect(findNextOffMinute(12, { 0: { isOnTee: true } })).toBe(0);
  });

  it('passes over a group that teed off early', () => {
    expect(findNextOffMinute(-3, { 0: { teedOffAt: -4 * MINUTE } })).toBe(10);
  });
});

describe('getClearance', () => {
  const METERS_PER_DEGREE = 111_195;

  it.each([
    ['clear', 'past the landing area', { meters: 260 }],
    ['in_range', 'short of it', { meters: 200 }],
    ['in_range', 'anywhere on a par 3', { meters: 260, par: 3 }],
    ['clear', 'on the next hole', { meters: 150, par: 3, logCount: 2 }],
    ['unknown', 'with an old fix in range', { meters: 200, ageMinutes: 3 }],
  ])(
    'is %s for a flight %s',
    (status, _description, { meters, par = 4, logCount = 1, ageMinutes = 0 }) => {
      const progress = {
        holeLogs: Array(logCount).fill({}),
        lastFix: { lat: meters / METERS_PER_DEGREE, lng: 0, at: 0 },
      };
      const hole = { par, tee: { lat: 0, lng: 0 }, teePoints: [] };

      expect(getClearance(progress, hole, null, ageMinutes * MINUTE).status).toBe(status);
    },
  );
});
