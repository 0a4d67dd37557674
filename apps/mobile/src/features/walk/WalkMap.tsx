import { noop } from 'es-toolkit/function/noop';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { SightMapContext } from '../../contexts/SightMapContext';
import { useIsLocationGranted } from '../../contexts/stateHooks';
import { createEnclosingRegion } from '../../domain/mapRegion';
import type { WalkPlan } from '../../domain/walk/walk';
import type { MapMarker } from '../../services/SightMap';
import { AppText } from '../../ui/AppText';
import { Disc } from '../../ui/Disc';
import { CORNER_RADIUS, useColors } from '../../ui/theme';
import { SightMap } from '../common/SightMap';
import { StopBadge } from './StopBadge';

export function WalkMap({ plan }: { plan: WalkPlan }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const isLocationGranted = useIsLocationGranted();
  const points = [plan.start, ...plan.stops.map(({ sight }) => sight)];
  const [targetRegion] = useState(() => createEnclosingRegion(points));
  if (!use(SightMapContext)) return null;

  const startMarker: MapMarker = {
    ...plan.start,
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
    icon: <StopBadge stopNumber={index + 1} status={status} />,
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
          markers={[startMarker, ...stopMarkers]}
          path={{ points: plan.isRoundTrip ? [...points, plan.start] : points, color: colors.accent }}
          showsUserLocation={isLocationGranted}
        />
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('walk.lineHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 300, borderRadius: CORNER_RADIUS, overflow: 'hidden' } });
