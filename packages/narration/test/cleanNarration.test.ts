import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanNarration } from '../src/cleanNarration';
import { createSampleSight, createSampleSource } from './promptFixtures';

const CONTEXT = {
  sight: createSampleSight(),
  language: 'en',
  facts: [{ name: 'built', value: '1584' }],
  sources: [createSampleSource({ text: 'It reopened in 1998.' })],
};

test.each([
  [
    'en',
    'It is from **1584**. It was sold in 1620. It reopened in the 1990s.',
    'It is from 1584. It reopened in the 1990s.',
  ],
  ['en', 'Look up.\n\nIt was sold in 1620.\n\nWalk on.', 'Look up.\n\nWalk on.'],
  ['de', 'Schau hinauf. Am 3. Mai 1620 brannte es.', 'Schau hinauf.'],
  [
    'ja',
    '1584年に建ちました。1620年に売られました。見上げてください。',
    '1584年に建ちました。見上げてください。',
  ],
  ['en', 'It was sold in 1620.', ''],
])('drops the sentence with an unsupported year (%s): %j', (language, modelText, expectedText) => {
  expect(cleanNarration(modelText, { ...CONTEXT, language })).toBe(expectedText);
});

test('keeps every year of a narration without sources', () => {
  expect(cleanNarration('It was sold in 1620.', { ...CONTEXT, sources: [] })).toBe('It was sold in 1620.');
});

test('keeps exactly the supported sentences, in their order', () => {
  const formatSentences = (years) => years.map((year) => `It changed in ${year}.`).join(' ');

  fc.assert(
    fc.property(fc.array(fc.constantFrom(1584, 1620, 1998)), (years) => {
      expect(cleanNarration(formatSentences(years), CONTEXT)).toBe(
        formatSentences(years.filter((year) => year !== 1620)),
      );
    }),
    { seed: 1 },
  );
});
