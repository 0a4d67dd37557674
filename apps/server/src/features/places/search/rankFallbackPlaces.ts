import { isSettlement } from '@tour-guide/contracts';
import { type Match, rankCandidates, type SearchQuery } from '@tour-guide/search';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { normalizePlace } from './normalizePlace';

/** Wikipedia's settlements have about this much less prominence than the catalog's, yet York must precede New York. */
const SETTLEMENT_BONUS = 0.5;

/** Wikipedia also matches redirects and article text. Those results follow every match of a name. */
export function rankFallbackPlaces(places: PlaceRecord[], query: SearchQuery): Match<PlaceRecord>[] {
  const nameMatches = rankCandidates(places.map(normalizePlace), query).map((match) =>
    match.isExact && isSettlement(match.place) ? { ...match, score: match.score + SETTLEMENT_BONUS } : match,
  );
  if (query.isNearbyKind) return nameMatches;

  const otherPlaces = places.filter((place) => !nameMatches.some((match) => match.place === place));
  return [...nameMatches, ...otherPlaces.map((place) => ({ place, score: 0, isExact: false }))];
}
