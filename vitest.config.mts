import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: { globals: true, include: ['{engine,editor}/**/*.test.ts'], testTimeout: 60_000, isolate: false },
});
