import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../contexts/RuntimeContext';
import type { Walk } from '../../../domain/walk/walk';
import { AppText } from '../../../ui/AppText';
import { useAnnouncement } from '../../common/useAnnouncement';
import { DirectionsButton } from '../DirectionsButton';
import { useCourseFormatter } from '../formatterHooks';
import { WalkCard } from './WalkCard';

/** Closes a completed walk, with the way back from where the visitor has just completed it. */
export function WalkSummary({ walk }: { walk: Walk }): ReactElement {
  const { t } = useTranslation();
  const formatCourse = useCourseFormatter();
  const { walkGuide } = useRuntime();
  const { completion } = useStore(walkGuide.store);
  const isJustCompleted = completion?.walkId === walk.id;
  const visitedCount = walk.stops.filter(({ status }) => status === 'visited').length;
  useAnnouncement(isJustCompleted ? t('walk.completed') : null);
  useEffect(() => () => walkGuide.dismissCompletion(walk.id), [walkGuide, walk.id]);

  return (
    <WalkCard action={<DirectionsButton destination={{ ...walk.start, name: t('walk.startPoint') }} />}>
      <AppText variant="label" color="accent">
        {t('walk.visitedCount', { done: visitedCount, total: walk.stops.length })}
      </AppText>
      <AppText variant="title">{t('walk.completed')}</AppText>
      {isJustCompleted && completion.position && (
        <AppText>{t('walk.wayBack', formatCourse(completion.position, walk.start))}</AppText>
      )}
    </WalkCard>
  );
}
