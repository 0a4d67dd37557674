import { MIN_STOP_COUNT, type WalkPace, type walkPlanRequestSchema } from '@tour-guide/contracts';
import { difference, union } from 'es-toolkit';
import type { z } from 'zod';

/** A request with its defaults applied. */
export type WalkOptions = z.output<typeof walkPlanRequestSchema>;

const METERS_PER_SECOND: Record<WalkPace, number> = { normal: 1.25, relaxed: 0.9 };

export function getWalkingSeconds(distanceMeters: number, { pace }: WalkOptions): number {
  return distanceMeters / METERS_PER_SECOND[pace];
}

/** Returns how far along the paths a walk with the fewest stops can lead from its start. */
export function getRangeMeters(options: WalkOptions): number {
  const walkingSeconds = options.durationMinutes * 60 - MIN_STOP_COUNT * options.stopDurationSeconds;
  return (walkingSeconds * METERS_PER_SECOND[options.pace]) / (options.isRoundTrip ? 2 : 1);
}

/** Returns the ids of the stops that the user chose. */
export function getRequiredIds({ stopIds = [], includedPlaceIds, excludedPlaceIds }: WalkOptions): string[] {
  return difference(union(stopIds, includedPlaceIds), excludedPlaceIds);
}
