const os = require('node:os');

// 13 hours behind Africa/Johannesburg, so code that uses the device's timezone gets the wrong date.
process.env.TZ = 'Pacific/Pago_Pago';
// Keeps Node's fetch: expo/fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.METADATA_SERVER_DETECTION = 'none';

const PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'firebase/',
  '@firebase/',
  'immer',
  'react-redux',
  '@reduxjs/',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/functions/(lib|tmp)/'],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/test/{unit,rules,functions,reliability,semester,release}/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpConsole.ts'],
};

function createScreenProject(platform, directories) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.tsx`),
    testEnvironment: '<rootDir>/test/support/screenEnvironment.js',
    resolver: '<rootDir>/test/support/screenResolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    globalSetup: '<rootDir>/test/support/warmUpFunctions.ts',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpScreens.ts',
      '<rootDir>/test/support/setUpConsole.ts',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // One core is left for the emulators. Tests wait on them often enough to keep two workers busy.
  maxWorkers: Math.max(2, Math.min(6, os.availableParallelism() - 1)),
  // Jest gives a worker 500 ms to exit, and freeing a larger heap can take longer.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
  projects: [
    nodeProject,
    createScreenProject('ios', ['screens', 'acceptance', 'reliability']),
    createScreenProject('android', ['screens/device', 'acceptance']),
  ],
};
