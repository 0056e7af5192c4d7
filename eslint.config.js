const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**', '{drizzle,playwright}.config.ts'];

// Top to bottom. A layer imports only itself and the layers below it.
const LAYERS = [['app'], ['components'], ['hooks'], ['contexts', 'store'], ['services']];
const BASE_LAYER = ['i18n', 'theme', 'utils', 'types'];
const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = [...LAYERS.slice(1), BASE_LAYER].map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

// Bottom to top. A directory of src/services imports only those before it, so no cycle can form.
const SERVICE_DIRECTORIES = [
  ...[
    'database',
    'storage',
    'errors',
    'settings',
    'projection',
    'position',
    'positionAveraging',
    'compass',
    'guidance',
  ],
  ...['exif', 'annotation', 'stamp', 'templates', 'listedValues', 'photos', 'missions', 'spans', 'surveys'],
  ...['voice', 'capture', 'fileNames', 'library'],
  ...['missionLayers', 'mapFiles', 'mapStyle', 'map', 'sharing', 'export', 'report', 'routeImport', 'missionUpdate'],
  ...['migration', 'recovery', 'backupIndex', 'backup', 'restore', 'storageUsage'],
];
const unlistedDirectory = readdirSync(`${__dirname}/src/services`, { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !SERVICE_DIRECTORIES.includes(entry.name),
);
if (unlistedDirectory) throw new Error(`Directory missing from SERVICE_DIRECTORIES: name=${unlistedDirectory.name}`);
const serviceZones = SERVICE_DIRECTORIES.slice(0, -1).map((directory, index) => ({
  target: `./src/services/${directory}`,
  from: SERVICE_DIRECTORIES.slice(index + 1).map((laterDirectory) => `./src/services/${laterDirectory}`),
  message: 'A service directory imports only those before it in SERVICE_DIRECTORIES.',
}));

const ADAPTER_ONLY_MODULES = [
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-audio',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-location',
  'expo-network',
  'expo-sensors',
  'expo-speech-recognition',
  'expo-sqlite',
  'react-native-maps',
  'react-native-share',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = ['sendBeacon', 'downloadFileAsync', 'createDownloadTask', 'upload', 'createUploadTask'];
const NETWORK_MESSAGE = 'Network APIs are forbidden in src/.';

// Node and Chromium have these, so neither the tests nor the preview would fail.
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'localStorage',
];
const UNSUPPORTED_METHODS = ['throwIfAborted', 'toSorted'];
const UNSUPPORTED_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const UNSUPPORTED_MESSAGE = 'Hermes and React Native do not implement this API.';

const RESTRICTED_SYNTAX = [
  {
    selector: 'CallExpression[callee.property.name="transaction"] > :function[async=true]',
    message: 'Drizzle commits before an async transaction callback settles. Pass a synchronous callback.',
  },
  { selector: 'ImportDeclaration[source.value="expo/fetch"]', message: NETWORK_MESSAGE },
  { selector: 'BinaryExpression > Literal[value="web"]', message: 'Browser-specific code belongs in dev/.' },
];
const DATABASE_ACCESS = {
  selector: ':matches(MemberExpression[property.name="database"], Property[key.name="database"])',
  message: 'React code calls service commands and store queries.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'src/services/database/migrations']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler, Metro and Jest report these, and the rules parse every dependency.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...serviceZones,
            { target: './src/adapters', from: toSourcePaths(LAYERS.flat()) },
            { target: toSourcePaths([...LAYERS.flat(), ...BASE_LAYER]), from: './src/adapters' },
            { target: './src', from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: UNSUPPORTED_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...UNSUPPORTED_METHODS.map((property) => ({ property, message: UNSUPPORTED_MESSAGE })),
        ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: UNSUPPORTED_MESSAGE })),
        ),
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...ADAPTER_ONLY_MODULES.map((name) => ({ name, message: 'Import this module only in src/adapters/.' })),
      ],
    },
  },
  {
    files: ['src/{app/screens,components,hooks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, DATABASE_ACCESS] },
  },
]);
