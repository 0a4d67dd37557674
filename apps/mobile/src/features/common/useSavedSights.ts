import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import type { Sight } from '../../domain/sight';

/** Returns the sights of cached areas and of tours. A copy in the current language is preferred. */
export function useSavedSights(): Sight[] {
  const { nearbyCache, tourStore } = useRuntime();
  const { cachedAreas } = useStore(nearbyCache.store);
  const { language } = useSettings();
  const tourSights = useStore(
    tourStore.store,
    useShallow(({ tours }) => tours.map(({ sight }) => sight)),
  );

  return useMemo(() => {
    const [matchingAreas, otherAreas] = partition(
      cachedAreas,
      ({ request }) => request.language === language,
    );
    const areaSights = [...matchingAreas, ...otherAreas].flatMap(({ sights }) => sights);
    return uniqBy([...areaSights, ...tourSights], ({ id }) => id);
  }, [cachedAreas, language, tourSights]);
}
