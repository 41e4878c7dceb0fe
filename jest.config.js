const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Runs every `*.test.tsx` under the iOS and the Android preset. Pure TypeScript tests run in Vitest. */
module.exports = {
  // The first test of a file also compiles and loads every route.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transformIgnorePatterns: [...transformIgnorePatterns, '<rootDir>/generated/.*\\.js$'],
  })),
};
