import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@fairpace/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users } from '../../src/database/schema/index.ts';
import { GuestAccountsService } from '../../src/guests/guestAccounts.service.ts';
import { createEmail, createUser, PASSWORD } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createEventWithFlights } from '../support/events.ts';
import { createFix, getFlight, postFixes } from '../support/flights.ts';
import { createBookedFlight, createGuest, postGuestSession } from '../support/guests.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function startAsGuest() {
  const booking = await createBookedFlight(server);
  return { booking, guest: await createGuest(server, { code: booking.code, playerId: '0' }) };
}

function createAccount(guest) {
  const account = { email: createEmail(), password: PASSWORD, displayName: 'Al', handicap: 8 };
  return guest.api.post('/me/account').send(account).expect(200);
}

async function getActiveFlightId(user) {
  return (await user.api.get('/me/active-flight')).body.flight?.id;
}

async function runRetentionAfter(guest, dayCount) {
  const createdAt = Date.now() - dayCount * MS_PER_DAY;
  await server.database.update(users).set({ createdAt }).where(eq(users.id, guest.id));
  await server.app.get(GuestAccountsService).anonymizeExpiredGuests();
}

describe('a guest session', () => {
  it('takes the chosen name and its handicap', async () => {
    const { booking, guest } = await startAsGuest();

    const { players } = await getFlight(guest, booking);

    expect(players[0]).toMatchObject({ userId: guest.id, name: 'Al One', handicap: 8 });
  });

  it('starts from a poster and a time', async () => {
    const { id, posterCode, start } = await createBookedFlight(server);

    const guest = await createGuest(server, { code: posterCode, start });

    expect(await getActiveFlightId(guest)).toBe(id);
  });

  it('has the course, the card, the pace and the messages of its flight', async () => {
    const { booking, guest } = await startAsGuest();
    const paths = [
      `/courses/${booking.courseId}`,
      `/courses/${booking.courseId}/flags`,
      `/flights/${booking.id}/scorecard`,
      `/flights/${booking.id}/messages`,
      `/flights/ahead?flightId=${booking.id}`,
    ];

    await postFixes(guest, booking, [createFix(booking.course.holes[0].tee)]).expect(200);
    const responses = await Promise.all(paths.map((path) => guest.api.get(path)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  });

  it('cannot read another course', async () => {
    const { guest } = await startAsGuest();
    const { id } = await createCourse(server);

    expect((await guest.api.get(`/courses/${id}`)).status).toBe(403);
  });

  it('is the same guest after a repeated request', async () => {
    const { posterCode, start } = await createBookedFlight(server);
    const request = { code: posterCode, start, requestKey: randomUUID() };
    const { id } = await createGuest(server, request);

    expect((await createGuest(server, request)).id).toBe(id);
  });

  it('is refused for the eleventh phone with one code', async () => {
    const { id, code } = await createBookedFlight(server);
    for (let index = 0; index < 10; index++)
      await (await createGuest(server, { code })).api.post(`/flights/${id}/leave`);

    expect((await postGuestSession(server, { code })).body.code).toBe('guest_limit_reached');
  });

  it("is refused for an event's flight", async () => {
    const { flights } = await createEventWithFlights(server);

    const response = await postGuestSession(server, { code: flights[0].code });

    expect(response.body.code).toBe('account_required');
  });
});

describe('the end of a guest', () => {
  it('keeps the round in a new account', async () => {
    const { booking, guest } = await startAsGuest();

    const { body } = await createAccount(guest);

    expect(body).toMatchObject({ id: guest.id, isGuest: false });
    expect(await getActiveFlightId(guest)).toBe(booking.id);
  });

  it('moves the round to an existing account', async () => {
    const { booking, guest } = await startAsGuest();
    const user = await createUser(server);

    await user.api.post('/me/guest-round').send({ guestToken: guest.token }).expect(204);

    expect(await getActiveFlightId(user)).toBe(booking.id);
    expect(await getActiveFlightId(guest)).toBeUndefined();
  });

  it("moves no round from an account's token", async () => {
    const { guest } = await startAsGuest();
    await createAccount(guest);
    const user = await createUser(server);

    await user.api.post('/me/guest-round').send({ guestToken: guest.token });

    expect(await getActiveFlightId(user)).toBeUndefined();
  });

  it.each([
    [29, false],
    [31, true],
  ])('after %i days, sets isDeleted to %s', async (dayCount, isDeleted) => {
    const { guest } = await startAsGuest();

    await runRetentionAfter(guest, dayCount);

    expect((await server.api.get(`/users/${guest.id}/deletion`)).body).toEqual({ isDeleted });
  });

  it('does not anonymise a guest who created an account', async () => {
    const { guest } = await startAsGuest();
    await createAccount(guest);

    await runRetentionAfter(guest, 31);

    expect((await guest.api.get('/me')).status).toBe(200);
  });
});
