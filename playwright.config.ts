import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { PORTS, TARGETS_DEVELOPMENT } from './e2e/support/environment';

const MAX_WORKER_COUNT = 4;

const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // A page lives for seconds, too briefly for V8's top compiler and small initial heap to pay off.
  args: ['--js-flags=--no-turbofan --min-semi-space-size=32'],
};

const WEB_SERVERS = [
  {
    cwd: 'server',
    command: `npx maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.inbox} --silent`,
    port: PORTS.inbox,
  },
  {
    command: `npx sirv dev/preview/dist --port ${PORTS.preview} --single --quiet`,
    port: PORTS.preview,
  },
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  webServer: TARGETS_DEVELOPMENT ? [] : WEB_SERVERS,
  projects: [
    {
      name: 'e2e',
      testMatch: '*.spec.ts',
      // Without a GPU, a map's pixels cost CPU time, and no test reads them. Its canvas stays blank.
      use: {
        deviceScaleFactor: 0.5,
        launchOptions: {
          ...LAUNCH_OPTIONS,
          args: [...LAUNCH_OPTIONS.args, '--disable-gl-drawing-for-tests'],
        },
      },
    },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 40_000 },
  use: {
    actionTimeout: 60_000,
    // A metric locale, so that distances default to metres.
    locale: 'en-AU',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
