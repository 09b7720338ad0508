import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildCourse,
  buildFlight,
  buildSuspension,
  calculatePaceById,
} from '../../../test/paceFactories.ts';

const REPEATED_NINE = { course: buildCourse({ nineIds: ['front', 'front'] }) };

describe('gapAheadMin', () => {
  it('is null for the first flight of the day', () => {
    const flights = [buildFlight('first', [0]), buildFlight('second', [10])];

    expect(calculatePaceById(flights, 11).first.gapAheadMin).toBeNull();
  });

  it('is the time between the entries to the current hole, less the tee interval', () => {
    const flights = [buildFlight('first', [0, 12, 24]), buildFlight('second', [10, 26])];

    expect(calculatePaceById(flights, 30).second.gapAheadMin).toBe(4);
  });

  it('leaves out a suspension between the two entries', () => {
    const flights = [buildFlight('first', [0]), buildFlight('second', [41])];
    const suspensions = [buildSuspension(5, 35)];

    expect(calculatePaceById(flights, 42, { suspensions }).second.gapAheadMin).toBe(1);
  });

  it('follows the last flight off the other tee after the turn of a two-tee start', () => {
    const flights = [
      buildFlight('turning', [0, 12, 24, 36, 48, 60, 72, 84, 96, 108], { startHole: 10 }),
      buildFlight('earlier', [85, 97]),
      buildFlight('last', [95, 107]),
    ];

    expect(calculatePaceById(flights, 108).turning.gapAheadMin).toBe(3);
  });

  it('follows the flight that started on the next hole of a shotgun start', () => {
    const flights = [
      buildFlight('from18', [0, 13], { startHole: 18 }),
      buildFlight('from1', [0, 12], { startHole: 1 }),
    ];

    expect(calculatePaceById(flights, 14).from18.gapAheadMin).toBe(3);
  });

  it('swaps the order when a flight plays through', () => {
    const flights = [buildFlight('slow', [0, 28]), buildFlight('fast', [10, 21])];

    const { slow, fast } = calculatePaceById(flights, 29);

    expect([slow.gapAheadMin, fast.gapAheadMin]).toEqual([-3, null]);
  });

  it('ignores a flight that skipped the hole', () => {
    const flights = [
      buildFlight('first', [0, 12, 24]),
      buildFlight('skipping', [10, 25, 25], { overridesByHole: { 2: { source: 'skipped' } } }),
      buildFlight('third', [20, 32]),
    ];

    expect(calculatePaceById(flights, 33).third.gapAheadMin).toBe(10);
  });

  it('treats hole 10 of a repeated nine as hole 1', () => {
    const flights = [buildFlight('on10', [0], { startHole: 10 }), buildFlight('on1', [8])];

    expect(calculatePaceById(flights, 9, REPEATED_NINE).on1.gapAheadMin).toBe(-2);
  });

  it("does not follow a flight's own first loop of a repeated nine", () => {
    const flights = [buildFlight('alone', [0, 12, 24, 36, 48, 60, 72, 84, 96, 108])];

    expect(calculatePaceById(flights, 110, REPEATED_NINE).alone.gapAheadMin).toBeNull();
  });

  it('follows a flight of another course on a shared nine', () => {
    const flights = [
      buildFlight('redWhite', [0], {
        course: buildCourse({ nineIds: ['red', 'white'] }),
        startHole: 10,
      }),
      buildFlight('whiteBlue', [12], { course: buildCourse({ nineIds: ['white', 'blue'] }) }),
    ];

    expect(calculatePaceById(flights, 13).whiteBlue.gapAheadMin).toBe(2);
  });

  it('is null with a booked group in between', () => {
    const flights = [
      buildFlight('first', [0, 12]),
      buildBooking('booked', 10),
      buildFlight('third', [20]),
    ];

    expect(calculatePaceById(flights, 21).third.gapAheadMin).toBeNull();
  });

  it("does not follow yesterday's last flight", () => {
    const flights = [
      buildFlight('yesterday', [-600, -588], { playDate: '2027-06-11', status: 'abandoned' }),
      buildFlight('today', [0]),
    ];

    expect(calculatePaceById(flights, 1).today.gapAheadMin).toBeNull();
  });

  it('follows a flight that teed off just before midnight', () => {
    const flights = [
      buildFlight('yesterday', [0], { playDate: '2027-06-11' }),
      buildFlight('today', [11]),
    ];

    expect(calculatePaceById(flights, 12).today.gapAheadMin).toBe(1);
  });
});
