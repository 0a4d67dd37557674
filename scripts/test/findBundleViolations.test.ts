import { expect, test } from 'vitest';
import { findBundleViolations } from '../bundle-check/findBundleViolations';

const ENTRY_POINT = { path: '/apps/mobile/index.tsx', source: 'registerRootComponent(Root);' };

function checkBundle({ modules = [ENTRY_POINT], bytecode = '' }) {
  return findBundleViolations({ platform: 'ios', modules, bytecode: Buffer.from(bytecode) }, 'sample-key');
}

function checkModule(path: string, source = '') {
  return checkBundle({ modules: [ENTRY_POINT, { path, source }] });
}

test.each([
  '/apps/mobile/dev/fakes/places.json',
  '/apps/mobile/test/support/setup.ts',
  '/packages/geo/test/geometry.test.ts',
  '/apps/server/src/config.ts',
])('rejects %s', (path) => {
  expect(checkModule(path)).toEqual([`${path} is not part of the phone app`]);
});

test.each(['/apps/mobile/src/adapters/device/selectVoice.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (path) => {
    expect(checkModule(path)).toEqual([]);
  },
);

test("rejects bytecode that contains the model's key", () => {
  expect(checkBundle({ bytecode: 'Listensample-keyRetry' })).toEqual(['The bytecode contains MODEL_API_KEY']);
});

test('rejects a source map without the entry point', () => {
  expect(checkBundle({ modules: [] })).toEqual(['The source map lacks /apps/mobile/index.tsx']);
});

test.each([
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
  ['new globalThis.Intl.ListFormat()', 'Intl.ListFormat'],
  ['getItems()?.toSorted()', 'toSorted'],
  ['crypto.randomUUID()', 'crypto.randomUUID'],
  ['const pattern = /a/gv', 'RegExp flag v'],
  ['new RegExp("a", "v")', 'RegExp flag v'],
])('rejects a dependency with %s', (source, feature) => {
  expect(checkModule('/node_modules/library/index.js', source)).toEqual([
    `/node_modules/library/index.js uses ${feature}, which Hermes lacks`,
  ]);
});

test.each(['// Intl.Segmenter', '"items.toSorted()"', 'new Intl.NumberFormat()', 'const pattern = /v/g'])(
  'accepts a dependency with %s',
  (source) => {
    expect(checkModule('/node_modules/library/index.js', source)).toEqual([]);
  },
);
