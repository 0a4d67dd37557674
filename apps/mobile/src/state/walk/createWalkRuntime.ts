import type { Services } from '../../services/Services';
import type { TourRuntime } from '../createTourRuntime';
import type { LocationStore } from '../LocationStore';
import { ArrivalMonitor } from './ArrivalMonitor';
import { WalkAnnouncer } from './WalkAnnouncer';
import { WalkDownloader } from './WalkDownloader';
import { WalkGuide } from './WalkGuide';
import { WalkStore } from './WalkStore';
import type { WalkTexts } from './WalkTexts';
import { WalkTracker } from './WalkTracker';

export interface WalkRuntime {
  arrivalMonitor: ArrivalMonitor;
  walkDownloader: WalkDownloader;
  walkGuide: WalkGuide;
  walkStore: WalkStore;
  walkTracker: WalkTracker;
  /** Await it once at launch. It also stops tracking that an earlier process left on. Never rejects. */
  restoreWalks: () => Promise<void>;
}

interface Dependencies
  extends Pick<Services, 'locationService' | 'networkService' | 'systemService'>, TourRuntime {
  locationStore: LocationStore;
  walkTexts: WalkTexts;
}

/** Connects the objects that store, download and run walks. */
export function createWalkRuntime(dependencies: Dependencies): WalkRuntime {
  const arrivalMonitor = new ArrivalMonitor(dependencies);
  const walkAnnouncer = new WalkAnnouncer(dependencies.speechQueue, dependencies.walkTexts);
  const walkStore = new WalkStore(dependencies);
  const walkTracker = new WalkTracker(dependencies);

  async function restoreWalks(): Promise<void> {
    void walkTracker.stopTracking();
    await walkStore.loadWalks();
  }

  return {
    arrivalMonitor,
    walkDownloader: new WalkDownloader({ ...dependencies, walkStore }),
    walkGuide: new WalkGuide({ ...dependencies, arrivalMonitor, walkAnnouncer, walkStore, walkTracker }),
    walkStore,
    walkTracker,
    restoreWalks,
  };
}
