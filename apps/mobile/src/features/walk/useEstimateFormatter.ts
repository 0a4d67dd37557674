import { useTranslation } from 'react-i18next';
import { useDistanceFormatter } from '../common/useDistanceFormatter';

const ROUNDING_STEP_METERS = 10;

export function useRoundedDistanceFormatter(): (distanceMeters: number) => string {
  const formatDistance = useDistanceFormatter();
  return (distanceMeters) =>
    formatDistance(Math.max(1, Math.round(distanceMeters / ROUNDING_STEP_METERS)) * ROUNDING_STEP_METERS);
}

export function useEstimateFormatter(): (estimate: {
  distanceMeters: number;
  durationSeconds: number;
}) => string {
  const { t } = useTranslation();
  const formatDistance = useRoundedDistanceFormatter();
  return ({ distanceMeters, durationSeconds }) =>
    t('walk.estimate', {
      minutes: Math.max(1, Math.round(durationSeconds / 60)),
      distance: formatDistance(distanceMeters),
    });
}
