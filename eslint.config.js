const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** The directories of app/src, highest first. A layer imports only from itself and from the layers after it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'api', 'domain', 'config', 'helpers'];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `app/src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((higherLayer) => `app/src/${higherLayer}`),
  message: `Imports must follow this order: ${APP_LAYERS.join(' > ')}.`,
}));

const workspaceZones = [
  { target: ['app', 'backend'], from: 'dev', message: 'Shipped workspaces must not import development tooling.' },
  { target: 'app/src', from: ['app/simulation', 'app/test', 'backend'] },
  { target: 'backend/src', from: ['backend/test', 'app'] },
];

// Node implements these, so Jest does not detect their use.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const BROWSER_GLOBALS = ['crypto', 'document', 'event', 'localStorage', 'location', 'name', 'screen', 'status'].map((name) => ({
  name,
  message: 'Hermes has no such global.',
}));

module.exports = defineConfig([
  globalIgnores(['**/.expo/', 'app/android/', 'app/ios/', 'dev/output/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, ...workspaceZones] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['app/**'], rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS] } },
  {
    files: ['app/index.js', 'app/App.js', 'app/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use Sheet. A native modal can freeze the iOS stack.' },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', { selector: "Literal[value='web']", message: 'The app targets iOS and Android only.' }],
    },
  },
  { files: ['*.js', 'app/*.config.js', 'app/plugins/**', 'backend/**', 'dev/**'], languageOptions: { globals: globals.node } },
  {
    files: ['dev/**'],
    rules: {
      // Node cannot import named exports from every CommonJS package.
      'import/no-named-as-default-member': 'off',
      // Playwright requires the first parameter of a fixture to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['app/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
