import type { Language, Place } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { maxBy, partition } from 'es-toolkit';
import { isSettlement } from '../../../catalog/isSettlement';
import { localizePlace } from '../../../catalog/localizePlace';
import { queryNearbyRecords } from '../../../catalog/queries/queryNearbyRecords';
import type { Queryable } from '../../../database/runWithPooledClient';
import { isNearSight, isSite, type Sight } from '../Sight';

const MAX_DISTANCE_METERS = 40;
const MINOR_SIGHT_LIMIT = 4;

function selectName(places: Place[]): string | null {
  const noticeablePlaces = places.filter((place) => place.category !== 'plaque' && !isSettlement(place));
  return maxBy(noticeablePlaces, ({ prominence }) => prominence)?.name ?? null;
}

/** Names the most prominent of `sights` at a corner, or else a minor one that only the catalog has. */
export async function findSightName(
  client: Queryable,
  sights: Sight[],
  { lat, lng }: Coordinates,
  language: Language,
): Promise<string | null> {
  // "At the Tiergarten" would not say where to turn.
  const [sites, otherSights] = partition(sights, isSite);
  const cornerSights = otherSights.filter((sight) => isNearSight(sight, { lat, lng }, MAX_DISTANCE_METERS));
  const name = selectName(cornerSights.map(({ place }) => place));
  if (name) return name;

  const records = await queryNearbyRecords(client, {
    lat,
    lng,
    radius: MAX_DISTANCE_METERS,
    limit: MINOR_SIGHT_LIMIT,
  });
  const minorRecords = records.filter(({ id }) => !sites.some(({ place }) => place.id === id));
  return selectName(minorRecords.map((record) => localizePlace(record, language)));
}
