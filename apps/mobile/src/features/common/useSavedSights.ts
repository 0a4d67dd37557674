import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import type { Sight } from '../../domain/sight';

interface SavedSights {
  inCurrentLanguage: Sight[];
  /** Also holds the sights of tours. A copy in the current language is preferred. */
  inAnyLanguage: Sight[];
}

export function useSavedSights(): SavedSights {
  const { nearbyCache, tourStore } = useRuntime();
  const { savedAreas } = useStore(nearbyCache.store);
  const { language } = useSettings();
  const tourSights = useStore(
    tourStore.store,
    useShallow(({ tours }) => tours.map(({ sight }) => sight)),
  );

  return useMemo(() => {
    const [matchingAreas, otherAreas] = partition(savedAreas, ({ request }) => request.language === language);
    const inCurrentLanguage = matchingAreas.flatMap(({ sights }) => sights);
    const otherSights = [...otherAreas.flatMap(({ sights }) => sights), ...tourSights];
    return {
      inCurrentLanguage,
      inAnyLanguage: uniqBy([...inCurrentLanguage, ...otherSights], ({ id }) => id),
    };
  }, [savedAreas, language, tourSights]);
}
