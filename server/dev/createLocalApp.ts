import type { INestApplication } from '@nestjs/common';

import { parseServerConfig } from '#server/config/serverConfig';
import { createApp } from '#server/createApp';

/** The initialised application, for a script that sends no e-mail. The caller closes it. */
export async function createLocalApp(databaseUrl: string): Promise<INestApplication> {
  const config = parseServerConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://localhost',
    PUBLIC_URL: 'http://localhost',
    LOG_LEVEL: 'error',
  });
  const app = await createApp(config);
  return app.init();
}
