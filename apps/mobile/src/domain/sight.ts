import { type Place, type PlaceDetails, placeSchema } from '@tour-guide/contracts';
import { orderBy } from 'es-toolkit/array/orderBy';
import { z } from 'zod';

export const sightSchema = placeSchema.extend({ fetchedAt: z.iso.datetime() });
export type Sight = z.infer<typeof sightSchema>;

export function createSight(place: Place): Sight {
  return { ...place, fetchedAt: new Date().toISOString() };
}

/** A bundled sight is famous enough to be told without a source, and a failure says nothing about a linked one. */
export function isLittleKnown({ id, hasSource }: Sight, { sources, isPartial }: PlaceDetails): boolean {
  if (sources.length > 0 || id.startsWith('bundled:')) return false;
  return !isPartial || hasSource === false;
}

export function sortByProminence(sights: readonly Sight[]): Sight[] {
  return orderBy(sights, ['prominence', 'id'], ['desc', 'asc']);
}
