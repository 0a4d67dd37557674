import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Sight, sortByProminence } from '../../domain/sight';
import { AppText } from '../../ui/AppText';
import { CATEGORY_ICONS } from '../../ui/categoryIcons';
import { HorizontalList } from '../../ui/HorizontalList';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { Touchable } from '../../ui/Touchable';
import { formatPlaceSummary } from './formatPlaceSummary';
import { useThumbnailUri } from './photoHooks';
import { useSightDistances } from './useSightDistances';

const TOP_SIGHT_COUNT = 6;
/** The other cards are off screen, and request their photos only once the user scrolls. */
const INITIALLY_VISIBLE_COUNT = 3;

interface Props {
  sights: Sight[];
  onSelect: (sight: Sight) => void;
}

export function TopSights({ sights, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatSightDistance } = useSightDistances();
  const [hasScrolled, setHasScrolled] = useState(false);
  const candidates = sights.filter(({ category }) => category !== 'settlement');
  const topSights = sortByProminence(candidates).slice(0, TOP_SIGHT_COUNT);
  if (topSights.length === 0) return null;

  return (
    <HorizontalList aria-label={t('map.topSights')} onScroll={() => setHasScrolled(true)}>
      {topSights.map((sight, index) => (
        <SightCard
          key={sight.id}
          sight={sight}
          caption={formatPlaceSummary(t, sight, formatSightDistance(sight))}
          isInView={hasScrolled || index < INITIALLY_VISIBLE_COUNT}
          onPress={() => onSelect(sight)}
        />
      ))}
    </HorizontalList>
  );
}

interface CardProps {
  sight: Sight;
  caption: string;
  isInView: boolean;
  onPress: () => void;
}

function SightCard({ sight, caption, isInView, onPress }: CardProps): ReactElement {
  const colors = useColors();
  const uri = useThumbnailUri(sight, isInView);
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor: colors.fill }]}>
      <Thumbnail uri={uri} placeholderIcon={CATEGORY_ICONS[sight.category]} size={68} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {sight.name}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flexShrink: 1, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
});
