import { type Language, LANGUAGES } from '@tour-guide/contracts';
import { union } from 'es-toolkit/array/union';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/stateHooks';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';

export function LanguagePicker({ onSelect }: { onSelect: (language: Language) => void }): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSettings().language;
  // The initial selection comes first, where it is visible on any screen. Later selections move no row.
  const [languages] = useState(() => union([selectedLanguage], LANGUAGES));
  return (
    <RowGroup role="radiogroup" aria-label={t('language.title')}>
      {languages.map((language) => (
        <Row
          key={language}
          role="radio"
          aria-checked={language === selectedLanguage}
          accessibilityLanguage={language}
          title={LANGUAGE_NAMES[language]}
          isEmphasized={language === selectedLanguage}
          trailingIcon={language === selectedLanguage ? Check : undefined}
          onPress={() => onSelect(language)}
        />
      ))}
    </RowGroup>
  );
}
