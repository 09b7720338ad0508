import { describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createLondonCourse } from '../support/courses.ts';
import { createEvent } from '../support/events.ts';
import { createFlight } from '../support/flights.ts';
import {
  addBooking,
  createPlayingFlight,
  getTimeAgo,
  NOW,
  useFixedClock,
} from '../support/pace.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
useFixedClock();

function getFlightsAhead(user, flightId) {
  return user.api.get('/flights/ahead').query({ flightId });
}

describe('GET /flights/ahead', () => {
  it('lists hole and pace of the flights in front, and nothing that identifies them', async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    await addBooking(
      server,
      await createPlayingFlight(server, course, ['Lee Novak'], [56, 42, 10]),
    );
    await addBooking(server, await createPlayingFlight(server, course, ['Pat Reyes'], [28]));
    const flight = await createPlayingFlight(server, course, [golfer], [18]);
    await createPlayingFlight(server, course, ['Ari Stone'], [8]);

    const { body } = await getFlightsAhead(golfer, flight.id).expect(200);

    const slowPace = {
      paceStatus: 'behind',
      delayCause: 'own_pace',
      hasPosition: true,
      isEstimated: false,
    };
    expect(body).toEqual({
      serverTime: NOW,
      pace: {
        deltaMin: 4,
        paceStatus: 'warning',
        gapAheadMin: 0,
        waitMinutes: 4,
        ownDelayMinutes: 0,
        delayCause: 'flight_ahead',
        delayEvidence: null,
        blockedFlightCount: 0,
        forecastFinishAt: expect.any(Number),
        nextTeeWaitMinutes: expect.any(Number),
      },
      flights: [
        { ...slowPace, holeNumber: 1, deltaMin: 14, gapAheadMin: 18, isBlocking: true },
        { ...slowPace, holeNumber: 3, deltaMin: 15, gapAheadMin: null, isBlocking: false },
      ],
    });
  });

  it('marks a group without a phone as an estimate', async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    await createFlight(server, course, ['Pat Reyes'], { teeTime: getTimeAgo(22) });
    const flight = await createPlayingFlight(server, course, [golfer], [2]);

    const { body } = await getFlightsAhead(golfer, flight.id).expect(200);

    expect(body.flights).toMatchObject([{ holeNumber: 2, isEstimated: true, hasPosition: false }]);
  });

  it('leaves out the flights of another course of the club', async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    await createPlayingFlight(
      server,
      await createLondonCourse(server, course.club),
      ['Pat Reyes'],
      [12],
    );
    const flight = await createPlayingFlight(server, course, [golfer], [2]);

    const { body } = await getFlightsAhead(golfer, flight.id).expect(200);

    expect(body.flights).toEqual([]);
  });

  it("shows nothing of today's play to a flight of tomorrow", async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    await createPlayingFlight(server, course, ['Pat Reyes'], [12]);
    const flight = await createFlight(server, course, [golfer], { teeTime: getTimeAgo(-22 * 60) });

    const { body } = await getFlightsAhead(golfer, flight.id).expect(200);

    expect(body.flights).toEqual([]);
  });

  it('shows nothing to a flight of a draft event', async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    const event = await createEvent(server, { course, status: 'draft' });
    await createPlayingFlight(server, course, ['Pat Reyes'], [12]);
    const flight = await createFlight(server, course, [golfer], { eventId: event.id });

    const { body } = await getFlightsAhead(golfer, flight.id).expect(200);

    expect(body).toMatchObject({ pace: { deltaMin: 0 }, flights: [] });
  });

  it('rejects a user who does not play in the flight', async () => {
    const flight = await createPlayingFlight(
      server,
      await createLondonCourse(server),
      ['Pat Reyes'],
      [2],
    );

    await getFlightsAhead(await createUser(server), flight.id).expect(403);
  });

  it.each([undefined, 'seven'])('rejects the flightId %s', async (flightId) => {
    const { body } = await getFlightsAhead(await createUser(server), flightId).expect(400);

    expect(body).toMatchObject({ code: 'invalid_input', params: { path: 'flightId' } });
  });
});
