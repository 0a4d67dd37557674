import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { findStopTour } from '../../domain/walk/stopTour';
import type { Walk } from '../../domain/walk/walk';

/** False while the walk or one of its tours is only in memory, because writing it has failed. */
export function useIsWalkSaved(walk: Walk): boolean {
  const { tourStore, walkStore, writeQueue } = useRuntime();
  return useStore(writeQueue.store, ({ failedKeys }) => {
    if (failedKeys.length === 0) return true;
    const tours = walk.stops.flatMap(({ sight }) => findStopTour(tourStore.getTours(), walk, sight) ?? []);
    return walkStore.isWalkSaved(walk.id) && tours.every(({ id }) => tourStore.isTourSaved(id));
  });
}
