import { listBundledCities } from '@tour-guide/bundled-sights';
import type { Place } from '@tour-guide/contracts';
import { useMemo } from 'react';
import { useSettings } from '../../../contexts/stateHooks';

export function useBundledCities(): Place[] {
  const { language } = useSettings();
  return useMemo(() => listBundledCities(language), [language]);
}
