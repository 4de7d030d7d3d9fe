import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// A layer may import its own directories and those of the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['api', 'tracking', 'context'],
  ['utils', 'config', 'styles', 'validation'],
].map((names) => names.map((name) => `./src/${name}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: [...LAYERS.flat(), './App.js'],
    from: './src/platform',
    message: 'Only entry points import platform/.',
  },
  { target: './src/platform', from: './src/screens' },
  {
    target: './src/components',
    from: './src/api',
    message: 'Components take props and never call Firebase.',
  },
  { target: ['./src', './App.js', './index.js'], from: './functions', except: ['./domain'] },
  { target: './functions/domain', from: './functions', except: ['./domain'] },
  { target: './functions', from: './src' },
  {
    target: ['./src', './functions', './plugins', './App.js', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'Production code imports no development code.',
  },
];

export default defineConfig([
  { ignores: ['.cache', '**/.expo', 'dist', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/namespace': ['error', { allowComputed: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/api/**', 'src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Call Firebase from src/api.' }] },
      ],
    },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
