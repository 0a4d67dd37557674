import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import type { Sight } from '../sight';

/** A street can lead away from a stop for a while, so passing over more stops takes more evidence. */
const RETREAT_METERS_PER_STOP = 50;

/** How the visitor has moved relative to the next stop since it became the next one. */
export interface Approach {
  sightId: string;
  distanceMeters: number;
  minDistanceMeters: number;
}

export function updateApproach(
  approach: Approach | null,
  nextSight: Sight | undefined,
  position: Coordinates,
): Approach | null {
  if (!nextSight) return null;
  const distanceMeters = getDistanceMeters(position, nextSight);
  const previousMinMeters = approach?.sightId === nextSight.id ? approach.minDistanceMeters : Infinity;
  return {
    sightId: nextSight.id,
    distanceMeters,
    minDistanceMeters: Math.min(previousMinMeters, distanceMeters),
  };
}

/** Returns how many stops an arrival may pass over. It is 0 while the visitor is heading for the next stop. */
export function countSkippableStops(approach: Approach | null): number {
  if (!approach) return 0;
  return Math.floor((approach.distanceMeters - approach.minDistanceMeters) / RETREAT_METERS_PER_STOP);
}
