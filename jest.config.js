const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '@exodus',
  '@reduxjs',
  '@shopify',
  'ensure-string',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', `(${ESM_PACKAGES.join('|')}|`),
  ),
};

const createPlatformProject = (platform, testMatch) => ({
  ...commonOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    './test/setup/mockNativeModules.ts',
  ],
  setupFilesAfterEnv: ['./test/setup/configureTests.ts'],
});

const PLATFORM_SPECIFIC_TESTS = ['<rootDir>/{src/adapters,test/phone}/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 60000,
  projects: [
    // Services and utilities do not import React Native, so their tests skip its setup.
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/', '<rootDir>/test/phone/'],
      setupFilesAfterEnv: ['./test/setup/configureTests.ts'],
    },
    createPlatformProject('android', [...PLATFORM_SPECIFIC_TESTS, '<rootDir>/{src,test}/**/*.test.tsx']),
    createPlatformProject('ios', PLATFORM_SPECIFIC_TESTS),
  ],
};
