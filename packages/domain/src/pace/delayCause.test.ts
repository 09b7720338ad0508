import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildFlight,
  buildStagedFlight,
  calculatePaceById,
  listEntryMinutes,
  toTimestamp,
} from '../../test/paceFactories.ts';

const FIRST_ON_SHEET = { booking: 'tee_sheet' };
const SLOW_HOLES = [15, 15, 15, 15];

function repeatMinutes(minutes, holeCount) {
  return new Array(holeCount).fill(minutes);
}

/** At minute 40 the slow flight is at +28, and the next two wait behind it at +18 and +8. */
function buildQueue({ slow = {}, second = {} } = {}) {
  return [
    buildFlight('slow', [0], { ...FIRST_ON_SHEET, ...slow }),
    buildFlight('second', [10], second),
    buildFlight('third', [20]),
    buildFlight('onPace', [30]),
  ];
}

/** Four tracked flights at par time, from minute 0 to 30. */
function buildField({ stages, holeCount = 6 } = {}) {
  return [0, 10, 20, 30].map((minute) =>
    buildStagedFlight(`at ${minute}`, minute, repeatMinutes(12, holeCount), { stages }),
  );
}

/** The field, a free tee time, and a flight that is at +12 at minute 110. */
function calculatePaceAfterGap(stages, fieldStages = {}) {
  const field = buildField({ stages: fieldStages });
  const flights = [...field, buildStagedFlight('own', 50, SLOW_HOLES, { stages })];
  return calculatePaceById(flights, 110).own;
}

describe('delayCause', () => {
  it('is none when the status is ok, even without a position', () => {
    const flights = [buildFlight('own', [0], { lastFix: null })];

    expect(calculatePaceById(flights, 14).own.delayCause).toBe('none');
  });

  it('is unknown for a late flight that can be behind groups without a phone', () => {
    expect(calculatePaceById([buildFlight('own', [0])], 19).own).toMatchObject({
      deltaMin: 7,
      paceStatus: 'behind',
      delayCause: 'unknown',
    });
  });

  it('is own_pace for a flight that has lost touch with the tracked flight directly ahead', () => {
    const flights = [
      buildFlight('ahead', listEntryMinutes(0, repeatMinutes(12, 5))),
      buildFlight('own', listEntryMinutes(10, SLOW_HOLES)),
    ];

    expect(calculatePaceById(flights, 70).own).toMatchObject({
      delayCause: 'own_pace',
      delayEvidence: 'lost_touch',
    });
  });

  it('is own_pace for a flight that loses touch with normal greens and walking', () => {
    const flights = [
      buildStagedFlight('ahead', 0, repeatMinutes(12, 5)),
      buildStagedFlight('own', 10, SLOW_HOLES),
    ];

    expect(calculatePaceById(flights, 70).own.delayEvidence).toBe('lost_touch');
  });

  it('is own_pace for a flight that lost 9 minutes on two holes with nobody ahead', () => {
    const holeMinutes = [12, 12, 12, 12, 16.5, 16.5, 12, 12];
    const flights = [buildFlight('own', listEntryMinutes(0, holeMinutes), FIRST_ON_SHEET)];

    expect(calculatePaceById(flights, 110).own.delayCause).toBe('own_pace');
  });

  it('is none after one search for a ball', () => {
    const flights = [buildFlight('ahead', [0, 12, 24]), buildFlight('own', [10, 28])];

    expect(calculatePaceById(flights, 28).own).toMatchObject({ deltaMin: 6, delayCause: 'none' });
  });

  it('is own_pace for a flight that waited on hole 1 and then lost time by itself', () => {
    const flights = [
      buildFlight('ahead', listEntryMinutes(0, [27, ...repeatMinutes(12, 9)])),
      buildFlight('own', listEntryMinutes(10, [24, 12, 12, 12, 15, 15, 15, 14])),
    ];

    expect(calculatePaceById(flights, 129).own).toMatchObject({
      deltaMin: 23,
      waitMinutes: expect.closeTo(12),
      delayCause: 'own_pace',
    });
  });

  it('is no longer own_pace once a slow flight has played several holes at speed', () => {
    const holeMinutes = [...SLOW_HOLES, ...repeatMinutes(11, 4)];
    const flights = [buildFlight('own', listEntryMinutes(0, holeMinutes), FIRST_ON_SHEET)];

    expect(calculatePaceById(flights, 104).own).toMatchObject({ deltaMin: 8, delayCause: 'none' });
  });

  it('is own_pace behind a free tee time that the tee sheet shows to be empty', () => {
    const flights = [
      buildFlight('ahead', listEntryMinutes(0, repeatMinutes(12, 6)), FIRST_ON_SHEET),
      buildFlight('own', listEntryMinutes(20, SLOW_HOLES), FIRST_ON_SHEET),
    ];

    expect(calculatePaceById(flights, 80).own.delayCause).toBe('own_pace');
  });

  it('is not own_pace behind a booked group without a phone', () => {
    const flights = [
      buildFlight('ahead', listEntryMinutes(0, repeatMinutes(12, 6)), FIRST_ON_SHEET),
      buildBooking('booked', 10),
      buildFlight('own', listEntryMinutes(20, SLOW_HOLES), FIRST_ON_SHEET),
    ];

    expect(calculatePaceById(flights, 80).own.delayCause).toBe('unknown');
  });

  it('is flight_ahead behind a possible group when greens and walking are normal', () => {
    expect(calculatePaceAfterGap({})).toMatchObject({
      delayCause: 'flight_ahead',
      waitMinutes: 12,
    });
  });

  it.each([
    ['greens', { greenSeconds: 380 }],
    ['walking', { movingSeconds: 280 }],
  ])('is own_pace behind a possible group when its %s are slow', (_stage, stages) => {
    expect(calculatePaceAfterGap(stages)).toMatchObject({
      delayCause: 'own_pace',
      delayEvidence: 'slow_play',
    });
  });

  it("compares stage times with the day's own flights", () => {
    const stages = { greenSeconds: 380, movingSeconds: 280 };

    expect(calculatePaceAfterGap(stages, stages).delayCause).toBe('flight_ahead');
  });

  it('does not compare a phone in a cart with walking flights', () => {
    const stages = { greenSeconds: 380, greensideSeconds: 420, movingSeconds: 60 };

    expect(calculatePaceAfterGap(stages).delayCause).toBe('unknown');
  });

  it('is not own_pace for a four-ball whose only norm is one two-ball', () => {
    const twoBall = buildStagedFlight('two-ball', 0, repeatMinutes(10, 10), {
      stages: { greenSeconds: 160 },
    });
    const flights = [twoBall, buildStagedFlight('own', 50, SLOW_HOLES)];

    expect(calculatePaceById(flights, 110).own.delayCause).not.toBe('own_pace');
  });

  it('is own_pace for the only tracked flight when its greens and walking are far too slow', () => {
    const stages = { greenSeconds: 420, movingSeconds: 300 };
    const flights = [buildStagedFlight('own', 0, SLOW_HOLES, { stages })];

    expect(calculatePaceById(flights, 60).own.delayEvidence).toBe('slow_play');
  });

  it.each([
    ['own_pace', 'slow', { greenSeconds: 290, movingSeconds: 240 }],
    ['none', 'normal', {}],
  ])('is %s after three late holes with %s stage times', (expectedCause, _description, stages) => {
    const flights = [
      ...[0, 10, 20].map((minute) =>
        buildStagedFlight(`at ${minute}`, minute, repeatMinutes(12, 4)),
      ),
      buildStagedFlight('own', 30, repeatMinutes(14, 3), { stages }),
    ];

    expect(calculatePaceById(flights, 72).own.delayCause).toBe(expectedCause);
  });

  it('is own_pace two holes after a very slow start behind a possible group', () => {
    const stages = { greenSeconds: 330, movingSeconds: 260 };
    const flights = [
      ...buildField(),
      buildStagedFlight('own', 50, repeatMinutes(15, 2), { stages }),
    ];

    expect(calculatePaceById(flights, 80).own.delayEvidence).toBe('slow_play');
  });

  it('is not own_pace with slightly slow stage times when one hole has all the lost time', () => {
    const stages = { greenSeconds: 280, movingSeconds: 222 };
    const flights = [...buildField(), buildStagedFlight('own', 50, [12, 12, 21], { stages })];

    expect(calculatePaceById(flights, 95).own.delayCause).toBe('unknown');
  });

  it('is own_pace with the same stage times when every hole loses time', () => {
    const stages = { greenSeconds: 280, movingSeconds: 222 };
    const flights = [...buildField(), buildStagedFlight('own', 50, [15, 15, 15], { stages })];

    expect(calculatePaceById(flights, 95).own.delayCause).toBe('own_pace');
  });

  it('is own_pace for a fast flight that slows down, before it is 5 minutes late', () => {
    const slowStageTimes = { greenSeconds: 320, movingMeters: 240, movingSeconds: 260 };
    const own = buildStagedFlight('own', 40, [...repeatMinutes(11.5, 7), 14.5, 14.5, 14.5]);
    for (const holeLog of own.holeLogs.slice(7, 10)) holeLog.stageTimes = slowStageTimes;

    expect(calculatePaceById([...buildField({ holeCount: 14 }), own], 164).own).toMatchObject({
      deltaMin: 4,
      delayCause: 'own_pace',
    });
  });

  it('is own_pace for a cart that stands by the greens much longer than other carts', () => {
    const stages = { greensideSeconds: 450, movingSeconds: 60 };

    expect(calculatePaceAfterGap(stages, { movingSeconds: 60 }).delayEvidence).toBe('slow_play');
  });

  it('is flight_ahead for a flight that lost time by itself and is up with the queue again', () => {
    const flights = [
      buildFlight('ahead', listEntryMinutes(0, [12, 12, 21])),
      buildFlight('own', listEntryMinutes(10, [17, 12, 15])),
    ];

    expect(calculatePaceById(flights, 54).own).toMatchObject({
      gapAheadMin: -1,
      delayCause: 'flight_ahead',
    });
  });

  it('is flight_ahead for a flight that waits, and keeps the status', () => {
    const flights = [buildFlight('ahead', [0, 23]), buildFlight('own', [10, 30])];

    expect(calculatePaceById(flights, 30).own).toMatchObject({
      waitMinutes: 8,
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

  it('is none for a flight at the turn', () => {
    const flight = buildFlight('own', listEntryMinutes(0, repeatMinutes(15, 9)), {
      ...FIRST_ON_SHEET,
      overridesByHole: { 10: { isAtTurn: true } },
    });

    expect(calculatePaceById([flight], 160).own.delayCause).toBe('none');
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
