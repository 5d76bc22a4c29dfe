const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** From the top down. A directory may import those in later rows. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['stores'],
  ['services', 'reports'],
  ['domain'],
  ['data'],
  ['constants', 'i18n'],
];

const TEST_FILES = ['**/*.test.*', 'tests/**', 'e2e/**', 'jest.setup.js'];
const PRODUCT_FILES = ['index.ts', 'registerApp.tsx', ...LAYERS.flat().map((name) => `${name}/**`)];

const LAYER_ZONES = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: directory,
    from: [
      'index.ts',
      'registerApp.tsx',
      'scripts',
      ...LAYERS.slice(0, layerIndex + 1).flat(),
    ].filter((source) => source !== directory),
    message: `${directory}/ may import only lower layers.`,
  })),
);

const TOOLING_ZONE = {
  target: '.',
  from: ['dev', 'tests', 'e2e'],
  message: 'The release must build with dev/, tests/ and e2e/ deleted.',
};

const BARREL_IMPORTS = [
  { name: '@expo/vector-icons', message: "It adds 3.7 MB. Import '@expo/vector-icons/Ionicons'." },
  {
    name: '@expo-google-fonts/inter',
    message: "It adds 5.9 MB. Import one weight, such as '@expo-google-fonts/inter/400Regular'.",
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_MESSAGE = 'The app works offline and sends no data.';
const HERMES_MESSAGE = 'Hermes lacks this API, so it fails on a phone.';
const ENTRY_POINT_MESSAGE = 'The entry point supplies whatever differs between builds.';

const RESTRICTED_GLOBALS = [
  { name: '__DEV__', message: ENTRY_POINT_MESSAGE },
  ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
];

const HERMES_PROPERTIES = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const HERMES_SYNTAX = [
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
  'Literal[value="narrowSymbol"]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const WEB_BRANCH_SYNTAX = [
  'BinaryExpression:has(MemberExpression[property.name=/^(EXPO_)?OS$/]) > Literal[value="web"]',
  'SwitchStatement[discriminant.property.name="OS"] > SwitchCase[test.value="web"]',
  'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
].map((selector) => ({ selector, message: ENTRY_POINT_MESSAGE }));

const CLOCK_SYNTAX = [
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name=/^(Date|dayjs)$/][arguments.length=0]',
].map((selector) => ({ selector, message: 'domain/ takes the current time as a parameter.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'output/', 'android/', 'ios/']),
  expoConfig,
  // big.js exports `Big` both by name and as its default, which is the documented import.
  { rules: { 'import/no-named-as-default': 'off' } },
  {
    files: ['**/*.mts'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    ignores: ['dev/**', ...TEST_FILES],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...LAYER_ZONES, TOOLING_ZONE] },
      ],
    },
  },
  {
    files: [...PRODUCT_FILES, 'dev/**'].map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX],
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { globals: RESTRICTED_GLOBALS, checkGlobalObject: true, globalObjects: ['global'] },
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, { name: 'expo/fetch', message: NETWORK_MESSAGE }] },
      ],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...WEB_BRANCH_SYNTAX],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo(-|/|$)|@gorhom/|zustand|sonner-native|node:)',
              message: 'domain/ holds pure rules, with no React, Expo or storage.',
            },
          ],
        },
      ],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...CLOCK_SYNTAX],
    },
  },
]);
