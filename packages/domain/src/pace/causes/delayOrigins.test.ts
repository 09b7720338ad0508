import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildSighting,
  buildStagedFlight,
  calculateDayPace,
  calculatePaceById,
} from '../../../test/paceFactories.ts';

const BOOKED = { booking: 'tee_sheet' };
const NOW_MINUTE = 127;

/**
 * The flight ahead is on hole 11 at par time. Two booked groups follow it without a phone, and the
 * two tracked flights behind them have waited on every hole. The first of those is on hole 7.
 */
function buildDay() {
  return [
    buildStagedFlight('ahead', 0, new Array(10).fill(12), BOOKED),
    buildBooking('first', 10),
    buildBooking('second', 20),
    buildStagedFlight('behind', 30, new Array(6).fill(16), BOOKED),
    buildStagedFlight('last', 40, [13, 16, 18, 14, 16], BOOKED),
  ];
}

function listSections(sightings = [], flights = buildDay()) {
  return calculateDayPace(flights, NOW_MINUTE, { sightings }).delaySections;
}

describe('a delay section', () => {
  it('lies between the last tracked flight in position and the first that is not', () => {
    expect(listSections()).toEqual([
      {
        id: 'behind',
        flightAheadId: 'ahead',
        flightBehindId: 'behind',
        groupIds: ['first', 'second'],
        holeNumbers: [8, 9, 10],
        lostMinutes: 24,
        playBehind: 'normal',
      },
    ]);
  });

  it('holds up the flights behind it, and none of them is named', () => {
    const heldUp = { delayCause: 'flight_ahead', blockingSectionId: 'behind' };

    expect(calculatePaceById(buildDay(), NOW_MINUTE)).toMatchObject({
      behind: heldUp,
      last: heldUp,
    });
  });

  it('contains the inferred groups without a tee sheet', () => {
    const flights = buildDay()
      .filter(({ holeLogs }) => holeLogs.length > 0)
      .map((flight) => ({ ...flight, booking: null }));

    expect(listSections([], flights)).toMatchObject([{ groupIds: ['ahead+1', 'ahead+2'] }]);
  });

  it('has no flight ahead when the first tracked flight is the one that waits', () => {
    expect(listSections([], buildDay().slice(1))).toMatchObject([
      { flightAheadId: null, flightBehindId: 'behind' },
    ]);
  });

  it('is absent while the groups without a phone keep up', () => {
    const flights = [
      ...buildDay().slice(0, 3),
      buildStagedFlight('behind', 30, new Array(8).fill(12)),
    ];

    expect(listSections([], flights)).toEqual([]);
  });
});

describe('a sighting', () => {
  it('of a group in position leaves the groups behind it', () => {
    expect(listSections([buildSighting('first', 10, 125)])).toMatchObject([
      { groupIds: ['second'] },
    ]);
  });

  it('of a late group further back names nobody', () => {
    expect(listSections([buildSighting('second', 7, 125)])).toMatchObject([
      { groupIds: ['first', 'second'] },
    ]);
  });

  it('names a late group that directly follows a tracked flight', () => {
    const sightings = [buildSighting('first', 8, 125)];

    expect(calculatePaceById(buildDay(), NOW_MINUTE, { sightings })).toMatchObject({
      first: { delayCause: 'own_pace', delayEvidence: 'sighting', blockedFlightCount: 2 },
      behind: { blockingFlightId: 'first', blockingSectionId: null },
    });
  });

  it('counts at the time that it gives', () => {
    expect(listSections([buildSighting('first', 8, 100)])).toMatchObject([
      { groupIds: ['second'] },
    ]);
  });

  it('shows a delay before any tracked flight has run into it', () => {
    const sightings = [buildSighting('second', 7, 125)];

    expect(listSections(sightings, buildDay().slice(0, 3))).toMatchObject([
      { flightAheadId: 'ahead', flightBehindId: null, groupIds: ['first', 'second'] },
    ]);
  });
});
