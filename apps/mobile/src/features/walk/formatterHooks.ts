import type { Coordinates } from '@tour-guide/geo';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import { getCourse } from '../../domain/walk/course';
import type { Estimate } from '../../domain/walk/estimateWalk';
import { formatDistance } from '../../i18n/formatDistance';

const ROUNDING_STEP_METERS = 10;

function useDistanceFormatter(): (distanceMeters: number) => string {
  const { i18n } = useRuntime();
  const settings = useSettings();
  return (distanceMeters) => formatDistance(i18n, distanceMeters, settings);
}

export function useRoundedDistanceFormatter(): (distanceMeters: number) => string {
  const formatDistance = useDistanceFormatter();
  return (distanceMeters) =>
    formatDistance(Math.max(1, Math.round(distanceMeters / ROUNDING_STEP_METERS)) * ROUNDING_STEP_METERS);
}

export function useEstimateFormatter(): (estimate: Estimate) => string {
  const { t } = useTranslation();
  const formatDistance = useRoundedDistanceFormatter();
  return ({ distanceMeters, durationSeconds }) =>
    t('walk.estimate', {
      minutes: Math.max(1, Math.round(durationSeconds / 60)),
      distance: formatDistance(distanceMeters),
    });
}

type CourseFormatter = (from: Coordinates, to: Coordinates) => { distance: string; direction: string };

export function useCourseFormatter(): CourseFormatter {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  return (from, to) => {
    const { distanceMeters, direction } = getCourse(from, to);
    return { distance: formatDistance(distanceMeters), direction: t(`directions.${direction}`) };
  };
}
