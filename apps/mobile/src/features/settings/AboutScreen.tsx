import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { Screen } from '../common/Screen';

const DATA_CREDITS = [
  { name: 'OpenStreetMap', creditKey: 'about.openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'Wikipedia', creditKey: 'about.wikipedia', url: 'https://www.wikipedia.org' },
  { name: 'Wikidata', creditKey: 'about.wikidata', url: 'https://www.wikidata.org' },
  { name: 'Wikimedia Commons', creditKey: 'about.commons', url: 'https://commons.wikimedia.org' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemService } = useRuntime();
  return (
    <Screen>
      <ScrollContent>
        <AppText role="heading" variant="largeTitle">
          Ai Tour Guide
        </AppText>
        <AppText>{t('tour.aiNotice')}</AppText>
        <Section title={t('about.credits')}>
          <RowGroup>
            {DATA_CREDITS.map(({ name, creditKey, url }) => (
              <Row
                key={name}
                role="link"
                title={name}
                details={[t(creditKey)]}
                trailingIcon={ExternalLink}
                onPress={() => void systemService.openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('settings.privacy')}>
          <AppText>{t('settings.privacyHint')}</AppText>
          <AppText>{t('about.privacy')}</AppText>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
