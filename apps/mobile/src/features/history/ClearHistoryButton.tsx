import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useConfirmation } from '../common/useConfirmation';

export function ClearHistoryButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clearAll'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button variant="destructive" label={t('history.clearAll')} onPress={() => void confirmDeletion()} />
  );
}
