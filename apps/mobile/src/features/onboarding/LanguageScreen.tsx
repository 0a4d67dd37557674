import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ScrollContent } from '../../ui/ScrollContent';
import { LanguagePicker } from '../common/LanguagePicker';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { settingsStore } = useRuntime();
  const selectedLanguage = useSettings().language;

  function confirmLanguage(): void {
    settingsStore.updateSettings({ language: selectedLanguage });
    navigation.navigate('LocationPermission');
  }

  return (
    <Screen footer={<Button label={t('common.continue')} onPress={confirmLanguage} />}>
      <ScrollContent style={{ marginTop: insets.top }}>
        <AppText role="heading" variant="largeTitle">
          {t('language.heading')}
        </AppText>
        <AppText color="secondaryText">{t('language.explanation')}</AppText>
        <LanguagePicker onSelect={(language) => settingsStore.updateSettings({ language })} />
      </ScrollContent>
    </Screen>
  );
}
