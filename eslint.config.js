const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'benchmark/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|server)/',
  message: 'Production code must not import from dev/, test/, e2e/ or server/.',
};

const NAVIGATION_IMPORTS = {
  regex: '(^@|\\.\\./\\.\\.)/navigation/',
  allowTypeImports: true,
  message: 'src/navigation/ imports the screens, so only its types can be imported here.',
};

const ABBREVIATED_MINUTES = {
  selector:
    'Identifier[name=/[a-z]Min$/]:not([name=/(delta|gapAhead|[pP]arTime|teeInterval)Min$/])',
  message: 'End the name of a duration with Minutes. See the glossary in docs/architecture.md.',
};

const PAUSED_MUTATIONS = {
  selector: 'Identifier[name=/^(resumePausedMutations|setMutationDefaults)$/]',
  message: 'The outbox in src/services/flight/outbox is the only offline queue.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'build', 'test-results', '**/dist', '**/.expo', 'src/api/generated']),
  expoConfig,
  {
    // These rules parse every imported package to repeat checks that tsc already makes.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    // The rules that need types are in .oxlintrc.json.
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**', 'packages/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ABBREVIATED_MINUTES, PAUSED_MUTATIONS],
    },
  },
  {
    files: ['src/{screens,hooks}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Platform',
          message: "Branch in a component or service that Jest's android project covers.",
        },
      ],
    },
  },
  {
    files: ['src/hooks/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: "Move this hook to its resource's folder in src/hooks." },
      ],
    },
  },
  restrictImports(['index.ts', 'index.web.ts', 'src/**'], []),
  restrictImports(
    ['src/screens/**', 'src/components/**'],
    [
      {
        regex: '(^@|\\.\\.)/(api/generated|stores)',
        allowTypeImports: true,
        message: 'Screens and components reach the API and the stores through src/hooks/.',
      },
      NAVIGATION_IMPORTS,
    ],
  ),
  restrictImports(
    ['src/{api,hooks,services,stores,theme,utils}/**'],
    [
      { regex: '(^@|\\.\\.)/screens/', message: 'Only src/navigation/ imports screens.' },
      {
        regex: '(^@|\\.\\.)/components/',
        message: 'Components import this layer, so it imports none of them.',
      },
      NAVIGATION_IMPORTS,
    ],
  ),
  restrictImports(
    ['packages/domain/src/**'],
    [
      {
        regex: '^(@/|node:|react|expo)',
        message: 'packages/domain does no I/O and imports nothing from the app or the server.',
      },
    ],
  ),
]);
