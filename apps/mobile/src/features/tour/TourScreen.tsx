import ShareIos from 'lucide-react-native/icons/share';
import ShareAndroid from 'lucide-react-native/icons/share-2';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTour } from '../../contexts/stateHooks';
import type { Tour } from '../../domain/tour';
import { IconButton } from '../../ui/IconButton';
import type { ScreenProps } from '../common/routes';
import { ReadyTour } from './ReadyTour';
import { UnfinishedTour } from './UnfinishedTour';
import { useTourSharing } from './useTourSharing';

export function TourScreen({ navigation, route }: ScreenProps<'Tour'>): ReactElement | null {
  const { tourStore } = useRuntime();
  const { tourId } = route.params;
  const tour = useTour(tourId);

  useEffect(() => tourStore.markOpened(tourId), [tourStore, tourId]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: tour?.status === 'ready' ? () => <ShareButton tour={tour} /> : undefined,
    });
  }, [navigation, tour]);

  if (!tour) return null;
  return tour.status === 'ready' ? <ReadyTour key={tour.id} tour={tour} /> : <UnfinishedTour tour={tour} />;
}

function ShareButton({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const shareText = useTourSharing(tour);
  return (
    <IconButton
      icon={Platform.OS === 'ios' ? ShareIos : ShareAndroid}
      label={t('tour.share')}
      onPress={() => shareText(tour.narration)}
    />
  );
}
