import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/test/data/**/*.test.ts'],
    globalSetup: 'scripts/requireDataDirectory.ts',
    testTimeout: 300_000,
    hookTimeout: 600_000,
  },
});
