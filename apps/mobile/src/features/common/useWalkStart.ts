import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isArea, type Walk } from '../../domain/walk/walk';

/** Returns a function that starts a walk, and asks before it ends another. One area follows another unasked. */
export function useWalkStart(): (walk: Walk, confirmLabel: string) => Promise<void> {
  const { t } = useTranslation();
  const { systemService, walkGuide, walkStore } = useRuntime();

  return async (walk, confirmLabel) => {
    const runningWalk = walkStore.getWalks().find(({ id }) => id === walkGuide.store.getState().walkId);
    const isConfirmed =
      !runningWalk ||
      (isArea(runningWalk) && isArea(walk)) ||
      (await systemService.confirmAction({
        title: t('walk.replaceTitle'),
        message: t('walk.replaceMessage'),
        confirmLabel,
        cancelLabel: t('common.cancel'),
        isDestructive: false,
      }));
    if (isConfirmed) await walkGuide.startWalk(walk.id);
  };
}
