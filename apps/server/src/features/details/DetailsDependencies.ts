import type { FindSightRecord } from '../../catalog/createSightRecordFinder';
import type { NarrationReader } from '../../catalog/narrations/NarrationReader';
import type { Logger } from '../../http/Logger';
import type { Wikimedia } from '../../wikimedia/Wikimedia';

export interface DetailsDependencies {
  /** Null when Wikimedia is disabled. */
  wikimedia: Wikimedia | null;
  findSightRecord: FindSightRecord;
  narrationReader: NarrationReader;
  logger: Logger;
  detailsTimeoutMs?: number;
}
