import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getWalkStatus, isArea, resetProgress, type Walk } from '../../domain/walk/walk';
import { Button } from '../../ui/Button';
import { useConfirmation } from '../common/useConfirmation';
import { useWalkStart } from '../common/useWalkStart';

const START_LABEL_KEYS = { planned: 'walk.start', started: 'walk.resume', completed: 'walk.repeat' } as const;

export function StartWalkButtons({ walk, isPlayable }: { walk: Walk; isPlayable: boolean }): ReactElement {
  const { t } = useTranslation();
  const { walkStore } = useRuntime();
  const confirmAction = useConfirmation();
  const startWalk = useWalkStart();
  const status = getWalkStatus(walk);
  const startLabel = t(
    isArea(walk) && status !== 'completed'
      ? 'area.start'
      : START_LABEL_KEYS[walk.isInProgress ? 'started' : status],
  );

  async function restartWalk(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('walk.startOver'),
      message: t('walk.startOverMessage'),
      confirmLabel: t('walk.startOver'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    walkStore.updateWalk(walk.id, resetProgress);
    await startWalk(walk, startLabel);
  }

  return (
    <>
      <Button
        icon={Footprints}
        label={startLabel}
        disabled={!isPlayable}
        onPress={() => void startWalk(walk, startLabel)}
      />
      {status === 'started' && (
        <Button
          variant="plain"
          label={t('walk.startOver')}
          disabled={!isPlayable}
          onPress={() => void restartWalk()}
        />
      )}
    </>
  );
}
