import type { Place } from '@tour-guide/contracts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SightMapContext } from '../../contexts/SightMapContext';
import { useIsScreenReaderEnabled } from '../../contexts/stateHooks';
import { createSight, type Sight } from '../../domain/sight';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SPACING, useColors } from '../../ui/theme';
import { Screen } from '../common/Screen';
import { ClusteredMap } from './ClusteredMap';
import { MapFooter } from './MapFooter';
import { MapNotices } from './MapNotices';
import { PlaceSearch } from './PlaceSearch';
import { SightList } from './SightList';
import { SightSheet } from './SightSheet';
import { useHardwareBack } from './useHardwareBack';
import { useMapCamera } from './useMapCamera';
import { useNearbySights } from './useNearbySights';
import { useUserLocation } from './useUserLocation';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const hasMap = use(SightMapContext) !== null;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const camera = useMapCamera();
  const nearby = useNearbySights(camera.area);
  const userLocation = useUserLocation(camera.showArea);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [selectedSights, setSelectedSights] = useState<Sight[]>([]);
  const [prefersList, setPrefersList] = useState<boolean | null>(null);

  const isSheetOpen = selectedSights.length > 0;
  const isListVisible = !hasMap || (prefersList ?? isScreenReaderEnabled);
  const isMapCovered = isListVisible || isSearchOpen;

  useHardwareBack(() => {
    if (isSheetOpen) setSelectedSights([]);
    else if (isSearchOpen) closeSearch();
    else if (prefersList) setPrefersList(null);
    else return false;
    return true;
  });

  function openSearch(): void {
    setSelectedSights([]);
    setIsSearchOpen(true);
  }

  function closeSearch(): void {
    Keyboard.dismiss();
    setIsSearchOpen(false);
  }

  function selectSights(sights: Sight[]): void {
    if (sights.length > 0) userLocation.cancelLocating();
    setSelectedSights(sights);
  }

  function showSearchResult(place: Place): void {
    userLocation.cancelLocating();
    closeSearch();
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
      onSelectSight={(sight) => selectSights([sight])}
      onSelectCity={showSearchResult}
    />
  );

  // A collapsable view exists natively only while it is `aria-hidden`, so each change would detach the map.
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={styles.fill} aria-hidden={isSheetOpen && isScreenReaderEnabled}>
        <Screen background="surface" footer={!isSearchOpen && footer}>
          <View collapsable={false} style={StyleSheet.absoluteFill} aria-hidden={isMapCovered}>
            <ClusteredMap
              camera={camera}
              sights={nearby.sights}
              selectedSight={selectedSights.at(0)}
              onSelect={selectSights}
            />
          </View>
          <View style={[styles.fill, isMapCovered ? { backgroundColor: colors.surface } : styles.overlay]}>
            <PlaceSearch
              isOpen={isSearchOpen}
              locationBias={camera.area ? camera.region : undefined}
              onOpen={openSearch}
              onClose={closeSearch}
              onSelect={showSearchResult}
            />
            {!isSearchOpen && (
              <>
                <MapNotices camera={camera} nearby={nearby} userLocation={userLocation} />
                {isListVisible && camera.area && (
                  <SightList area={camera.area} nearby={nearby} onSelect={(sight) => selectSights([sight])} />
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
          onSelect={selectSights}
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
