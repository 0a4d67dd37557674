import type { NearbyRequest } from '@tour-guide/contracts';
import { type Coordinates, filterByRadius, sortByDistance } from '@tour-guide/geo';
import { type BundledRecord, getBundledRecords, isBundledCity } from './records';

/** Returns the sights within `radius`, nearest first; the most prominent ones when there are more than `limit`. */
export function findBundledRecordsNearby(request: Omit<NearbyRequest, 'language'>): BundledRecord[] {
  const sights = filterByRadius(getBundledRecords(), request, request.radius)
    .filter((record) => !isBundledCity(record))
    .sort((first, second) => second.prominence - first.prominence)
    .slice(0, request.limit);
  return sortByDistance(sights, request);
}

/** Returns the city whose center is nearest to `point`, or null when none is within `maxDistanceMeters`. */
export function findNearestBundledCity(point: Coordinates, maxDistanceMeters: number): BundledRecord | null {
  const cities = filterByRadius(getBundledRecords().filter(isBundledCity), point, maxDistanceMeters);
  return sortByDistance(cities, point).at(0) ?? null;
}
