import { noop } from 'es-toolkit/function/noop';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { IsListDefaultContext } from '../../contexts/IsListDefaultContext';
import { SightMapContext } from '../../contexts/SightMapContext';
import { useIsLocationGranted } from '../../contexts/stateHooks';
import { createEnclosingRegion } from '../../domain/mapRegion';
import { listPathPoints } from '../../domain/walk/estimateWalk';
import { isArea, type WalkPlan } from '../../domain/walk/walk';
import type { MapMarker } from '../../services/SightMap';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Disc } from '../../ui/Disc';
import { CORNER_RADIUS, useColors } from '../../ui/theme';
import { SightMap } from '../common/SightMap';
import { AreaSightBadge } from './AreaSightBadge';
import { StopBadge } from './StopBadge';

export function WalkMap({ plan }: { plan: WalkPlan }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const isLocationGranted = useIsLocationGranted();
  const points = listPathPoints(plan);
  // The map moves when an edit changes the region, but not when a stop's status does.
  const { lat, lng, latDelta, lngDelta } = createEnclosingRegion(points);
  const targetRegion = useMemo(() => ({ lat, lng, latDelta, lngDelta }), [lat, lng, latDelta, lngDelta]);
  const [isHidden, setIsHidden] = useState(use(IsListDefaultContext));
  if (!use(SightMapContext)) return null;
  if (isHidden)
    return (
      <Button variant="secondary" icon={MapIcon} label={t('map.title')} onPress={() => setIsHidden(false)} />
    );

  const isOrdered = !isArea(plan);
  const startMarker: MapMarker = {
    ...points[0],
    key: ['start', colorScheme].join(),
    icon: (
      <Disc size={28} color="text" borderColor="surface">
        <Flag size={14} color={colors.surface} />
      </Disc>
    ),
    accessibilityLabel: t('walk.startPoint'),
    zIndex: 0,
    onPress: noop,
  };
  const stopMarkers = plan.stops.map(({ sight, status }, index): MapMarker => ({
    lat: sight.lat,
    lng: sight.lng,
    key: [sight.id, index, status, colorScheme].join(),
    icon: isOrdered ? (
      <StopBadge stopNumber={index + 1} status={status} />
    ) : (
      <AreaSightBadge stop={{ sight, status }} />
    ),
    accessibilityLabel: t('walk.stopLabel', { number: index + 1, name: sight.name }),
    zIndex: plan.stops.length - index,
    onPress: noop,
  }));

  return (
    <>
      {/* The stop list gives screen readers the same information. */}
      <View aria-hidden style={styles.map}>
        <SightMap
          targetRegion={targetRegion}
          markers={isOrdered ? [startMarker, ...stopMarkers] : stopMarkers}
          path={isOrdered ? { points, color: colors.accent, isDashed: !plan.route } : undefined}
          showsUserLocation={isLocationGranted}
        />
      </View>
      {isOrdered && !plan.route && (
        <AppText variant="caption" color="secondaryText">
          {t('walk.lineHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 300, borderRadius: CORNER_RADIUS, overflow: 'hidden' } });
