import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import type { Sight } from '../sight';

/** A street can lead away from a stop for a while, so passing over more stops takes more evidence. */
const RETREAT_METERS_PER_STOP = 50;
/** The last stop completes the walk, after which a stop that was passed over by mistake can no longer play. */
const LAST_STOP_FACTOR = 2;

/** How a visitor who follows no path has moved relative to the next stop, since it became the next one. */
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

/**
 * Returns the upcoming sights that must wait for their turn: all but the first while the visitor heads for it, and
 * fewer the farther they have moved away from it.
 */
export function listWaitingSights(upcomingSights: readonly Sight[], approach: Approach | null): Sight[] {
  const retreatMeters = approach ? approach.distanceMeters - approach.minDistanceMeters : 0;
  return upcomingSights.filter((_sight, index) => {
    const factor = index === upcomingSights.length - 1 ? LAST_STOP_FACTOR : 1;
    return retreatMeters < index * RETREAT_METERS_PER_STOP * factor;
  });
}
