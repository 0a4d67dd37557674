import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { Button } from '../../../ui/Button';
import { Notice } from '../../common/Notice';

/** Says why a walk is not hands-free, when it is not. */
export function TrackingNotice({ manualHint }: { manualHint: string }): ReactElement | null {
  const { t } = useTranslation();
  const { systemService, walkTracker } = useRuntime();
  const status = useStore(walkTracker.store, (tracker) => tracker.status);

  switch (status) {
    case 'stopped':
    case 'starting':
    case 'background':
      return null;
    case 'foreground':
      return <Notice message={t('walk.keepScreenOn')} />;
    default:
      return (
        <Notice message={t(`walk.manualReasons.${status}`)} hint={manualHint}>
          <Button
            variant="plain"
            role="link"
            label={t('location.openSettings')}
            onPress={() => void systemService.openAppSettings()}
          />
        </Notice>
      );
  }
}
