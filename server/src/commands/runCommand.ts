import { StartupError } from '../config/serverConfig.ts';
import { ApiError } from '../errors/apiError.ts';

/** Runs a process entry point. An expected error prints one line and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError || error instanceof ApiError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
