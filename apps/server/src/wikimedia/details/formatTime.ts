import type { TimeValue } from '../Entity';

const PRECISION = { millennium: 6, century: 7, decade: 8, year: 9, month: 10 };
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = { one: 'st', two: 'nd', few: 'rd' };
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

function formatOrdinal(number: number): string {
  return `${number}${ORDINAL_SUFFIXES[ordinalRules.select(number)] ?? 'th'}`;
}

function formatDateParts(year: number, ...parts: number[]): string {
  // Wikidata writes an unknown month or day as 00.
  const knownParts = parts.filter((part) => part > 0).map((part) => String(part).padStart(2, '0'));
  return [year, ...knownParts].join('-');
}

function formatWithoutEra({ year, month, day, precision }: TimeValue): string {
  switch (precision) {
    case PRECISION.millennium:
      return `${formatOrdinal(Math.ceil(year / 1000))} millennium`;
    case PRECISION.century:
      return `${formatOrdinal(Math.ceil(year / 100))} century`;
    case PRECISION.decade:
      return `${year - (year % 10)}s`;
    case PRECISION.year:
      return String(year);
    case PRECISION.month:
      return formatDateParts(year, month);
    default:
      return precision < PRECISION.millennium ? `roughly ${year}` : formatDateParts(year, month, day);
  }
}

/** States a time no more precisely than Wikidata knows it: the year 1200 as a century is "12th century". */
export function formatTime(time: TimeValue): string {
  const text = formatWithoutEra({ ...time, year: Math.abs(time.year) });
  return time.year < 0 ? `${text} BCE` : text;
}
