import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTours, useWalk } from '../../contexts/stateHooks';
import { getDownloadProgress } from '../../domain/walk/downloadProgress';
import { findStopTour } from '../../domain/walk/stopTour';
import { findStop, getWalkStatus, isArea } from '../../domain/walk/walk';
import { Button } from '../../ui/Button';
import { ScrollContent } from '../../ui/ScrollContent';
import { Notice } from '../common/Notice';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';
import { DownloadStatus } from './DownloadStatus';
import { AreaCard } from './guidance/AreaCard';
import { NextStopCard } from './guidance/NextStopCard';
import { TrackingNotice } from './guidance/TrackingNotice';
import { TurnCard } from './guidance/TurnCard';
import { useNextStop } from './guidance/useNextStop';
import { WalkControls } from './guidance/WalkControls';
import { WalkSummary } from './guidance/WalkSummary';
import { PlannerNotice } from './planning/PlannerNotice';
import { useStopRemoval } from './planning/useStopRemoval';
import { StartWalkButtons } from './StartWalkButtons';
import { StopList } from './StopList';
import { WalkMap } from './WalkMap';
import { WalkOverview } from './WalkOverview';

export function WalkScreen({ navigation, route }: ScreenProps<'Walk'>): ReactElement | null {
  const { t } = useTranslation();
  const { walkDownloader, walkGuide } = useRuntime();
  const { walkId } = route.params;
  const walk = useWalk(walkId);
  const tours = useTours();
  const download = useStore(walkDownloader.store, (downloads) => downloads[walkId]);
  const { walkId: runningWalkId, currentSight } = useStore(walkGuide.store);
  const nextStop = useNextStop(walk);
  const { planner, removeWalkStop } = useStopRemoval();
  if (!walk) return null;

  const isRunning = runningWalkId === walkId;
  const isCompleted = !isRunning && getWalkStatus(walk) === 'completed';
  const downloadProgress = getDownloadProgress(walk, tours, download);
  const currentTour =
    currentSight && findStop(walk, currentSight.id) && findStopTour(tours, walk, currentSight);

  const footer = isRunning ? (
    <WalkControls walkId={walkId} nextStop={nextStop} />
  ) : (
    <>
      <PlannerNotice planner={planner} />
      {planner.isPending && <Notice message={t('plan.planning')} />}
      <StartWalkButtons walk={walk} isPlayable={downloadProgress.playableCount > 0 && !planner.isPending} />
    </>
  );

  return (
    <Screen walkId={walkId} footer={footer}>
      {/* The key scrolls back to the top, where the guidance or the summary appears. */}
      <ScrollContent key={String(isRunning)}>
        {isRunning && isArea(walk) && <AreaCard />}
        {isRunning && walk.route && <TurnCard walk={walk} />}
        {isRunning && nextStop && <NextStopCard sight={nextStop.sight} />}
        {isRunning && <TrackingNotice manualHint={t(isArea(walk) ? 'area.manualHint' : 'walk.manualHint')} />}
        {!isRunning && walk.isInProgress && (
          <Notice message={t('walk.suspended')} hint={t('walk.suspendedHint')} />
        )}
        {isCompleted && <WalkSummary walk={walk} />}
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
        {isRunning ? <WalkMap plan={walk} /> : <WalkOverview plan={walk} />}
        <StopList
          plan={walk}
          downloadStatuses={downloadProgress.stopStatuses}
          isRemovalDisabled={planner.isPending}
          onRemove={isRunning ? undefined : (sight) => removeWalkStop(walk, sight.id)}
          onRestore={(sight) => walkGuide.restoreStop(walkId, sight.id)}
        />
      </ScrollContent>
    </Screen>
  );
}
