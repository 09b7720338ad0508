import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createStaff, createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createEvent } from '../support/events.ts';
import { createFlight } from '../support/flights.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course, golfer;

beforeAll(async () => {
  course = await createCourse(server, undefined, { timeZone: 'Asia/Tokyo' });
});

beforeEach(async () => {
  golfer = await createUser(server);
});

function postFlight(user, overrides = {}) {
  return user.api.post('/flights').send({ id: randomUUID(), courseId: course.id, ...overrides });
}

async function getActiveFlightId(user) {
  const { body } = await user.api.get('/me/active-flight').expect(200);
  return body.flight?.id ?? null;
}

describe('POST /flights', () => {
  it('creates a waiting flight with its creator as the only player', async () => {
    const { body } = await postFlight(golfer, { teeSetId: 'white' });

    expect(body).toMatchObject({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
      courseName: 'Heron Lakes',
      event: null,
      plan: { startHole: 1, holeCount: 18, teeSetId: 'white', isShotgunStart: false },
      players: [
        { userId: golfer.id, name: 'Alex Moreau', playingHandicap: 13, teeSetName: 'White' },
      ],
      progress: { status: 'waiting', holeLogs: [] },
      pace: { paceStatus: 'ok' },
      deviceRole: 'primary',
      utcOffsetMinutes: 540,
    });
  });

  it('returns the same flight for a repeated request', async () => {
    const { body: first } = await postFlight(golfer);

    const { body } = await postFlight(golfer, { id: first.id });

    expect(body).toMatchObject({ code: first.code, players: first.players });
  });

  it("refuses the id of another user's flight", async () => {
    const { body } = await postFlight(await createUser(server));

    const response = await postFlight(golfer, { id: body.id });

    expect(response.body).toMatchObject({ code: 'invalid_input', params: { path: 'id' } });
  });

  it('allows one of two concurrent flights of a user', async () => {
    const responses = await Promise.all([postFlight(golfer), postFlight(golfer)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it.each(['finished', 'abandoned'])('allows a new flight after one that is %s', async (status) => {
    await createFlight(server, course, [golfer], { progress: { status } });

    expect((await postFlight(golfer)).status).toBe(200);
  });

  it.each([
    ['teeSetId', 'purple'],
    ['startHole', 10],
    ['holeCount', 18],
    ['teeTime', Date.now() + 2 * MS_PER_DAY],
  ])('refuses an invalid %s on a nine-hole course', async (path, value) => {
    const { id: courseId } = await createCourse(server, course.club, { holeCount: 9 });

    const { body } = await postFlight(golfer, { courseId, [path]: value });

    expect(body).toMatchObject({ code: 'invalid_input', params: { path } });
  });

  it('refuses an unpublished course', async () => {
    const { id: courseId } = await createCourse(server, course.club, { isPublished: false });

    expect((await postFlight(golfer, { courseId })).status).toBe(404);
  });
});

describe('GET /me/active-flight', () => {
  it.each(['waiting', 'abandoned'])("returns today's %s flight", async (status) => {
    const flight = await createFlight(server, course, [golfer], { progress: { status } });

    expect(await getActiveFlightId(golfer)).toBe(flight.id);
  });

  it('returns no finished flight', async () => {
    await createFlight(server, course, [golfer], { progress: { status: 'finished' } });

    expect(await getActiveFlightId(golfer)).toBeNull();
  });

  it('returns no abandoned flight of an earlier day', async () => {
    await createFlight(server, course, [golfer], {
      teeTime: Date.now() - 25 * MS_PER_HOUR,
      progress: { status: 'abandoned' },
    });

    expect(await getActiveFlightId(golfer)).toBeNull();
  });

  it('returns no flight of a draft event', async () => {
    const event = await createEvent(server, { course, status: 'draft' });
    await createFlight(server, course, [golfer], { eventId: event.id });

    expect(await getActiveFlightId(golfer)).toBeNull();
  });
});

describe('GET /flights/:flightId', () => {
  it("allows the event's organiser", async () => {
    const event = await createEvent(server, { course });
    const flight = await createFlight(server, course, [golfer], { eventId: event.id });

    const { body } = await event.api.get(`/flights/${flight.id}`);

    expect(body.event).toEqual({
      id: event.id,
      name: 'Spring Medal',
      format: 'stroke',
      status: 'live',
    });
  });

  it.each([
    ['a golfer of another flight', () => createUser(server)],
    ['staff of another club', async () => (await createCourse(server)).club.admin],
    ['an organiser outside their event', () => createStaff(server, course.club, 'organiser')],
  ])('refuses %s', async (_description, createRequester) => {
    const flight = await createFlight(server, course, [golfer]);
    const requester = await createRequester();

    expect((await requester.api.get(`/flights/${flight.id}`)).status).toBe(403);
  });
});

describe('a group without a phone', () => {
  function postGroup(user, overrides = {}) {
    return user.api
      .post(`/courses/${course.id}/flights`)
      .send({ id: randomUUID(), playerNames: ['Kim', 'Sam'], ...overrides });
  }

  it('plays from its tee time on the hole that staff name', async () => {
    const teeTime = Date.now() - 30 * MS_PER_MINUTE;

    const { body } = await postGroup(course.club.admin, { teeTime, currentHole: 2 });

    expect(body).toMatchObject({
      isPositionUnavailable: true,
      players: [{ name: 'Kim' }, { name: 'Sam' }],
      progress: { status: 'playing', holeLogs: [{ enteredAt: teeTime }, { holeNumber: 2 }] },
    });
  });

  it('waits when its tee time is in the future', async () => {
    const { body } = await postGroup(course.club.admin, { teeTime: Date.now() + MS_PER_HOUR });

    expect(body.progress.status).toBe('waiting');
  });

  it('is created once by a repeated request', async () => {
    const { body: first } = await postGroup(course.club.admin);

    const { body } = await postGroup(course.club.admin, { id: first.id });

    expect(body.players).toEqual(first.players);
  });

  it('cannot be added by a golfer', async () => {
    expect((await postGroup(golfer)).status).toBe(403);
  });
});
