import type { Category } from '@tour-guide/contracts';
import { sortByDistance } from '@tour-guide/geo';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { LIST_WINDOW_SIZE } from '../../ui/listWindowSize';
import { Separator } from '../../ui/Separator';
import { SPACING } from '../../ui/theme';
import { CategoryChips } from './CategoryChips';
import { NearbyNotice } from './MapNotices';
import { PlaceRow } from './PlaceRow';
import { useMapView } from './useMapView';
import { type NearbySights, useNearbySights } from './useNearbySights';
import { useSightDistances } from './useSightDistances';

/** Lets the last row scroll clear of the floating location button. */
const BOTTOM_PADDING = 96;

export function SightList({ nearby }: { nearby: NearbySights }): ReactElement {
  const { t } = useTranslation();
  const { mapViewStore } = useRuntime();
  const { origin, isFromUser, formatSightDistance } = useSightDistances();
  const [category, setCategory] = useState<Category | null>(null);
  const listed = useNearbySights(useMapView(), category);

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
          {!isFromUser && nearby.sights.length > 0 && (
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
      <CategoryChips nearby={nearby} selectedCategory={category} onSelect={setCategory} />
      {/* The notice above the list already reports a status that both queries share. */}
      {listed.status !== nearby.status && (
        <NearbyNotice nearby={listed} emptyMessage={t('map.emptyCategory')} />
      )}
    </View>
  );

  return (
    <FlatList
      data={sortByDistance(listed.sights, origin)}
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
