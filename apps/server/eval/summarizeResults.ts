import type { CheckName } from '@tour-guide/narration/checks';
import { compact, median, round } from 'es-toolkit';
import type { CaseResult } from './evaluateCase';

/** Returns one row of the report, keyed by column heading. */
export function summarizeResults(results: CaseResult[]): Record<string, string | number> {
  const measurements = compact(results.map((result) => result.measurement));
  const answered = `${measurements.length}/${results.length}`;
  if (measurements.length === 0) return { answered };

  function formatPassCount(checkName: CheckName): string {
    const passCount = measurements.filter(({ failedChecks }) => !failedChecks.includes(checkName)).length;
    return `${passCount}/${measurements.length}`;
  }

  const latenciesMs = measurements.map((measurement) => measurement.latencyMs);
  return {
    answered,
    'right language': formatPassCount('language'),
    'right length': formatPassCount('length'),
    'length ratio': round(median(measurements.map((measurement) => measurement.lengthRatio)), 2),
    'no markup': formatPassCount('markup'),
    'no loop': formatPassCount('repetition'),
    'years supported': formatPassCount('years'),
    'median ms': round(median(latenciesMs)),
    'max ms': Math.max(...latenciesMs),
  };
}
