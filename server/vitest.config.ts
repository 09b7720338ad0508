import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from 'vitest/config';

/** Each worker opens up to 14 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  resolve: {
    // Node resolves both to compiled output; tests read the source.
    alias: {
      '@fairpace/domain': path.join(import.meta.dirname, '../packages/domain/src/index.ts'),
      '#server': path.join(import.meta.dirname, 'src'),
    },
  },
  test: {
    include: ['{src,dev,test,benchmark}/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Each file starts its own application, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
