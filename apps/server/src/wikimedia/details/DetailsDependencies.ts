import type { FindSightRecord } from '../../catalog/PlaceProvider';
import type { Logger } from '../../http/Logger';
import type { Wikimedia } from '../Wikimedia';

export interface DetailsDependencies {
  /** Null when Wikimedia is disabled. */
  wikimedia: Wikimedia | null;
  findSightRecord: FindSightRecord;
  logger: Logger;
  detailsTimeoutMs?: number;
}
