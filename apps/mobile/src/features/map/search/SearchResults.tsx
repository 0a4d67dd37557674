import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Place } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useIsOnline, useSettings } from '../../../contexts/stateHooks';
import { getSearchQueryOptions } from '../../../state/places/getSearchQueryOptions';
import { Button } from '../../../ui/Button';
import { LIST_WINDOW_SIZE } from '../../../ui/listWindowSize';
import { Section } from '../../../ui/Section';
import { Separator } from '../../../ui/Separator';
import { SPACING } from '../../../ui/theme';
import { LoadingLabel } from '../../common/LoadingLabel';
import { Notice } from '../../common/Notice';
import { useSavedSights } from '../../common/useSavedSights';
import { PlaceRow } from '../PlaceRow';
import { useBundledCities } from './useBundledCities';
import type { SearchField } from './useSearchField';

interface Props {
  searchField: SearchField;
  locationBias?: Coordinates;
  onSelect: (place: Place) => void;
}

export function SearchResults({ searchField, locationBias, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { placesService } = useRuntime();
  const { language } = useSettings();
  const isOnline = useIsOnline();
  const savedSights = useSavedSights();
  const cities = useBundledCities();
  const { search, submitSearch } = searchField;
  const hasQuery = search.query !== '';

  const { data, isError, isFetching, isPlaceholderData, refetch } = useQuery({
    ...getSearchQueryOptions(placesService, { ...search, language, locationBias }, savedSights),
    enabled: isOnline && hasQuery,
    placeholderData: keepPreviousData,
  });
  const places = hasQuery ? (data?.places ?? []) : cities;
  const areRowsOutdated = hasQuery && isPlaceholderData;
  const canSearchEverywhere = isOnline && hasQuery && !search.isSubmitted;

  function renderStatus(): ReactElement | null {
    if (!isOnline) return <Notice tone="offline" message={t('common.offline')} />;
    if (!hasQuery) return <Section title={t('search.popularCities')} />;
    if (isFetching) return <LoadingLabel label={t('search.searching')} />;
    if (isError) return <Notice tone="error" message={t('map.loadFailed')} onRetry={() => void refetch()} />;
    if (data?.isPartial) return <Notice message={t('search.partial')} onRetry={() => void refetch()} />;
    return places.length === 0 ? <Notice message={t('search.noResults')} /> : null;
  }

  return (
    <FlatList
      data={isOnline ? places : []}
      keyExtractor={({ id }) => id}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item }) => (
        <View style={areRowsOutdated && styles.outdatedRow}>
          <PlaceRow place={item} locationText={item.address} onPress={() => onSelect(item)} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.status}>{renderStatus()}</View>}
      ListFooterComponent={
        canSearchEverywhere ? (
          <Button variant="plain" label={t('search.searchEverywhere')} onPress={submitSearch} />
        ) : undefined
      }
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  // minHeight reserves the loading label's line, so that rows do not move under a finger.
  status: { minHeight: 36, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  outdatedRow: { opacity: 0.4 },
});
