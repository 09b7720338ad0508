import { fork } from 'node:child_process';
import { once } from 'node:events';

import { DEVELOPMENT_DATABASE_URL } from '../../server/dev/databaseUrl';
import { SERVER_ENVIRONMENT, TARGETS_DEVELOPMENT } from './environment';

/** Starts the server, and sets `DATABASE_URL` for tests that run the operator's commands. */
export default async function startServer() {
  if (TARGETS_DEVELOPMENT) {
    process.env.DATABASE_URL = DEVELOPMENT_DATABASE_URL;
    return undefined;
  }

  const server = fork('dev/startTemporaryServer.ts', {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  process.env.DATABASE_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  return async function stopServer() {
    server.disconnect();
    await once(server, 'exit');
  };
}
