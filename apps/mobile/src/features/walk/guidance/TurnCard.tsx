import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import Undo from 'lucide-react-native/icons/undo-2';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useSettings } from '../../../contexts/stateHooks';
import type { Walk } from '../../../domain/walk/walk';
import { formatTurn } from '../../../i18n/formatTurn';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { useCourseFormatter, useRoundedDistanceFormatter } from '../formatterHooks';
import { WalkCard } from './WalkCard';

const TURN_ICONS = { left: CornerUpLeft, right: CornerUpRight, back: Undo };

/** Shows the next turn of the running walk or the way back to its route, and mutes the spoken directions. */
export function TurnCard({ walk: { areDirectionsMuted } }: { walk: Walk }): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { language } = useSettings();
  const { walkGuide, walkTracker } = useRuntime();
  const formatCourse = useCourseFormatter();
  const formatDistance = useRoundedDistanceFormatter();
  const { guidance } = useStore(walkGuide.guidanceStore);
  const isManual = useStore(walkTracker.store, () => walkTracker.isManual());
  if (isManual) return null;

  const muteButton = (
    <IconButton
      icon={areDirectionsMuted ? VolumeOff : Volume}
      label={t(areDirectionsMuted ? 'walk.unmute' : 'walk.mute')}
      onPress={() => walkGuide.setDirectionsMuted(!areDirectionsMuted)}
    />
  );

  switch (guidance?.type) {
    case 'turn':
      return (
        <WalkCard icon={TURN_ICONS[guidance.turn.turnDirection]} action={muteButton}>
          <AppText variant="label" color="accent">
            {t('walk.turnDistance', { distance: formatDistance(guidance.distanceMeters) })}
          </AppText>
          <AppText variant="headline">{formatTurn(i18n, guidance.turn, language)}</AppText>
        </WalkCard>
      );
    case 'wrongWay':
      return (
        <WalkCard icon={Undo} action={muteButton}>
          <AppText variant="headline">{t('spoken.wrongWay')}</AppText>
        </WalkCard>
      );
    case 'toRoute':
    case 'offRoute':
      return (
        <WalkCard icon={RouteOff} action={muteButton}>
          <AppText variant="headline">
            {t(`walk.${guidance.type}`, formatCourse(guidance.position, guidance.routePoint))}
          </AppText>
        </WalkCard>
      );
    default:
      return (
        <WalkCard icon={Route} action={muteButton}>
          <AppText variant="headline">{t('walk.followRoute')}</AppText>
        </WalkCard>
      );
  }
}
