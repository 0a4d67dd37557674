import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSearchKeyTiers } from '../../src/catalog/search-keys/searchKeys';
import { splitSearchWords } from '../../src/catalog/search-keys/splitSearchWords';
import { findMatchingRecords } from '../../src/features/places/search/findMatchingRecords';
import { createPlace } from './catalogFixtures';

const OPTIONS = { seed: 3, numRuns: 200 };

/** Searches an in-memory index that holds the keys of one place. */
async function isFound(name: string, query: string) {
  const place = createPlace(name);
  const keys = [...buildSearchKeyTiers(place).keys()];
  const { records } = await findMatchingRecords(
    async ({ ranges, correctionGroups }) => {
      const prefixes = correctionGroups.flatMap((group) => group.prefixes);
      const isLookedUp = (key: string) =>
        ranges.some(({ firstKey, lastKey }) => key >= firstKey && key <= lastKey) ||
        prefixes.some((prefix) => key.startsWith(prefix));
      return keys.some(isLookedUp) ? [place] : [];
    },
    { words: splitSearchWords(query) },
  );
  return records.length === 1;
}

const nameArbitrary = fc.stringMatching(/^[a-z]{6,14}( [a-z]{6,14}){0,3}$/);

test('a place is found by its own name in any script', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 40 }), async (name) => {
    fc.pre(splitSearchWords(name).length > 0);

    expect(await isFound(name, name)).toBe(true);
  });
  await fc.assert(property, OPTIONS);
});

test('a place is found at every keystroke of its name and city', async () => {
  const property = fc.asyncProperty(nameArbitrary, fc.integer({ min: 1, max: 70 }), async (name, length) => {
    expect(await isFound(name, `${name} lindau`.slice(0, length))).toBe(true);
  });
  await fc.assert(property, OPTIONS);
});

test.each([
  ['deleted', (name: string, index: number) => name.slice(0, index) + name.slice(index + 1)],
  ['inserted', (name: string, index: number) => `${name.slice(0, index)}q${name.slice(index)}`],
  ['replaced', (name: string, index: number) => `${name.slice(0, index)}q${name.slice(index + 1)}`],
  [
    'swapped',
    (name: string, index: number) =>
      name.slice(0, index) + name.charAt(index + 1) + name[index] + name.slice(index + 2),
  ],
])('a place is found with any one character %s', async (_description, addTypo) => {
  const property = fc.asyncProperty(nameArbitrary, fc.nat(), async (name, index) => {
    expect(await isFound(name, addTypo(name, index % name.length))).toBe(true);
  });
  await fc.assert(property, OPTIONS);
});
