import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceError } from '../../services/ServiceError';
import { FailureNotice } from './FailureNotice';

export function RequestFailureNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const isBusy = error instanceof ServiceError && error.failure === 'busy';
  return <FailureNotice failure={isBusy ? 'busy' : null} defaultMessage={t('plan.unreachable')} />;
}
