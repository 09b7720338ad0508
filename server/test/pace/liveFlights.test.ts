import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { interventions, suspensions } from '../../src/database/schema/index.ts';
import { createClub, createStaff, createUser } from '../support/accounts.ts';
import { buildCourse, createLondonCourse } from '../support/courses.ts';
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

async function getOverview(course) {
  const { body } = await course.club.admin.api.get(`/courses/${course.id}/flights`).expect(200);
  return body;
}

describe('GET /courses/:courseId/flights', () => {
  it('says which flight causes a delay and which is held up', async () => {
    const course = await createLondonCourse(server);
    const slow = await createPlayingFlight(
      server,
      course,
      [await createUser(server), 'Pat Reyes'],
      [28],
    );
    await addBooking(server, slow);
    await createPlayingFlight(server, course, ['Lee Novak'], [18]);

    expect(await getOverview(course)).toMatchObject({
      serverTime: NOW,
      date: '2127-06-12',
      utcOffsetMinutes: 60,
      flights: [
        {
          id: slow.id,
          playerNames: ['Alex Moreau', 'Pat Reyes'],
          currentHole: 1,
          lastFix: { at: NOW },
          pace: { deltaMin: 14, delayCause: 'own_pace', blockedFlightCount: 1 },
        },
        {
          playerNames: ['Lee Novak'],
          pace: { delayCause: 'flight_ahead' },
          blockingFlightId: slow.id,
        },
      ],
    });
  });

  it("counts each flight's unread replies", async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    const flight = await createPlayingFlight(server, course, [golfer], [12]);
    await createPlayingFlight(server, course, ['Lee Novak'], [2]);
    await golfer.api
      .post(`/flights/${flight.id}/replies`)
      .send({ id: randomUUID(), body: 'We are held up' });

    const { flights } = await getOverview(course);

    expect(flights.map((liveFlight) => liveFlight.unreadReplyCount)).toEqual([1, 0]);
  });

  it('marks a flight of guests as having no phone', async () => {
    const course = await createLondonCourse(server);
    await createPlayingFlight(server, course, [await createUser(server)], [12]);
    await createPlayingFlight(server, course, ['Lee Novak'], [2]);

    const { flights } = await getOverview(course);

    expect(flights.map((liveFlight) => liveFlight.hasPhone)).toEqual([true, false]);
  });

  it("gives the time of each flight's last dispatch", async () => {
    const course = await createLondonCourse(server);
    const marshal = await createUser(server);
    const flight = await createPlayingFlight(server, course, ['Pat Reyes'], [12]);
    await createPlayingFlight(server, course, ['Lee Novak'], [2]);
    const intervention = { flightId: flight.id, staffId: marshal.id };
    await server.database.insert(interventions).values([
      { ...intervention, type: 'dispatched', at: 1_800_000_000_000 },
      { ...intervention, type: 'dispatched', at: 1_800_000_060_000 },
      { ...intervention, type: 'message', at: 1_800_000_120_000 },
    ]);

    const { flights } = await getOverview(course);

    expect(flights.map((liveFlight) => liveFlight.dispatchedAt)).toEqual([1_800_000_060_000, null]);
  });

  it('stops the pace clock during a suspension', async () => {
    const course = await createLondonCourse(server);
    await createPlayingFlight(server, course, ['Pat Reyes'], [45]);
    await server.database
      .insert(suspensions)
      .values({ courseId: course.id, reason: 'Lightning', startedAt: getTimeAgo(30) });

    expect(await getOverview(course)).toMatchObject({
      suspensions: [{ reason: 'Lightning', endedAt: null }],
      flights: [{ pace: { deltaMin: 1, forecastFinishAt: null } }],
    });
  });

  it('keeps a flight that is still playing after midnight, and no other of that date', async () => {
    vi.setSystemTime(Date.UTC(2127, 5, 12, 23, 5));
    const course = await createLondonCourse(server);
    await createPlayingFlight(server, course, ['Ari Stone'], [90], {
      progress: { status: 'abandoned' },
    });
    await createPlayingFlight(server, course, ['Pat Reyes'], [13]);
    await createPlayingFlight(server, course, ['Lee Novak'], [2]);

    expect((await getOverview(course)).flights).toMatchObject([
      { playerNames: ['Pat Reyes'] },
      { playerNames: ['Lee Novak'], pace: { gapAheadMin: 1 } },
    ]);
  });

  it('treats holes 1 and 10 of a repeated nine as one hole', async () => {
    const nine = buildCourse({ holeCount: 9 }).holes;
    const holes = [...nine, ...nine].map((hole, index) => ({
      ...hole,
      number: index + 1,
      strokeIndex: index + 1,
    }));
    const course = await createLondonCourse(server, undefined, {
      holes,
      nines: Array(2).fill({ id: crypto.randomUUID(), name: '' }),
    });
    await createFlight(server, course, ['Pat Reyes'], {
      holeLogs: [{ holeNumber: 10, enteredAt: getTimeAgo(9) }],
    });
    await createPlayingFlight(server, course, ['Lee Novak'], [1]);

    expect((await getOverview(course)).flights[1].pace.gapAheadMin).toBe(-2);
  });

  it('lists the flights of a course that shares a nine, in one queue', async () => {
    const course = await createLondonCourse(server);
    const linkedCourse = await createLondonCourse(server, course.club, { nines: course.nines });
    await createPlayingFlight(server, linkedCourse, ['Pat Reyes'], [13]);
    await createPlayingFlight(server, course, ['Lee Novak'], [2]);

    expect((await getOverview(course)).flights).toMatchObject([
      { courseId: linkedCourse.id },
      { courseId: course.id, pace: { gapAheadMin: 1 } },
    ]);
  });

  it('leaves out the flights of a draft event', async () => {
    const course = await createLondonCourse(server);
    const event = await createEvent(server, { course, status: 'draft' });
    await createFlight(server, course, ['Pat Reyes'], { eventId: event.id });
    const waitingFlight = await createFlight(server, course, ['Lee Novak']);

    expect((await getOverview(course)).flights).toMatchObject([
      { id: waitingFlight.id, status: 'waiting' },
    ]);
  });

  it("rejects a golfer on the course, the club's organiser and another club's admin", async () => {
    const course = await createLondonCourse(server);
    const golfer = await createUser(server);
    await createPlayingFlight(server, course, [golfer], [2]);
    const organiser = await createStaff(server, course.club, 'organiser');
    const otherClub = await createClub(server);

    for (const user of [golfer, organiser, otherClub.admin])
      await user.api.get(`/courses/${course.id}/flights`).expect(403);
  });
});

describe('GET /events/:eventId/live-flights', () => {
  it("lists only the event's flights, and does not identify another flight that holds them up", async () => {
    const course = await createLondonCourse(server);
    const event = await createEvent(server, { course, status: 'live' });
    await addBooking(server, await createPlayingFlight(server, course, ['Pat Reyes'], [28]));
    const flight = await createPlayingFlight(server, course, ['Lee Novak'], [18], {
      eventId: event.id,
    });

    const { body } = await event.organiser.api.get(`/events/${event.id}/live-flights`).expect(200);

    expect(body.flights).toMatchObject([
      { id: flight.id, pace: { delayCause: 'flight_ahead' }, blockingFlightId: null },
    ]);
  });

  it('rejects a player of the event and another organiser of the club', async () => {
    const course = await createLondonCourse(server);
    const event = await createEvent(server, { course, status: 'live' });
    const golfer = await createUser(server);
    await createFlight(server, course, [golfer], { eventId: event.id });
    const otherOrganiser = await createStaff(server, course.club, 'organiser');

    for (const user of [golfer, otherOrganiser])
      await user.api.get(`/events/${event.id}/live-flights`).expect(403);
  });
});
