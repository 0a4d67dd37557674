import { CATEGORIES, type Category } from '@tour-guide/contracts';
import { sortByDistance } from '@tour-guide/geo';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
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
import { useSightDistances } from './useSightDistances';

/** Lets the last row scroll clear of the floating location button. */
const BOTTOM_PADDING = 96;

export function SightList({ nearby }: { nearby: NearbySights }): ReactElement {
  const { t } = useTranslation();
  const { mapViewStore } = useRuntime();
  const { origin, isFromUser, formatSightDistance } = useSightDistances();
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);

  const categories = CATEGORIES.filter((category) =>
    nearby.sights.some((sight) => sight.category === category),
  );
  const activeCategory = categories.find((category) => category === selectedCategory);
  const matchingSights = nearby.sights.filter(
    ({ category }) => !activeCategory || category === activeCategory,
  );

  function refreshList(): void {
    nearby.refreshArea();
    mapViewStore.followUser();
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText role="heading" variant="title">
            {t('map.nearbySights')}
          </AppText>
          {!isFromUser && matchingSights.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {t('map.distancesFromCenter')}
            </AppText>
          )}
        </View>
        <IconButton
          icon={RefreshCw}
          label={t('map.refresh')}
          disabled={nearby.status === 'offline'}
          onPress={refreshList}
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
      data={sortByDistance(matchingSights, origin)}
      keyExtractor={({ id }) => id}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item }) => (
        <PlaceRow
          place={item}
          locationText={formatSightDistance(item)}
          onPress={() => mapViewStore.selectSights([item])}
        />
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
