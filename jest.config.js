const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@sentry',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screens and native adapters run once for each phone platform. */
const PHONE_TESTS = ['<rootDir>/{src,dev,test}/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'];

/** The store is the same on both platforms, but some of the fake services import React Native. */
const STORE_TESTS = ['<rootDir>/{src/store,test}/**/*.test.ts'];

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.ts'],
    testMatch,
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.(md|tflite)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
  };
}

/** Code that does not import React Native is the same on both platforms, so it runs once. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/(native|store)/'],
};

module.exports = {
  projects: [
    logicProject,
    createPhoneProject('ios', [...PHONE_TESTS, ...STORE_TESTS]),
    createPhoneProject('android', PHONE_TESTS),
  ],
  // The first test of a file transpiles the whole app when the cache is cold.
  testTimeout: 180_000,
  // Each screen test file loads the whole app again, and a worker slows down as its heap grows.
  workerIdleMemoryLimit: '1GB',
  maxWorkers: Math.min(availableParallelism(), 4),
};
