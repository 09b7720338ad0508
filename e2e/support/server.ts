import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Serves the production build on a temporary database. Returns `{ server, databaseUrl, stopServer }`. */
export async function startServer(environment, { isSeeded }) {
  const server = fork('dev/startTemporaryServer.ts', isSeeded ? ['--seed'] : [], {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
  });
  const databaseUrl = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  async function stopServer() {
    server.disconnect();
    await once(server, 'exit');
  }
  return { server, databaseUrl, stopServer };
}
