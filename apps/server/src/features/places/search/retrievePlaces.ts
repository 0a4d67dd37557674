import { isSettlement } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { type SearchQuery, trimStopWords } from '@tour-guide/search';
import { maxBy, range, uniq, uniqBy } from 'es-toolkit';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { getSearchCell, getSearchCellsAround } from '../../../catalog/grids';
import {
  buildPartRanges,
  buildPhraseRanges,
  type KeyRange,
  listParts,
} from '../../../catalog/search-keys/keyRanges';
import { normalizePlaceNames } from '../../../catalog/search-keys/normalizeNames';
import type { PlaceIndex } from '../../../catalog/search-keys/PlaceIndex';
import { findCorrectionRanges } from './findCorrectionRanges';

const MIN_TOWN_PROMINENCE = 0.7;
const KIND_RADIUS_METERS = 10_000;

interface NamedSettlement {
  settlement: PlaceRecord;
  /** The indexes of the query's other words, as for `slice`. */
  startIndex: number;
  endIndex: number;
}

function buildRanges(variants: string[][]): KeyRange[] {
  return [...variants.flatMap(buildPhraseRanges), ...buildPartRanges(uniq(variants.flatMap(listParts)))];
}

function omitWorldwideKeys(ranges: KeyRange[]): KeyRange[] {
  return ranges.map((keyRange) => ({ ...keyRange, globalLimit: 0 }));
}

/** Returns the most prominent settlement among `places` whose name starts or ends the query. */
function findNamedSettlement(words: string[], places: PlaceRecord[]): NamedSettlement | undefined {
  const splits = range(1, words.length).flatMap((index) => [
    { name: words.slice(index).join(''), startIndex: 0, endIndex: index },
    { name: words.slice(0, index).join(''), startIndex: index, endIndex: Infinity },
  ]);
  // Most words name a village somewhere, so a village is ignored when the whole query occurs in a name.
  const queryText = words.join('');
  const isPartOfName = places.some((place) =>
    normalizePlaceNames(place).some(({ text }) => text.includes(queryText)),
  );
  const namedSettlements = places
    .filter((place) => isSettlement(place) && (!isPartOfName || place.prominence >= MIN_TOWN_PROMINENCE))
    .flatMap((settlement) =>
      splits
        .filter(({ name }) => normalizePlaceNames(settlement).some(({ text }) => text === name))
        .map((split) => ({ ...split, settlement })),
    );
  return maxBy(namedSettlements, ({ settlement }) => settlement.prominence);
}

/** Omits what the first lookup has read: the worldwide keys, and the parts around `locationBias`. */
function buildSettlementRanges(
  variants: string[][],
  settlement: Coordinates,
  { locationBias }: SearchQuery,
): KeyRange[] {
  const isAtBias = locationBias && getSearchCellsAround(locationBias).includes(getSearchCell(settlement));
  return omitWorldwideKeys(isAtBias ? variants.flatMap(buildPhraseRanges) : buildRanges(variants));
}

async function findPlacesOfKind(
  index: PlaceIndex,
  { kindQuery }: SearchQuery,
  center?: Coordinates,
): Promise<PlaceRecord[]> {
  if (!kindQuery || !center) return [];
  const { categories, needsName, words } = kindQuery.kind;
  return [
    ...(categories.length > 0 ? await index.findByCategory(categories, center, KIND_RADIUS_METERS) : []),
    ...(needsName ? await index.findByKey(omitWorldwideKeys(buildPhraseRanges([words[0]])), center) : []),
  ];
}

/** Looks further, depending on what `places`, the result for the query as typed, reveal about it. */
async function findFurtherPlaces(
  index: PlaceIndex,
  query: SearchQuery,
  places: PlaceRecord[],
): Promise<PlaceRecord[]> {
  if (query.isNearbyKind) return findPlacesOfKind(index, query, query.locationBias);

  const { settlement, startIndex, endIndex } = findNamedSettlement(query.words, places) ?? {};
  const nameVariants = query.variants.map((words) => words.slice(startIndex, endIndex));
  const ranges = [
    ...(settlement ? buildSettlementRanges(nameVariants, settlement, query) : []),
    ...(await findCorrectionRanges(index, query, trimStopWords(nameVariants[0]), places)),
  ];
  return [
    ...(ranges.length > 0 ? await index.findByKey(ranges, settlement ?? query.locationBias) : []),
    ...(await findPlacesOfKind(index, query, settlement)),
  ];
}

/** Returns the places that could match the query, in no order. Their number does not grow with the catalog. */
export async function retrievePlaces(index: PlaceIndex, query: SearchQuery): Promise<PlaceRecord[]> {
  // The parts of "things to do" name nothing.
  const ranges = query.isNearbyKind ? buildPhraseRanges(query.words) : buildRanges(query.variants);
  const places = await index.findByKey(ranges, query.locationBias);
  const furtherPlaces = await findFurtherPlaces(index, query, places);
  return uniqBy([...places, ...furtherPlaces], ({ id }) => id);
}
