import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../contexts/stateHooks';
import { ServiceError } from '../../services/ServiceError';
import { Notice } from './Notice';

export function RequestFailureNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="offline" message={t('common.offline')} />;
  const isBusy = error instanceof ServiceError && error.failure === 'busy';
  return <Notice tone="error" message={t(isBusy ? 'common.busy' : 'plan.unreachable')} />;
}
