import type { Pool } from 'pg';
import type { Logger } from '../http/Logger';
import type { PlaceProvider } from './PlaceProvider';

export interface CatalogDependencies {
  pool: Pool;
  logger: Logger;
}

export interface PlaceDependencies extends CatalogDependencies {
  /** Wikipedia, or null when it is disabled. */
  fallbackProvider: PlaceProvider | null;
}
