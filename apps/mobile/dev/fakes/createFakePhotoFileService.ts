import type { PhotoFileService } from '../../src/services/PhotoFileService';
import type { EncodedImage } from '../../src/services/PlacesService';

export interface FakePhotoFileService extends PhotoFileService {
  files: Map<string, EncodedImage>;
  /** While true, `writePhoto` rejects. */
  setFull: (isFull: boolean) => void;
}

export function createFakePhotoFileService(): FakePhotoFileService {
  const files = new Map<string, EncodedImage>();
  let isFull = false;

  return {
    files,
    setFull(nextIsFull) {
      isFull = nextIsFull;
    },
    writePhoto(fileName, image) {
      if (isFull) return Promise.reject(new Error('ENOSPC (No space left on device)'));
      files.set(fileName, image);
      return Promise.resolve();
    },
    getPhotoUri(fileName) {
      const image = files.get(fileName);
      return image ? `data:${image.mediaType};base64,${image.base64}` : `file:///missing/${fileName}`;
    },
    deletePhoto(fileName) {
      files.delete(fileName);
      return Promise.resolve();
    },
    deleteAllPhotos() {
      files.clear();
      return Promise.resolve();
    },
  };
}
