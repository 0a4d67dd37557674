import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button } from '../../ui/Button';

export function ClearHistoryButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const { systemService } = useRuntime();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await systemService.confirmAction({
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clearAll'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button variant="destructive" label={t('history.clearAll')} onPress={() => void confirmDeletion()} />
  );
}
