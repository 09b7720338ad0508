import { runCommand } from './commands/runCommand.ts';
import { parseServerConfig } from './config/serverConfig.ts';
import { createApp } from './createApp.ts';

await runCommand(async () => {
  const config = parseServerConfig(process.env);
  const app = await createApp(config);
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
});
