import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildFlight,
  buildSighting,
  buildSuspension,
  calculateDayPace,
  calculatePaceById,
  toTimestamp,
} from '../../../test/paceFactories.ts';

function estimateCurrentHole(flights, minute, options) {
  return calculatePaceById(flights, minute, options).booked.estimate?.holes.at(-1);
}

describe('the estimate of a group without a phone', () => {
  const booked = buildBooking('booked', 10);

  it('is absent before its tee time', () => {
    expect(estimateCurrentHole([booked], 9)).toBeUndefined();
  });

  it('follows the par times without neighbours and without any press', () => {
    expect(estimateCurrentHole([booked], 200)).toMatchObject({ holeNumber: 16, leftAt: null });
  });

  it('ends with the last hole', () => {
    expect(estimateCurrentHole([booked], 300)).toMatchObject({
      holeNumber: 18,
      leftAt: toTimestamp(226),
    });
  });

  it('does not pass the tracked flight ahead', () => {
    expect(estimateCurrentHole([buildFlight('ahead', [0, 12]), booked], 60).holeNumber).toBe(2);
  });

  it('keeps its share of the time between two tracked flights', () => {
    const flights = [
      buildFlight('ahead', [0, 12, 24, 36]),
      booked,
      buildFlight('behind', [20, 38]),
    ];

    expect(calculatePaceById(flights, 38).booked.estimate.holes[0].leftAt).toBe(toTimestamp(25));
  });

  it('stands still during a suspension', () => {
    const suspensions = [buildSuspension(25, 85)];

    expect(estimateCurrentHole([booked], 90, { suspensions })).toMatchObject({
      holeNumber: 2,
      enteredAt: toTimestamp(22),
    });
  });

  it.each([8, 30])(
    'is absent at minute %i of a suspension that began before its tee time',
    (minute) => {
      const suspensions = [buildSuspension(5)];

      expect(estimateCurrentHole([booked], minute, { suspensions })).toBeUndefined();
    },
  );

  it('continues from a sighting', () => {
    const sightings = [buildSighting('booked', 3, 60)];

    expect(estimateCurrentHole([booked], 70, { sightings }).holeNumber).toBe(4);
  });

  it('drops a sighting that a later one on an earlier hole contradicts', () => {
    const sightings = [buildSighting('booked', 9, 58), buildSighting('booked', 3, 60)];

    expect(estimateCurrentHole([booked], 61, { sightings }).holeNumber).toBe(3);
  });
});

describe('inferred groups', () => {
  function listInferredTeeTimes(startMinutes, overrides) {
    const flights = startMinutes.map((minute) => buildFlight(`at ${minute}`, [minute], overrides));
    return calculateDayPace(flights, startMinutes.at(-1)).inferredGroups.map(
      ({ teeTime }) => teeTime,
    );
  }

  it('fill the free tee times between two starts', () => {
    expect(listInferredTeeTimes([0, 30])).toEqual([toTimestamp(10), toTimestamp(20)]);
  });

  it('do not fill the gap of a late start', () => {
    expect(listInferredTeeTimes([0, 14])).toEqual([]);
  });

  it('do not fill a gap between two bookings', () => {
    expect(listInferredTeeTimes([0, 30], { booking: 'tee_sheet' })).toEqual([]);
  });

  it('do not fill a gap of over an hour', () => {
    expect(listInferredTeeTimes([0, 90])).toEqual([]);
  });
});
