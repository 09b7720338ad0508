import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { events } from '../../src/database/schema/index.ts';
import { createStaff } from '../support/accounts.ts';
import { createLondonCourse } from '../support/courses.ts';
import {
  createEvent,
  createEventWithFlights,
  getEventResource,
  joinAsParticipant,
  saveParticipant,
  scoreParticipant,
  setEventStatus,
  setParticipantStatus,
  updateEvent,
} from '../support/events.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function postEvent(user, event, overrides = {}) {
  return user.api
    .post('/events')
    .send({ ...event.settings, id: event.id, courseId: event.courseId, ...overrides });
}

describe('the list', () => {
  async function createSeason() {
    const course = await createLondonCourse(server);
    const eventsByName = {
      'June result': { date: '2026-06-01', status: 'closed' },
      'Later draft': { date: '2026-09-01', status: 'draft' },
      'July result': { date: '2026-07-01', status: 'closed' },
      'Next draft': { date: '2026-08-01', status: 'draft' },
      Live: { date: '2026-08-15', status: 'live' },
    };
    for (const [name, { date, status }] of Object.entries(eventsByName)) {
      const { id } = await createEvent(server, { course, name, date, status: 'draft' });
      await server.database.update(events).set({ status }).where(eq(events.id, id));
    }
    return course.club;
  }

  async function listNames({ admin }, query) {
    return (await admin.api.get('/events').query(query).expect(200)).body.map(({ name }) => name);
  }

  it('has live events, then drafts from the earliest, then results from the latest', async () => {
    expect(await listNames(await createSeason(), { order: 'status' })).toEqual([
      'Live',
      'Next draft',
      'Later draft',
      'July result',
      'June result',
    ]);
  });

  it('returns the requested page', async () => {
    const club = await createSeason();

    expect(
      await listNames(club, { clubId: club.id, order: 'status', offset: 2, limit: 2 }),
    ).toEqual(['Later draft', 'July result']);
  });

  it('omits the events of other clubs than the requested one', async () => {
    expect(await listNames(await createSeason(), { clubId: randomUUID() })).toEqual([]);
  });
});

describe('creating', () => {
  it('stores one draft for a repeated request', async () => {
    const event = await createEvent(server, { status: 'draft' });

    await postEvent(event.organiser, event).expect(200);

    expect((await event.api.get('/events')).body).toMatchObject([
      { code: event.code, status: 'draft' },
    ]);
  });

  it('refuses a marshal', async () => {
    const event = await createEvent(server);
    const marshal = await createStaff(server, event.course.club, 'marshal');

    expect((await postEvent(marshal, event, { id: randomUUID() })).status).toBe(403);
  });

  it('refuses a tee set that the course lacks', async () => {
    const event = await createEvent(server);

    expect(
      (await postEvent(event.organiser, event, { id: randomUUID(), teeSetId: 'pink' })).status,
    ).toBe(400);
  });

  it("hides an event from the club's other organisers", async () => {
    const event = await createEvent(server);
    const other = await createStaff(server, event.course.club, 'organiser');

    expect((await other.api.get('/events')).body).toEqual([]);
    expect((await other.api.get(event.path)).status).toBe(403);
    expect((await postEvent(other, event)).status).toBe(403);
  });
});

describe('editing', () => {
  it('recalculates playing handicaps for a new tee set and allowance', async () => {
    const event = await createEventWithFlights(server);
    await saveParticipant(event, { ...event.ann, handicap: 27.7 });

    await updateEvent(event, { teeSetId: 'white', handicapAllowancePercent: 85 }).expect(200);

    const [ann] = await getEventResource(event, 'participants');
    expect(ann).toMatchObject({ playingHandicap: 26, teeSetName: 'White' });
  });

  it('keeps local tee times when the date moves into summer time', async () => {
    const event = await createEventWithFlights(server, { date: '2030-03-01' });

    await updateEvent(event, { date: '2030-06-01' }).expect(200);

    const { flights } = await getEventResource(event, 'flights');
    expect(new Date(flights[0].teeTime).toISOString()).toBe('2030-06-01T07:00:00.000Z');
  });

  it('deletes an unplayed event with its flights', async () => {
    const event = await createEventWithFlights(server);

    await event.api.delete(event.path).expect(204);

    expect((await event.api.get('/events')).body).toEqual([]);
  });

  it.each([
    ['delete', (event) => event.api.delete(event.path)],
    ['change the date of', (event) => updateEvent(event, { date: '2030-06-01' })],
  ])('refuses to %s an event with scores', async (_action, sendRequest) => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);
    await scoreParticipant(golfer, event.ann, 1, { strokes: 4 }).expect(200);

    const { body } = await sendRequest(event);

    expect(body.code).toBe('event_started');
  });
});

describe('closing', () => {
  it('lists the missing holes of active participants', async () => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);
    await Promise.all(
      range(2, 18).map((hole) => scoreParticipant(golfer, event.ann, hole, { strokes: 4 })),
    );
    await setParticipantStatus(event, event.dan, 'no_show');

    const cards = await getEventResource(event, 'incomplete-cards');

    expect(cards).toHaveLength(3);
    expect(cards[0]).toMatchObject({ name: 'Ann', missingHoleNumbers: [1, 18] });
  });

  it('requires the organiser to accept incomplete cards', async () => {
    const event = await createEventWithFlights(server);

    const { body } = await setEventStatus(event, 'closed', false);

    expect(body).toMatchObject({ code: 'incomplete_cards', params: { cardCount: 4 } });
  });

  it('refuses changes to a closed event', async () => {
    const event = await createEvent(server);
    await setEventStatus(event, 'closed').expect(200);

    expect((await saveParticipant(event)).body.code).toBe('event_read_only');
  });

  it('accepts scores again after reopening', async () => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);
    await setEventStatus(event, 'closed').expect(200);

    await setEventStatus(event, 'live').expect(200);
    await scoreParticipant(golfer, event.ann, 1, { strokes: 5 });

    expect((await getEventResource(event, 'leaderboard')).rows[0].gross).toBe(5);
  });

  it('either counts a score that races with closing, or keeps it as a late score', async () => {
    const event = await createEventWithFlights(server);
    const golfer = await joinAsParticipant(server, event, event.ann);
    const edit = { strokes: 4, editedAt: Date.now() };
    const sendScores = (holes) =>
      Promise.all(holes.map((hole) => scoreParticipant(golfer, event.ann, hole, edit)));

    const [, leaderboardAtClosing] = await Promise.all([
      sendScores(range(1, 10)),
      setEventStatus(event, 'closed').then(() => getEventResource(event, 'leaderboard')),
      sendScores(range(10, 19)),
    ]);

    const leaderboard = await getEventResource(event, 'leaderboard');
    const lateScores = await getEventResource(event, 'late-scores');
    expect(leaderboard).toEqual(leaderboardAtClosing);
    expect(leaderboard.rows[0].thru + lateScores.length).toBe(18);
  });
});
