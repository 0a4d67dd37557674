import { range } from 'es-toolkit';
import type { SearchName } from '../../../catalog/search-keys/searchNames';
import { hasCjkCharacter } from '../../../catalog/search-keys/splitSearchWords';
import { isStopWord } from '../../../catalog/search-keys/stopWords';
import { canHaveTypo, findTypoMatchEnds } from '../../../catalog/search-keys/typos';

const MIN_CJK_WORD_LENGTH = 2;
/** A shorter phrase with a typo must match whole words, or "koln" would find "Kolosseum". */
const MIN_FUZZY_PREFIX_LENGTH = 6;

/** The examples are matches of "Old National Gallery". */
export const MATCH_SCORES = {
  /** "old national gallery" */
  wholeName: 1,
  /** "old national" */
  leadingWords: 0.78,
  /** "national" */
  innerWords: 0.66,
  /** "old nat" */
  leadingPrefix: 0.64,
  /** "gallery old" */
  scatteredWords: 0.6,
  /** "nat" */
  innerPrefix: 0.55,
};

function scoreSpan(name: SearchName, wordIndex: number, endOffset: number): number {
  const isLeading = name.words.slice(0, wordIndex).every(isStopWord);
  if (isLeading && endOffset === name.text.length) return MATCH_SCORES.wholeName;
  if (name.boundaries.includes(endOffset))
    return isLeading ? MATCH_SCORES.leadingWords : MATCH_SCORES.innerWords;
  return isLeading ? MATCH_SCORES.leadingPrefix : MATCH_SCORES.innerPrefix;
}

function findExactMatchEnds(text: string, startOffset: number, phrase: string): number[] {
  return text.startsWith(phrase, startOffset) ? [startOffset + phrase.length] : [];
}

/** Scores the best match of `phrase`, which has no spaces, at a word start of any name. 0 means no match. */
export function scorePhrase(names: SearchName[], phrase: string, allowsTypo: boolean): number {
  const isFuzzy = allowsTypo && canHaveTypo(phrase);
  const findMatchEnds = isFuzzy ? findTypoMatchEnds : findExactMatchEnds;
  // One typo leaves the text on one side of the middle character intact.
  const middleIndex = Math.floor(phrase.length / 2);
  const intactParts = isFuzzy ? [phrase.slice(0, middleIndex), phrase.slice(middleIndex + 1)] : [phrase];

  let bestScore = 0;
  for (const name of names) {
    if (name.text.length < phrase.length - 1) continue;
    if (!intactParts.some((part) => name.text.includes(part))) continue;
    for (const wordIndex of name.words.keys()) {
      for (const endOffset of findMatchEnds(name.text, name.boundaries[wordIndex], phrase)) {
        bestScore = Math.max(bestScore, scoreSpan(name, wordIndex, endOffset));
      }
    }
  }
  const isTooLoose =
    isFuzzy && phrase.length < MIN_FUZZY_PREFIX_LENGTH && bestScore < MATCH_SCORES.innerWords;
  return isTooLoose ? scorePhrase(names, phrase, false) : bestScore;
}

/** Joins consecutive CJK characters, since one alone matches too many names. */
function groupTerms(words: string[]): string[] {
  const terms: string[] = [];
  for (const word of words) {
    if (hasCjkCharacter(word) && hasCjkCharacter(terms.at(-1) ?? '')) terms[terms.length - 1] += word;
    else terms.push(word);
  }
  return terms;
}

/** A CJK term can be two words, as 国立博物館 is in 国立科学博物館. */
function hasTerm(names: SearchName[], term: string): boolean {
  const hasPhrase = (phrase: string): boolean => scorePhrase(names, phrase, false) > 0;
  const splitOffsets = hasCjkCharacter(term)
    ? range(MIN_CJK_WORD_LENGTH, term.length - MIN_CJK_WORD_LENGTH + 1)
    : [];
  return (
    hasPhrase(term) ||
    splitOffsets.some((offset) => hasPhrase(term.slice(0, offset)) && hasPhrase(term.slice(offset)))
  );
}

function hasEveryTerm(names: SearchName[], terms: string[], allowsTypo: boolean): boolean {
  const missingIndex = terms.findIndex((term) => !hasTerm(names, term));
  if (missingIndex === -1) return true;
  const isTypo = allowsTypo && scorePhrase(names, terms[missingIndex], true) > 0;
  return isTypo && hasEveryTerm(names, terms.slice(missingIndex + 1), false);
}

/** Scores the words as a phrase, or else in any order and without their stop words. 0 means no match. */
export function scoreNames(names: SearchName[], words: string[], allowsTypo: boolean): number {
  const phraseScore = scorePhrase(names, words.join(''), allowsTypo);
  if (phraseScore > 0 || words.length === 1) return phraseScore;

  const terms = groupTerms(words.filter((word) => !isStopWord(word)));
  return terms.length > 0 && hasEveryTerm(names, terms, allowsTypo) ? MATCH_SCORES.scatteredWords : 0;
}
