import { uniq } from 'es-toolkit';
import type { ReferenceMaterial } from '../prompts/promptData';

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

function normalizeDigits(text: string): string {
  return text
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(HAN_YEARS, (year) => year.replace(/./g, (digit) => String(HAN_DIGITS.indexOf(digit))));
}

/** Returns the years in `text` whose number occurs in no fact and no source. */
export function findUnsupportedYears(text: string, { facts, sources }: ReferenceMaterial): number[] {
  const materialText = [...facts.map((fact) => fact.value), ...sources.map((source) => source.text)].join(
    '\n',
  );
  const supportedNumbers = new Set(normalizeDigits(materialText).match(/\d+/g)?.map(Number));
  const years = YEAR_PATTERNS.flatMap((pattern) => normalizeDigits(text).match(pattern) ?? []).map(Number);
  return uniq(years).filter((year) => !supportedNumbers.has(year));
}
