import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createEvent } from '../support/events.ts';
import { createFlight, getFlight, postCommand } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
let course, host, joiner, flight, guestRoundId;

beforeAll(async () => {
  course = await createCourse(server);
});

beforeEach(async () => {
  host = await createUser(server);
  joiner = await createUser(server, { displayName: 'Robin Hale', handicap: 20 });
  flight = await createFlight(server, course, [host, 'Robin']);
  guestRoundId = flight.rounds[1].id;
});

function joinFlight(user, overrides = {}) {
  return user.api.post('/flights/join').send({ code: flight.code, ...overrides });
}

function leaveFlight(user, { id } = flight) {
  return user.api.post(`/flights/${id}/leave`);
}

function addGuest(overrides = {}) {
  return host.api
    .post(`/flights/${flight.id}/guests`)
    .send({ roundId: randomUUID(), name: 'Kim', ...overrides });
}

async function addGuests(guestCount) {
  await Promise.all(range(guestCount).map(() => addGuest().expect(200)));
}

function listNames({ players }) {
  return players.map((player) => player.name);
}

describe('joining', () => {
  it('accepts the code in any case and with spaces', async () => {
    const { body } = await joinFlight(joiner, { code: [...flight.code.toLowerCase()].join(' ') });

    expect(listNames(body)).toEqual(['Alex Moreau', 'Robin', 'Robin Hale']);
  });

  it('adds one round for a repeated request', async () => {
    await joinFlight(joiner);

    expect((await joinFlight(joiner)).body.players).toHaveLength(3);
  });

  it('notifies the other players', async () => {
    const socket = await connectSocket(server, host);

    const { body } = await joinFlight(joiner);

    expect(await socket.waitForEvent('flight:update')).toMatchObject({
      flights: [{ flightId: flight.id, version: body.version }],
    });
  });

  it('gives the last slot to one of several concurrent requests', async () => {
    await addGuests(2);
    const users = await Promise.all(range(4).map(() => createUser(server)));

    const responses = await Promise.all(users.map((user) => joinFlight(user)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('refuses a user who is in another active flight', async () => {
    const otherFlight = await createFlight(server, course, [joiner]);

    expect((await joinFlight(joiner)).body).toMatchObject({
      code: 'already_in_flight',
      params: { flightId: otherFlight.id },
    });
  });

  it('refuses a finished flight', async () => {
    await postCommand(host, flight, { type: 'finish' });

    expect((await joinFlight(joiner)).body.code).toBe('flight_ended');
  });

  it('refuses a code 24 hours after the tee time', async () => {
    const { code } = await createFlight(server, course, ['Kim'], {
      teeTime: Date.now() - 25 * MS_PER_HOUR,
    });

    expect((await joinFlight(joiner, { code })).body.code).toBe('unknown_flight_code');
  });

  it('refuses the right code after 10 failed guesses', async () => {
    await Promise.all(
      range(10).map(() => joiner.api.post('/codes/lookup').send({ code: '000000' }).expect(404)),
    );

    expect((await joinFlight(joiner)).body.code).toBe('rate_limited');
  });

  it("previews the guests' columns and no user's name", async () => {
    const response = await joiner.api.post('/codes/lookup').send({ code: flight.code });

    expect(response.body).toMatchObject({
      courseName: 'Heron Lakes',
      type: 'flight',
      playerCount: 2,
    });
    expect(response.body.guests).toEqual([{ roundId: guestRoundId, name: 'Robin' }]);
    expect(response.text).not.toContain('Alex');
  });
});

describe('guests', () => {
  it('adds one guest for a repeated request', async () => {
    const roundId = randomUUID();
    await addGuest({ roundId });

    expect(listNames((await addGuest({ roundId })).body)).toEqual(['Alex Moreau', 'Robin', 'Kim']);
  });

  it('refuses a sixth player', async () => {
    await addGuests(3);

    expect((await addGuest()).body).toMatchObject({ code: 'flight_full', params: { limit: 5 } });
  });

  it('removes a guest', async () => {
    const { body } = await host.api.delete(`/flights/${flight.id}/guests/${guestRoundId}`);

    expect(listNames(body)).toEqual(['Alex Moreau']);
  });

  it("does not remove a user's round", async () => {
    await joinFlight(joiner);

    const { body } = await joiner.api.delete(`/flights/${flight.id}/guests/${flight.rounds[0].id}`);

    expect(body.code).toBe('guest_unavailable');
  });

  it("does not remove another flight's guest", async () => {
    const otherFlight = await createFlight(server, course, [joiner]);

    await joiner.api.delete(`/flights/${otherFlight.id}/guests/${guestRoundId}`);

    expect(listNames(await getFlight(host, flight))).toEqual(['Alex Moreau', 'Robin']);
  });

  it("lets a user take over a guest's column in a full flight", async () => {
    await addGuests(3);

    const { body } = await joinFlight(joiner, { guestRoundId });

    expect(body.players[1]).toMatchObject({
      roundId: guestRoundId,
      userId: joiner.id,
      name: 'Robin Hale',
      playingHandicap: 20,
    });
  });

  it('refuses a column that was taken over already', async () => {
    await joinFlight(await createUser(server), { guestRoundId });

    expect((await joinFlight(joiner, { guestRoundId })).body.code).toBe('guest_unavailable');
  });
});

describe('leaving', () => {
  it("ends the user's access", async () => {
    await joinFlight(joiner);

    await leaveFlight(joiner).expect(204);

    expect((await joiner.api.get(`/flights/${flight.id}`)).status).toBe(403);
  });

  it('accepts a repeated request', async () => {
    await leaveFlight(host);

    expect((await leaveFlight(host)).status).toBe(204);
  });

  it('gives a returning player their own round', async () => {
    const { body: before } = await joinFlight(joiner);
    await postCommand(host, flight, { type: 'tee_off' });
    await leaveFlight(joiner);

    expect((await joinFlight(joiner)).body.players).toEqual(before.players);
  });

  it('deletes a flight that its last user leaves before the start', async () => {
    await leaveFlight(host);

    expect((await course.club.admin.api.get(`/flights/${flight.id}`)).status).toBe(404);
  });

  it('finishes a flight that its last user leaves in play', async () => {
    await postCommand(host, flight, { type: 'tee_off' });

    await leaveFlight(host);

    expect((await getFlight(course.club.admin, flight)).progress.status).toBe('finished');
  });
});

describe('a flight of an event', () => {
  let eventFlight, participant;

  beforeEach(async () => {
    const event = await createEvent(server, { course });
    participant = await createUser(server);
    eventFlight = await createFlight(server, course, [participant, 'Kim'], { eventId: event.id });
  });

  it('is previewed as an entry to its event', async () => {
    const { body } = await joiner.api.post('/codes/lookup').send({ code: eventFlight.code });

    expect(body).toMatchObject({ type: 'event', event: { id: eventFlight.eventId } });
  });

  it('cannot be joined directly', async () => {
    expect((await joinFlight(joiner, { code: eventFlight.code })).body.code).toBe(
      'flight_belongs_to_event',
    );
  });

  it('remains when its last user leaves', async () => {
    await leaveFlight(participant, eventFlight);

    expect((await getFlight(course.club.admin, eventFlight)).progress.status).toBe('waiting');
  });
});
