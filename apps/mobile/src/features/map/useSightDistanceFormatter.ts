import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { useLocationFix } from '../../contexts/stateHooks';
import { useDistanceFormatter } from '../common/useDistanceFormatter';

/** Distances are from the user when their position is known, and otherwise from `center`. */
export function useSightDistanceFormatter(center: Coordinates): (sight: Coordinates) => string {
  const origin = useLocationFix() ?? center;
  const formatDistance = useDistanceFormatter();
  return (sight) => formatDistance(getDistanceMeters(origin, sight));
}
