import { applySurveyedPosition } from '@tour-guide/bundled-sights';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useIsLocationGranted } from '../../../contexts/stateHooks';
import { LABEL_SIZE, layOutMarkerLabels } from '../../../domain/layOutMarkerLabels';
import { createEnclosingRegion } from '../../../domain/mapRegion';
import type { Sight } from '../../../domain/sight';
import {
  canSeparateByZooming,
  type SightCluster,
  SightClusterIndex,
} from '../../../domain/SightClusterIndex';
import type { MapMarker } from '../../../services/SightMap';
import { SightMap } from '../../common/SightMap';
import { useMapView } from '../useMapView';
import { MarkerIcon } from './MarkerIcon';
import { MarkerLabel } from './MarkerLabel';

const MAX_Z_INDEX = 100;

interface Props {
  sights: Sight[];
  selectedSight?: Sight;
}

export function ClusteredMap({ sights, selectedSight }: Props): ReactElement {
  const { t } = useTranslation();
  const { mapViewStore } = useRuntime();
  const { region, targetRegion } = useMapView();
  const { width } = useWindowDimensions();
  const colorScheme = useColorScheme();
  const isLocationGranted = useIsLocationGranted();
  const clusterIndex = useMemo(() => new SightClusterIndex(sights), [sights]);
  const clusters = clusterIndex
    .getClusters(region, width)
    .map((cluster) => cluster.filter(({ id }) => id !== selectedSight?.id))
    .filter((cluster) => cluster.length > 0);
  // Other names would crowd the strip of map above the sheet.
  const labelCandidates = selectedSight ? [] : clusters.map(([sight]) => sight);
  const labelOffsets = layOutMarkerLabels(labelCandidates, region, width);

  function openCluster(cluster: SightCluster): void {
    if (canSeparateByZooming(cluster)) mapViewStore.moveToRegion(createEnclosingRegion(cluster));
    else mapViewStore.selectSights(cluster);
  }

  function createLabel({ id, name }: Sight): MapMarker['label'] {
    const offset = labelOffsets.get(id);
    if (!offset) return undefined;
    const key = [id, name, offset.x, offset.y, colorScheme].join();
    return { key, element: <MarkerLabel name={name} offset={offset} />, ...LABEL_SIZE, offset };
  }

  function createMarker(cluster: SightCluster, isSelected: boolean): MapMarker {
    const [sight] = cluster;
    const count = cluster.length;
    return {
      key: [sight.id, sight.category, sight.prominence, count, isSelected, colorScheme].join(),
      lat: sight.lat,
      lng: sight.lng,
      icon: <MarkerIcon sight={sight} sightCount={count} isSelected={isSelected} />,
      label: createLabel(sight),
      accessibilityLabel: count === 1 ? sight.name : t('map.sightCount', { count }),
      zIndex: isSelected ? MAX_Z_INDEX + 1 : Math.round(sight.prominence * MAX_Z_INDEX),
      onPress: () => openCluster(cluster),
    };
  }

  /** A search result can have its bundled position, which the area's copy of it corrects. */
  function createSelectedMarker(sight: Sight): MapMarker {
    const areaSight = sights.find(({ id }) => id === sight.id);
    return createMarker([applySurveyedPosition(sight, areaSight)], true);
  }

  const markers = clusters.map((cluster) => createMarker(cluster, false));

  return (
    <SightMap
      targetRegion={targetRegion}
      markers={selectedSight ? [...markers, createSelectedMarker(selectedSight)] : markers}
      showsUserLocation={isLocationGranted}
      onRegionChange={(visibleRegion) => mapViewStore.setRegion(visibleRegion)}
      onBackgroundPress={() => mapViewStore.selectSights([])}
    />
  );
}
