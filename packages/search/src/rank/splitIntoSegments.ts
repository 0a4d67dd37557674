import { maxBy } from 'es-toolkit/array/maxBy';
import type { Candidate, SearchName } from '../normalize/searchNames';
import { canHaveTypo, hasCjkCharacter } from '../normalize/splitWords';
import { findKind } from '../vocabulary/kinds';
import { isPossessiveParticle, isStopWord } from '../vocabulary/stopWords';
import { isOptionalWord } from './isOptionalWord';
import { canBeOfKind } from './placeKinds';
import { PHRASE_SCORES, scoreMistypedPhrase, scorePhrase, scoreUnfinishedSyllable } from './scorePhrase';

/** A shorter phrase with a typo must match whole words, or "koln" would find "Kolosseum". */
const MIN_MISTYPED_PREFIX_LENGTH = 6;
/** As in シナゴーグ, where each character is a word. */
const MAX_KIND_WORD_COUNT = 5;

/** Consecutive words of a query that match one field of a place. */
export interface Segment {
  field: 'name' | 'locality' | 'creator' | 'kind';
  words: string[];
  /** One of PHRASE_SCORES. */
  score: number;
  hasTypo: boolean;
}

/** Returns a segment for each number of leading `words` that occur in `names`. */
function listLiteralSegments(field: Segment['field'], names: SearchName[], words: string[]): Segment[] {
  const segments: Segment[] = [];
  for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
    const leadingWords = words.slice(0, wordCount);
    const phrase = leadingWords.join('');
    const isLast = wordCount === words.length;
    const score = Math.max(scorePhrase(names, phrase), isLast ? scoreUnfinishedSyllable(names, phrase) : 0);
    if (score === 0) break;
    segments.push({ field, words: leadingWords, score, hasTypo: false });
  }
  return segments;
}

function listMistypedSegments(field: Segment['field'], names: SearchName[], words: string[]): Segment[] {
  const segments: Segment[] = [];
  for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
    const leadingWords = words.slice(0, wordCount);
    const phrase = leadingWords.join('');
    if (!canHaveTypo(phrase)) continue;
    const score = scoreMistypedPhrase(names, phrase);
    if (score === 0) break;
    if (score >= PHRASE_SCORES.innerWords || phrase.length >= MIN_MISTYPED_PREFIX_LENGTH) {
      segments.push({ field, words: leadingWords, score, hasTypo: true });
    }
  }
  return segments;
}

function listKindSegments(candidate: Candidate, words: string[]): Segment[] {
  return words.slice(0, MAX_KIND_WORD_COUNT).flatMap((_word, index) => {
    const leadingWords = words.slice(0, index + 1);
    const kind = findKind(leadingWords.join(''));
    if (!kind || !canBeOfKind(candidate, kind)) return [];
    return { field: 'kind', words: leadingWords, score: PHRASE_SCORES.wholeName, hasTypo: false };
  });
}

/** Rejects what matches too many places by chance. In CJK text, every character starts a word. */
function isSignificant(
  { field, words, score }: Segment,
  isLast: boolean,
  earlierSegments: Segment[],
): boolean {
  const isWholeQuery = isLast && earlierSegments.length === 0;
  if (words.every(isStopWord) && !isWholeQuery) return false;

  const isCjk = hasCjkCharacter(words[0]);
  switch (field) {
    case 'name':
      if (!isCjk || words.length > 1 || score === PHRASE_SCORES.wholeName) return true;
      return isLast && earlierSegments.every((other) => other.field !== 'name');
    case 'locality':
      if (isCjk) return score >= PHRASE_SCORES.leadingWords && (isLast || words.length > 1);
      return isLast || score >= PHRASE_SCORES.innerWords;
    case 'creator':
      return score >= PHRASE_SCORES.innerWords && words.join('').length > 1;
    case 'kind':
      return true;
  }
}

/** Returns the longest segment at the start of `words`, and among equals the first in the order below. */
function findNextSegment(
  candidate: Candidate,
  words: string[],
  earlierSegments: Segment[],
  allowsTypo: boolean,
): Segment | undefined {
  const segments = [
    ...listLiteralSegments('name', candidate.names, words),
    ...listLiteralSegments('locality', candidate.localityNames, words),
    ...listLiteralSegments('creator', candidate.creatorNames, words),
    ...listKindSegments(candidate, words),
  ];
  if (allowsTypo && !earlierSegments.some(({ hasTypo }) => hasTypo)) {
    segments.push(
      ...listMistypedSegments('name', candidate.names, words),
      ...listMistypedSegments('locality', candidate.localityNames, words),
      ...listMistypedSegments('creator', candidate.creatorNames, words),
    );
  }
  return maxBy(
    segments.filter((segment) =>
      isSignificant(segment, segment.words.length === words.length, earlierSegments),
    ),
    (segment) => segment.words.length,
  );
}

function canOmitWord(word: string, candidate: Candidate, earlierSegments: Segment[]): boolean {
  if (isPossessiveParticle(word)) return earlierSegments.at(-1)?.field === 'locality';
  return isOptionalWord(word, candidate);
}

/**
 * Assigns the words of a query to the fields of a place, from left to right: "the pantheon temple in rome" has a
 * name, a kind and a locality. Returns no segments when a word fits no field and cannot be omitted.
 */
export function splitIntoSegments(
  candidate: Candidate,
  words: string[],
  { allowsTypo = false } = {},
): Segment[] {
  const segments: Segment[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const segment = findNextSegment(candidate, words.slice(wordIndex), segments, allowsTypo);
    if (segment) segments.push(segment);
    else if (!canOmitWord(words[wordIndex], candidate, segments)) return [];
    wordIndex += segment?.words.length ?? 1;
  }
  return segments;
}
