// Imports the source, so that it fails at once and not after the server's first build.
import { runWithConnection } from '../src/database/connections.ts';
import { replaceDatabaseName } from './databaseUrl.ts';

await runWithConnection(replaceDatabaseName('postgres'), (client) =>
  client.query('SELECT 1'),
).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
