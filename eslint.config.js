const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UI_PACKAGES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'];
const UI_LAYERS = ['screens', 'components', 'navigation', 'context', 'hooks', 'platform'];

function restrictImports(files, { layers = [], packages = [] }) {
  const patterns = [
    { group: ['**/dev/**', 'node:*'], message: 'App code imports neither dev/ nor Node modules.' },
    { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import this package by subpath.' },
    ...layers.map((layer) => ({
      regex: `^(\\.\\./)+${layer}/`,
      message: `This layer must not import src/${layer}.`,
    })),
    ...packages.map((name) => ({ group: [name], message: 'This layer runs under plain Node.' })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'output/', '**/.expo/', '**/android/', '**/ios/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'fetch', 'XMLHttpRequest'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
          (property) => ({ property, message: 'Hermes does not support it.' }),
        ),
      ],
    },
  },
  restrictImports(['src/**', 'App.js', 'index.js'], {}),
  restrictImports(['src/{screens,components,navigation,hooks}/**'], {
    layers: ['database', 'platform'],
  }),
  restrictImports(['src/services/**'], { layers: UI_LAYERS, packages: UI_PACKAGES }),
  restrictImports(['src/{database,pdf,backup}/**'], {
    layers: [...UI_LAYERS, 'services', 'store'],
    packages: UI_PACKAGES,
  }),
  restrictImports(['src/{domain,content}/**'], {
    layers: [...UI_LAYERS, 'services', 'store', 'database', 'pdf', 'backup'],
    packages: UI_PACKAGES,
  }),
  {
    files: ['*.config.js', 'dev/**', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
