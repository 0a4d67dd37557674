import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { isCategoryWord } from '../../../catalog/search-keys/categoryWords';
import { getSearchNames } from '../../../catalog/search-keys/searchNames';
import { trimStopWords } from '../../../catalog/search-keys/stopWords';
import { canHaveTypo } from '../../../catalog/search-keys/typos';
import { rankRecords, type SearchQuery } from './rankRecords';
import { matchesWholeNameWithTypo } from './scoreMatch';
import { scorePhrase } from './scoreNames';

/** A longer query has enough correct words to find its place without corrections. */
const MAX_CORRECTED_QUERY_LENGTH = 50;

interface MistypedPhrase {
  words: string[];
  /** The number of leading characters, without spaces, that are taken to be right. */
  typoOffset: number;
}

interface TypoSearch {
  query: SearchQuery;
  /** The query's words without the name of a settlement. */
  nameWords: string[];
  /** What the lookup of the query as typed returned. */
  records: PlaceRecord[];
  /** Repeats that lookup with the corrections of a phrase. */
  extendLookup: (phrase: MistypedPhrase) => Promise<PlaceRecord[]>;
}

/**
 * The typo is most likely in a word that no name has. The whole phrase is more selective than that word, but no
 * key holds the phrase when it includes a city or a kind of sight.
 */
function listPhrasesToCorrect(records: PlaceRecord[], words: string[]): MistypedPhrase[] {
  const names = records.flatMap(getSearchNames);
  const unknownIndex = words.findIndex(
    (word) => canHaveTypo(word) && !isCategoryWord(word) && scorePhrase(names, word, false) === 0,
  );
  const wholePhrase = { words, typoOffset: 0 };
  if (unknownIndex === -1 || words.length === 1) return [wholePhrase];

  const unknownWord = { words: [words[unknownIndex]], typoOffset: 0 };
  if (unknownIndex === 0) return [wholePhrase, unknownWord];
  return [{ words, typoOffset: words.slice(0, unknownIndex).join('').length }, wholePhrase, unknownWord];
}

/** Returns the records that match with one typo, best first. */
export async function findTypoMatches({
  query,
  nameWords,
  records,
  extendLookup,
}: TypoSearch): Promise<PlaceRecord[]> {
  const isLongQuery = query.words.join('').length > MAX_CORRECTED_QUERY_LENGTH;
  // The words without the typo have often found the place already, which saves the slowest lookup.
  if (isLongQuery || records.some((record) => matchesWholeNameWithTypo(record, query.words))) {
    return rankRecords(records, query, { allowsTypo: true });
  }

  for (const phrase of listPhrasesToCorrect(records, trimStopWords(nameWords))) {
    const matches = rankRecords(await extendLookup(phrase), query, { allowsTypo: true });
    if (matches.length > 0) return matches;
  }
  return [];
}
