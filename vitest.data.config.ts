import { defineConfig } from 'vitest/config';
import { INSTALL_MESSAGE, isValhallaInstalled } from './apps/server/dev/routing/loadValhalla';

const TIMEOUTS = { testTimeout: 300_000, hookTimeout: 600_000 };

// A project's setup runs once, and only when one of its tests does.
const walkTests = {
  name: 'walks',
  include: ['{apps/*,e2e}/test/data/walks/*.test.ts'],
  globalSetup: 'apps/server/test/support/routing/provideWalkBackend.ts',
  // After the imports of the other tests, beside which a plan could pass its routing timeout.
  sequence: { groupOrder: 1 },
  ...TIMEOUTS,
};

const otherTests = {
  name: 'data',
  include: ['{apps,packages}/*/test/data/**/*.test.ts'],
  exclude: walkTests.include,
  ...TIMEOUTS,
};

if (!isValhallaInstalled()) console.log(`Skipped the walk tests: ${INSTALL_MESSAGE}`);

export default defineConfig({
  test: {
    globalSetup: 'scripts/requireDataDirectory.ts',
    projects: isValhallaInstalled() ? [{ test: otherTests }, { test: walkTests }] : [{ test: otherTests }],
  },
});
