import type { i18n } from 'i18next';
import type { QuestionDraft } from '../domain/followUp';
import type { Services } from '../services/Services';
import type { TourRuntime } from './createTourRuntime';
import type { DataDeleter } from './DataDeleter';
import type { LocationStore } from './LocationStore';
import type { AddressLoader } from './places/AddressLoader';
import type { MapViewStore } from './places/MapViewStore';
import type { NearbyCache } from './places/NearbyCache';
import type { ThumbnailLoader } from './places/ThumbnailLoader';
import type { WalkRuntime } from './walk/createWalkRuntime';

/** The objects that live as long as the app, and that screens subscribe to. */
export interface Runtime extends Services, TourRuntime, WalkRuntime {
  addressLoader: AddressLoader;
  dataDeleter: DataDeleter;
  i18n: i18n;
  locationStore: LocationStore;
  mapViewStore: MapViewStore;
  nearbyCache: NearbyCache;
  /** Unsent questions by tour id, so that leaving a tour loses no typed text. */
  questionDrafts: Map<string, QuestionDraft>;
  thumbnailLoader: ThumbnailLoader;
  /** Resolves when all stored data is loaded. */
  initialization: Promise<void>;
}
