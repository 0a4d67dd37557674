import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import { formatRelativeTime } from '../../i18n/formatDateTime';

const REFRESH_INTERVAL_MS = 1_000;

/** Says roughly when the backend accepts generations again. Undefined when that is unknown or has passed. */
export function useRetryHint(): string | undefined {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { retryAt } = useStore(useRuntime().generationLimitStore.store);
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  const isLimited = retryAt !== null && Date.parse(retryAt) > currentTimeMs;

  useEffect(() => {
    if (!isLimited) return undefined;
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLimited]);

  if (!isLimited) return undefined;
  return t('common.busyHint', { relativeTime: formatRelativeTime(retryAt, currentTimeMs, language) });
}
