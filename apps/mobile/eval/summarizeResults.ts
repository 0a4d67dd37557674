import { compact, median, round } from 'es-toolkit';
import type { CaseResult } from './evaluateCase';

const MIN_LENGTH_RATIO = 0.7;
const MAX_LENGTH_RATIO = 1.3;

function formatPassCount<Item>(items: Item[], isPassing: (item: Item) => boolean): string {
  return `${items.filter(isPassing).length}/${items.length}`;
}

/** Returns one row of the report, keyed by column heading. */
export function summarizeResults(results: CaseResult[]): Record<string, string | number> {
  const answered = formatPassCount(results, (result) => result.failure === null);
  const measurements = compact(results.map((result) => result.measurement));
  if (measurements.length === 0) return { answered };

  const yearLists = compact(measurements.map((measurement) => measurement.unsupportedYears));
  const latenciesMs = measurements.map((measurement) => measurement.latencyMs);
  return {
    answered,
    'right language': formatPassCount(measurements, (measurement) => measurement.isRightLanguage),
    'right length': formatPassCount(
      measurements,
      ({ lengthRatio }) => lengthRatio >= MIN_LENGTH_RATIO && lengthRatio <= MAX_LENGTH_RATIO,
    ),
    'length ratio': round(median(measurements.map((measurement) => measurement.lengthRatio)), 2),
    'no markup': formatPassCount(measurements, (measurement) => !measurement.hasMarkup),
    'years supported': formatPassCount(yearLists, (years) => years.length === 0),
    'median ms': round(median(latenciesMs)),
    'max ms': Math.max(...latenciesMs),
  };
}
