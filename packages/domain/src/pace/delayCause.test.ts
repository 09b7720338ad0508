import { describe, expect, it } from 'vitest';

import { buildFlight, calculatePaceById, toTimestamp } from '../../test/paceFactories.ts';

/** At minute 40 the slow flight is at +28, and the next two wait behind it at +18 and +8. */
function buildQueue({ slow = {}, second = {} } = {}) {
  return [
    buildFlight('slow', [0], slow),
    buildFlight('second', [10], second),
    buildFlight('third', [20]),
    buildFlight('onPace', [30]),
  ];
}

describe('delayCause', () => {
  it('is none when the status is ok, even without a position', () => {
    const flights = [buildFlight('own', [0], { lastFix: null })];

    expect(calculatePaceById(flights, 14).own.delayCause).toBe('none');
  });

  it('is none for an own delay of 3 minutes', () => {
    expect(calculatePaceById([buildFlight('own', [0])], 15).own.delayCause).toBe('none');
  });

  it('is own_pace for an own delay over 3 minutes', () => {
    expect(calculatePaceById([buildFlight('own', [0])], 15.5).own.delayCause).toBe('own_pace');
  });

  it('is flight_ahead when waiting equals the own delay, and keeps the status', () => {
    const flights = [buildFlight('ahead', [0, 19]), buildFlight('own', [10, 30])];

    expect(calculatePaceById(flights, 30).own).toMatchObject({
      waitMinutes: 4,
      ownDelayMinutes: 4,
      delayCause: 'flight_ahead',
      paceStatus: 'behind',
    });
  });

  it.each([
    ['missing', null, 'unknown'],
    ['over 3 minutes old', { at: toTimestamp(36.5) }, 'unknown'],
    ['exactly 3 minutes old', { at: toTimestamp(37) }, 'own_pace'],
  ])('with a position that is %s (%o) is %s', (_description, lastFix, expectedCause) => {
    const flights = buildQueue({ slow: { lastFix } });

    expect(calculatePaceById(flights, 40).slow.delayCause).toBe(expectedCause);
  });

  it('is unknown when the playing flight ahead has no position', () => {
    const flights = buildQueue({ slow: { lastFix: null } });

    expect(calculatePaceById(flights, 40).second.delayCause).toBe('unknown');
  });

  it('ignores the old position of an abandoned flight ahead', () => {
    const flights = buildQueue({ slow: { status: 'abandoned', lastFix: { at: toTimestamp(5) } } });

    expect(calculatePaceById(flights, 40).second.delayCause).toBe('own_pace');
  });

  it('is none for a flight that has finished late', () => {
    const flight = buildFlight('own', [0], {
      status: 'finished',
      overridesByHole: { 1: { leftAt: toTimestamp(30) } },
    });

    expect(calculatePaceById([flight], 31).own).toMatchObject({ deltaMin: 18, delayCause: 'none' });
  });
});

describe('blockedFlightCount', () => {
  it('counts the consecutive held-up flights behind the slow flight', () => {
    const paces = Object.values(calculatePaceById(buildQueue(), 40));

    expect(paces.map((pace) => pace.blockedFlightCount)).toEqual([2, 0, 0, 0]);
    expect(paces.map((pace) => pace.blockingFlightId)).toEqual([null, 'slow', 'slow', null]);
  });

  it('stops at a flight whose cause is unknown', () => {
    const paces = calculatePaceById(buildQueue({ second: { lastFix: null } }), 50);

    expect(paces.onPace).toMatchObject({ delayCause: 'flight_ahead', blockingFlightId: null });
    expect(paces.slow.blockedFlightCount).toBe(0);
  });

  it('names no flight when held-up flights follow each other in a cycle', () => {
    const entryMinutes = [0, 12, 24, 36, 48, 60, 72, 84, 96, 108];
    const buildBlockedFlight = (id, startHole) =>
      buildFlight(id, entryMinutes, {
        startHole,
        overridesByHole: { [startHole]: { leftAt: toTimestamp(125), parTimeMin: 125 } },
      });

    const { from1, from10 } = calculatePaceById(
      [buildBlockedFlight('from1', 1), buildBlockedFlight('from10', 10)],
      130,
    );

    expect(from1).toMatchObject({ delayCause: 'flight_ahead', blockingFlightId: null });
    expect(from10).toMatchObject({ delayCause: 'flight_ahead', blockingFlightId: null });
  });
});
