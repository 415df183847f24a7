const preset = require('jest-expo/android/jest-preset');

// Jest renders components under React Native's Android preset. Everything else is tested by Vitest.
module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/modules'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/tests/android/nativeBoundary.ts'],
  // These reach Jest as ES modules.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(immer|react-redux|@reduxjs|@shopify/flash-list|'),
  ),
  // Most of the time goes on compiling React Native, which each worker would do again.
  maxWorkers: 1,
  // The checks share their cores, so a limit only has to catch a hang.
  testTimeout: 300_000,
};
