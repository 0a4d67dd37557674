import type { Place } from '@tour-guide/contracts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { IsListDefaultContext } from '../../contexts/IsListDefaultContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { SightMapContext } from '../../contexts/SightMapContext';
import { useIsScreenReaderEnabled } from '../../contexts/stateHooks';
import { canSearchRegion } from '../../domain/mapView';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SPACING, useColors } from '../../ui/theme';
import { Screen } from '../common/Screen';
import { MapFooter } from './MapFooter';
import { MapNotices } from './MapNotices';
import { ClusteredMap } from './markers/ClusteredMap';
import { PlaceSearch } from './search/PlaceSearch';
import { ClusterSheet } from './sheet/ClusterSheet';
import { MapAboveSheet } from './sheet/MapAboveSheet';
import { SightSheet } from './sheet/SightSheet';
import { SightList } from './SightList';
import { useHardwareBack } from './useHardwareBack';
import { useMapView } from './useMapView';
import { useNearbySights } from './useNearbySights';
import { useUserLocation } from './useUserLocation';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const hasMap = use(SightMapContext) !== null;
  const isListDefault = use(IsListDefaultContext);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { mapViewStore } = useRuntime();
  const view = useMapView();
  const selectedSights = useStore(mapViewStore.store, (state) => state.selectedSights);
  const nearby = useNearbySights(view);
  const userLocation = useUserLocation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [prefersList, setPrefersList] = useState<boolean | null>(null);
  const sheetTop = useSharedValue(Infinity);

  const isSheetOpen = selectedSights.length > 0;
  const isListVisible = !hasMap || (prefersList ?? (isListDefault || isScreenReaderEnabled));
  const isMapCovered = isListVisible || isSearchOpen;

  useHardwareBack(() => {
    if (isSheetOpen) closeSheet();
    else if (isSearchOpen) closeSearch();
    else if (prefersList) setPrefersList(null);
    else return false;
    return true;
  });

  function closeSheet(): void {
    mapViewStore.selectSights([]);
  }

  function openSearch(): void {
    closeSheet();
    setIsSearchOpen(true);
  }

  function closeSearch(): void {
    Keyboard.dismiss();
    setIsSearchOpen(false);
  }

  function showSearchResult(place: Place): void {
    closeSearch();
    mapViewStore.showSearchResult(place);
  }

  function searchRegion(): void {
    mapViewStore.searchRegion();
    nearby.refreshArea();
  }

  const footer = (
    <MapFooter
      sights={nearby.sights}
      isListVisible={isListVisible}
      onToggleList={hasMap ? () => setPrefersList(!isListVisible) : undefined}
    />
  );

  // A collapsable view exists natively only while it is `aria-hidden`, so each change would detach the map.
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={styles.fill} aria-hidden={isSheetOpen && isScreenReaderEnabled}>
        <Screen background="surface" footer={!isSearchOpen && footer}>
          <View collapsable={false} style={StyleSheet.absoluteFill} aria-hidden={isMapCovered}>
            <MapAboveSheet selectedSight={selectedSights.at(0)} sheetTop={sheetTop}>
              <ClusteredMap sights={nearby.markerSights} selectedSight={selectedSights.at(0)} />
            </MapAboveSheet>
          </View>
          <View style={[styles.fill, isMapCovered ? { backgroundColor: colors.surface } : styles.overlay]}>
            <PlaceSearch
              isOpen={isSearchOpen}
              locationBias={view.area ? view.region : undefined}
              onOpen={openSearch}
              onClose={closeSearch}
              onSelect={showSearchResult}
            />
            {!isSearchOpen && (
              <>
                <MapNotices nearby={nearby} userLocation={userLocation} />
                {isListVisible && view.area && <SightList nearby={nearby} />}
                {!isListVisible && !isSheetOpen && canSearchRegion(view) && nearby.status !== 'offline' && (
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
      {selectedSights.length === 1 && (
        <SightSheet sight={selectedSights[0]} sheetTop={sheetTop} onClose={closeSheet} />
      )}
      {selectedSights.length > 1 && (
        <ClusterSheet
          sights={selectedSights}
          sheetTop={sheetTop}
          onSelect={(sight) => mapViewStore.selectSights([sight])}
          onClose={closeSheet}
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
