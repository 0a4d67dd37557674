import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFileService } from '../../services/PhotoFileService';

export function createPhotoFileService(): PhotoFileService {
  // The system can empty the cache directory at any time, and downloaded walks must work offline.
  const directory = new Directory(Paths.document, 'photos');

  return {
    async writePhoto(fileName, { base64 }) {
      directory.create({ idempotent: true });
      await new File(directory, fileName).write(base64, { encoding: 'base64' });
    },
    getPhotoUri: (fileName) => new File(directory, fileName).uri,
    deletePhoto: (fileName) => deleteEntry(new File(directory, fileName)),
    deleteAllPhotos: () => deleteEntry(directory),
  };
}

/** `delete()` is synchronous; the promise turns its exception into a rejection. */
function deleteEntry(entry: Directory | File): Promise<void> {
  return new Promise((resolve) => {
    if (entry.exists) entry.delete();
    resolve();
  });
}
