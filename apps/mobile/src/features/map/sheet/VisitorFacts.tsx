import type { CurrentVisitorInformation } from '@tour-guide/narration';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { AppText } from '../../../ui/AppText';
import { type ColorName, SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface Props {
  information: CurrentVisitorInformation | null;
  address: string | null;
  /** The link also credits the article, from which the summary can be taken. */
  articleUrl: string | undefined;
}

/** Shows only what is known. */
export function VisitorFacts({ information, address, articleUrl }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasFee = null, wheelchairAccess = null, website = null } = information ?? {};
  const hasHours = information?.isClosedIndefinitely === true || Boolean(information?.openingHoursToday);
  const hasMapFacts = hasHours || [hasFee, wheelchairAccess, website].some((fact) => fact !== null);

  return (
    <View>
      <View style={styles.facts}>
        {information && hasHours && <OpeningHours information={information} />}
        {hasFee !== null && <Fact icon={Ticket}>{t(hasFee ? 'sight.fee' : 'sight.noFee')}</Fact>}
        {wheelchairAccess && <Fact icon={Accessibility}>{t(`sight.wheelchair.${wheelchairAccess}`)}</Fact>}
        {address !== null && <Fact icon={MapPin}>{address}</Fact>}
        {hasMapFacts && (
          <AppText variant="caption" color="secondaryText">
            {t('sight.mapAttribution')}
          </AppText>
        )}
      </View>
      <View style={styles.links}>
        {website !== null && <Link icon={Globe} label={t('sight.website')} url={website} />}
        {articleUrl !== undefined && <Link icon={BookOpen} label="Wikipedia" url={articleUrl} />}
      </View>
    </View>
  );
}

function OpeningHours({ information }: { information: CurrentVisitorInformation }): ReactElement {
  const { t } = useTranslation();
  const { isClosedIndefinitely, isOpenNow, openingHoursToday } = information;
  if (!openingHoursToday?.length) {
    return (
      <Fact icon={Clock} color="danger">
        <AppText variant="label" color="danger">
          {t(isClosedIndefinitely ? 'sight.closedIndefinitely' : 'sight.closedToday')}
        </AppText>
      </Fact>
    );
  }

  const hours = openingHoursToday.map(({ from, to }) => `${from}–${to}`).join(', ');
  return (
    <Fact icon={Clock}>
      <AppText variant="label" color={isOpenNow ? 'accent' : 'danger'}>
        {t(isOpenNow ? 'sight.openNow' : 'sight.closedNow')}
      </AppText>
      {' · '}
      {hours === '00:00–24:00' ? t('sight.allDay') : t('sight.hoursToday', { hours })}
    </Fact>
  );
}

interface FactProps {
  icon: LucideIcon;
  color?: ColorName;
  children: ReactNode;
}

function Fact({ icon: Icon, color, children }: FactProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.fact}>
      <Icon size={18} color={colors[color ?? 'secondaryText']} style={styles.icon} />
      <AppText variant="detail" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

function Link({ icon, label, url }: { icon: LucideIcon; label: string; url: string }): ReactElement {
  const { systemService } = useRuntime();
  return (
    <Touchable role="link" onPress={() => void systemService.openUrl(url)} style={styles.link}>
      <Fact icon={icon} color="accent">
        {label}
      </Fact>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.sm,
    columnGap: SPACING.lg,
  },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  link: { justifyContent: 'center', marginBottom: -SPACING.sm },
});
