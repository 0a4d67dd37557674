import {
  canHaveTypo,
  getMinCorrectionProminence,
  hasCjkCharacter,
  isGenericWord,
  type SearchQuery,
} from '@tour-guide/search';
import { uniq } from 'es-toolkit';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { buildPartRanges, type KeyRange } from '../../../catalog/search-keys/keyRanges';
import { EDITED_LENGTH, listEdits } from '../../../catalog/search-keys/listEdits';
import { normalizePlaceNames } from '../../../catalog/search-keys/normalizeNames';
import type { PlaceIndex } from '../../../catalog/search-keys/PlaceIndex';
import { buildSearchKey, getTier } from '../../../catalog/search-keys/searchKeys';

/** A query with more distinctive words has enough correct ones to find its place without corrections. */
const MAX_CORRECTED_WORD_COUNT = 4;
const MAX_CORRECTION_COUNT = 24;

/** A query without its spaces, divided around the text that most likely has a typo. */
interface MistypedPhrase {
  textBefore: string;
  mistypedText: string;
  textAfter: string;
}

function hasWord(place: PlaceRecord, word: string): boolean {
  return normalizePlaceNames(place).some(({ text, boundaries }) =>
    boundaries.some((offset) => text.startsWith(word, offset)),
  );
}

function hasEveryWord(place: PlaceRecord, words: string[]): boolean {
  return words.every((word) => isGenericWord(word) || hasWord(place, word));
}

function hasName(place: PlaceRecord, name: string): boolean {
  return normalizePlaceNames(place).some(({ text }) => text === name);
}

/** The typo is in the first word that no name has, or else anywhere. */
function findMistypedPhrase(words: string[], places: PlaceRecord[]): MistypedPhrase {
  const index = words.findIndex(
    (word) => canHaveTypo(word) && !isGenericWord(word) && !places.some((place) => hasWord(place, word)),
  );
  if (index === -1) return { textBefore: '', mistypedText: words.join(''), textAfter: '' };
  return {
    textBefore: words.slice(0, index).join(''),
    mistypedText: words[index],
    textAfter: words.slice(index + 1).join(''),
  };
}

/** These find what the edits cannot: a late typo leaves the start right, and a CJK typo the start or the end. */
function listTypoFreeParts({ textBefore, mistypedText }: MistypedPhrase): string[] {
  if (hasCjkCharacter(mistypedText)) return [mistypedText.slice(0, 1), mistypedText.slice(-1)];
  if (mistypedText.length <= EDITED_LENGTH) return [];
  const prefix = mistypedText.slice(0, EDITED_LENGTH);
  return uniq([prefix, buildSearchKey([textBefore, prefix])]);
}

async function findRanges(
  index: PlaceIndex,
  phrase: MistypedPhrase,
  minProminence: number,
): Promise<KeyRange[]> {
  const { textBefore, mistypedText, textAfter } = phrase;
  if (!canHaveTypo(mistypedText)) return [];

  const edits = await index.findKnownEdits(listEdits(mistypedText), getTier(minProminence));
  const corrections = uniq(edits).slice(0, MAX_CORRECTION_COUNT);
  // The corrected phrase is more selective than its word, but no key holds it when it includes a country or a kind.
  const phrases =
    textBefore + textAfter === ''
      ? []
      : corrections.map((word) => buildSearchKey([textBefore, word, textAfter]));
  return [corrections, phrases, listTypoFreeParts(phrase)].flatMap(buildPartRanges);
}

/**
 * Returns the ranges of the names that are one typo away from `nameWords`, which are the query without its
 * settlement. The better the `places` found as typed, the fewer corrections could outrank them.
 */
export async function findCorrectionRanges(
  index: PlaceIndex,
  { words, variants }: SearchQuery,
  nameWords: string[],
  places: PlaceRecord[],
): Promise<KeyRange[]> {
  const text = words.join('');
  const distinctiveWords = nameWords.filter((word) => !isGenericWord(word) && !hasCjkCharacter(word));
  if (distinctiveWords.length > MAX_CORRECTED_WORD_COUNT) return [];
  if (places.some((place) => hasName(place, text))) return [];

  const isFound = [nameWords, ...variants].some((variant) =>
    places.some((place) => hasEveryWord(place, variant)),
  );
  if (!isFound) return findRanges(index, findMistypedPhrase(nameWords, places), 0);

  // One word can occur in a name by chance, as "Pris" does in "Prison".
  if (words.length > 1) return [];
  const phrase = { textBefore: '', mistypedText: text, textAfter: '' };
  return findRanges(index, phrase, getMinCorrectionProminence(places));
}
