import { once } from 'node:events';

import { runCommand } from '#server/commands/runCommand';
import { parseServerConfig } from '#server/config/serverConfig';
import { createApp } from '#server/createApp';

import { createTemporaryDatabase } from './databases.ts';
import { seedEmptyDatabase } from './seed/demoData.ts';

// The end-to-end tests fork this file. It serves the production build on a temporary
// database, sends the parent that database's URL, and drops it when the parent disconnects.
await runCommand(async () => {
  const database = await createTemporaryDatabase();
  try {
    const config = parseServerConfig({ ...process.env, DATABASE_URL: database.url });
    const app = await createApp(config);
    await app.listen(config.PORT, '127.0.0.1');
    if (process.argv.includes('--seed')) await seedEmptyDatabase(app);
    process.send?.(database.url);
    await once(process, 'disconnect');
    await app.close();
  } finally {
    await database.drop();
  }
});
