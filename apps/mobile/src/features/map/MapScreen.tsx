import type { Place } from '@tour-guide/contracts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SightMapContext } from '../../contexts/SightMapContext';
import { useIsScreenReaderEnabled } from '../../contexts/stateHooks';
import { createSight, type Sight } from '../../domain/sight';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SPACING, useColors } from '../../ui/theme';
import { Screen } from '../common/Screen';
import { ClusteredMap } from './ClusteredMap';
import { MapFooter } from './MapFooter';
import { MapHeader } from './MapHeader';
import { MapNotices } from './MapNotices';
import { SearchResults } from './SearchResults';
import { SightList } from './SightList';
import { SightSheet } from './SightSheet';
import { useHardwareBack } from './useHardwareBack';
import { useMapCamera } from './useMapCamera';
import { useNearbySights } from './useNearbySights';
import { useSearchField } from './useSearchField';
import { useUserLocation } from './useUserLocation';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const hasMap = use(SightMapContext) !== null;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const camera = useMapCamera();
  const nearby = useNearbySights(camera.area);
  const userLocation = useUserLocation(camera.showArea);
  const searchField = useSearchField();
  const [selectedSights, setSelectedSights] = useState<Sight[]>([]);
  const [prefersList, setPrefersList] = useState<boolean | null>(null);

  const isSheetOpen = selectedSights.length > 0;
  const isListVisible = !hasMap || (prefersList ?? isScreenReaderEnabled);
  const isMapCovered = isListVisible || searchField.isOpen;

  useHardwareBack(() => {
    if (isSheetOpen) setSelectedSights([]);
    else if (searchField.isOpen) searchField.closeSearch();
    else if (prefersList) setPrefersList(null);
    else return false;
    return true;
  });

  function openSearch(): void {
    setSelectedSights([]);
    searchField.openSearch();
  }

  function showSearchResult(place: Place): void {
    userLocation.cancelLocating();
    searchField.closeSearch();
    camera.showSearchResult(place);
    if (place.category !== 'settlement') setSelectedSights([createSight(place)]);
  }

  function searchRegion(): void {
    userLocation.cancelLocating();
    nearby.refreshArea(camera.searchRegion());
  }

  const footer = (
    <MapFooter
      camera={camera}
      sights={nearby.sights}
      isListVisible={isListVisible}
      onToggleList={hasMap ? () => setPrefersList(!isListVisible) : undefined}
      onSelectSight={(sight) => setSelectedSights([sight])}
      onSelectCity={showSearchResult}
    />
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={isSheetOpen && isScreenReaderEnabled}>
        <Screen footer={!searchField.isOpen && footer}>
          <View style={StyleSheet.absoluteFill} aria-hidden={isMapCovered}>
            <ClusteredMap
              camera={camera}
              sights={nearby.sights}
              selectedSight={selectedSights.at(0)}
              onSelect={setSelectedSights}
            />
          </View>
          <View style={[styles.fill, isMapCovered ? { backgroundColor: colors.surface } : styles.overlay]}>
            <MapHeader searchField={searchField} onFocus={openSearch} />
            {searchField.isOpen ? (
              <SearchResults
                searchField={searchField}
                locationBias={camera.area ? camera.region : undefined}
                onSelect={showSearchResult}
              />
            ) : (
              <>
                <MapNotices camera={camera} nearby={nearby} userLocation={userLocation} />
                {isListVisible && camera.area && (
                  <SightList
                    area={camera.area}
                    nearby={nearby}
                    onSelect={(sight) => setSelectedSights([sight])}
                  />
                )}
                {!isListVisible && camera.canSearchRegion && nearby.status !== 'offline' && (
                  <Button
                    variant="floating"
                    icon={Search}
                    label={t('map.searchThisArea')}
                    onPress={searchRegion}
                    style={styles.searchButton}
                  />
                )}
                <IconButton
                  variant="floating"
                  size={52}
                  icon={LocateFixed}
                  label={t('location.myLocation')}
                  onPress={userLocation.locateUser}
                  style={styles.locationButton}
                />
              </>
            )}
          </View>
        </Screen>
      </View>
      {isSheetOpen && (
        <SightSheet
          sights={selectedSights}
          center={camera.area?.center ?? camera.region}
          onSelect={setSelectedSights}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { pointerEvents: 'box-none' },
  searchButton: { alignSelf: 'center', marginTop: SPACING.sm },
  locationButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.xxl },
});
