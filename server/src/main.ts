import type { Server } from 'node:http';

import { MS_PER_SECOND } from '@fairpace/domain';
import { Logger } from '@nestjs/common';

import { runCommand } from './commands/runCommand.ts';
import { parseServerConfig } from './config/serverConfig.ts';
import { createApp } from './createApp.ts';

const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT'];
const REQUEST_GRACE_PERIOD_MS = 5 * MS_PER_SECOND;
const SHUTDOWN_TIMEOUT_MS = 15 * MS_PER_SECOND;

function startShutdownTimeouts(server: Server): void {
  // A client that never completes its request would otherwise keep the process alive.
  setTimeout(() => server.closeAllConnections(), REQUEST_GRACE_PERIOD_MS).unref();
  setTimeout(() => {
    Logger.error(`Shutdown exceeded the timeout of ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

await runCommand(async () => {
  const config = parseServerConfig(process.env);
  const app = await createApp(config);
  await app.listen(config.PORT, config.HOST);
  // Enabled after the start, because a shutdown that overlaps the start never completes.
  app.enableShutdownHooks(SHUTDOWN_SIGNALS, { useProcessExit: true });
  for (const signal of SHUTDOWN_SIGNALS)
    process.once(signal, () => startShutdownTimeouts(app.getHttpServer()));
});
