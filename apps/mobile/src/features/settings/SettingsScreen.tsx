import { NARRATION_LENGTHS } from '@tour-guide/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSettings } from '../../contexts/stateHooks';
import { SPEECH_RATES, UNIT_SYSTEMS } from '../../domain/settings';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { OptionSection } from '../../ui/OptionSection';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const settings = useSettings();

  return (
    <Screen>
      <ScrollContent>
        <Section title={t('language.title')} footnote={t('settings.languageHint')}>
          <RowGroup>
            <Row
              title={LANGUAGE_NAMES[settings.language]}
              trailingIcon={ChevronRight}
              onPress={() => navigation.navigate('LanguageSetting')}
            />
          </RowGroup>
        </Section>
        <OptionSection
          label={t('settings.narrationLength')}
          footnote={t('settings.lengthHint')}
          options={NARRATION_LENGTHS}
          value={settings.narrationLength}
          getOptionLabel={(length) => t(`settings.lengths.${length}`)}
          onChange={(narrationLength) => settingsStore.updateSettings({ narrationLength })}
        />
        <OptionSection
          label={t('settings.speechRate')}
          options={SPEECH_RATES}
          value={settings.speechRate}
          getOptionLabel={(rate) => t('player.rate', { rate })}
          onChange={(speechRate) => settingsStore.updateSettings({ speechRate })}
        />
        <OptionSection
          label={t('settings.units')}
          options={UNIT_SYSTEMS}
          value={settings.unitSystem}
          getOptionLabel={(unitSystem) => t(`settings.unitSystems.${unitSystem}`)}
          onChange={(unitSystem) => settingsStore.updateSettings({ unitSystem })}
        />
        <PrivacySection />
        <RowGroup>
          <Row
            title={t('about.title')}
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
