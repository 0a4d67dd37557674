import type { Coordinates } from '@tour-guide/geo';
import { useTranslation } from 'react-i18next';
import { getCourse } from '../../domain/walk/course';
import { useDistanceFormatter } from '../common/useDistanceFormatter';

type CourseFormatter = (from: Coordinates, to: Coordinates) => { distance: string; direction: string };

export function useCourseFormatter(): CourseFormatter {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  return (from, to) => {
    const { distanceMeters, direction } = getCourse(from, to);
    return { distance: formatDistance(distanceMeters), direction: t(`directions.${direction}`) };
  };
}
