import type { Services } from '../../src/services/Services';
import { createFakeAddressService, type FakeAddressService } from './createFakeAddressService';
import { createFakeAudioSessionService, type FakeAudioSessionService } from './createFakeAudioSessionService';
import {
  createFakeLocationService,
  type FakeLocationService,
  type FakeLocationState,
} from './createFakeLocationService';
import { createFakeNarrationService, type FakeNarrationService } from './createFakeNarrationService';
import { createFakeNetworkService, type FakeNetworkService } from './createFakeNetworkService';
import { createFakePhotoFileService, type FakePhotoFileService } from './createFakePhotoFileService';
import { createFakePlacesService, type FakePlacesService } from './createFakePlacesService';
import { createFakeScreenReaderService, type FakeScreenReaderService } from './createFakeScreenReaderService';
import {
  createFakeSpeechService,
  type FakeSpeechOptions,
  type FakeSpeechService,
} from './createFakeSpeechService';
import { createFakeStorageService, type FakeStorageService } from './createFakeStorageService';
import { createFakeSystemService, type FakeSystemService } from './createFakeSystemService';
import { createFakeWalkService, type FakeWalkService } from './createFakeWalkService';

export interface FakeServices extends Services {
  addressService: FakeAddressService;
  audioSessionService: FakeAudioSessionService;
  locationService: FakeLocationService;
  narrationService: FakeNarrationService;
  networkService: FakeNetworkService;
  photoFileService: FakePhotoFileService;
  placesService: FakePlacesService;
  screenReaderService: FakeScreenReaderService;
  speechService: FakeSpeechService;
  storageService: FakeStorageService;
  systemService: FakeSystemService;
  walkService: FakeWalkService;
}

interface FakeServicesOptions {
  languageTags?: string[];
  location?: Partial<FakeLocationState>;
  speech?: FakeSpeechOptions;
}

/** The backend services reject as `unreachable` while `networkService` is offline. */
export function createFakeServices({
  languageTags,
  location,
  speech,
}: FakeServicesOptions = {}): FakeServices {
  const networkService = createFakeNetworkService();
  const { isOnline } = networkService;
  const placesService = createFakePlacesService({ isOnline });

  return {
    addressService: createFakeAddressService({ isOnline }),
    audioSessionService: createFakeAudioSessionService(),
    locationService: createFakeLocationService(location),
    narrationService: createFakeNarrationService({ isOnline }),
    networkService,
    photoFileService: createFakePhotoFileService(),
    placesService,
    privacyPolicyUrl: null,
    reportService: null,
    screenReaderService: createFakeScreenReaderService(),
    speechService: createFakeSpeechService(speech),
    storageService: createFakeStorageService(),
    systemService: createFakeSystemService(languageTags),
    walkService: createFakeWalkService(placesService.getPlaces, { isOnline }),
  };
}
