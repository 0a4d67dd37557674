import { isSettlement } from '@tour-guide/contracts';
import { orderBy } from 'es-toolkit';
import type { Pool } from 'pg';
import { BUNDLED_PLACES } from '../../catalog/bundled/bundledPlaces';
import type { PlaceRecord } from '../../catalog/catalogTypes';
import { resolvePlaces } from '../../catalog/merging/resolvePlaces';
import { queryLinkedSights } from '../../catalog/narrations/queryLinkedSights';
import { StartupError } from '../../StartupError';
import type { NarrationOptions } from './parseNarrationOptions';

/** A link can lead to no article, and a bundled duplicate can raise a sight's prominence. */
const SPARE_CANDIDATE_COUNT = 2_000;

async function listRegionSights(pool: Pool, region: string, limit: number): Promise<PlaceRecord[]> {
  const records = await queryLinkedSights(pool, region, 2 * limit + SPARE_CANDIDATE_COUNT);
  if (!records) throw new StartupError(`--region: no region is named "${region}". See npm run list:regions.`);
  return resolvePlaces(pool, records);
}

/** Returns the sights that can have a source, most prominent first, in the same order on every run. */
export async function listCandidates(
  pool: Pool,
  { region, limit }: NarrationOptions,
): Promise<PlaceRecord[]> {
  const sights =
    region === undefined
      ? BUNDLED_PLACES.filter((place) => !isSettlement(place))
      : await listRegionSights(pool, region, limit);
  return orderBy(sights, ['prominence', 'id'], ['desc', 'asc']);
}
