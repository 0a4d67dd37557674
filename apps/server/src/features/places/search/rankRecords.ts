import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { orderBy } from 'es-toolkit';
import type { PlaceRecord } from '../../../catalog/catalogTypes';
import { scoreMatch } from './scoreMatch';

/** Enough to put a town before a famous one of the same name, and too little to put a statue before a city. */
const MAX_PROXIMITY_SCORE = 0.4;
const HALF_PROXIMITY_DISTANCE_METERS = 50_000;

export interface SearchQuery {
  words: string[];
  locationBias?: Coordinates;
}

function scoreProximity(record: PlaceRecord, locationBias?: Coordinates): number {
  if (!locationBias) return 0;
  return MAX_PROXIMITY_SCORE / (1 + getDistanceMeters(locationBias, record) / HALF_PROXIMITY_DISTANCE_METERS);
}

/** Returns the records that match, by the sum of their match, prominence and proximity scores. */
export function rankRecords(
  records: PlaceRecord[],
  { words, locationBias }: SearchQuery,
  { allowsTypo = false } = {},
): PlaceRecord[] {
  const matches = records.flatMap((record) => {
    const matchScore = scoreMatch(record, words, allowsTypo);
    if (matchScore === 0) return [];
    return { record, score: matchScore + record.prominence + scoreProximity(record, locationBias) };
  });
  return orderBy(matches, ['score', ({ record }) => record.id], ['desc', 'asc']).map(({ record }) => record);
}
