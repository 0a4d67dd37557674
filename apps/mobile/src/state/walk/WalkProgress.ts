import type { Turn } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { LocationFix } from '../../domain/location';
import type { Sight } from '../../domain/sight';
import type { WalkStop } from '../../domain/walk/walk';
import type { PlaybackController } from '../playback/PlaybackController';
import type { SpeechQueue } from '../playback/SpeechQueue';
import type { TourStore } from '../tours/TourStore';
import type { ArrivalHandler, ArrivalMonitor } from './ArrivalMonitor';
import type { WalkAnnouncer } from './WalkAnnouncer';
import type { WalkStore } from './WalkStore';
import type { WalkTracker } from './WalkTracker';

/** What the Walk screen says about the visitor's way. */
export type Guidance =
  | { type: 'turn'; turn: Turn; distanceMeters: number }
  | { type: 'wrongWay' }
  /** `toRoute`: the visitor has not reached the route yet. */
  | { type: 'toRoute' | 'offRoute'; position: Coordinates; routePoint: Coordinates }
  | { type: 'outsideArea'; position: Coordinates };

/** One run of a walk: decides what plays, and records the statuses of its stops. */
export interface WalkProgress extends ArrivalHandler {
  startGuiding: () => void;
  stopGuiding: () => void;
  /** Called with each accurate fix, before the arrival monitor sees it. */
  handleFix: (fix: LocationFix) => void;
  setStopStatus: (sightId: string, status: WalkStop['status']) => void;
}

export interface ProgressListener {
  onStopReached: (sight: Sight) => void;
  onGuidanceChange: (guidance: Guidance | null) => void;
  onComplete: (position: Coordinates | null) => void;
}

export interface ProgressDependencies {
  arrivalMonitor: ArrivalMonitor;
  playbackController: PlaybackController;
  speechQueue: SpeechQueue;
  tourStore: TourStore;
  walkAnnouncer: WalkAnnouncer;
  walkStore: WalkStore;
  walkTracker: WalkTracker;
}
