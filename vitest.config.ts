import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages/*,e2e,scripts}/test/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/test/data/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
