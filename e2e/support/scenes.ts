import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { test } from './fixtures';

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/**
 * A scene walks through related screens and states, and calls `inspect(page, name)` on each. Every
 * file in e2e/scenes exports its scenes as functions of `{ openPhone, openConsole, inspect }`.
 */
export function defineSceneTests(inspect) {
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const scenes = createRequire(__filename)(path.join(SCENES_DIRECTORY, fileName));
    for (const [sceneName, runScene] of Object.entries(scenes)) {
      test(`${path.parse(fileName).name}: ${sceneName}`, async ({ openPhone, openConsole }) => {
        test.slow();
        await runScene({ openPhone, openConsole, inspect });
      });
    }
  }
}
