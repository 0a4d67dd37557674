import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLittleKnown, type Sight } from '../../../domain/sight';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { SightIcon } from '../../../ui/SightIcon';
import { SPACING } from '../../../ui/theme';
import { useIsTextLarge } from '../../../ui/useIsTextLarge';
import { SightPhoto } from '../../common/SightPhoto';
import { useAnnouncement } from '../../common/useAnnouncement';
import { formatPlaceSummary } from '../formatPlaceSummary';
import { useSightPhoto } from '../photoHooks';
import { useSightDistances } from '../useSightDistances';
import { Sheet, type SheetProps } from './Sheet';
import { SightActions } from './SightActions';
import {
  useLocalizedSight,
  useSightDetails,
  useSightWithAddress,
  useTourPrefetch,
  useVisitorInformation,
} from './sightHooks';
import { VisitorFacts } from './VisitorFacts';

/** Wider than on the Tour screen, which leaves some of the map in view. */
const PHOTO_ASPECT_RATIO = 2.2;
/** A longer name would take more than two lines as a title. */
const MAX_TITLE_LENGTH = 32;

interface Props extends SheetProps {
  sight: Sight;
}

export function SightSheet({ sight: selectedSight, sheetTop, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { formatSightDistance, formatDistanceFromUser } = useSightDistances();
  const detailsQuery = useSightDetails(selectedSight.id);
  const details = detailsQuery.data;
  const sight = useSightWithAddress(useLocalizedSight(selectedSight, details));
  const photo = useSightPhoto(sight.id, details);
  const visitorInformation = useVisitorInformation(detailsQuery);
  useTourPrefetch(sight);
  useAnnouncement(sight.name);

  const photoElement = photo && (
    <SightPhoto {...photo} sightName={sight.name} aspectRatio={PHOTO_ASPECT_RATIO} />
  );

  return (
    <Sheet
      sheetTop={sheetTop}
      onClose={onClose}
      footer={<SightActions key={sight.id} sight={sight} onListen={onClose} />}
    >
      <View key={sight.id} style={styles.content}>
        <View style={styles.header}>
          {!isTextLarge && <SightIcon place={sight} />}
          <View style={styles.names}>
            <AppText
              role="heading"
              variant={isTextLarge || sight.name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
            >
              {sight.name}
            </AppText>
            {sight.localName !== null && <AppText color="secondaryText">{sight.localName}</AppText>}
            <AppText variant="detail" color="secondaryText">
              {formatPlaceSummary(t, sight, formatSightDistance(sight) ?? formatDistanceFromUser(sight))}
            </AppText>
          </View>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {!isTextLarge && photoElement}
        {details?.summary && (
          <AppText variant="detail" numberOfLines={isTextLarge ? undefined : 2}>
            {details.summary}
          </AppText>
        )}
        {details && isLittleKnown(sight, details) && (
          <AppText variant="detail" color="secondaryText">
            {t('sight.littleKnown')}
          </AppText>
        )}
        <VisitorFacts
          information={visitorInformation}
          address={sight.address}
          articleUrl={details?.sources.at(0)?.url}
        />
        {isTextLarge && photoElement}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', gap: SPACING.md },
  names: { flex: 1 },
});
