import { describe, expect, it } from 'vitest';

import {
  buildFlight,
  buildHoleLogs,
  buildSuspension,
  calculatePaceById,
  toTimestamp,
} from '../../test/paceFactories.ts';
import { calculateDeltaMinutes, getPaceStatus } from './delta.ts';

describe('calculateDeltaMinutes', () => {
  it('is 0 before the first hole', () => {
    expect(calculateDeltaMinutes([], [], toTimestamp(30))).toBe(0);
  });

  it('is 0 while the first hole is within its par time', () => {
    expect(calculateDeltaMinutes(buildHoleLogs([0]), [], toTimestamp(5))).toBe(0);
  });

  it('is +7 after 19 minutes on a 12-minute hole', () => {
    expect(calculateDeltaMinutes(buildHoleLogs([0]), [], toTimestamp(19))).toBe(7);
  });

  it('adds the gains and losses of completed holes', () => {
    expect(calculateDeltaMinutes(buildHoleLogs([0, 13, 22]), [], toTimestamp(25))).toBe(-2);
  });

  it('leaves out a suspension that spans a hole change', () => {
    const suspensions = [buildSuspension(10, 40)];

    expect(calculateDeltaMinutes(buildHoleLogs([0, 20]), suspensions, toTimestamp(55))).toBe(1);
  });

  it('stands still while play is suspended', () => {
    const suspensions = [buildSuspension(15)];

    expect(calculateDeltaMinutes(buildHoleLogs([0]), suspensions, toTimestamp(90))).toBe(3);
  });

  it('leaves out the halfway break', () => {
    const holeLogs = buildHoleLogs([0, 12], {
      overridesByHole: { 2: { breakEndsAt: toTimestamp(20) } },
    });

    expect(calculateDeltaMinutes(holeLogs, [], toTimestamp(33))).toBe(1);
  });

  it('leaves out a suspension during the halfway break only once', () => {
    const holeLogs = buildHoleLogs([0, 12, 42], {
      overridesByHole: { 2: { breakEndsAt: toTimestamp(20) } },
    });

    expect(calculateDeltaMinutes(holeLogs, [buildSuspension(15, 30)], toTimestamp(42))).toBe(0);
  });

  it('gives no credit for the hole on which a flight stopped early', () => {
    const holeLogs = buildHoleLogs([0, 15], {
      overridesByHole: { 2: { leftAt: toTimestamp(16), isEstimated: true } },
    });

    expect(calculateDeltaMinutes(holeLogs, [], toTimestamp(60))).toBe(3);
  });

  it('counts a skipped hole as completed', () => {
    const holeLogs = buildHoleLogs([0, 25, 25], { overridesByHole: { 2: { source: 'skipped' } } });

    expect(calculateDeltaMinutes(holeLogs, [], toTimestamp(26))).toBe(1);
  });
});

describe('a manual change from hole 2 to hole 4', () => {
  const overridesByHole = {
    2: { isEstimated: true },
    3: { isEstimated: true, source: 'manual' },
    4: { source: 'manual' },
  };

  it('keeps the delta when there was no time to play those holes', () => {
    const holeLogs = buildHoleLogs([0, 15, 16, 17], { overridesByHole });

    expect(calculateDeltaMinutes(holeLogs, [], toTimestamp(17))).toBe(3);
  });

  it('counts those holes as completed when there was time to play them', () => {
    const holeLogs = buildHoleLogs([0, 15, 25, 35], { overridesByHole });

    expect(calculateDeltaMinutes(holeLogs, [], toTimestamp(35))).toBe(-1);
  });

  it('does not make the flight the one ahead on a hole that it bypassed', () => {
    const flights = [
      buildFlight('moved', [0, 15, 16, 17], { overridesByHole }),
      buildFlight('own', [18], { startHole: 3 }),
    ];

    expect(calculatePaceById(flights, 19).own.gapAheadMin).toBeNull();
  });

  it('does not shorten the forecast of the remaining holes', () => {
    const flight = buildFlight('moved', [0, 12, 13, 14], { overridesByHole, holeCount: 4 });

    expect(calculatePaceById([flight], 14).moved.forecastFinishAt).toBe(toTimestamp(26));
  });
});

describe('the delta of a flight', () => {
  it('grows with the clock when no fix arrives', () => {
    const flight = buildFlight('silent', [0], { lastFix: { at: toTimestamp(2) } });

    expect(calculatePaceById([flight], 20).silent.deltaMin).toBe(8);
  });

  it('stops at the last fix of an abandoned flight', () => {
    const flight = buildFlight('abandoned', [0], {
      status: 'abandoned',
      lastFix: { at: toTimestamp(15) },
    });

    expect(calculatePaceById([flight], 300).abandoned.deltaMin).toBe(3);
  });
});

describe('getPaceStatus', () => {
  it.each([
    [-4, 'ok'],
    [2, 'ok'],
    [2.1, 'warning'],
    [5, 'warning'],
    [5.1, 'behind'],
  ])('maps a delta of %d to %s', (deltaMin, expectedStatus) => {
    expect(getPaceStatus(deltaMin)).toBe(expectedStatus);
  });
});
