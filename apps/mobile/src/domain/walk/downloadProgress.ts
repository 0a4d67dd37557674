import type { GenerationFailure } from '../generationFailure';
import { isMissingSources, type Tour } from '../tour';
import { findStopTour } from './stopTour';
import type { WalkPlan } from './walk';

/** `waiting` is a wait for the server's rate limit. */
export type RequestStatus = 'queued' | 'downloading' | 'waiting' | 'failed';

/** An `incomplete` stop can be played, but a failure left it without its sources or its photo. */
type StoredStatus = 'missing' | 'incomplete' | 'ready';

export type StopDownloadStatus = RequestStatus | StoredStatus;

/** A walk's latest download in this process. */
export interface WalkDownload {
  isActive: boolean;
  /** By sight id. A stop has no entry once its request has succeeded or been cancelled. */
  requestStatuses: Partial<Record<string, RequestStatus>>;
  /** The most recent failure of a stop. */
  failure: GenerationFailure | null;
}

export interface DownloadProgress extends Pick<WalkDownload, 'isActive' | 'failure'> {
  /** In the order of the walk's stops. */
  stopStatuses: StopDownloadStatus[];
  /** The stops that are `ready` or `incomplete`. */
  playableCount: number;
  /** True when every stop is `ready`, and the download's writes have ended. */
  isComplete: boolean;
}

export function getDownloadProgress(
  plan: WalkPlan,
  tours: readonly Tour[],
  download?: WalkDownload,
): DownloadProgress {
  const stopStatuses = plan.stops.map(({ sight }) =>
    getStopStatus(findStopTour(tours, plan, sight), download?.requestStatuses[sight.id]),
  );
  const isActive = download?.isActive ?? false;
  const isComplete = !isActive && stopStatuses.every((status) => status === 'ready');
  return {
    isActive,
    failure: isComplete ? null : (download?.failure ?? null),
    stopStatuses,
    playableCount: stopStatuses.filter((status) => status === 'ready' || status === 'incomplete').length,
    isComplete,
  };
}

export function getStoredStatus(tour: Tour | undefined): StoredStatus {
  if (!tour) return 'missing';
  const isMissingPhoto = tour.photoCredit !== null && tour.photoFileName === null;
  return isMissingSources(tour) || isMissingPhoto ? 'incomplete' : 'ready';
}

function getStopStatus(tour: Tour | undefined, requestStatus: RequestStatus | undefined): StopDownloadStatus {
  // A tour stays playable when a request to improve it fails.
  if (!requestStatus || (requestStatus === 'failed' && tour)) return getStoredStatus(tour);
  return requestStatus;
}
