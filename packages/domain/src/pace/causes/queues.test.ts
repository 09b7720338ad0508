import { describe, expect, it } from 'vitest';

import { buildFlight, calculatePaceById, toTimestamp } from '../../../test/paceFactories.ts';

const FIRST_ON_SHEET = { booking: 'tee_sheet' };

/** At minute 40 the slow flight is at +28, and the next two wait behind it at +18 and +8. */
function buildQueue({ slow = {}, second = {} } = {}) {
  return [
    buildFlight('slow', [0], { ...FIRST_ON_SHEET, ...slow }),
    buildFlight('second', [10], second),
    buildFlight('third', [20]),
    buildFlight('onPace', [30]),
  ];
}

describe('delayCause in a queue', () => {
  it.each([
    ['missing', null, 'unknown'],
    ['over 3 minutes old', { at: toTimestamp(36.5) }, 'unknown'],
    ['exactly 3 minutes old', { at: toTimestamp(37) }, 'own_pace'],
  ])('with a position that is %s (%o) is %s', (_description, lastFix, expectedCause) => {
    const flights = buildQueue({ slow: { lastFix } });

    expect(calculatePaceById(flights, 40).slow.delayCause).toBe(expectedCause);
  });

  it.each(['playing', 'abandoned'])('is unknown behind a silent flight that is %s', (status) => {
    const flights = buildQueue({ slow: { status, lastFix: { at: toTimestamp(5) } } });

    expect(calculatePaceById(flights, 40).second.delayCause).toBe('unknown');
  });

  it.each([
    ['neither GPS nor staff placed', { placement: 'none' }],
    ['staff removed', { isRemoved: true }],
  ])('ignores a flight ahead that %s', (_description, slow) => {
    const flights = buildQueue({ slow, second: FIRST_ON_SHEET });

    expect(calculatePaceById(flights, 40).second).toMatchObject({
      delayCause: 'own_pace',
      waitMinutes: 0,
    });
  });
});

describe('blockedFlightCount', () => {
  it('counts the consecutive held-up flights behind the slow flight', () => {
    const paces = Object.values(calculatePaceById(buildQueue(), 40));

    expect(paces.map((pace) => pace.blockedFlightCount)).toEqual([2, 0, 0, 0]);
    expect(paces.map((pace) => pace.blockingFlightId)).toEqual([null, 'slow', 'slow', null]);
  });

  it('continues through a flight without a position', () => {
    const paces = calculatePaceById(buildQueue({ second: { lastFix: null } }), 50);

    expect(paces.onPace).toMatchObject({ delayCause: 'flight_ahead', blockingFlightId: 'slow' });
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
