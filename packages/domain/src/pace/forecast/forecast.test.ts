import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildCourse,
  buildFlight,
  buildSuspension,
  calculatePaceById,
  toTimestamp,
} from '../../../test/paceFactories.ts';

const TWO_HOLES = { holeCount: 2 };

describe('forecastFinishAt', () => {
  it("is the start plus the course's hole times for a flight that has just started", () => {
    const { own } = calculatePaceById([buildFlight('own', [0])], 5);

    expect(own.forecastFinishAt).toBe(toTimestamp(216));
  });

  it("scales the remaining holes by the flight's own pace", () => {
    // The pace factor is 1 + 4.7 / (12 + 35).
    const { own } = calculatePaceById([buildFlight('own', [0, 16.7], TWO_HOLES)], 19);

    expect(own.forecastFinishAt).toBe(toTimestamp(29.9));
  });

  it('does not take waiting for slow play', () => {
    const flights = [buildFlight('ahead', [0, 20, 25]), buildFlight('own', [10, 27], TWO_HOLES)];

    expect(calculatePaceById(flights, 28).own.forecastFinishAt).toBe(toTimestamp(39));
  });

  it('does not take a skipped hole for fast play', () => {
    const flight = buildFlight('own', [0, 0], {
      ...TWO_HOLES,
      overridesByHole: { 1: { source: 'skipped' } },
    });

    expect(calculatePaceById([flight], 0).own.forecastFinishAt).toBe(toTimestamp(12));
  });

  it('keeps a flight one headway behind a slow flight ahead', () => {
    const flights = [
      buildFlight('slow', [0, 35.5], { ...TWO_HOLES, booking: 'event' }),
      buildFlight('own', [24.5], { ...TWO_HOLES, booking: 'event' }),
    ];

    const { slow, own } = calculatePaceById(flights, 35.5);

    expect([slow.forecastFinishAt, own.forecastFinishAt]).toEqual([
      toTimestamp(53.5),
      toTimestamp(60.5),
    ]);
  });

  it('adds the mean wait of a flight that is exactly one headway behind', () => {
    const flights = [buildFlight('ahead', [0]), buildFlight('own', [7], { holeCount: 1 })];

    expect(calculatePaceById(flights, 8).own.forecastFinishAt).toBe(toTimestamp(19.75));
  });

  it("scales the headway by the following flight's pace", () => {
    // The pace factor is 1.1, and the flight ahead leaves hole 2 at minute 28.
    const flights = [
      buildFlight('ahead', [16], { startHole: 2 }),
      buildFlight('own', [0, 16.7], TWO_HOLES),
    ];

    expect(calculatePaceById(flights, 19).own.forecastFinishAt).toBe(toTimestamp(35.7));
  });

  it('bounds the pace factor of a flight that has been on one hole for hours', () => {
    const { own } = calculatePaceById([buildFlight('own', [0, 600], TWO_HOLES)], 600);

    expect(own.forecastFinishAt).toBe(toTimestamp(618));
  });

  it('is not delayed by a flight that neither GPS nor staff placed on the course', () => {
    const flights = [buildFlight('atHome', [9], { placement: 'none' }), buildFlight('own', [10])];

    expect(calculatePaceById(flights, 11).own.forecastFinishAt).toBe(toTimestamp(226));
  });

  it('queues behind a booked group without a phone', () => {
    const flights = [buildBooking('booked', 0), buildFlight('own', [1], { holeCount: 1 })];

    expect(calculatePaceById(flights, 1).own.forecastFinishAt).toBe(toTimestamp(19));
  });

  it('is never in the past', () => {
    const { own } = calculatePaceById([buildFlight('own', [0], { holeCount: 1 })], 40);

    expect(own.forecastFinishAt).toBe(toTimestamp(40));
  });

  it.each([
    [18, 226],
    [9, 108],
  ])(
    'with a halfway break after hole 9, is for %i holes at minute %i',
    (holeCount, expectedMinute) => {
      const course = buildCourse({ halfwayBreak: { afterHole: 9, maxMinutes: 10 } });

      const { own } = calculatePaceById([buildFlight('own', [0], { holeCount })], 0, { course });

      expect(own.forecastFinishAt).toBe(toTimestamp(expectedMinute));
    },
  );

  it('moves by the length of a suspension', () => {
    const suspensions = [buildSuspension(5, 35)];

    const { own } = calculatePaceById([buildFlight('own', [0])], 36, { suspensions });

    expect(own.forecastFinishAt).toBe(toTimestamp(246));
  });

  it('is null while play is suspended', () => {
    const { own } = calculatePaceById([buildFlight('own', [0])], 6, {
      suspensions: [buildSuspension(5)],
    });

    expect(own.forecastFinishAt).toBeNull();
  });

  it('is not delayed by an abandoned flight on the hole', () => {
    const flights = [
      buildFlight('abandoned', [9], { status: 'abandoned', lastFix: null }),
      buildFlight('own', [10]),
    ];

    const { abandoned, own } = calculatePaceById(flights, 11);

    expect([abandoned.forecastFinishAt, own.forecastFinishAt]).toEqual([null, toTimestamp(226)]);
  });

  it('queues hole 1 behind hole 10 on a repeated nine', () => {
    const course = buildCourse({ nineIds: ['front', 'front'] });
    const flights = [
      buildFlight('on10', [0], { startHole: 10 }),
      buildFlight('own', [1], { holeCount: 1 }),
    ];

    expect(calculatePaceById(flights, 1, { course }).own.forecastFinishAt).toBe(toTimestamp(19));
  });
});

describe('nextTeeWaitMinutes', () => {
  it('is the time that the flight ahead adds to the next hole', () => {
    // The par 3 has a headway of 12 - 2.3 minutes, and the flight enters it 7.75 minutes behind.
    const flights = [
      buildFlight('ahead', [0], { startHole: 2 }),
      buildFlight('own', [7], { startHole: 2 }),
    ];

    expect(calculatePaceById(flights, 8).own.nextTeeWaitMinutes).toBeCloseTo(
      (9.7 - 7.75 + 3) ** 2 / 12,
    );
  });

  it('is null on the last hole', () => {
    const { own } = calculatePaceById([buildFlight('own', [0, 12], TWO_HOLES)], 13);

    expect(own.nextTeeWaitMinutes).toBeNull();
  });
});
