import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import { Button } from '../../ui/Button';
import { Notice } from '../common/Notice';

export function AiNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  if (useSettings().hasDismissedAiNotice) return null;

  return (
    <Notice message={t('tour.aiNotice')}>
      <Button
        variant="plain"
        label={t('common.gotIt')}
        onPress={() => settingsStore.updateSettings({ hasDismissedAiNotice: true })}
      />
    </Notice>
  );
}
