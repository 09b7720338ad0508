import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { putScore } from '../support/rounds.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

/** A host, a partner, and a guest with 6 strokes on hole 1. */
async function createFlightWithGuest() {
  const [host, partner] = [await createUser(server), await createUser(server)];
  const flight = await createFlight(server, await createCourse(server), [host, partner]);
  const guest = { id: randomUUID() };
  const path = `/flights/${flight.id}`;
  await host.api
    .post(`${path}/guests`)
    .send({ roundId: guest.id, name: 'Jo Gest', handicap: 2 })
    .expect(200);
  await putScore(host, guest, 1, { strokes: 6 }).expect(200);
  const listCards = async () => (await host.api.get(`${path}/scorecard`)).body.players;
  return { host, partner, flight, guest, path, listCards };
}

it("keeps a guest's scores when the name and handicap are edited", async () => {
  const { host, guest, path, listCards } = await createFlightWithGuest();

  await host.api
    .put(`${path}/guests/${guest.id}`)
    .send({ name: 'Jo Guest', handicap: 20 })
    .expect(200);

  expect((await listCards())[2]).toMatchObject({
    name: 'Jo Guest',
    playingHandicap: 20,
    entries: [{ strokes: 6 }],
  });
});

describe('a player who left', () => {
  it("stays, marked, on the partners' card", async () => {
    const { partner, path, listCards } = await createFlightWithGuest();

    await partner.api.post(`${path}/leave`).expect(204);

    expect((await listCards()).map(({ hasLeft }) => hasLeft)).toEqual([false, true, false]);
  });

  it('can come back as a guest', async () => {
    const { partner, flight, guest, path } = await createFlightWithGuest();
    await partner.api.post(`${path}/leave`).expect(204);

    const { body } = await partner.api
      .post('/flights/join')
      .send({ code: flight.code, guestRoundId: guest.id });

    expect(body.players.find(({ userId }) => userId === partner.id).roundId).toBe(guest.id);
  });

  it('is told why not when their own card has scores', async () => {
    const { partner, flight, guest, path } = await createFlightWithGuest();
    await putScore(partner, flight.rounds[1], 1, { strokes: 5 }).expect(200);
    await partner.api.post(`${path}/leave`).expect(204);

    const { body } = await partner.api
      .post('/flights/join')
      .send({ code: flight.code, guestRoundId: guest.id });

    expect(body.code).toBe('own_card_scored');
  });
});
