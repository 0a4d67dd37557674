import type { EncodedImage } from './PlacesService';

/** Records store a `fileName`, never a URI: iOS moves the app's directory on each update. */
export interface PhotoFileService {
  writePhoto: (fileName: string, image: EncodedImage) => Promise<void>;
  getPhotoUri: (fileName: string) => string;
  /** Resolves also when the file does not exist. */
  deletePhoto: (fileName: string) => Promise<void>;
  deleteAllPhotos: () => Promise<void>;
}
