const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'benchmark/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|server)/',
  message: 'Production code must not import from dev/, test/, e2e/ or server/.',
};

const NAVIGATION_IMPORTS = {
  regex: '^@/navigation/',
  allowTypeImports: true,
  message: 'src/navigation/ imports the screens, so only its types can be imported here.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'build', '**/dist', '**/.expo', 'src/api/generated']),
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
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**', 'packages/**'], rules: { 'no-console': 'error' } },
  restrictImports(['index.ts', 'index.web.ts', 'src/**'], []),
  restrictImports(
    ['src/screens/**', 'src/components/**'],
    [
      {
        regex: '^@/(api/generated|stores)',
        allowTypeImports: true,
        message: 'Screens and components reach the API and the stores through src/hooks/.',
      },
      NAVIGATION_IMPORTS,
    ],
  ),
  restrictImports(
    ['src/{api,hooks,services,stores,theme,utils}/**'],
    [
      { regex: '^@/screens/', message: 'Only src/navigation/ imports screens.' },
      {
        regex: '^@/components/',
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
