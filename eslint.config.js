const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const shippedFiles = ['index.ts', 'app/**', 'src/**', 'modules/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}', '**/__fixtures__/**'];
// The editor and the terminal run in a WebView, the only place that has a DOM.
const webViewFiles = ['src/components/**/dom/**'];

const nodeGlobals = ['process', 'Buffer', '__dirname', '__filename', 'global'];
const browserGlobals = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'crypto',
  'alert',
];

const aboveServices = ['./app', './src/components', './src/hooks', './src/theme', './src/motion'];
const layerZones = [
  { target: ['./index.ts', './app', './src', './modules'], from: ['./dev', './e2e', './bench', './scripts'] },
  { target: ['./app', './src/!(platform)/**', './src/*.{ts,tsx}'], from: './src/platform/android' },
  { target: './src/platform', from: [...aboveServices, './src/services'] },
  { target: './src/services', from: aboveServices },
  { target: './src/hooks', from: ['./app', './src/components'] },
  { target: './src/components', from: './app' },
  {
    target: ['./src/components/atoms', './src/components/molecules', './src/components/templates'],
    from: ['./src/services', './src/hooks', './src/platform', './src/components/organisms'],
  },
  { target: './src/components/atoms', from: ['./src/components/molecules', './src/components/templates'] },
];

module.exports = defineConfig([
  globalIgnores(['android/', 'dist/', 'dev/dist/', 'dev/.data/', '.cache/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      // The type checker covers these, and resolves package subpaths correctly.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: shippedFiles,
    ignores: testFiles,
    rules: {
      'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': ['error', ...nodeGlobals, ...browserGlobals],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>.',
        },
        {
          name: 'react-native',
          importNames: ['Alert', 'Platform'],
          message: 'Pipit is Android only and has its own dialogs.',
        },
      ],
    },
  },
  { files: webViewFiles, rules: { 'no-restricted-globals': ['error', ...nodeGlobals] } },
  {
    files: ['src/services/**'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.tsx'],
    ignores: testFiles,
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
