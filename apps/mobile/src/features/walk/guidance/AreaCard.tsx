import Headphones from 'lucide-react-native/icons/headphones';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { AreaStartNotice } from '../../common/AreaStartNotice';
import { useAnnouncement } from '../../common/useAnnouncement';
import { useAreaStart } from '../../common/useAreaStart';
import { WalkCard } from './WalkCard';

/** Explains a running area, and offers the next one beyond its edge. */
export function AreaCard(): ReactElement | null {
  const { t } = useTranslation();
  const { walkGuide, walkTracker } = useRuntime();
  const { guidance } = useStore(walkGuide.guidanceStore);
  const isManual = useStore(walkTracker.store, () => walkTracker.isManual());
  const areaStart = useAreaStart();
  useAnnouncement(guidance?.type === 'outsideArea' ? t('area.outside') : null);
  if (isManual) return null;

  if (guidance?.type !== 'outsideArea') {
    return (
      <WalkCard icon={Headphones}>
        <AppText>{t('spoken.areaStart')}</AppText>
      </WalkCard>
    );
  }
  return (
    <>
      <WalkCard icon={MapPinned}>
        <AppText variant="headline">{t('area.outside')}</AppText>
      </WalkCard>
      <AreaStartNotice areaStart={areaStart} />
      <Button
        label={t('area.next')}
        aria-busy={areaStart.isPending}
        disabled={areaStart.isPending}
        onPress={() => areaStart.mutate(guidance.position)}
      />
    </>
  );
}
