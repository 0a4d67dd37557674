import { CATEGORIES, type Category } from '@tour-guide/contracts';
import { sortByDistance } from '@tour-guide/geo';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLocationFix } from '../../contexts/stateHooks';
import type { Area } from '../../domain/area';
import type { Sight } from '../../domain/sight';
import { AppText } from '../../ui/AppText';
import { CATEGORY_ICONS } from '../../ui/categoryIcons';
import { Chip } from '../../ui/Chip';
import { HorizontalList } from '../../ui/HorizontalList';
import { IconButton } from '../../ui/IconButton';
import { LIST_WINDOW_SIZE } from '../../ui/listWindowSize';
import { Separator } from '../../ui/Separator';
import { SPACING } from '../../ui/theme';
import { PlaceRow } from './PlaceRow';
import type { NearbySights } from './useNearbySights';
import { useSightDistanceFormatter } from './useSightDistanceFormatter';

/** Lets the last row scroll clear of the floating location button. */
const BOTTOM_PADDING = 96;

interface Props {
  area: Area;
  nearby: NearbySights;
  onSelect: (sight: Sight) => void;
}

export function SightList({ area, nearby, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const fix = useLocationFix();
  const formatSightDistance = useSightDistanceFormatter(area.center);
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);

  const categories = CATEGORIES.filter((category) =>
    nearby.sights.some((sight) => sight.category === category),
  );
  const activeCategory = categories.find((category) => category === selectedCategory);
  const matchingSights = nearby.sights.filter(
    ({ category }) => !activeCategory || category === activeCategory,
  );

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t('map.nearbySights')}
        </AppText>
        <IconButton
          icon={RefreshCw}
          label={t('map.refresh')}
          disabled={nearby.status === 'offline'}
          onPress={() => nearby.refreshArea(area)}
        />
      </View>
      {categories.length > 1 && (
        <HorizontalList role="radiogroup" aria-label={t('map.categoryFilter')}>
          <Chip
            role="radio"
            label={t('map.allCategories')}
            isChecked={!activeCategory}
            onPress={() => setSelectedCategory(null)}
          />
          {categories.map((category) => (
            <Chip
              key={category}
              role="radio"
              icon={CATEGORY_ICONS[category]}
              label={t(`categories.${category}`)}
              isChecked={category === activeCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </HorizontalList>
      )}
    </View>
  );

  return (
    <FlatList
      data={fix ? sortByDistance(matchingSights, fix) : matchingSights}
      keyExtractor={({ id }) => id}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item }) => (
        <PlaceRow place={item} locationText={formatSightDistance(item)} onPress={() => onSelect(item)} />
      )}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
