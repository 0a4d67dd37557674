import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Sight } from '../../domain/sight';
import { getCourse } from '../../domain/walk/course';
import { AppText } from '../../ui/AppText';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { useAnnouncement } from '../common/useAnnouncement';
import { useDistanceFormatter } from '../common/useDistanceFormatter';
import { DirectionsButton } from './DirectionsButton';

export function NextStopCard({ sight }: { sight: Sight }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { walkGuide, walkTracker } = useRuntime();
  const formatDistance = useDistanceFormatter();
  const { currentSight, queuedSightIds } = useStore(walkGuide.store);
  const origin = useStore(walkTracker.store).position ?? currentSight;
  const hasArrived = queuedSightIds.includes(sight.id);
  const course = origin && getCourse(origin, sight);
  useAnnouncement(hasArrived ? `${t('walk.arrived')}: ${sight.name}` : null);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View accessible style={styles.texts}>
        <AppText variant="label" color="accent">
          {t(hasArrived ? 'walk.arrived' : 'walk.nextStop')}
        </AppText>
        <AppText variant="title">{sight.name}</AppText>
        {sight.localName !== null && <AppText color="secondaryText">{sight.localName}</AppText>}
        {course && !hasArrived && (
          <AppText>
            {t('walk.course', {
              distance: formatDistance(course.distanceMeters),
              direction: t(`directions.${course.direction}`),
            })}
          </AppText>
        )}
      </View>
      <DirectionsButton sight={sight} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg, borderRadius: CORNER_RADIUS },
  texts: { flex: 1 },
});
