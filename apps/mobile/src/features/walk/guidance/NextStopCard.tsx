import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { Sight } from '../../../domain/sight';
import { AppText } from '../../../ui/AppText';
import { useAnnouncement } from '../../common/useAnnouncement';
import { DirectionsButton } from '../DirectionsButton';
import { useCourseFormatter } from '../formatterHooks';
import { WalkCard } from './WalkCard';

export function NextStopCard({ sight }: { sight: Sight }): ReactElement {
  const { t } = useTranslation();
  const { arrivalMonitor, walkGuide, walkTracker } = useRuntime();
  const formatCourse = useCourseFormatter();
  const { currentSight } = useStore(walkGuide.store);
  const origin = useStore(walkTracker.store).position ?? currentSight;
  const hasArrived = useStore(arrivalMonitor.store, ({ sightIds }) => sightIds.includes(sight.id));
  useAnnouncement(hasArrived ? `${t('walk.arrived')}: ${sight.name}` : null);

  return (
    <WalkCard action={<DirectionsButton destination={sight} />}>
      <AppText variant="label" color="accent">
        {t(hasArrived ? 'walk.arrived' : 'walk.nextStop')}
      </AppText>
      <AppText variant="title">{sight.name}</AppText>
      {sight.localName !== null && <AppText color="secondaryText">{sight.localName}</AppText>}
      {origin && origin !== sight && !hasArrived && (
        <AppText>{t('walk.course', formatCourse(origin, sight))}</AppText>
      )}
    </WalkCard>
  );
}
