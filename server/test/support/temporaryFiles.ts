import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Returns the path of a file that is deleted when the test ends. */
export async function writeTemporaryFile(fileName, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fairpace-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
