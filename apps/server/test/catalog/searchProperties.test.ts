import { normalizeQuery, rankCandidates } from '@tour-guide/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simplifyHanCharacters } from '../../src/catalog/search-keys/normalizeNames';
import { buildSearchKeyTiers } from '../../src/catalog/search-keys/searchKeys';
import { normalizePlace } from '../../src/features/places/search/normalizePlace';
import { retrievePlaces } from '../../src/features/places/search/retrievePlaces';
import { createPlace } from './catalogFixtures';

const OPTIONS = { seed: 3, numRuns: 200 };

/** Searches an in-memory index that holds the keys of one place. */
async function isFound(name: string, text: string) {
  const place = createPlace(name);
  const keys = [...buildSearchKeyTiers(place).keys()];
  const index = {
    findByKey: async (ranges) =>
      ranges.some(({ firstKey, lastKey }) => keys.some((key) => key >= firstKey && key <= lastKey))
        ? [place]
        : [],
    findByCategory: async () => [],
    findKnownEdits: async (edits) => edits.filter((edit) => keys.some((key) => key.startsWith(edit))),
  };
  const query = normalizeQuery(simplifyHanCharacters(text), place);
  return rankCandidates((await retrievePlaces(index, query)).map(normalizePlace), query).length === 1;
}

const nameArbitrary = fc.stringMatching(/^[a-z]{6,14}( [a-z]{6,14}){0,3}$/);

test('a place is found by its own name in any script', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 40 }), async (name) => {
    fc.pre(normalizeQuery(name).words.length > 0);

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
