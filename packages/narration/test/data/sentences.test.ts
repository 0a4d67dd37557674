import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@tour-guide/contracts';
import { meanBy, round, sumBy, xor } from 'es-toolkit';
import { expect, test } from 'vitest';
import { splitSentences } from '../../src/sentences';

function countBoundaryErrors(sentences, language) {
  const separator = language === 'zh' || language === 'ja' ? '' : ' ';
  const expectedIndexes = sentences.map((_, index) =>
    sumBy(sentences.slice(0, index), (sentence) => sentence.length + separator.length),
  );
  const actualIndexes = splitSentences(sentences.join(separator), language).map(
    ({ startIndex }) => startIndex,
  );
  return xor(expectedIndexes, actualIndexes).length;
}

/** Returns missed plus extra boundaries per 100 sentences. */
function measureErrorRate(language) {
  const path = join(process.env.DATA_DIRECTORY, 'sentences', `${language}.json`);
  const paragraphs = JSON.parse(readFileSync(path, 'utf8'));
  const errorCount = sumBy(paragraphs, (sentences) => countBoundaryErrors(sentences, language));
  return (100 * errorCount) / paragraphs.flat().length;
}

test.each(LANGUAGES)('makes at most 2.5 boundary errors per 100 sentences in %s', (language) => {
  const errorRate = measureErrorRate(language);

  console.info(`${language}: ${round(errorRate, 2)} boundary errors per 100 sentences`);
  expect(errorRate).toBeLessThanOrEqual(2.5);
});

test('makes at most 0.8 boundary errors per 100 sentences as a mean over the languages', () => {
  expect(meanBy(LANGUAGES, measureErrorRate)).toBeLessThanOrEqual(0.8);
});
