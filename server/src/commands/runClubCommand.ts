import { ClubOnboardingService } from '../clubs/clubOnboarding.service.ts';
import { parseServerConfig } from '../config/serverConfig.ts';
import { createApp } from '../createApp.ts';
import { type ClubOptions, parseClubOptions } from './clubOptions.ts';
import { runCommand } from './runCommand.ts';

/** Runs `command` with the process's arguments, and prints the message that it returns. */
export function runClubCommand(
  scriptName: string,
  command: (onboarding: ClubOnboardingService, options: ClubOptions) => Promise<string>,
): Promise<void> {
  return runCommand(async () => {
    const options = parseClubOptions(scriptName, process.argv.slice(2));
    const app = await createApp({ ...parseServerConfig(process.env), LOG_LEVEL: 'error' });
    await app.init();
    console.log(await command(app.get(ClubOnboardingService), options));
    await app.close();
  });
}
