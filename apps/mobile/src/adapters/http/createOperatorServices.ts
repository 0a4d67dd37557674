import { asyncNoop } from 'es-toolkit/function/asyncNoop';
import type { ReportService } from '../../services/ReportService';
import type { Services } from '../../services/Services';
import { postJson } from './postJson';

const REPORT_TIMEOUT_MS = 15_000;

export type OperatorServices = Pick<Services, 'privacyPolicyUrl' | 'reportService'>;

interface OperatorUrls {
  privacyPolicyUrl?: string;
  reportUrl?: string;
}

function createReportService(reportUrl: string): ReportService {
  return {
    sendReport: (report) =>
      postJson(reportUrl, { body: report, timeoutMs: REPORT_TIMEOUT_MS, readResponse: asyncNoop }),
  };
}

/** Treats a blank URL as unset. */
export function createOperatorServices(urls: OperatorUrls): OperatorServices {
  const reportUrl = urls.reportUrl?.trim();
  return {
    privacyPolicyUrl: urls.privacyPolicyUrl?.trim() || null,
    reportService: reportUrl ? createReportService(reportUrl) : null,
  };
}
