import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/ScrollContent';
import { Screen } from '../common/Screen';

export function LocationPermissionScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { locationStore, settingsStore } = useRuntime();

  function completeOnboarding(): void {
    settingsStore.updateSettings({ onboarded: true });
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('location.allow')}
            onPress={() => void locationStore.requestPermission().finally(completeOnboarding)}
          />
          <Button variant="plain" label={t('location.notNow')} onPress={completeOnboarding} />
        </>
      }
    >
      <ScrollContent style={{ marginTop: insets.top }}>
        <EmptyState icon={MapPinned} title={t('location.heading')} message={t('location.explanation')} />
      </ScrollContent>
    </Screen>
  );
}
