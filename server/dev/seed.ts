import { runCommand } from '#server/commands/runCommand';
import { parseServerConfig } from '#server/config/serverConfig';
import { createApp } from '#server/createApp';

import { ensureDevelopmentDatabase } from './databases.ts';
import { DEVELOPMENT_DATABASE_URL } from './databaseUrl.ts';
import { seedEmptyDatabase } from './seed/demoData.ts';

await runCommand(async () => {
  await ensureDevelopmentDatabase();
  const app = await createApp(
    parseServerConfig({
      DATABASE_URL: DEVELOPMENT_DATABASE_URL,
      // Both are required, although seeding sends no e-mail and serves no request.
      SMTP_URL: 'smtp://localhost',
      PUBLIC_URL: 'http://localhost',
      LOG_LEVEL: 'error',
    }),
  );
  await app.init();
  const wasSeeded = await seedEmptyDatabase(app).finally(() => app.close());
  console.log(
    wasSeeded ? 'Seeded the development database.' : 'The development database already has data.',
  );
});
