import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  bookingPlayers,
  bookings,
  eventParticipants,
  rounds,
} from '../../src/database/schema/index.ts';
import { AccountDeletionService } from '../../src/accountDeletion/accountDeletion.service.ts';
import { createUser } from '../support/accounts.ts';
import { createEvent } from '../support/events.ts';
import { createFlight } from '../support/flights.ts';
import {
  createNineHoleCourse,
  createPastFlights,
  useNineHoleCourse,
} from '../support/statistics.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const course = useNineHoleCourse(server);

async function requestGolfers(path, query) {
  const { admin, id } = course.club;
  const { body } = await admin.api.get(`/clubs/${id}/golfers${path}`).query(query).expect(200);
  return body;
}

describe('the search', () => {
  it('ignores case, accents and the order of the words', async () => {
    await createPastFlights(server, course, [
      { players: ['Zoë O’Brien', 'Kim Lee'] },
      { players: ['zoë o’brien'] },
    ]);

    expect(await requestGolfers('', { search: 'obrien, ZOE' })).toMatchObject([
      { userId: null, roundCount: 2, lastDate: '2026-06-02' },
    ]);
  });

  it.each(['donald', 'mc', 'ald, ï', "'", 'a\\b & (c)'])(
    'finds the name that contains %s',
    async (search) => {
      await createPastFlights(server, course, [{ players: ['Aïda McDonald a\\b & (c)'] }]);

      expect(await requestGolfers('', { search })).toMatchObject([{ roundCount: 1 }]);
    },
  );

  it.each(['kim', 'kimberley'])('lists the latest 30 matches of %s', async (search) => {
    await createPastFlights(
      server,
      course,
      [0, 30, ...range(1, 31)].map((index) => ({ players: [`Kimberley ${index}`] })),
    );

    const matches = await requestGolfers('', { search });

    expect(matches.map(({ name }) => name)).toEqual(
      range(30, 0, -1).map((index) => `Kimberley ${index}`),
    );
    expect(matches[0].roundCount).toBe(2);
  });

  it("counts an account's rounds under its name on a start list", async () => {
    const golfer = await createUser(server, { displayName: 'Robert Smith' });
    await createPastFlights(server, course, [{ players: [golfer] }, { players: [golfer] }]);
    const { id: eventId } = await createEvent(server, { course });
    const [round] = await server.database.select().from(rounds).where(eq(rounds.userId, golfer.id));
    await server.database
      .insert(eventParticipants)
      .values({ id: round.id, eventId, playerNumber: 1, name: 'Bobby Smith' });
    await server.database
      .update(rounds)
      .set({ participantId: round.id })
      .where(eq(rounds.id, round.id));

    expect(await requestGolfers('', { search: 'bobby' })).toMatchObject([
      { userId: golfer.id, roundCount: 2 },
    ]);
  });

  it('finds a name that is only on a tee sheet', async () => {
    const { id: flightId } = await createFlight(server, course, []);
    await server.database.insert(bookings).values({ flightId });
    await server.database
      .insert(bookingPlayers)
      .values({ flightId, sequenceIndex: 0, name: 'Al One' });

    expect(await requestGolfers('', { search: 'al' })).toMatchObject([{ name: 'Al One' }]);
  });

  it("leaves out another club's golfers", async () => {
    await createPastFlights(server, await createNineHoleCourse(server), [{ players: ['Kim Lee'] }]);

    expect(await requestGolfers('', { search: 'Kim' })).toEqual([]);
  });

  it('leaves out a deleted golfer', async () => {
    const golfer = await createUser(server);
    await createPastFlights(server, course, [{ players: [golfer] }]);

    await server.app.get(AccountDeletionService).deleteAccount(golfer.id);

    expect(
      await requestGolfers('/rounds', { name: 'Deleted user', userId: golfer.id }),
    ).toMatchObject({ rounds: [] });
  });
});

it.each([
  [4, null],
  [5, { ownDelayMinutes: -6, waitMinutes: 0 }],
])('concludes from %d attributed rounds: %o', async (roundCount, expectedMeans) => {
  const golfer = await createUser(server);
  await createPastFlights(
    server,
    course,
    range(roundCount).map(() => ({ players: [golfer], extraMinutes: { 2: -3 } })),
  );

  const { means } = await requestGolfers('/rounds', {
    name: golfer.displayName,
    userId: golfer.id,
  });

  expect(means).toEqual(expectedMeans);
});
