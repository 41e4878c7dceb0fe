import { defaultExclude, defineConfig } from 'vitest/config';

/** Runs every `*.test.ts`. Tests that need React Native are `*.test.tsx` and run in Jest. */
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    globals: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, 'test/{e2e,release}/**'],
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: 'test/e2e/global-setup.ts',
          testTimeout: 180_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      // Needs the output of `npm run export`, WebKitWebDriver and a display, so only `.ci/run` runs it.
      { extends: true, test: { name: 'release', include: ['test/release/**/*.test.ts'] } },
    ],
  },
});
