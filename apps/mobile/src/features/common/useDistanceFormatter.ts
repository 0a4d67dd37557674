import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import { formatDistance } from '../../i18n/formatDistance';

export function useDistanceFormatter(): (distanceMeters: number) => string {
  const { i18n } = useRuntime();
  const settings = useSettings();
  return (distanceMeters) => formatDistance(i18n, distanceMeters, settings);
}
