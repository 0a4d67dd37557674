import { isLandmark, isSettlement, type Language, type Place } from '@tour-guide/contracts';
import { maxBy, partition } from 'es-toolkit';
import { localizePlace } from '../../../catalog/localizePlace';
import { queryNearbyRecords } from '../../../catalog/queries/queryNearbyRecords';
import type { Queryable } from '../../../database/runWithPooledClient';
import { isNearSight, isSite, type Sight } from '../Sight';
import type { Corner } from './findCorners';

const MAX_DISTANCE_METERS = 40;
const MAX_LANDMARK_DISTANCE_METERS = 80;
const MINOR_SIGHT_LIMIT = 4;

function selectName(places: Place[]): string | null {
  const noticeablePlaces = places.filter((place) => place.category !== 'plaque' && !isSettlement(place));
  return maxBy(noticeablePlaces, ({ prominence }) => prominence)?.name ?? null;
}

function findPlacesNear(sights: Sight[], corner: Corner, maxDistanceMeters: number): Place[] {
  return sights.filter((sight) => isNearSight(sight, corner, maxDistanceMeters)).map(({ place }) => place);
}

/**
 * Names the most prominent of `sights` at a corner, or else a minor one that only the catalog has, or else, where
 * the way has no name either, a landmark in view.
 */
export async function findSightName(
  client: Queryable,
  sights: Sight[],
  corner: Corner,
  language: Language,
): Promise<string | null> {
  // "At the Tiergarten" would not say where to turn.
  const [sites, otherSights] = partition(sights, isSite);
  const name = selectName(findPlacesNear(otherSights, corner, MAX_DISTANCE_METERS));
  if (name) return name;

  const records = await queryNearbyRecords(client, {
    lat: corner.lat,
    lng: corner.lng,
    radius: MAX_DISTANCE_METERS,
    limit: MINOR_SIGHT_LIMIT,
  });
  const minorRecords = records.filter(({ id }) => !sites.some(({ place }) => place.id === id));
  const minorName = selectName(minorRecords.map((record) => localizePlace(record, language)));
  if (minorName !== null || corner.after.streetName !== null) return minorName;

  return selectName(findPlacesNear(otherSights, corner, MAX_LANDMARK_DISTANCE_METERS).filter(isLandmark));
}
