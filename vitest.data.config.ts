import { defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 300_000, hookTimeout: 600_000 };
const WALK_TESTS = '{apps/*,e2e}/test/data/walks/*.test.ts';

export default defineConfig({
  test: {
    globalSetup: 'scripts/requireDataDirectory.ts',
    projects: [
      {
        test: {
          name: 'data',
          include: ['{apps,packages}/*/test/data/**/*.test.ts'],
          exclude: [WALK_TESTS],
          ...TIMEOUTS,
        },
      },
      {
        // Its setup builds the routing tiles once, and only when one of these tests runs.
        test: {
          name: 'walks',
          include: [WALK_TESTS],
          globalSetup: 'apps/server/test/support/routing/provideWalkBackend.ts',
          ...TIMEOUTS,
        },
      },
    ],
  },
});
