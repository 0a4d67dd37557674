import type { Language } from '@tour-guide/contracts';

/** Holds no question and nothing about the user. */
interface ContentReport {
  sightId: string;
  language: Language;
  /** The narration or the answer. */
  text: string;
}

/** Sends to the operator's own address, not to the backend. Rejects with a `ServiceError`. */
export interface ReportService {
  sendReport: (report: ContentReport) => Promise<void>;
}
