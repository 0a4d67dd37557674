import { MAX_RADIUS_METERS } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { Notice } from '../common/Notice';
import { FloatingLoadingLabel } from './FloatingLoadingLabel';
import { LocationNotice } from './LocationNotice';
import type { MapCamera } from './useMapCamera';
import type { NearbySights } from './useNearbySights';
import type { UserLocation } from './useUserLocation';

interface Props {
  camera: MapCamera;
  nearby: NearbySights;
  userLocation: UserLocation;
}

export function MapNotices({ camera, nearby, userLocation }: Props): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notices} contentContainerStyle={styles.content}>
      <LocationNotice userLocation={userLocation} />
      <NearbyNotice camera={camera} nearby={nearby} />
    </ScrollView>
  );
}

function NearbyNotice({ camera, nearby }: Pick<Props, 'camera' | 'nearby'>): ReactElement | null {
  const { t } = useTranslation();
  const { area } = camera;
  if (nearby.status === 'offline') return <Notice tone="offline" message={t('map.offline')} />;
  if (!area) return null;

  switch (nearby.status) {
    case 'loading':
      return <FloatingLoadingLabel label={t('map.loading')} />;
    case 'failed':
      return <Notice tone="error" message={t('map.loadFailed')} onRetry={() => nearby.refreshArea(area)} />;
    case 'partial':
      return <Notice message={t('map.partial')} onRetry={() => nearby.refreshArea(area)} />;
    case 'empty':
      return (
        <Notice message={t('map.empty')}>
          {area.radiusMeters < MAX_RADIUS_METERS && (
            <Button
              variant="plain"
              label={t('map.lookFarther')}
              onPress={() => camera.showArea(area.center, MAX_RADIUS_METERS)}
            />
          )}
        </Notice>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  // With large text, notices scroll rather than fill the screen.
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
