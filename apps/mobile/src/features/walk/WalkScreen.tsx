import BookOpen from 'lucide-react-native/icons/book-open';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTours, useWalk } from '../../contexts/stateHooks';
import type { Sight } from '../../domain/sight';
import { getDownloadProgress } from '../../domain/walk/downloadProgress';
import { findStopTour } from '../../domain/walk/stopTour';
import { findNextStop, findStop, getWalkStatus, removeStop } from '../../domain/walk/walk';
import { Button } from '../../ui/Button';
import { ScrollContent } from '../../ui/ScrollContent';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';
import { DownloadStatus } from './DownloadStatus';
import { NextStopCard } from './NextStopCard';
import { StopList } from './StopList';
import { TrackingNotice } from './TrackingNotice';
import { WalkControls } from './WalkControls';
import { WalkOverview } from './WalkOverview';

const START_LABEL_KEYS = { planned: 'walk.start', started: 'walk.resume', completed: 'walk.repeat' } as const;

export function WalkScreen({ navigation, route }: ScreenProps<'Walk'>): ReactElement | null {
  const { t } = useTranslation();
  const { walkDownloader, walkGuide, walkStore } = useRuntime();
  const { walkId } = route.params;
  const walk = useWalk(walkId);
  const tours = useTours();
  const download = useStore(walkDownloader.store, (downloads) => downloads[walkId]);
  const { walkId: runningWalkId, currentSight, queuedSightIds } = useStore(walkGuide.store);
  if (!walk) return null;

  const isRunning = runningWalkId === walkId;
  const downloadProgress = getDownloadProgress(walk, tours, download);
  const nextSight = findNextStop(walk, queuedSightIds, currentSight)?.sight;
  const currentTour =
    currentSight && findStop(walk, currentSight.id) && findStopTour(tours, walk, currentSight);

  function removeWalkStop(sight: Sight): void {
    walkStore.updateWalk(walkId, (storedWalk) => removeStop(storedWalk, sight.id));
  }

  const footer = isRunning ? (
    <WalkControls nextSight={nextSight} />
  ) : (
    <Button
      icon={Footprints}
      label={t(START_LABEL_KEYS[getWalkStatus(walk)])}
      disabled={downloadProgress.playableCount === 0}
      onPress={() => void walkGuide.startWalk(walkId)}
    />
  );

  return (
    <Screen walkId={walkId} footer={footer}>
      <ScrollContent>
        {isRunning && nextSight && <NextStopCard sight={nextSight} />}
        {isRunning && <TrackingNotice />}
        {currentTour && (
          <Button
            variant="secondary"
            icon={BookOpen}
            label={t('walk.read', { name: currentTour.sight.name })}
            onPress={() => navigation.navigate('Tour', { tourId: currentTour.id })}
          />
        )}
        {!(isRunning && downloadProgress.isComplete) && (
          <DownloadStatus walk={walk} progress={downloadProgress} />
        )}
        <WalkOverview plan={walk} />
        <StopList
          plan={walk}
          downloadStatuses={downloadProgress.stopStatuses}
          onRemove={isRunning ? undefined : removeWalkStop}
        />
      </ScrollContent>
    </Screen>
  );
}
