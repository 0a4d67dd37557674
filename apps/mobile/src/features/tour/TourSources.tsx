import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isMissingSources, type Tour } from '../../domain/tour';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Separator } from '../../ui/Separator';
import { SPACING } from '../../ui/theme';

export function TourSources({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { systemService } = useRuntime();

  return (
    <>
      <Separator />
      <Section title={t('tour.sources')} footnote={tour.facts.length > 0 ? t('tour.factsCredit') : undefined}>
        {tour.sources.length === 0 ? (
          <AppText variant="detail">
            {t(isMissingSources(tour) ? 'tour.sourcesUnreachable' : 'tour.noSource')}
          </AppText>
        ) : (
          <View style={styles.rows}>
            {tour.sources.map(({ title, url, license, isAboutSubject }) => (
              <Row
                key={url}
                role="link"
                title={title}
                titleColor="accent"
                details={[
                  isAboutSubject ? t('tour.subjectSource') : null,
                  t('tour.sourceCredit', { license }),
                ]}
                trailingIcon={ExternalLink}
                onPress={() => void systemService.openUrl(url)}
              />
            ))}
          </View>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
