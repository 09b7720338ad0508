import { runCommand } from '#server/commands/runCommand';

import { createLocalApp } from './createLocalApp.ts';
import { ensureDevelopmentDatabase } from './databases.ts';
import { DEVELOPMENT_DATABASE_URL } from './databaseUrl.ts';
import { seedEmptyDatabase } from './seed/demoData.ts';

await runCommand(async () => {
  await ensureDevelopmentDatabase();
  const app = await createLocalApp(DEVELOPMENT_DATABASE_URL);
  const wasSeeded = await seedEmptyDatabase(app).finally(() => app.close());
  console.log(
    wasSeeded ? 'Seeded the development database.' : 'The development database already has data.',
  );
});
