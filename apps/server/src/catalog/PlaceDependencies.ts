import type { Pool } from 'pg';
import type { Logger } from '../http/Logger';
import type { PlaceSource } from './PlaceSource';

export interface CatalogDependencies {
  pool: Pool;
  logger: Logger;
}

export interface PlaceDependencies extends CatalogDependencies {
  /** Wikipedia, or null when it is disabled. */
  fallbackSource: PlaceSource | null;
}
