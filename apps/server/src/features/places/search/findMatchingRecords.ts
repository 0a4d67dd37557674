import { LANDMARK_PROMINENCE } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { compact, maxBy, range } from 'es-toolkit';
import { isSettlement } from '../isSettlement';
import type { PlaceRecord } from '../PlaceSource';
import { buildPartRanges, buildPhraseRanges, buildTypoRanges, type KeyRange } from './keyRanges';
import { rankRecords, type SearchQuery } from './rankRecords';
import { getSearchNames } from './searchNames';

export const MAX_SEARCH_RESULT_COUNT = 10;

export type FindRecordsByKey = (ranges: KeyRange[], centers: Coordinates[]) => Promise<PlaceRecord[]>;

export interface RecordMatches {
  /** Best first. */
  records: PlaceRecord[];
  /** False when nothing matched as typed, so any record is a guess at a typo. */
  isLiteral: boolean;
}

interface NamedSettlement {
  settlement: PlaceRecord;
  otherWords: string[];
}

/** Returns the most prominent settlement among `records` whose name starts or ends the query. */
function findNamedSettlement(records: PlaceRecord[], words: string[]): NamedSettlement | undefined {
  const splits = range(1, words.length).flatMap((index) => [
    { name: words.slice(index).join(''), otherWords: words.slice(0, index) },
    { name: words.slice(0, index).join(''), otherWords: words.slice(index) },
  ]);
  const namedSettlements = records.filter(isSettlement).flatMap((settlement) => {
    const names = getSearchNames(settlement).map(({ text }) => text);
    return splits
      .filter(({ name }) => names.includes(name))
      .map(({ otherWords }) => ({ settlement, otherWords }));
  });
  return maxBy(namedSettlements, ({ settlement }) => settlement.prominence);
}

function isConclusive(matches: PlaceRecord[]): boolean {
  return (
    matches.length >= MAX_SEARCH_RESULT_COUNT ||
    matches.some(({ prominence }) => prominence >= LANDMARK_PROMINENCE)
  );
}

/**
 * Widens the lookup until it finds good matches: the whole phrase, its parts, its parts around a settlement that
 * it names, and its corrections. Each lookup includes the earlier ones, so a result comes from one snapshot.
 */
export async function findMatchingRecords(
  findRecordsByKey: FindRecordsByKey,
  query: SearchQuery,
): Promise<RecordMatches> {
  const { words, locationBias } = query;
  const ranges = buildPhraseRanges(words);
  const centers = compact([locationBias]);

  let records = await findRecordsByKey(ranges, centers);
  let matches = rankRecords(records, query);

  if (!isConclusive(matches) && words.length > 1) {
    ranges.push(...buildPartRanges(words));
    records = await findRecordsByKey(ranges, centers);
    matches = rankRecords(records, query);
  }

  const namedSettlement = findNamedSettlement(records, words);
  if (namedSettlement) {
    centers.push(namedSettlement.settlement);
    ranges.push(...buildPhraseRanges(namedSettlement.otherWords));
    matches = rankRecords(await findRecordsByKey(ranges, centers), query);
  }
  if (matches.length > 0) return { records: matches, isLiteral: true };

  // The last word can be a city or a kind of sight, and then no key holds it.
  const nameWords = namedSettlement?.otherWords ?? words.slice(0, -1);
  ranges.push(...buildTypoRanges(words), ...buildTypoRanges(nameWords));
  return {
    records: rankRecords(await findRecordsByKey(ranges, centers), query, { allowsTypo: true }),
    isLiteral: false,
  };
}
