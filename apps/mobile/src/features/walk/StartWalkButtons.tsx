import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getWalkStatus, resetProgress, type Walk } from '../../domain/walk/walk';
import { Button } from '../../ui/Button';

const START_LABEL_KEYS = { planned: 'walk.start', started: 'walk.resume', completed: 'walk.repeat' } as const;

export function StartWalkButtons({ walk, isPlayable }: { walk: Walk; isPlayable: boolean }): ReactElement {
  const { t } = useTranslation();
  const { systemService, walkGuide, walkStore } = useRuntime();
  const status = getWalkStatus(walk);
  const startLabel = t(START_LABEL_KEYS[walk.isInProgress ? 'started' : status]);

  async function startWalk(): Promise<void> {
    const isConfirmed =
      walkGuide.store.getState().walkId === null ||
      (await systemService.confirmAction({
        title: t('walk.replaceTitle'),
        message: t('walk.replaceMessage'),
        confirmLabel: startLabel,
        cancelLabel: t('common.cancel'),
        isDestructive: false,
      }));
    if (isConfirmed) await walkGuide.startWalk(walk.id);
  }

  async function restartWalk(): Promise<void> {
    const isConfirmed = await systemService.confirmAction({
      title: t('walk.startOver'),
      message: t('walk.startOverMessage'),
      confirmLabel: t('walk.startOver'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    walkStore.updateWalk(walk.id, resetProgress);
    await startWalk();
  }

  return (
    <>
      <Button icon={Footprints} label={startLabel} disabled={!isPlayable} onPress={() => void startWalk()} />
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
