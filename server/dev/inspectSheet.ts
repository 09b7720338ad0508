import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '#server/commands/runCommand';
import { StartupError } from '#server/config/serverConfig';
import { localDateSchema } from '#server/http/schemas';
import { readSheetFile } from '#server/sheets/files/readSheetFile';

import { summarizeSheet } from './summarizeSheet.ts';

const USAGE = 'Usage: npm run -s sheet:inspect -- FILE [--date YYYY-MM-DD]';

function parseArguments(): { filePath: string; date: string | undefined } {
  try {
    const { values, positionals } = parseArgs({
      options: { date: { type: 'string' } },
      allowPositionals: true,
    });
    const [filePath, ...extraArguments] = positionals;
    if (!filePath || extraArguments.length > 0) throw new Error('Expected one FILE');
    return { filePath, date: localDateSchema.optional().parse(values.date) };
  } catch {
    throw new StartupError(USAGE);
  }
}

await runCommand(async () => {
  const { filePath, date } = parseArguments();
  // npm runs a script in the package's directory, and records the caller's in INIT_CWD.
  const content = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)).catch(
    (error: Error) => {
      throw new StartupError(`Cannot read ${filePath}: ${error.message}`);
    },
  );
  console.log(JSON.stringify(summarizeSheet(await readSheetFile(content, {}), date)));
});
