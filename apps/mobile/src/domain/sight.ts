import { type Place, placeSchema } from '@tour-guide/contracts';
import { orderBy } from 'es-toolkit/array/orderBy';
import { z } from 'zod';

export const sightSchema = placeSchema.extend({ fetchedAt: z.iso.datetime() });
export type Sight = z.infer<typeof sightSchema>;

export function createSight(place: Place): Sight {
  return { ...place, fetchedAt: new Date().toISOString() };
}

export function sortByProminence(sights: readonly Sight[]): Sight[] {
  return orderBy(sights, ['prominence', 'id'], ['desc', 'asc']);
}
