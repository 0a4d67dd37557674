import { existsSync } from 'node:fs';
import { defineConfig } from 'vitest/config';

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

const hasValhalla = existsSync(new URL('tools/valhalla/node_modules', import.meta.url));
if (!hasValhalla) console.log('Skipped the walk tests. They need: npm ci --prefix tools/valhalla');

export default defineConfig({
  test: {
    globalSetup: 'scripts/requireDataDirectory.ts',
    projects: hasValhalla ? [{ test: otherTests }, { test: walkTests }] : [{ test: otherTests }],
  },
});
