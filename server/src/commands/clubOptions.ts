import { parseArgs } from 'node:util';

import { emailField, nameField } from '@fairpace/domain';
import * as z from 'zod';

import { StartupError } from '../config/serverConfig.ts';

const optionsSchema = z.object({ name: nameField, admin: emailField });
export type ClubOptions = z.infer<typeof optionsSchema>;

/** Throws a `StartupError` with the usage of `scriptName` for a missing, invalid or stray argument. */
export function parseClubOptions(scriptName: string, args: string[]): ClubOptions {
  try {
    const { values } = parseArgs({
      args,
      options: { name: { type: 'string' }, admin: { type: 'string' } },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new StartupError(
      `${problem}\nUsage: npm run ${scriptName} -- --name "CLUB NAME" --admin EMAIL`,
    );
  }
}
