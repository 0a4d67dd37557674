import { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/Services';
import { DetailsLoader } from './generation/DetailsLoader';
import { FollowUpGenerator } from './generation/FollowUpGenerator';
import { GenerationLimitStore } from './generation/GenerationLimitStore';
import { GenerationRegistry } from './generation/GenerationRegistry';
import { NarrationClient } from './generation/NarrationClient';
import { TourDownloader } from './generation/TourDownloader';
import { TourGenerator } from './generation/TourGenerator';
import { TourPrefetcher } from './generation/TourPrefetcher';
import { PlaybackController } from './playback/PlaybackController';
import { SpeechQueue } from './playback/SpeechQueue';
import { VoiceStore } from './playback/VoiceStore';
import { SettingsStore } from './SettingsStore';
import { RecordStorage } from './storage/RecordStorage';
import { WriteQueue } from './storage/WriteQueue';
import { ProgressStore } from './tours/ProgressStore';
import { TourStore } from './tours/TourStore';

export interface TourRuntime {
  detailsLoader: DetailsLoader;
  followUpGenerator: FollowUpGenerator;
  generationLimitStore: GenerationLimitStore;
  playbackController: PlaybackController;
  progressStore: ProgressStore;
  queryClient: QueryClient;
  recordStorage: RecordStorage;
  settingsStore: SettingsStore;
  speechQueue: SpeechQueue;
  tourDownloader: TourDownloader;
  tourGenerator: TourGenerator;
  tourPrefetcher: TourPrefetcher;
  tourStore: TourStore;
  voiceStore: VoiceStore;
  writeQueue: WriteQueue;
  /** Await it once before using the other members. Never rejects. */
  loadStoredData: () => Promise<void>;
}

/** Connects the objects that store, generate and play tours. Screens share requests through `queryClient`. */
export function createTourRuntime(services: Services): TourRuntime {
  // By default TanStack Query retries three times and pauses while offline, which hides failures.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
  const writeQueue = new WriteQueue();
  const recordStorage = new RecordStorage(services.storageService, writeQueue);
  const settingsStore = new SettingsStore(recordStorage, services.systemService.getLanguageTags());
  const progressStore = new ProgressStore(recordStorage, (tourId): void => tourStore.markOpened(tourId));
  const tourStore = new TourStore({ ...services, progressStore, recordStorage, writeQueue });
  const voiceStore = new VoiceStore(services.speechService);
  const generationLimitStore = new GenerationLimitStore(recordStorage);
  const stores = { generationLimitStore, progressStore, settingsStore, tourStore, voiceStore };

  const speechQueue = new SpeechQueue({ ...services, ...stores });
  const playbackController = new PlaybackController({ ...stores, speechQueue });
  const detailsLoader = new DetailsLoader(services.placesService, queryClient);
  const narrationClient = new NarrationClient({ ...services, detailsLoader, generationLimitStore });
  const generationRegistry = new GenerationRegistry(narrationClient);
  const dependencies = {
    ...services,
    ...stores,
    detailsLoader,
    generationRegistry,
    narrationClient,
    playbackController,
  };

  async function loadStoredData(): Promise<void> {
    await Promise.all([
      settingsStore.loadSettings(),
      progressStore.loadProgress(),
      tourStore.loadTours(),
      generationLimitStore.loadLimit(),
    ]);
  }

  return {
    ...stores,
    detailsLoader,
    followUpGenerator: new FollowUpGenerator(dependencies),
    playbackController,
    queryClient,
    recordStorage,
    speechQueue,
    tourDownloader: new TourDownloader(dependencies),
    tourGenerator: new TourGenerator(dependencies),
    tourPrefetcher: new TourPrefetcher(dependencies),
    writeQueue,
    loadStoredData,
  };
}
