import type { Language } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { ScrollContent } from '../../ui/ScrollContent';
import { LanguagePicker } from '../common/LanguagePicker';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';

export function LanguageSettingScreen({ navigation }: ScreenProps<'LanguageSetting'>): ReactElement {
  const { settingsStore } = useRuntime();

  function selectLanguage(language: Language): void {
    settingsStore.updateSettings({ language });
    navigation.popTo('Settings');
  }

  return (
    <Screen>
      <ScrollContent>
        <LanguagePicker onSelect={selectLanguage} />
      </ScrollContent>
    </Screen>
  );
}
