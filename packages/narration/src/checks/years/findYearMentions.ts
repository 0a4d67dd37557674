import { normalizeYears } from './normalizeYears';

export interface YearMention {
  year: number;
  /** 1 for "1990", 10 for "the 1990s" and 100 for "the 1800s". */
  yearCount: number;
}

const YEAR_PATTERNS = [
  /(?<!\d)(?:1\d|20)\d\d(?!\d)/g,
  // "27 BC", "AD 80"
  /(?<!\d[.,]?)\d{1,4}(?=\s?(?:B\.?C|A\.?D\b|C\.?E\b|[ad]\.\s?C|(?:av|apr)\.\s?J|[vn]\.\s?Chr))/g,
  /(?<=(?:\bA\.?D\.?|公元前?|紀元前?|西暦|기원전|서기)\s?)\d{1,4}(?!\d)/g,
  // "in 987" and "778年に", but not "in 300 pieces" or "260年にわたり"
  /(?<=\b(?:[ie]n|em|nel|year|Jahre?|año|ann?o|jaar) )\d(?!00)\d\d(?![., ]?\d)/gi,
  /(?<=于)\d{3}(?=年)|(?<!\d,?)\d{3}(?=年に(?!わた|渡|及|近)|년에(?! 걸| 가까| 이르))/g,
];

const QUANTITY_PREFIX =
  /(?:[$€£¥]|(?<!\p{L})(?:over|more than|almost|nearly|über|mehr als|fast|knapp|rund|plus de|près de|más de|casi|mais de|quase|oltre|più di|quasi|ruim|meer dan|bijna))\s?$/iu;
const QUANTITY_SUFFIXES = [
  /^(?:[.,]\d+)?[\s-]?(?:square |quadrat)?(?:k?m|kg|ft|feet|foot|m[eè]t(?:er|r[eio])[ns]?|ton(?:s|ne[ns]|nellate|eladas)?|euros?)(?![\p{L}'’])/iu,
  /^[\s-]?(?:years?\b|años|ans\b|Jahre|jährig|anni\b|anos|jaar\b)/,
  // In Chinese, Japanese and Korean, any other word after a number is a counter or a unit.
  /^\s?(?![年년])[ぁ-ヿ一-鿿가-힣]/,
  /^年(?:前(?![后後])|間|余|以上|近く|の歴史|的?历史)/,
  /^년(?: 전(?:에|부터)?(?!\p{L})|간|의? 역사| 넘| 이상| 동안)/u,
];

const PERIOD_PREFIX = /(?:années|años|anni|anos|jaren|década|decennio)(?: del?)?(?: los)? $/i;
const PERIOD_SUFFIX = /^(?:['’]?s\b|-?er| ?年代|년대)/;
const MAX_AFFIX_LENGTH = 24;

/** Returns null for a quantity, such as "2000 years" or "more than 1000". */
function parseMatch({ 0: digits, index, input }: RegExpExecArray): YearMention | null {
  const prefix = input.slice(Math.max(0, index - MAX_AFFIX_LENGTH), index);
  const suffix = input.slice(index + digits.length, index + digits.length + MAX_AFFIX_LENGTH);
  if (QUANTITY_SUFFIXES.some((pattern) => pattern.test(suffix))) return null;

  const year = Number(digits);
  if (year % 10 !== 0) return { year, yearCount: 1 };
  if (QUANTITY_PREFIX.test(prefix)) return null;
  if (!PERIOD_PREFIX.test(prefix) && !PERIOD_SUFFIX.test(suffix)) return { year, yearCount: 1 };
  return { year, yearCount: year % 100 === 0 ? 100 : 10 };
}

export function findYearMentions(text: string): YearMention[] {
  const normalizedText = normalizeYears(text);
  const matches = YEAR_PATTERNS.flatMap((pattern) => Array.from(normalizedText.matchAll(pattern)));
  return matches.map(parseMatch).filter((mention) => mention !== null);
}
