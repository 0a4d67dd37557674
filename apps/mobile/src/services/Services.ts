import type { AddressService } from './AddressService';
import type { AudioSessionService } from './AudioSessionService';
import type { LocationService } from './LocationService';
import type { NarrationService } from './NarrationService';
import type { NetworkService } from './NetworkService';
import type { PhotoFileService } from './PhotoFileService';
import type { PlacesService } from './PlacesService';
import type { ReportService } from './ReportService';
import type { ScreenReaderService } from './ScreenReaderService';
import type { SpeechService } from './SpeechService';
import type { StorageService } from './StorageService';
import type { SystemService } from './SystemService';
import type { WalkService } from './WalkService';

/** Everything outside the app's own logic. An entry point creates these and passes them to `createRuntime`. */
export interface Services {
  addressService: AddressService;
  audioSessionService: AudioSessionService;
  locationService: LocationService;
  narrationService: NarrationService;
  networkService: NetworkService;
  photoFileService: PhotoFileService;
  placesService: PlacesService;
  /** Null in a build without that address, which hides the link. */
  privacyPolicyUrl: string | null;
  /** Null in a build without a report address, which hides the report buttons. */
  reportService: ReportService | null;
  screenReaderService: ScreenReaderService;
  speechService: SpeechService;
  storageService: StorageService;
  systemService: SystemService;
  walkService: WalkService;
}
