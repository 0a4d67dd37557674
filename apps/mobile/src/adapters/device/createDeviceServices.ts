import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../services/Services';
import type { HttpServices } from '../http/createHttpServices';
import type { OperatorServices } from '../http/createOperatorServices';
import { createLocationService } from './createLocationService';
import { createNetworkService } from './createNetworkService';
import { createPhotoFileService } from './createPhotoFileService';
import { createScreenReaderService } from './createScreenReaderService';
import { createSpeechService } from './createSpeechService';
import { createSystemService } from './createSystemService';
import { SilentAudioSession } from './SilentAudioSession';

export function createDeviceServices(): Omit<Services, keyof HttpServices | keyof OperatorServices> {
  const systemService = createSystemService();

  return {
    audioSessionService: new SilentAudioSession(),
    locationService: createLocationService(),
    networkService: createNetworkService(),
    photoFileService: createPhotoFileService(),
    screenReaderService: createScreenReaderService(),
    speechService: createSpeechService(systemService.getLanguageTags),
    storageService: AsyncStorage,
    systemService,
  };
}
