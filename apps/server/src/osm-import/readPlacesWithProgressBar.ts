import { basename } from 'node:path';
import { SingleBar } from 'cli-progress';
import type { CatalogPlace } from '../features/places/catalogTypes';
import { readPlaces } from './readPlaces';

export async function readPlacesWithProgressBar(path: string): Promise<CatalogPlace[]> {
  const progressBar = new SingleBar({
    format: 'Reading {fileName} [{bar}] {percentage}%',
    noTTYOutput: true,
  });
  try {
    return await readPlaces(path, (fraction) => {
      // A file that cannot be opened gets its error message alone.
      if (!progressBar.isActive) progressBar.start(1, fraction, { fileName: basename(path) });
      progressBar.update(fraction);
    });
  } finally {
    progressBar.stop();
  }
}
