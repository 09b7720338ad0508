import { expect, it, onTestFinished } from 'vitest';

import { Database } from '../../src/database/database.ts';
import { createUser } from '../support/accounts.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { startInstance, useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
  const instance = await startInstance({
    ...server.environment,
    DATABASE_URL: proxy.url,
    LOG_LEVEL: 'fatal',
  });
  onTestFinished(async () => {
    proxy.close();
    await instance.app.close();
  });
  const { token } = await createUser(server);
  const getProfile = () => instance.api.get('/me').auth(token, { type: 'bearer' });
  await getProfile().expect(200);
  return { proxy, instance, getProfile };
}

it('answers 503 while PostgreSQL is down', async () => {
  const { proxy, getProfile } = await startProxiedInstance();
  proxy.refuseConnections();

  const { status, body } = await getProfile();

  expect([status, body.code]).toEqual([503, 'database_unavailable']);
});

it('replaces a connection that hangs in a query', async () => {
  const { proxy, getProfile } = await startProxiedInstance();
  proxy.freezeConnections();

  const statuses = [(await getProfile()).status, (await getProfile()).status];

  expect(statuses).toEqual([503, 200]);
});

it('replaces a connection that hangs in a transaction', async () => {
  const { proxy, instance, getProfile } = await startProxiedInstance();
  proxy.freezeConnections();
  await expect(instance.app.get(Database).runInTransaction(async () => {})).rejects.toThrow();

  expect((await getProfile()).status).toBe(200);
});
