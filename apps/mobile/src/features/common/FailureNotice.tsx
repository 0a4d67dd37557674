import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../contexts/stateHooks';
import type { GenerationFailure } from '../../domain/generationFailure';
import { Notice } from './Notice';

interface Props {
  failure: GenerationFailure | null;
  defaultMessage: string;
  onRetry?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** Explains a failed generation. "You're offline." shows only while that is true. */
export function FailureNotice({ failure, defaultMessage, onRetry, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <Notice tone="offline" message={t('common.offline')}>
        {children}
      </Notice>
    );
  return (
    <Notice tone="error" message={failure === 'busy' ? t('common.busy') : defaultMessage} onRetry={onRetry}>
      {children}
    </Notice>
  );
}
