import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildFlight,
  buildSnapshot,
  buildSuspension,
  calculatePaceById,
  toTimestamp,
} from '../../../test/paceFactories.ts';
import { calculateHoleTimes } from './waiting.ts';

/** The waiting on each hole of the last flight. */
function listWaitMinutes(flights, minute, options) {
  const { holeLogs } = calculateHoleTimes(buildSnapshot(flights, minute, options)).at(-1);
  return holeLogs.map((holeLog) => holeLog.waitMinutes);
}

describe('calculateHoleTimes', () => {
  it('finds no waiting without a flight ahead', () => {
    expect(listWaitMinutes([buildFlight('alone', [0, 20])], 40)).toEqual([0, 0]);
  });

  it('finds no waiting within par time', () => {
    expect(listWaitMinutes([buildFlight('ahead', [0]), buildFlight('own', [10])], 21)).toEqual([0]);
  });

  it('counts all time over par while the flight ahead is still on the hole', () => {
    expect(listWaitMinutes([buildFlight('ahead', [0]), buildFlight('own', [10])], 40)).toEqual([
      18,
    ]);
  });

  it('counts time over par until 7 minutes after the flight ahead left', () => {
    const flights = [buildFlight('ahead', [0, 18]), buildFlight('own', [10, 30])];

    expect(listWaitMinutes(flights, 30)).toEqual([3, 0]);
  });

  it('allows 9 minutes on a par 3', () => {
    const flights = [
      buildFlight('ahead', [0, 18], { startHole: 3 }),
      buildFlight('own', [10, 30], { startHole: 3 }),
    ];

    expect(listWaitMinutes(flights, 30)).toEqual([5, 0]);
  });

  it('finds no waiting when the flight ahead left early enough', () => {
    const flights = [buildFlight('ahead', [0, 12]), buildFlight('own', [10, 30])];

    expect(listWaitMinutes(flights, 30)).toEqual([0, 0]);
  });

  it('pauses the headway during a suspension', () => {
    const flights = [buildFlight('ahead', [0, 18]), buildFlight('own', [10, 60])];

    expect(listWaitMinutes(flights, 60, { suspensions: [buildSuspension(20, 50)] })).toEqual([
      3, 0,
    ]);
  });

  it('does not wait for an abandoned flight ahead', () => {
    const flights = [
      buildFlight('ahead', [0], { status: 'abandoned', lastFix: { at: toTimestamp(17) } }),
      buildFlight('own', [10]),
    ];

    expect(listWaitMinutes(flights, 45)).toEqual([0]);
  });

  it('allows one headway for each group without a phone in between', () => {
    const flights = [buildFlight('ahead', [0, 21]), buildFlight('own', [20, 36])];

    expect(calculateHoleTimes(buildSnapshot(flights, 36))[1].holeLogs[0]).toMatchObject({
      waitMinutes: 3,
      unattributedMinutes: 1,
      isWaitMeasured: false,
      untrackedAheadCount: 1,
    });
  });

  it('gives the slow flight at the front of the queue as the cause of a wait', () => {
    const flights = [
      buildFlight('slow', [0, 30], { booking: 'tee_sheet' }),
      buildFlight('second', [10, 37]),
      buildFlight('third', [20, 44]),
    ];

    expect(calculateHoleTimes(buildSnapshot(flights, 44))[2].holeLogs[0].waitCause).toEqual({
      type: 'flight',
      flightId: 'slow',
    });
  });

  it('does not wait for a flight that is on its halfway break', () => {
    const buildTurn = (breakEndMinute) => ({
      startHole: 10,
      overridesByHole: { 10: { breakEndsAt: toTimestamp(breakEndMinute) } },
    });
    const flights = [
      buildFlight('pausing', [0], buildTurn(30)),
      buildFlight('own', [8], buildTurn(9)),
    ];

    expect(listWaitMinutes(flights, 25)).toEqual([0]);
  });
});

describe('the waiting of a round', () => {
  it('sums the holes, the current one included, and leaves the rest as own delay', () => {
    const flights = [buildFlight('ahead', [0, 18]), buildFlight('own', [10, 30])];

    expect(calculatePaceById(flights, 44).own).toMatchObject({
      deltaMin: 10,
      waitMinutes: 5,
      ownDelayMinutes: 5,
    });
  });

  it('does not depend on the order of the flights', () => {
    const entryMinutes = fc
      .array(fc.nat(120), { minLength: 1, maxLength: 6 })
      .map((minutes) => minutes.sort((first, second) => first - second));

    fc.assert(
      fc.property(fc.array(entryMinutes, { maxLength: 5 }), (rounds) => {
        const flights = rounds.map((minutes, index) => buildFlight(`flight${index}`, minutes));

        const reversedTimes = calculateHoleTimes(buildSnapshot([...flights].reverse(), 130));

        expect(reversedTimes.reverse()).toEqual(calculateHoleTimes(buildSnapshot(flights, 130)));
      }),
      { seed: 1 },
    );
  });
});
