import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../contexts/stateHooks';
import type { GenerationFailure } from '../../domain/generationFailure';
import { Notice } from './Notice';
import { useRetryHint } from './useRetryHint';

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
  const retryHint = useRetryHint();
  if (!isOnline)
    return (
      <Notice tone="offline" message={t('common.offline')}>
        {children}
      </Notice>
    );
  const texts =
    failure === 'busy' ? { message: t('common.busy'), hint: retryHint } : { message: defaultMessage };
  return (
    <Notice tone="error" {...texts} onRetry={onRetry}>
      {children}
    </Notice>
  );
}
