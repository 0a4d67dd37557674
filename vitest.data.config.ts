import { defineConfig } from 'vitest/config';

if (!process.env.DATA_DIRECTORY) {
  throw new Error('DATA_DIRECTORY must name the directory of real data; see docs/testing.md');
}

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/test/data/**/*.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 600_000,
  },
});
