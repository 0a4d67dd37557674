import type { PlaceRecord } from '../PlaceSource';
import { isCategoryWord } from './categoryWords';
import { buildTypoRanges, type KeyRange } from './keyRanges';
import { rankRecords, type SearchQuery } from './rankRecords';
import { matchesWholeNameWithTypo } from './scoreMatch';
import { getSearchNames } from './searchNames';
import { canHaveTypo } from './typos';

/** A longer query has enough correct words to find its place without corrections. */
const MAX_CORRECTED_QUERY_LENGTH = 50;

interface TypoSearch {
  query: SearchQuery;
  /** The query's words without the name of a settlement. */
  nameWords: string[];
  /** What the lookup of the query as typed returned. */
  records: PlaceRecord[];
  /** Repeats that lookup with further ranges. */
  extendLookup: (ranges: KeyRange[]) => Promise<PlaceRecord[]>;
}

/** The whole phrase is the most selective, but no key holds it when it includes a city or a kind of sight. */
function listPhrasesToCorrect(records: PlaceRecord[], words: string[]): string[][] {
  const knownWords = new Set(records.flatMap(getSearchNames).flatMap((name) => name.words));
  const unknownWord = words.find(
    (word) => canHaveTypo(word) && !knownWords.has(word) && !isCategoryWord(word),
  );
  return unknownWord && words.length > 1 ? [words, [unknownWord]] : [words];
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

  for (const phrase of listPhrasesToCorrect(records, nameWords)) {
    const matches = rankRecords(await extendLookup(buildTypoRanges(phrase)), query, { allowsTypo: true });
    if (matches.length > 0) return matches;
  }
  return [];
}
