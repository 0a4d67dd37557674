import { countBy } from 'es-toolkit';

/** Longer than a sight's name, which a good narration repeats. */
const PHRASE_WORD_COUNT = 12;
const MAX_PHRASE_OCCURRENCES = 2;
const MAX_REPEATED_SHARE = 0.04;

/** Two Han or Hiragana characters count as a word. */
const WORDS =
  /[\p{Script=Han}\p{Script=Hiragana}]{1,2}|(?:(?![\p{Script=Han}\p{Script=Hiragana}])[\p{L}\p{N}])+/gu;

/** Detects a phrase that keeps recurring, and a passage that is told twice. */
export function hasRepetitionLoop(text: string): boolean {
  const words = text.toLowerCase().match(WORDS) ?? [];
  const phrases = words
    .slice(PHRASE_WORD_COUNT - 1)
    .map((_word, index) => words.slice(index, index + PHRASE_WORD_COUNT).join(' '));
  const occurrenceCounts = Object.values(countBy(phrases, (phrase) => phrase));
  return (
    occurrenceCounts.some((count) => count > MAX_PHRASE_OCCURRENCES) ||
    phrases.length - occurrenceCounts.length > MAX_REPEATED_SHARE * phrases.length
  );
}
