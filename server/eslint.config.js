import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

import { noMutualDirectoryImports } from './lint/noMutualDirectoryImports.js';

const TEST_FILES = ['**/*.test.ts', 'test/**'];

export default defineConfig([
  globalIgnores(['dist']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } } },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { local: { rules: { 'no-mutual-directory-imports': noMutualDirectoryImports } } },
    rules: {
      'local/no-mutual-directory-imports': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Identifier[name=/[a-z]Min$/]:not([name=/(delta|gapAhead|[pP]arTime|teeInterval)Min$/])',
          message: 'End the name of a duration with Minutes. See docs/architecture.md.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@nestjs/common',
              importNames: ['forwardRef'],
              message: 'Feature modules must not form an import cycle.',
            },
          ],
          patterns: [
            {
              regex: '(^|/)(dev|test|benchmark)/',
              message: 'Production code must not import from dev/, test/ or benchmark/.',
            },
          ],
        },
      ],
    },
  },
]);
