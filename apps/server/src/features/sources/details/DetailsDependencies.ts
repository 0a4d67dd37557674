import type { Logger } from '../../../http/Logger';
import type { FindSightRecord } from '../../places/PlaceSource';
import type { Wikimedia } from '../wikimedia/Wikimedia';

export interface DetailsDependencies {
  /** Null when Wikimedia is disabled. */
  wikimedia: Wikimedia | null;
  findSightRecord: FindSightRecord;
  logger: Logger;
  detailsTimeoutMs?: number;
}
