import { MS_PER_DAY, setHoleCount } from '@fairpace/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { sponsorLogos } from '../../src/database/schema/index.ts';
import { LogosService } from '../../src/sponsors/logos.service.ts';
import { SponsorsService } from '../../src/sponsors/sponsors.service.ts';
import { createClub, createUser } from '../support/accounts.ts';
import { createCourse, createReversedCourse } from '../support/courses.ts';
import { createEvent, getEventResource } from '../support/events.ts';
import { createFlight } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { createSvg, putSponsor, uploadLogo } from '../support/sponsors.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let logo;
let event;
let club;

beforeAll(async () => {
  logo = (await uploadLogo(await createClub(server))).body;
});

beforeEach(async () => {
  event = await createEvent(server);
  club = event.course.club;
});

function putClubSponsor(values, user = club.admin) {
  return putSponsor(user, `/clubs/${club.id}`, { logoId: logo.id, ...values });
}

function putEventSponsor(values) {
  return putSponsor(event.organiser, event.path, { logoId: logo.id, ...values });
}

async function listClubSponsors() {
  return (await club.admin.api.get(`/clubs/${club.id}/sponsors`).expect(200)).body;
}

async function listFlightSponsors(eventId) {
  const golfer = await createUser(server);
  const flight = await createFlight(server, event.course, [golfer], { eventId });
  return (await golfer.api.get(`/flights/${flight.id}/sponsors`).expect(200)).body;
}

describe('saving a sponsor', () => {
  it('updates the sponsor with the same id', async () => {
    const { body } = await putClubSponsor({ holeNumbers: [7] });

    await putClubSponsor({ id: body.id, name: 'Fenland Cider', holeNumbers: [12, 7, 7] });

    expect(await listClubSponsors()).toMatchObject([
      { id: body.id, name: 'Fenland Cider', holeNumbers: [7, 12], isOnLeaderboard: true, logo },
    ]);
  });

  it('requires a placement', async () => {
    const { body } = await putClubSponsor({ isOnLeaderboard: false });

    expect(body.params).toEqual({
      path: 'holeNumbers',
      reason: 'Choose a hole or the leaderboard',
    });
  });

  it('refuses an unknown logo', async () => {
    expect((await putClubSponsor({ logoId: '0'.repeat(64) })).body.code).toBe('logo_expired');
  });

  it('gives a hole to only one of two concurrent sponsors', async () => {
    const responses = await Promise.all([
      putEventSponsor({ holeNumbers: [7] }),
      putEventSponsor({ holeNumbers: [7] }),
    ]);

    expect(responses.map(({ body }) => body).filter(({ code }) => code)).toMatchObject([
      { code: 'hole_already_sponsored', params: { holeLabel: '7' } },
    ]);
  });

  it('refuses a 31st sponsor', async () => {
    await Promise.all(Array.from({ length: 30 }, () => putClubSponsor({}).expect(200)));

    expect((await putClubSponsor({})).body).toMatchObject({
      code: 'too_many_sponsors',
      params: { limit: 30 },
    });
  });

  it('refuses a club sponsor from an organiser', async () => {
    expect((await putClubSponsor({}, event.organiser)).status).toBe(403);
  });

  it("cannot overwrite a club's sponsor through an event", async () => {
    const { body: sponsor } = await putClubSponsor({});

    await putEventSponsor({ id: sponsor.id, name: 'Fenland Cider' }).expect(404);

    expect(await listClubSponsors()).toEqual([sponsor]);
  });
});

describe('deleting', () => {
  it("removes an event's sponsor", async () => {
    const { body: sponsor } = await putEventSponsor({});

    await event.api.delete(`${event.path}/sponsors/${sponsor.id}`).expect(204);

    expect(await getEventResource(event, 'sponsors')).toEqual([]);
  });

  it("cannot remove a club's sponsor through an event", async () => {
    const { body: sponsor } = await putClubSponsor({});

    await event.api.delete(`${event.path}/sponsors/${sponsor.id}`).expect(204);

    expect(await listClubSponsors()).toEqual([sponsor]);
  });

  it('removes only unused logos after a day', async () => {
    await putClubSponsor({});
    await uploadLogo(club, createSvg('<rect width="80" height="80"/>')).expect(200);
    await server.database.update(sponsorLogos).set({ uploadedAt: Date.now() - 2 * MS_PER_DAY });

    await server.app.get(LogosService).deleteUnusedLogos();

    expect(await server.database.select({ id: sponsorLogos.id }).from(sponsorLogos)).toEqual([
      { id: logo.id },
    ]);
  });
});

describe('placements', () => {
  it('follows the physical hole to its number on another combination', async () => {
    await putClubSponsor({ holeIds: [event.course.holes[3].id] });
    const course = await createReversedCourse(server, event.course);
    const golfer = await createUser(server);
    const flight = await createFlight(server, course, [golfer]);

    const { body } = await golfer.api.get(`/flights/${flight.id}/sponsors`);

    expect(body).toMatchObject([{ holeNumbers: [13] }]);
  });

  it('drops a hole that its course no longer has', async () => {
    const course = await createCourse(server, club);
    await putClubSponsor({ holeIds: [course.holes[0].id, course.holes[13].id] });
    const { body: setup } = await club.admin.api.get(`/courses/${course.id}/setup`);
    await club.admin.api.post(`/courses/${course.id}/unpublish`);

    await club.admin.api
      .put(`/courses/${course.id}/setup`)
      .send({ revision: 2, course: setHoleCount(setup.course, 9) })
      .expect(200);

    expect(await listClubSponsors()).toMatchObject([{ holeNumbers: [1] }]);
  });

  it("refuses another club's hole", async () => {
    const { holes } = await createCourse(server);

    expect((await putClubSponsor({ holeIds: [holes[0].id] })).body.code).toBe('invalid_input');
  });

  it('tells the golfers in play about a change', async () => {
    const golfer = await createUser(server);
    await createFlight(server, event.course, [golfer]);
    const connection = await connectSocket(server, golfer);

    await putClubSponsor({ holeNumbers: [7] });

    expect(await connection.waitForEvent('course:update')).toMatchObject({ change: 'sponsors' });
  });

  it("prefers the event's sponsor, and keeps the club's elsewhere", async () => {
    await putClubSponsor({ name: 'Club', holeNumbers: [1, 7] });
    await putEventSponsor({ name: 'Event', holeNumbers: [7] });

    expect(await listFlightSponsors(event.id)).toMatchObject([
      { name: 'Event', holeNumbers: [7], isOnLeaderboard: true },
      { name: 'Club', holeNumbers: [1], isOnLeaderboard: false },
    ]);
  });

  it("shows an open round only the club's sponsors", async () => {
    await putClubSponsor({ name: 'Club', holeNumbers: [7] });
    await putEventSponsor({ name: 'Event', holeNumbers: [7] });

    expect(await listFlightSponsors(null)).toMatchObject([{ name: 'Club', holeNumbers: [7] }]);
  });

  it("uses the club's leaderboard sponsor when the event has none", async () => {
    await putClubSponsor({ name: 'Club' });
    await putEventSponsor({ name: 'Event', holeNumbers: [7], isOnLeaderboard: false });

    expect(await server.app.get(SponsorsService).listLeaderboardSponsors(event.id)).toMatchObject([
      { name: 'Club' },
    ]);
  });
});
