import type { Place } from '@tour-guide/contracts';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReferenceMaterial } from '../prompts/promptData';

/** A name such as "Place du 8-Mai-1945" supports its year too. */
export interface YearEvidence extends ReferenceMaterial {
  sight: Pick<Place, 'name' | 'address'>;
}

const HAN_DIGITS = '〇一二三四五六七八九';
const HAN_YEARS = /[〇一二三四五六七八九]{4}(?=年)/g;

// A number before one of these units is a quantity and not a year.
const SIZE_UNIT = /(?:k?m|ft|feet)(?!\p{L})|[Mm][eè]te?r|[Tt]on|米|吨|メートル|トン|미터|톤/u;
const DURATION_UNIT = /years|años|ans\b|Jahre|anni|anos|jaar|年前(?![后後])|年間|년 전(?:에|부터)?(?!\p{L})/u;

const FOUR_DIGIT_YEARS = new RegExp(
  String.raw`(?<!\d[.,]?)(?:1\d|20)\d\d(?![.,]?\d|\s?(?:${SIZE_UNIT.source}|${DURATION_UNIT.source}))`,
  'gu',
);
const YEARS_BEFORE_ERA =
  /(?<!\d[.,]?)\d{1,4}(?=\s?(?:B\.?C|A\.?D\b|C\.?E\b|[ad]\.\s?C|(?:av|apr)\.\s?J|[vn]\.\s?Chr))/g;
const YEARS_AFTER_ERA = /(?<=(?:\bA\.?D\.?|公元前?|紀元前?|西暦|기원전|서기)\s?)\d{1,4}(?!\d|世[纪紀]|세기)/g;
const YEAR_PATTERNS = [FOUR_DIGIT_YEARS, YEARS_BEFORE_ERA, YEARS_AFTER_ERA];

const DECADE_PREFIX = /(?:années|años|anni|anos|jaren|década del?) $/i;
const DECADE_SUFFIX = /^(?:['’]?s\b|er|年代|년대)/;
const MAX_AFFIX_LENGTH = 12;

const THOUSANDS_SEPARATORS = /(?<=\d)[.,'’ \u00A0\u202F](?=\d{3}(?!\d))/g;
/** "1914–18" and "1870/71". */
const ABBREVIATED_YEAR_RANGES = /(\d\d)\d\d[–/-](\d\d)(?![\d-])/g;

function normalizeDigits(text: string): string {
  return text
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(HAN_YEARS, (year) => year.replace(/./g, (digit) => String(HAN_DIGITS.indexOf(digit))));
}

function listNumbers({ sight, facts, sources }: YearEvidence): number[] {
  const texts = [
    sight.name,
    sight.address,
    ...facts.map((fact) => fact.value),
    ...sources.map((source) => source.text),
  ];
  const text = normalizeDigits(texts.join('\n'));
  const spellings = [
    text,
    text.replace(THOUSANDS_SEPARATORS, ''),
    text.replace(ABBREVIATED_YEAR_RANGES, '$1$2'),
  ];
  return uniq(spellings.join('\n').match(/\d+/g) ?? []).map(Number);
}

/** Returns how many years the match stands for: 1 for "1990", 10 for "the 1990s" and 100 for "the 1800s". */
function getYearSpan({ 0: digits, index, input }: RegExpExecArray): number {
  const endIndex = index + digits.length;
  const isPeriod =
    DECADE_PREFIX.test(input.slice(Math.max(0, index - MAX_AFFIX_LENGTH), index)) ||
    DECADE_SUFFIX.test(input.slice(endIndex, endIndex + MAX_AFFIX_LENGTH));
  if (!isPeriod || !digits.endsWith('0')) return 1;
  return digits.endsWith('00') ? 100 : 10;
}

/** Returns the years in `text` that `evidence` lacks. A decade is supported by any of its years. */
export function findUnsupportedYears(text: string, evidence: YearEvidence): number[] {
  const normalizedText = normalizeDigits(text);
  const matches = YEAR_PATTERNS.flatMap((pattern) => Array.from(normalizedText.matchAll(pattern)));
  if (matches.length === 0) return [];

  const supportedNumbers = listNumbers(evidence);
  const unsupportedMatches = matches.filter((match) => {
    const startYear = Number(match[0]);
    const endYear = startYear + getYearSpan(match);
    return !supportedNumbers.some((number) => number >= startYear && number < endYear);
  });
  return uniq(unsupportedMatches.map(([digits]) => Number(digits)));
}
