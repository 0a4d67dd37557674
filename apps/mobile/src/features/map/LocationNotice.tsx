import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button } from '../../ui/Button';
import { Notice } from '../common/Notice';
import { FloatingLoadingLabel } from './FloatingLoadingLabel';
import type { UserLocation } from './useUserLocation';

export function LocationNotice({ userLocation }: { userLocation: UserLocation }): ReactElement | null {
  const { t } = useTranslation();
  const { locationStore, systemService } = useRuntime();
  const permission = useStore(locationStore.store, (location) => location.permission);
  const status = useStore(locationStore.store, (location) => location.status);

  if (userLocation.isExplainingPermission) {
    return (
      <Notice message={t('location.explanation')}>
        <Button variant="plain" label={t('location.notNow')} onPress={userLocation.dismissExplanation} />
        <Button
          variant="plain"
          role="link"
          label={t('location.openSettings')}
          onPress={() => void systemService.openAppSettings()}
        />
        {permission !== 'blocked' && (
          <Button
            variant="plain"
            label={t('location.allow')}
            onPress={() => void locationStore.requestPermission()}
          />
        )}
      </Notice>
    );
  }
  if (status === 'idle') return null;
  if (status === 'locating') return <FloatingLoadingLabel label={t('location.locating')} />;
  return (
    <Notice message={t(`location.${status}`)}>
      <Button variant="plain" label={t('common.close')} onPress={() => locationStore.dismissFailure()} />
    </Notice>
  );
}
