import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Sight, sortByProminence } from '../../domain/sight';
import { AppText } from '../../ui/AppText';
import { HorizontalList } from '../../ui/HorizontalList';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatPlaceSummary } from './formatPlaceSummary';
import { useSightDistances } from './useSightDistances';

const TOP_SIGHT_COUNT = 6;

interface Props {
  sights: Sight[];
  onSelect: (sight: Sight) => void;
}

/** Names the most prominent sights, since markers show only icons. */
export function TopSights({ sights, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatSightDistance } = useSightDistances();
  const candidates = sights.filter(({ category }) => category !== 'settlement');
  const topSights = sortByProminence(candidates).slice(0, TOP_SIGHT_COUNT);
  if (topSights.length === 0) return null;

  return (
    <HorizontalList aria-label={t('map.topSights')}>
      {topSights.map((sight) => (
        <Touchable
          key={sight.id}
          onPress={() => onSelect(sight)}
          style={[styles.card, { backgroundColor: colors.fill }]}
        >
          <AppText variant="label" numberOfLines={1}>
            {sight.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {formatPlaceSummary(t, sight, formatSightDistance(sight))}
          </AppText>
        </Touchable>
      ))}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 300,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
});
