import { describe, expect, it } from 'vitest';

import {
  buildStagedFlight,
  calculatePaceById,
  repeatMinutes,
} from '../../../test/paceFactories.ts';

const SLOW_HOLES = [15, 15, 15, 15];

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

describe('delayCause with stage times', () => {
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
});
