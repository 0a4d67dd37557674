import { isLandmark, isSettlement, type Language, type Place } from '@tour-guide/contracts';
import { findNearestPathPoint } from '@tour-guide/geo';
import { maxBy, partition } from 'es-toolkit';
import { localizePlace } from '../../../catalog/localizePlace';
import { queryNearbyRecords } from '../../../catalog/queries/queryNearbyRecords';
import type { Queryable } from '../../../database/runWithPooledClient';
import { isBuilding, isNearSight, isSite, type Sight } from '../Sight';
import type { Corner } from './findCorners';

const MAX_DISTANCE_METERS = 40;
const MAX_BUILDING_DISTANCE_METERS = 60;
const MAX_LANDMARK_DISTANCE_METERS = 80;
const MINOR_SIGHT_LIMIT = 4;

function selectName(places: Place[]): string | null {
  const noticeablePlaces = places.filter((place) => place.category !== 'plaque' && !isSettlement(place));
  return maxBy(noticeablePlaces, ({ prominence }) => prominence)?.name ?? null;
}

/** A site marks a corner only by its boundary, such as the wall of a palace. */
function isVisibleFrom(sight: Sight, corner: Corner): boolean {
  if (isSite(sight)) return findNearestPathPoint(sight.outline, corner).distanceMeters <= MAX_DISTANCE_METERS;
  if (isLandmark(sight.place)) return isNearSight(sight, corner, MAX_LANDMARK_DISTANCE_METERS);
  return isBuilding(sight) && isNearSight(sight, corner, MAX_BUILDING_DISTANCE_METERS);
}

/**
 * Names the most prominent of `sights` at a corner, or else a minor one that only the catalog has, or else, where
 * the way has no name either, a large one in view.
 */
export async function findSightName(
  client: Queryable,
  sights: Sight[],
  corner: Corner,
  language: Language,
): Promise<string | null> {
  // "At the Tiergarten" would not say where to turn.
  const [sites, otherSights] = partition(sights, isSite);
  const nearSights = otherSights.filter((sight) => isNearSight(sight, corner, MAX_DISTANCE_METERS));
  const name = selectName(nearSights.map(({ place }) => place));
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

  return selectName(sights.filter((sight) => isVisibleFrom(sight, corner)).map(({ place }) => place));
}
