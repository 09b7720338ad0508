import { DEVELOPMENT_DATABASE_URL } from '../../server/dev/databaseUrl';
import { SERVER_ENVIRONMENT, TARGETS_DEVELOPMENT } from './environment';
import { startServer } from './server';

/** Starts the server, and sets `DATABASE_URL` for the tests' own queries. */
export default async function startSharedServer() {
  if (TARGETS_DEVELOPMENT) {
    process.env.DATABASE_URL = DEVELOPMENT_DATABASE_URL;
    return undefined;
  }

  const { databaseUrl, stopServer } = await startServer(SERVER_ENVIRONMENT, { isSeeded: true });
  process.env.DATABASE_URL = databaseUrl;
  return stopServer;
}
