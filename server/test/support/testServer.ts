import { SchedulerRegistry } from '@nestjs/schedule';
import request from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.ts';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { parseServerConfig } from '../../src/config/serverConfig.ts';
import { createApp } from '../../src/createApp.ts';
import { Database } from '../../src/database/database.ts';

/** Starts one application instance. Two instances with the same `environment` share all state. */
export async function startInstance(environment) {
  const app = await createApp(parseServerConfig(environment));
  await app.listen(0, '127.0.0.1');
  // A job would change a test's data whenever the test spans a full minute. Tests call jobs directly.
  for (const job of app.get(SchedulerRegistry).getCronJobs().values()) await job.stop();
  const url = await app.getUrl();
  return { app, url, api: request.agent(url), database: app.get(Database).client };
}

/**
 * Gives the test file a running server on a database of its own:
 * `{ app, url, api, database, inbox, environment }`. `api` sends anonymous requests.
 * `prepareDatabase` receives the URL of the empty database before the server migrates it.
 */
export function useTestServer(environmentOverrides = {}, prepareDatabase = undefined) {
  const server = {};
  let temporaryDatabase;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase(
      prepareDatabase ? undefined : inject('templateDatabaseName'),
    );
    await prepareDatabase?.(temporaryDatabase.url);
    const inbox = await startSmtpInbox();
    const environment = {
      DATABASE_URL: temporaryDatabase.url,
      SMTP_URL: inbox.url,
      PUBLIC_URL: 'https://pace.example.com',
      LOG_LEVEL: 'error',
      ...environmentOverrides,
    };
    Object.assign(server, { inbox, environment }, await startInstance(environment));
  });

  afterAll(async () => {
    await server.app?.close();
    await server.inbox?.close();
    await temporaryDatabase?.drop();
  });

  return server;
}
