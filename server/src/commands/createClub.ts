import { parseArgs } from 'node:util';

import { emailField, nameField } from '@fairpace/domain';
import * as z from 'zod';

import { ClubsService } from '../clubs/clubs.service.ts';
import { parseServerConfig, StartupError } from '../config/serverConfig.ts';
import { createApp } from '../createApp.ts';
import { runCommand } from './runCommand.ts';

const USAGE = 'Usage: npm run club:create -- --name "CLUB NAME" --admin EMAIL';

const optionsSchema = z.object({ name: nameField, admin: emailField });

await runCommand(async () => {
  const { values } = parseArgs({
    options: { name: { type: 'string' }, admin: { type: 'string' } },
    strict: false,
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new StartupError(`${z.prettifyError(error)}\n${USAGE}`);

  const app = await createApp({ ...parseServerConfig(process.env), LOG_LEVEL: 'error' });
  await app.init();
  const club = await app.get(ClubsService).createClub(options.name, options.admin);
  await app.close();
  console.log(`Created club "${club.name}" (${club.id}) and invited ${options.admin} as admin.`);
});
