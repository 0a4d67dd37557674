import { LANGUAGES } from '@tour-guide/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitSentences } from '../src/sentences';

const FRAGMENTS = [...'.!?…。"“”«»「」()と寺😀 \u00a0\t\n\r', '. ', 'St', 'The', 'gate', '13', 'a.C', 'II'];
const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 60, size: 'max' }),
  fc.string({ unit: 'binary' }),
);

function assertProperty(predicate) {
  fc.assert(fc.property(textArbitrary, fc.constantFrom(...LANGUAGES), predicate), { seed: 1, numRuns: 300 });
}

function splitTexts(text, language) {
  return splitSentences(text, language).map((sentence) => sentence.text);
}

test('gives the index of the first character of each sentence', () => {
  expect(splitSentences('  Look up.  See it?\n', 'en')).toEqual([
    { text: 'Look up.', startIndex: 2 },
    { text: 'See it?', startIndex: 12 },
  ]);
});

test.each(['', ' \n\t '])('finds no sentence in %j', (text) => {
  expect(splitSentences(text, 'en')).toEqual([]);
});

test.each(['\n', '\r\n', '\r', '\n\n', '\u2029'])('ends a sentence at the line break %j', (lineBreak) => {
  expect(splitTexts(`Ask Dr.${lineBreak}wren`, 'en')).toEqual(['Ask Dr.', 'wren']);
});

test('recognizes an abbreviation with a decomposed accent', () => {
  expect(splitSentences('Data do se\u0301c. XVI.', 'pt')).toHaveLength(1);
});

test('divides a sentence of more than 1,500 characters between words', () => {
  expect(splitTexts('column '.repeat(300), 'en').map((text) => text.length)).toEqual([1497, 601]);
});

test('divides unspaced text without cutting a surrogate pair', () => {
  expect(splitTexts(`寺${'𠮷'.repeat(1500)}`, 'ja').at(-1)).toBe('𠮷');
});

// At this length a quadratic scan would run for minutes.
test.each(['.', ' ', 'a', '"', ' »', 'Dr. '])('reaches the end of 500,000 characters of %j', (unit) => {
  const text = `Oui.${unit.repeat(500_000 / unit.length)} Fin`;

  expect(splitTexts(text, 'fr').at(-1)).toMatch(/Fin$/);
});

test('each sentence equals the slice at its startIndex', () => {
  assertProperty((text, language) =>
    splitSentences(text, language).every((sentence) => text.startsWith(sentence.text, sentence.startIndex)),
  );
});

test('each sentence is one trimmed, non-empty line', () => {
  assertProperty((text, language) =>
    splitTexts(text, language).every((sentence) => /^\S(.*\S)?$/.test(sentence)),
  );
});

test('the sentences hold every visible character once, in order', () => {
  assertProperty(
    (text, language) => splitTexts(text, language).join('').replace(/\s/g, '') === text.replace(/\s/g, ''),
  );
});
