import type { QuestionDraft } from '../domain/followUp';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/Services';
import { createTourRuntime } from '../state/createTourRuntime';
import { DataDeleter } from '../state/DataDeleter';
import { LocationStore } from '../state/LocationStore';
import { AddressLoader } from '../state/places/AddressLoader';
import { findFallbackArea } from '../state/places/findFallbackArea';
import { MapViewStore } from '../state/places/MapViewStore';
import { NearbyCache } from '../state/places/NearbyCache';
import { ThumbnailLoader } from '../state/places/ThumbnailLoader';
import type { Runtime } from '../state/Runtime';
import { createWalkRuntime } from '../state/walk/createWalkRuntime';
import { announceFailures } from './announceFailures';
import { createWalkTexts } from './createWalkTexts';

export function createRuntime(services: Services): Runtime {
  const locationStore = new LocationStore(services.locationService);
  const tourRuntime = createTourRuntime(services);
  const { queryClient, recordStorage, settingsStore, speechQueue, tourStore, writeQueue } = tourRuntime;
  const nearbyCache = new NearbyCache(
    queryClient,
    services.placesService,
    services.storageService,
    writeQueue,
  );
  const mapViewStore = new MapViewStore(recordStorage, locationStore);
  const questionDrafts = new Map<string, QuestionDraft>();

  const i18n = createI18n(settingsStore.getSettings().language);
  settingsStore.store.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  announceFailures(speechQueue, i18n);

  const walkTexts = createWalkTexts(i18n, settingsStore);
  const walkRuntime = createWalkRuntime({ ...services, ...tourRuntime, locationStore, walkTexts });

  async function loadState(): Promise<void> {
    await Promise.all([
      tourRuntime.loadStoredData(),
      walkRuntime.restoreWalks(),
      nearbyCache.loadAreas(),
      locationStore.loadPermission(),
    ]);
    walkRuntime.walkDownloader.resumeDownloads();
    await mapViewStore.restoreView(findFallbackArea(nearbyCache, tourStore));
  }

  function clearCaches(): void {
    nearbyCache.clearAreas();
    mapViewStore.resetView();
    queryClient.clear();
    questionDrafts.clear();
  }

  return {
    ...services,
    ...tourRuntime,
    ...walkRuntime,
    addressLoader: new AddressLoader(services.addressService),
    dataDeleter: new DataDeleter({ ...services, ...tourRuntime, ...walkRuntime, clearCaches }),
    i18n,
    locationStore,
    mapViewStore,
    nearbyCache,
    questionDrafts,
    thumbnailLoader: new ThumbnailLoader(services.placesService),
    initialization: loadState(),
  };
}
