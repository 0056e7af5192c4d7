const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only ES modules.
const PLAIN_PACKAGES = [
  '@exodus',
  '@reduxjs',
  'any-ascii',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'ensure-string',
  'entities',
  'htmlparser2',
  'hucre',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];
// These also ship JSX or assets.
const TRANSFORMED_PACKAGES = [...PLAIN_PACKAGES, '@maplibre', '@shopify', 'dejavu-fonts-ttf'];

// Our own TypeScript, and the plain packages.
const FAST_TRANSFORM_PATTERN = `^(?!.*node_modules).+\\.tsx?$|/node_modules/(${PLAIN_PACKAGES.join('|')})/.+\\.m?js$`;
const FAST_TRANSFORMER = './test/setup/fastTransformer.js';

const SCRIPT_PATTERN = '\\.m?[jt]sx?$';
// Compiling for Hermes, as Metro does, skips the transforms of classes and async functions.
const HERMES_CALLER = { engine: 'hermes' };
// Jest has no UI runtime, and the worklets plugin doubles the transform time.
const PRESETS_WITHOUT_WORKLETS = [['babel-preset-expo', { worklets: false, reanimated: false }]];

const commonOptions = {
  testEnvironment: './test/setup/SharedLibraryEnvironment.js',
  // A global is slow to read in a test's context. These become local variables of each module.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'JSON',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'Set',
    'String',
    'Symbol',
    'Uint8Array',
  ],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
    // Skia's Jest setup loads its ES module build. The CommonJS build of the same files needs no transform.
    '^@shopify/react-native-skia/lib/module/(.*)$': '@shopify/react-native-skia/lib/commonjs/$1',
  },
  transformIgnorePatterns: [
    ...transformIgnorePatterns.map((pattern) => pattern.replace('(.pnpm|', `(${TRANSFORMED_PACKAGES.join('|')}|`)),
    '/node_modules/.+/lib/commonjs/.+\\.js$',
  ],
};

const createPlatformTransform = (platform) => {
  const caller = { ...HERMES_CALLER, name: 'metro', bundler: 'jest', platform };
  return {
    [FAST_TRANSFORM_PATTERN]: [FAST_TRANSFORMER, { caller }],
    [`/node_modules/.+${SCRIPT_PATTERN}`]: ['babel-jest', { caller, presets: PRESETS_WITHOUT_WORKLETS }],
    [SCRIPT_PATTERN]: ['babel-jest', { caller }],
  };
};

const createPlatformProject = (platform, testMatch) => ({
  ...commonOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transform: createPlatformTransform(platform),
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    './test/setup/mockNativeModules.ts',
  ],
  setupFilesAfterEnv: ['./test/setup/configureTests.ts'],
});

const PLATFORM_SPECIFIC_TESTS = ['<rootDir>/{src/adapters,test/phone}/**/*.test.{ts,tsx}'];

module.exports = {
  // With a cold cache, a test that loads index.ts transforms the whole app within its timeout.
  testTimeout: 180_000,
  // The default reserves a core for the main process, which is idle while the workers run.
  maxWorkers: '100%',
  // Jest retains each test file's modules. A lower limit would restart the workers, and empty their caches, too often.
  workerIdleMemoryLimit: '900MB',
  testSequencer: './test/setup/TransformCacheSequencer.js',
  projects: [
    // Services and utilities do not import React Native, so their tests skip its setup.
    {
      ...commonOptions,
      displayName: 'node',
      transform: {
        [FAST_TRANSFORM_PATTERN]: [FAST_TRANSFORMER, { caller: HERMES_CALLER, presets: PRESETS_WITHOUT_WORKLETS }],
        [SCRIPT_PATTERN]: ['babel-jest', { caller: HERMES_CALLER, presets: PRESETS_WITHOUT_WORKLETS }],
      },
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/', '<rootDir>/test/phone/'],
      setupFilesAfterEnv: ['./test/setup/configureTests.ts'],
    },
    createPlatformProject('android', [...PLATFORM_SPECIFIC_TESTS, '<rootDir>/{src,test}/**/*.test.tsx']),
    createPlatformProject('ios', PLATFORM_SPECIFIC_TESTS),
  ],
};
