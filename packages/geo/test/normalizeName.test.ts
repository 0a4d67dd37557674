import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeName } from '../src';

test.each([
  ['Sagrada  Família ', 'sagrada familia'],
  ['ｓａｇｒａｄａ', 'sagrada'],
  ['Ford’s Theatre', 'fords theatre'],
  ['Ford´s Theatre', 'fords theatre'],
  ['Kiyomizu-dera', 'kiyomizu dera'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Paral·lel', 'parallel'],
  ['Rat\u00adhaus\r\n', 'rathaus'],
  ['ﾊﾁ公', 'ハチ公'],
  ['ドーム', 'ドーム'],
  ['경복궁', '경복궁'],
  ["%_'; --\u0000", ''],
  ['🏛️', ''],
])('normalizes %j to %j', (name, expectedName) => {
  expect(normalizeName(name)).toBe(expectedName);
});

test('gives composed and decomposed text the same form', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(normalizeName(name.normalize('NFD'))).toBe(normalizeName(name.normalize('NFC')));
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
