import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildFlight,
  buildStagedFlight,
  calculatePaceById,
  listEntryMinutes,
  repeatMinutes,
  toTimestamp,
} from '../../../test/paceFactories.ts';

const FIRST_ON_SHEET = { booking: 'tee_sheet' };
const SLOW_HOLES = [15, 15, 15, 15];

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
