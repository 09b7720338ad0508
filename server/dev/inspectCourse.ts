import { readFile } from 'node:fs/promises';

import { runCommand } from '#server/commands/runCommand';
import { StartupError } from '#server/config/serverConfig';
import { parseCourseFile } from '#server/courses/import/parseCourseFile';

import { summarizeCourseFile } from './summarizeCourseFile.ts';

await runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0)
    throw new StartupError('Usage: npm run -s course:inspect -- FILE');

  const content = await readFile(filePath).catch((error: Error) => {
    throw new StartupError(`Cannot read ${filePath}: ${error.message}`);
  });
  console.log(JSON.stringify(summarizeCourseFile(parseCourseFile(content))));
});
