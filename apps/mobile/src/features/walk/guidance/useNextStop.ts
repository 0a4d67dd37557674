import { useStore } from 'zustand';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useTours } from '../../../contexts/stateHooks';
import type { Sight } from '../../../domain/sight';
import type { Tour } from '../../../domain/tour';
import { findStopTour } from '../../../domain/walk/stopTour';
import { isArea, listPendingSights, type Walk } from '../../../domain/walk/walk';
import { listLoadedItems } from '../../../state/playback/queueState';
import { isNarrationItem } from '../../../state/playback/speechItem';

export interface NextStop {
  sight: Sight;
  /** Undefined until it is downloaded. */
  tour: Tour | undefined;
}

/** Returns the first pending stop whose narration is not already in the player. An area has none. */
export function useNextStop(walk: Walk | undefined): NextStop | undefined {
  const tours = useTours();
  const loadedNarrations = listLoadedItems(useStore(useRuntime().speechQueue.store)).filter(isNarrationItem);
  if (!walk || isArea(walk)) return undefined;
  return listPendingSights(walk)
    .map((sight) => ({ sight, tour: findStopTour(tours, walk, sight) }))
    .find(({ tour }) => !loadedNarrations.some(({ tourId }) => tourId === tour?.id));
}
