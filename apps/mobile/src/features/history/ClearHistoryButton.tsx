import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button } from '../../ui/Button';

export function ClearHistoryButton(): ReactElement {
  const { t } = useTranslation();
  const { systemService, tourStore, walkStore } = useRuntime();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await systemService.confirmAction({
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clearAll'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    walkStore.deleteAllWalks();
    tourStore.deleteAllTours();
  }

  return (
    <Button variant="destructive" label={t('history.clearAll')} onPress={() => void confirmDeletion()} />
  );
}
