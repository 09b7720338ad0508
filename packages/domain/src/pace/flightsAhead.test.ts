import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildCourse,
  buildFlight,
  calculateDayPace,
} from '../../test/paceFactories.ts';
import { listFlightsAhead } from './flightsAhead.ts';

const REPEATED_NINE = buildCourse({ nineIds: ['front', 'front'] });

function buildFlightOnHole(holeNumber, entryMinute = 20, overrides = {}) {
  return buildFlight(`hole ${holeNumber} at ${entryMinute}`, [entryMinute], {
    startHole: holeNumber,
    ...overrides,
  });
}

function listEntries(ownFlight, otherFlights, course = buildCourse()) {
  const entries = [ownFlight, ...otherFlights].map((flight) => ({
    flight: { ...flight, course },
    estimate: null,
  }));
  return listFlightsAhead({ ...ownFlight, course }, entries);
}

function listIds(...args) {
  return listEntries(...args).map(({ flight }) => flight.id);
}

describe('listFlightsAhead', () => {
  const flightOnHole3 = buildFlight('own', [0, 12, 24]);

  it('lists the flights on later holes, nearest first', () => {
    const others = [buildFlightOnHole(9), buildFlightOnHole(2), buildFlightOnHole(4)];

    expect(listIds(flightOnHole3, others)).toEqual(['hole 4 at 20', 'hole 9 at 20']);
  });

  it('lists only earlier entries on the current hole, latest first', () => {
    const others = [buildFlightOnHole(3, 15), buildFlightOnHole(3, 22), buildFlightOnHole(3, 26)];

    expect(listIds(flightOnHole3, others)).toEqual(['hole 3 at 22', 'hole 3 at 15']);
  });

  it.each(['waiting', 'finished', 'abandoned'])('leaves out a flight that is %s', (status) => {
    expect(listIds(flightOnHole3, [buildFlightOnHole(5, 20, { status })])).toEqual([]);
  });

  it('leaves out holes that a nine-hole flight will not play', () => {
    const ownFlight = { ...flightOnHole3, holeCount: 9 };

    expect(listIds(ownFlight, [buildFlightOnHole(9), buildFlightOnHole(10)])).toEqual([
      'hole 9 at 20',
    ]);
  });

  it('wraps from hole 18 to hole 1', () => {
    const ownFlight = buildFlight('own', [0, 12], { startHole: 16 });
    const others = [buildFlightOnHole(1), buildFlightOnHole(16), buildFlightOnHole(18)];

    expect(listIds(ownFlight, others)).toEqual(['hole 18 at 20', 'hole 1 at 20']);
  });

  it('shows a waiting flight the flight on its starting hole', () => {
    const ownFlight = buildFlight('own', [], { status: 'waiting' });

    expect(listIds(ownFlight, [buildFlightOnHole(1)])).toEqual(['hole 1 at 20']);
  });

  it('leaves out a flight that neither GPS nor staff placed on the course', () => {
    expect(listIds(flightOnHole3, [buildFlightOnHole(5, 20, { placement: 'none' })])).toEqual([]);
  });

  it('lists a booked group without a phone on its estimated hole', () => {
    const { flights } = calculateDayPace([buildBooking('booked', -20), flightOnHole3], 25);

    expect(listFlightsAhead(flightOnHole3, flights)).toMatchObject([
      { flight: { id: 'booked' }, holeNumber: 4 },
    ]);
  });

  it('is empty for a finished flight', () => {
    expect(listIds({ ...flightOnHole3, status: 'finished' }, [buildFlightOnHole(5)])).toEqual([]);
  });

  it('orders both loops of a repeated nine by physical hole', () => {
    const entries = listEntries(
      flightOnHole3,
      [buildFlightOnHole(5), buildFlightOnHole(13)],
      REPEATED_NINE,
    );

    expect(entries).toMatchObject([
      { flight: { id: 'hole 13 at 20' }, holeNumber: 4 },
      { flight: { id: 'hole 5 at 20' }, holeNumber: 5 },
    ]);
  });

  it('leaves out the flights just behind on a repeated nine', () => {
    const others = [buildFlightOnHole(2), buildFlightOnHole(3, 26)];

    expect(listIds(flightOnHole3, others, REPEATED_NINE)).toEqual([]);
  });
});
