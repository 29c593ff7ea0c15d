const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = [
  'device',
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'theme',
  'store',
  'storage',
  'i18n',
  'services',
  'domain',
].map((layer) => `./src/${layer}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports point down the layers in docs/architecture.md.',
  })),
  {
    target: './src/components/controls',
    from: ['./src/store', './src/hooks/runtime.ts', './src/hooks/records.ts'],
    message: 'A plain control takes props, and does not read the store.',
  },
  { target: ['./src', './index.ts'], from: ['./dev', './test'], message: 'Stand-ins never ship.' },
  { target: './dev', from: './src/device', message: 'Only index.ts hands in the real services.' },
];

const missingInHermes = 'Hermes lacks this, although Node and Chromium have it.';
const noNetwork = 'Saijai makes no network call.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const restrictedProperties = [
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'Locale', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property, message: missingInHermes }),
  ),
  ...['toSorted', 'groupBy'].map((property) => ({ property, message: missingInHermes })),
  { property: 'formatToParts', message: 'It breaks Thai abbreviations on iOS.' },
  ...[
    ...NETWORK_GLOBALS,
    'sendBeacon',
    'downloadFileAsync',
    'createDownloadTask',
    'createUploadTask',
    'upload',
    'getExpoPushTokenAsync',
    'getDevicePushTokenAsync',
  ].map((property) => ({ property, message: noNetwork })),
];

const restrictedImports = [
  { name: 'expo/fetch', message: noNetwork },
  { name: 'react-native', importNames: ['Alert'], message: 'Use a Paper dialog.' },
  ...[
    'date-fns',
    '@expo/vector-icons',
    '@expo-google-fonts/anuphan',
    '@expo-google-fonts/maitree',
  ].map((name) => ({
    name,
    message: 'Import the one part that you need; the whole package would be bundled.',
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }], eqeqeq: 'error' } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: noNetwork })),
        { name: 'crypto', message: missingInHermes },
        { name: '__DEV__', message: 'dev/ hands stand-ins in; the app does not pick them.' },
      ],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [{ regex: '^@?(react|expo)', message: 'domain/ is plain TypeScript.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "MemberExpression[object.name='Date'][property.name='now']",
          "MemberExpression[object.name='Math'][property.name='random']",
        ].map((selector) => ({ selector, message: 'Time and chance are arguments in domain/.' })),
      ],
    },
  },
]);
