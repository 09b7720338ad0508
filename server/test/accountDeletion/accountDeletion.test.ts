import { randomUUID } from 'node:crypto';

import { movePoint, MS_PER_MINUTE } from '@fairpace/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  createClub,
  createStaff,
  createUser,
  PASSWORD,
  registerUser,
} from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createEvent, createEventWithFlights, saveParticipant } from '../support/events.ts';
import { createFix, createFlight, postCommand, postFixes } from '../support/flights.ts';
import { readMailLink } from '../support/mail.ts';
import { putScore } from '../support/rounds.ts';
import { connectSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** Reads the catalogue, so that a table added later is searched too. */
async function listTablesContaining(value) {
  const { rows: tables } = await server.database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.identifier(tablename)} as record where strpos(record::text, ${String(value)}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function findValues(valuesByName) {
  const entries = Object.entries(valuesByName).map(async ([name, value]) => [
    name,
    await listTablesContaining(value),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function deleteAccount(user) {
  return user.api.post('/me/deletion');
}

/** Takes over a guest's column, reports `position`, sends `messageText` and finishes. */
async function playOpenRound(user, course, { position, messageText }) {
  const flight = await createFlight(server, course, [await createUser(server), user.displayName], {
    teeTime: Date.now() - MS_PER_MINUTE,
  });
  await user.api
    .post('/flights/join')
    .send({ code: flight.code, guestRoundId: flight.rounds[1].id })
    .expect(200);
  await postFixes(user, flight, [createFix(position)]).expect(200);
  await user.api
    .post(`/flights/${flight.id}/replies`)
    .send({ id: randomUUID(), body: messageText })
    .expect(200);
  await postCommand(user, flight, { type: 'finish' }).expect(200);
}

/** Joins one event by flight code, and is on the start list of another by address. */
async function enterEvents({ api, displayName: name, email, handicap }) {
  const joinedEvent = await createEventWithFlights(server);
  await saveParticipant(joinedEvent, { id: joinedEvent.ann.id, name, handicap }).expect(200);
  await api
    .post('/event-entries')
    .send({ code: joinedEvent.flights[0].code, participantId: joinedEvent.ann.id })
    .expect(200);
  const listedEvent = await createEventWithFlights(server);
  await saveParticipant(listedEvent, { id: listedEvent.ann.id, name, email, handicap }).expect(200);
}

describe('POST /me/deletion', () => {
  it("leaves the user's name, address, handicap, positions and messages in no table", async () => {
    const course = await createCourse(server);
    const user = await createStaff(server, course.club, 'marshal', {
      displayName: 'Zephyrine Quill',
      handicap: 23.456789,
    });
    const position = movePoint(course.holes[0].tee, 7.31, 33);
    const messageText = 'Looking for a ball by the lake';
    await playOpenRound(user, course, { position, messageText });
    await enterEvents(user);
    await course.club.admin.api
      .post(`/clubs/${course.club.id}/invitations`)
      .send({ email: user.email, role: 'admin' })
      .expect(200);
    await server.api.post('/auth/magic').send({ email: user.email });
    await readMailLink(server, user.email, 'magic-link');
    const values = {
      name: user.displayName,
      email: user.email,
      handicap: user.handicap,
      latitude: position.lat,
      messageText,
    };
    expect(await findValues(values)).toEqual({
      name: ['event_participants', 'rounds', 'users'],
      email: ['event_participants', 'invitations', 'login_tokens', 'users'],
      handicap: ['event_participants', 'rounds', 'users'],
      latitude: ['fixes', 'flights'],
      messageText: ['messages'],
    });

    await deleteAccount(user).expect(204);

    expect(await findValues(values)).toEqual({
      name: [],
      email: [],
      handicap: [],
      latitude: [],
      messageText: [],
    });
  });

  it('stores no fix that races with it', async () => {
    const course = await createCourse(server);
    const user = await createUser(server);
    const flight = await createFlight(server, course, [user]);
    const position = movePoint(course.holes[0].tee, 4.57, 71);
    const uploads = Array.from({ length: 40 }, (_, index) =>
      postFixes(user, flight, [createFix(position, Date.now() - (40 - index) * MS_PER_MINUTE)]),
    );

    await Promise.all([deleteAccount(user).expect(204), ...uploads]);

    expect(await listTablesContaining(position.lat)).toEqual([]);
  });

  it('shows "Deleted user" on a card that stays whole', async () => {
    const [user, partner] = [
      await createUser(server),
      await createUser(server, { displayName: 'Robin Hale' }),
    ];
    const flight = await createFlight(server, await createCourse(server), [user, partner]);
    for (const round of flight.rounds) await putScore(user, round, 1, { strokes: 5 });

    await deleteAccount(user);

    expect((await partner.api.get(`/flights/${flight.id}/scorecard`)).body.players).toMatchObject([
      { name: 'Deleted user', playingHandicap: null, entries: [{ strokes: 5 }] },
      { name: 'Robin Hale', playingHandicap: 12, entries: [{ strokes: 5 }] },
    ]);
  });

  it("keeps a partner's positions", async () => {
    const course = await createCourse(server);
    const [user, partner] = [await createUser(server), await createUser(server)];
    const position = movePoint(course.holes[0].tee, 9.13, 12);
    await postFixes(partner, await createFlight(server, course, [user, partner]), [
      createFix(position),
    ]);

    await deleteAccount(user).expect(204);

    expect(await listTablesContaining(position.lat)).toEqual(['fixes', 'flights']);
  });

  it('ends the sessions', async () => {
    const user = await createUser(server);

    await deleteAccount(user);

    expect((await user.api.get('/me/rounds')).status).toBe(401);
  });

  it('disconnects open sockets', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);

    await deleteAccount(user);

    expect(await socket.waitForEvent('disconnect')).toBe('io server disconnect');
  });

  it('invalidates the password', async () => {
    const user = await registerUser(server);

    await deleteAccount(user);

    expect(
      (await server.api.post('/auth/login').send({ email: user.email, password: PASSWORD })).body
        .code,
    ).toBe('invalid_credentials');
  });

  it('frees the address for a new account', async () => {
    const user = await registerUser(server);

    await deleteAccount(user);

    expect((await registerUser(server, { email: user.email })).id).not.toBe(user.id);
  });

  it("removes an organiser's role", async () => {
    const event = await createEvent(server);
    const { admin, id: clubId } = event.course.club;

    await deleteAccount(event.organiser);

    expect((await admin.api.get(`/clubs/${clubId}/staff`)).body.members).toMatchObject([
      { userId: admin.id },
    ]);
  });

  it("transfers an organiser's events to an admin", async () => {
    const event = await createEvent(server);

    await deleteAccount(event.organiser);

    expect((await event.course.club.admin.api.get(event.path)).status).toBe(200);
  });

  it("deletes nothing of a club's only admin", async () => {
    const { admin, id: clubId } = await createClub(server);

    const { body } = await deleteAccount(admin);

    expect(body).toMatchObject({
      code: 'last_admin',
      params: { clubId, clubName: 'Heron Lakes Golf Club' },
    });
    expect((await admin.api.get('/me')).body.clubs).toMatchObject([{ roles: ['admin'] }]);
  });

  it('deletes an admin once the club has another', async () => {
    const club = await createClub(server);
    await createStaff(server, club, 'admin');

    expect((await deleteAccount(club.admin)).status).toBe(204);
  });

  it('keeps the start list row of an address that the account never verified', async () => {
    const user = await createUser(server, { emailVerifiedAt: null });
    await saveParticipant(await createEvent(server), { email: user.email }).expect(200);

    await deleteAccount(user).expect(204);

    expect(await listTablesContaining(user.email)).toEqual(['event_participants']);
  });
});

it("sends a deleted golfer's message to partners again, without its text", async () => {
  const [author, partner] = [await createUser(server), await createUser(server)];
  const flight = await createFlight(server, await createCourse(server), [author, partner]);
  await author.api.post(`/flights/${flight.id}/replies`).send({ id: randomUUID(), body: 'Sorry' });
  const connection = await connectSocket(server, partner);

  await deleteAccount(author).expect(204);

  expect((await connection.waitForEvent('message:ack')).message.body).toBeNull();
});
