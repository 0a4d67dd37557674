import { MAX_RADIUS_METERS } from '@tour-guide/contracts';
import { sortByDistance } from '@tour-guide/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { Notice } from '../common/Notice';
import { FloatingLoadingLabel } from './FloatingLoadingLabel';
import { LocationNotice } from './LocationNotice';
import { useMapView } from './useMapView';
import type { NearbySights } from './useNearbySights';
import type { UserLocation } from './useUserLocation';

interface Props {
  nearby: NearbySights;
  userLocation: UserLocation;
}

export function MapNotices({ nearby, userLocation }: Props): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notices} contentContainerStyle={styles.content}>
      <LocationNotice userLocation={userLocation} />
      <NearbyNotice nearby={nearby} />
    </ScrollView>
  );
}

interface NearbyNoticeProps {
  nearby: NearbySights;
  emptyMessage?: string;
}

export function NearbyNotice({ nearby, emptyMessage }: NearbyNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { mapViewStore } = useRuntime();
  const { area } = useMapView();

  switch (nearby.status) {
    case 'offline':
      return <OfflineNotice nearby={nearby} />;
    case 'loading':
      return <FloatingLoadingLabel label={t('map.loading')} />;
    case 'failed':
      return <Notice tone="error" message={t('map.loadFailed')} onRetry={nearby.refreshArea} />;
    case 'partial':
      return <Notice message={t('map.partial')} onRetry={nearby.refreshArea} />;
    case 'empty':
      return (
        <Notice message={emptyMessage ?? t('map.empty')}>
          {area && area.radiusMeters < MAX_RADIUS_METERS && (
            <Button variant="plain" label={t('map.lookFarther')} onPress={() => mapViewStore.widenArea()} />
          )}
        </Notice>
      );
    default:
      return null;
  }
}

function OfflineNotice({ nearby }: Pick<Props, 'nearby'>): ReactElement {
  const { t } = useTranslation();
  const { mapViewStore } = useRuntime();
  const { region } = useMapView();
  if (nearby.sights.length > 0) return <Notice tone="offline" message={t('map.offline')} />;

  const nearestSight = sortByDistance(nearby.markerSights, region).at(0);
  return (
    <Notice tone="offline" message={t('map.offline')} hint={t('map.nothingSaved')}>
      {nearestSight && (
        <Button
          variant="plain"
          label={t('map.goToSavedSights')}
          onPress={() => mapViewStore.showAreaAround(nearestSight)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  // With large text, notices scroll rather than fill the screen.
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
