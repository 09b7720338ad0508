import { beforeAll, describe, expect, it, vi } from 'vitest';

import { seedEmptyDatabase } from '../../dev/seed/demoData.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/seed/logins.ts';
import { FlagsRepository } from '../../src/courses/state/flags.repository.ts';
import { clubs } from '../../src/database/schema/index.ts';
import { createApiClient } from '../support/accounts.ts';
import { useTestServer } from '../support/testServer.ts';

async function listGolferRounds({ api }) {
  const { email } = DEMO_LOGINS.heronLakes.golfer;
  const login = await api.post('/auth/login').send({ email, password: DEMO_PASSWORD });
  const { body } = await api.get('/me/rounds').auth(login.body.token, { type: 'bearer' });
  return body.rounds;
}

describe('a failed seed', () => {
  const server = useTestServer();

  it('leaves the database empty', async () => {
    vi.spyOn(server.app.get(FlagsRepository), 'insertFlags').mockRejectedValueOnce(
      new Error('Connection lost'),
    );

    await expect(seedEmptyDatabase(server.app)).rejects.toThrow('Connection lost');

    expect(await server.database.$count(clubs)).toBe(0);
  });
});

describe('two concurrent seeds', () => {
  const server = useTestServer();
  beforeAll(() => Promise.all([seedEmptyDatabase(server.app), seedEmptyDatabase(server.app)]));

  it('create each club once', async () => {
    expect(await server.database.$count(clubs)).toBe(3);
  });

  it('give a 27-hole club flights on two combinations, on one overview', async () => {
    const { email } = DEMO_LOGINS.alderPark.marshal;
    const { body: login } = await server.api
      .post('/auth/login')
      .send({ email, password: DEMO_PASSWORD });
    const api = createApiClient(server, login.token);
    const { body: courses } = await api.get(`/clubs/${login.user.clubs[0].id}/courses`);

    const { body } = await api.get(`/courses/${courses[2].id}/flights`);

    expect(new Set(courses.flatMap(({ holeIds }) => holeIds)).size).toBe(27);
    expect(body.flights.map((flight) => flight.currentHoleLabel)).toEqual(
      expect.arrayContaining(['Red 3', 'Red 4']),
    );
  });

  it('give the golfer the same scores at any time', async () => {
    const rounds = await listGolferRounds(server);

    expect(rounds.map((round) => round.totals.gross)).toEqual([83, 83, 85, 77, 85, 89, 78, 84, 88]);
  });

  it('create a live Stableford with divisions and a closed scramble', async () => {
    const { email } = DEMO_LOGINS.heronLakes.organiser;
    const { token } = (
      await server.api.post('/auth/login').send({ email, password: DEMO_PASSWORD })
    ).body;

    const { body } = await server.api.get('/events').set('Authorization', `Bearer ${token}`);

    expect(body).toMatchObject([
      { format: 'stableford', status: 'live', divisionRule: 'handicap' },
      { format: 'stroke' },
      { format: 'scramble', status: 'closed' },
    ]);
  });

  it('give the golfer a best round outside an event', async () => {
    const rounds = await listGolferRounds(server);

    expect(rounds.filter((round) => round.isPersonalBest)).toMatchObject([{ event: null }]);
  });

  it.each(Object.values(DEMO_LOGINS).flatMap(Object.entries))(
    'create a verified login with the role %s',
    async (role, { email }) => {
      const { body } = await server.api
        .post('/auth/login')
        .send({ email, password: DEMO_PASSWORD });

      expect(body.user).toMatchObject({
        isEmailVerified: true,
        clubs: role === 'golfer' ? [] : [{ roles: [role] }],
      });
    },
  );
});
