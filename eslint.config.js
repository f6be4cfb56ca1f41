const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/!(fakes)/**', 'bench/taps/**'];

/** From the lowest layer to the highest. A directory may not import from a later group. */
const LAYERS = [
  ['schemas'],
  ['domain'],
  ['ports', 'theme', 'locales'],
  ['stores', 'repositories'],
  ['services'],
  ['components', 'hooks', 'contexts'],
  ['screens', 'navigation'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths([...LAYERS.slice(index + 1).flat(), 'adapters']),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['index', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    // The compiler checks these, and the rules parse every imported package to do the same.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    extends: [
      typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => ({ rules: rules ?? {} })),
    ],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './functions/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // A fake implements an asynchronous port with synchronous code.
    files: ['test/fakes/**', 'dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour from src/theme/tokens.ts.',
        },
      ],
    },
  },
]);
