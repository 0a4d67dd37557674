import { partition, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings, useTours } from '../../contexts/stateHooks';
import type { Sight } from '../../domain/sight';

interface SavedSights {
  inCurrentLanguage: Sight[];
  /** Also holds the sights of tours. A copy in the current language is preferred. */
  inAnyLanguage: Sight[];
}

export function useSavedSights(): SavedSights {
  const { savedAreas } = useStore(useRuntime().nearbyCache.store);
  const { language } = useSettings();
  const tours = useTours();

  return useMemo(() => {
    const [matchingAreas, otherAreas] = partition(savedAreas, ({ request }) => request.language === language);
    const inCurrentLanguage = matchingAreas.flatMap(({ sights }) => sights);
    const otherSights = [...otherAreas.flatMap(({ sights }) => sights), ...tours.map(({ sight }) => sight)];
    return {
      inCurrentLanguage,
      inAnyLanguage: uniqBy([...inCurrentLanguage, ...otherSights], ({ id }) => id),
    };
  }, [savedAreas, language, tours]);
}
