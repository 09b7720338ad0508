import path from 'node:path';

import { defineConfig } from 'vitest/config';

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
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
