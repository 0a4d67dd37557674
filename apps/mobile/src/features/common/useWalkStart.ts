import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isArea, type Walk } from '../../domain/walk/walk';
import { useConfirmation } from './useConfirmation';

/** Returns a function that starts a walk, and asks before it ends another. One area follows another unasked. */
export function useWalkStart(): (walk: Walk, confirmLabel: string) => Promise<void> {
  const { t } = useTranslation();
  const { walkGuide, walkStore } = useRuntime();
  const confirmAction = useConfirmation();

  return async (walk, confirmLabel) => {
    const runningWalk = walkStore.getWalks().find(({ id }) => id === walkGuide.store.getState().walkId);
    const isConfirmed =
      !runningWalk ||
      (isArea(runningWalk) && isArea(walk)) ||
      (await confirmAction({
        title: t('walk.replaceTitle'),
        message: t('walk.replaceMessage'),
        confirmLabel,
      }));
    if (isConfirmed) await walkGuide.startWalk(walk.id);
  };
}
