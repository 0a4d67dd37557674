import type { PhotoRequest } from '@tour-guide/contracts';
import { withTimeout } from 'es-toolkit';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import { ApiError } from '../../http/ApiError';
import { findPhotoFileName } from '../../wikimedia/details/findPhotoFileName';
import type { Download } from '../../wikimedia/WikimediaClient';
import { isWikimediaFailure } from '../../wikimedia/WikimediaError';
import type { DetailsDependencies } from './DetailsDependencies';
import { findMapData, findTopics } from './sightLookup';

/** No narration waits for a photo, so it may take nearly all of the app's 8 s request timeout. */
const PHOTO_TIMEOUT_MS = 7_000;

async function findPhoto(
  dependencies: DetailsDependencies,
  { id, size }: PhotoRequest,
): Promise<Download | null> {
  const { wikimedia, narrationReader, logger } = dependencies;
  const calls = new ProviderCalls(logger);
  const record = await findMapData(dependencies, calls, id);
  const stored = record && (await calls.callCatalog(() => narrationReader.findPhoto(record, size)));
  if (stored) return stored.image;
  if (!wikimedia) return null;

  const fileName = await findPhotoFileName(wikimedia.wikipedia, await findTopics(wikimedia, id, record));
  return fileName === null ? null : wikimedia.commons.findImage(fileName, size);
}

export async function loadPhoto(dependencies: DetailsDependencies, request: PhotoRequest): Promise<Download> {
  try {
    const photo = await withTimeout(() => findPhoto(dependencies, request), PHOTO_TIMEOUT_MS);
    if (photo) return photo;
  } catch (error) {
    if (!isWikimediaFailure(error)) throw error;
    dependencies.logger.logError('wikimedia_failed', error);
    throw new ApiError('unavailable', 'Wikimedia does not answer');
  }
  throw new ApiError('not_found', `No photo exists for id ${request.id}`);
}
