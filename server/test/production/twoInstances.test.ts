import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.ts';
import { runWithConnection } from '../../src/database/connections.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';
import { createEmail, createUser } from '../support/accounts.ts';
import { createCourse } from '../support/courses.ts';
import { createFlight } from '../support/flights.ts';
import { connectSocket } from '../support/sockets.ts';
import { startInstance, useTestServer } from '../support/testServer.ts';

const RECONNECTION_TIMEOUT_MS = 30_000;

const server = useTestServer();
let secondServer;

async function waitForBothListeners() {
  await vi.waitFor(async () => {
    const { rowCount } = await server.database.execute(
      sql`select from pg_stat_activity where datname = current_database() and query like 'LISTEN%' and state = 'idle'`,
    );
    expect(rowCount).toBe(2);
  }, RECONNECTION_TIMEOUT_MS);
}

/** Sends a message through the first instance, and returns what a socket on the second receives. */
async function relayMessage(body) {
  const course = await createCourse(server);
  const golfer = await createUser(server);
  const flight = await createFlight(server, course, [golfer]);
  const connection = await connectSocket(secondServer, golfer);
  await course.club.admin.api
    .post(`/flights/${flight.id}/messages`)
    .send({ id: randomUUID(), body })
    .expect(200);
  return (await connection.waitForEvent('message:new')).message.body;
}

beforeAll(async () => {
  secondServer = await startInstance(server.environment);
  await waitForBothListeners();
});

afterAll(() => secondServer.app.close());

it('delivers a message to a phone on the other instance', async () => {
  expect(await relayMessage('Please close the gap')).toBe('Please close the gap');
});

it('disconnects a socket on the other instance on sign-out', async () => {
  const user = await createUser(server);
  const connection = await connectSocket(secondServer, user);

  await user.api.post('/auth/logout');

  expect(await connection.waitForEvent('disconnect')).toBe('io server disconnect');
});

it('counts failed passwords across instances', async () => {
  const credentials = { email: createEmail(), password: 'incorrect' };
  for (let attempt = 0; attempt < 10; attempt++)
    await server.api.post('/auth/login').send(credentials);

  const response = await secondServer.api.post('/auth/login').send(credentials);

  expect(response.body.code).toBe('rate_limited');
});

it('relays messages again after every database connection is lost', async () => {
  await runWithConnection(server.environment.DATABASE_URL, (client) =>
    client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    ),
  );
  await waitForBothListeners();

  expect(await relayMessage('Thank you')).toBe('Thank you');
});

it('migrates an empty database when two instances start together', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  const results = await Promise.allSettled([
    migrateDatabase(database.url),
    migrateDatabase(database.url),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});
