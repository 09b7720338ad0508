import { MS_PER_HOUR } from '@fairpace/domain';
import { describe, expect, it } from 'vitest';

import { createEmail, createUser, registerUser } from '../support/accounts.ts';
import { getFlight } from '../support/flights.ts';
import { createBookedFlight } from '../support/guests.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function getOffer(code) {
  return (await server.api.post('/codes/tee-times').send({ code }).expect(200)).body;
}

async function joinBooking(body) {
  const user = await createUser(server, { displayName: 'Kim Dahl' });
  const response = await user.api.post('/bookings/join').send(body);
  return { user, body: response.body };
}

function listNames({ players }) {
  return players.map(({ name }) => name);
}

describe("a poster's code", () => {
  it('lists the coming tee times without names, ids or codes', async () => {
    const booking = await createBookedFlight(server);

    const offer = await getOffer(booking.posterCode);

    expect(offer.teeTimes).toMatchObject([booking.start]);
    expect(JSON.stringify(offer)).not.toMatch(new RegExp(`Al One|${booking.id}|${booking.code}`));
  });

  it('omits a time that is hours away', async () => {
    const booking = await createBookedFlight(server, { teeTime: Date.now() + 3 * MS_PER_HOUR });

    expect((await getOffer(booking.posterCode)).teeTimes).toEqual([]);
  });

  it("does not admit to another club's booking", async () => {
    const [{ posterCode }, { start }] = [
      await createBookedFlight(server),
      await createBookedFlight(server),
    ];

    expect((await joinBooking({ code: posterCode, start })).body.code).toBe('tee_time_unavailable');
  });
});

describe("a booking's own code", () => {
  it('shows its names', async () => {
    const { code } = await createBookedFlight(server);

    expect(listNames(await getOffer(code))).toEqual(['Al One', 'Bea Two']);
  });

  it('puts the group on the card, with the golfer in the chosen column', async () => {
    const { code } = await createBookedFlight(server);

    const { body } = await joinBooking({ code, playerId: '1' });

    expect(listNames(body)).toEqual(['Al One', 'Kim Dahl']);
  });
});

describe('joining by time', () => {
  it('reveals no booked name, also through the code that it yields', async () => {
    const booking = await createBookedFlight(server);
    const { user, body } = await joinBooking({ start: booking.start, playerId: '0' });

    await user.api.post(`/flights/${booking.id}/leave`).expect(204);

    expect(listNames(body)).toEqual(['Kim Dahl']);
    expect(listNames(await getOffer(body.code))).toEqual([]);
  });

  it('is refused once somebody has joined', async () => {
    const { code, start } = await createBookedFlight(server);
    await joinBooking({ code });

    expect((await joinBooking({ start })).body.code).toBe('tee_time_unavailable');
  });

  it("stores the group's size", async () => {
    const booking = await createBookedFlight(server);

    const { user } = await joinBooking({ start: booking.start, groupSize: 3, usesCarts: true });

    expect((await getFlight(user, booking)).plan).toMatchObject({ groupSize: 3, usesCarts: true });
  });

  it('frees the booking when its only golfer leaves before the start', async () => {
    const booking = await createBookedFlight(server);
    const { user } = await joinBooking({ start: booking.start });

    await user.api.post(`/flights/${booking.id}/leave`).expect(204);

    expect((await getOffer(booking.posterCode)).teeTimes).toMatchObject([{ isTaken: false }]);
  });
});

describe('GET /me/bookings', () => {
  it('lists the booking of a verified address', async () => {
    const user = await createUser(server);
    const { code } = await createBookedFlight(server, { email: user.email });

    const { body } = await user.api.get('/me/bookings');

    expect(body).toMatchObject([{ code, ownName: 'Bea Two', playerNames: ['Al One', 'Bea Two'] }]);
  });

  it('lists nothing for an unverified address', async () => {
    const email = createEmail();
    await createBookedFlight(server, { email });
    const user = await registerUser(server, { email });

    expect((await user.api.get('/me/bookings')).body).toEqual([]);
  });
});
