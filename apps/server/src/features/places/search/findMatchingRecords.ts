import { compact, maxBy, range } from 'es-toolkit';
import { isSettlement } from '../../../catalog/isSettlement';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import {
  addCorrections,
  buildPartRanges,
  buildPhraseRanges,
  type KeyLookup,
} from '../../../catalog/search-keys/keyRanges';
import { getSearchNames } from '../../../catalog/search-keys/searchNames';
import { findTypoMatches } from './findTypoMatches';
import { rankRecords, type SearchQuery } from './rankRecords';
import { scorePhrase } from './scoreNames';

const MIN_TOWN_PROMINENCE = 0.7;

type FindRecordsByKey = (lookup: KeyLookup) => Promise<PlaceRecord[]>;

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

/** Most words name a village somewhere, so a village is ignored when the whole query occurs in a name. */
function isVillageNameInsidePlaceName(
  settlement: PlaceRecord,
  records: PlaceRecord[],
  words: string[],
): boolean {
  const hasQueryInName = (record: PlaceRecord): boolean =>
    scorePhrase(getSearchNames(record), words.join(''), false) > 0;
  return settlement.prominence < MIN_TOWN_PROMINENCE && records.some(hasQueryInName);
}

/**
 * Looks up the query and its parts, then the same around a settlement that it names, and its corrections if
 * nothing matched. Each lookup includes the earlier ones, so a result comes from one snapshot of the catalog.
 */
export async function findMatchingRecords(
  findRecordsByKey: FindRecordsByKey,
  query: SearchQuery,
): Promise<RecordMatches> {
  const { words, locationBias } = query;
  const lookup: KeyLookup = {
    ranges: [...buildPhraseRanges(words), ...buildPartRanges(words)],
    centers: compact([locationBias]),
    correctionGroups: [],
  };
  let records = await findRecordsByKey(lookup);

  const namedSettlement = findNamedSettlement(records, words);
  if (namedSettlement && !isVillageNameInsidePlaceName(namedSettlement.settlement, records, words)) {
    lookup.centers.push(namedSettlement.settlement);
    lookup.ranges.push(...buildPhraseRanges(namedSettlement.otherWords));
    records = await findRecordsByKey(lookup);
  }

  const literalMatches = rankRecords(records, query);
  if (literalMatches.length > 0) return { records: literalMatches, isLiteral: true };

  const typoMatches = await findTypoMatches({
    query,
    nameWords: namedSettlement?.otherWords ?? words,
    records,
    extendLookup: (phrase) => findRecordsByKey(addCorrections(lookup, phrase.words, phrase.typoOffset)),
  });
  return { records: typoMatches, isLiteral: false };
}
