import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ConfirmationDialog } from '../../services/SystemService';

/** Returns a function that shows a dialog with "Cancel", and resolves to whether the user confirmed it. */
export function useConfirmation(): (dialog: Omit<ConfirmationDialog, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { systemService } = useRuntime();
  return (dialog) => systemService.confirmAction({ ...dialog, cancelLabel: t('common.cancel') });
}
