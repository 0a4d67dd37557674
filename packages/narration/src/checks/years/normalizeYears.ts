const NON_ASCII_DIGITS = /(?!\d)\p{Nd}/gu;
const HAN_DIGITS = '一二三四五六七八九';
const HAN_YEARS = /[〇○零一二三四五六七八九]{3,4}(?=年)/g;
/** "1914–18", "1870/71" and "1791~3", but not the date "1584-05-01". */
const ABBREVIATED_RANGES = /\b(\d{4}) ?[-–—/~～〜] ?(\d\d?)(?![-/]?\d)/g;

/** Unicode encodes the digits of each script in one ascending run. */
function getDigitValue(codePoint: number): number {
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return offset % 10;
}

function expandRange(range: string, startYear: string, endDigits: string): string {
  const endYear = startYear.slice(0, -endDigits.length) + endDigits;
  return endYear > startYear ? `${startYear}–${endYear}` : range;
}

/** Writes each year of `text` in full and in ASCII digits. */
export function normalizeYears(text: string): string {
  return text
    .replace(NON_ASCII_DIGITS, (digit) => String(getDigitValue(Number(digit.codePointAt(0)))))
    .replace(HAN_YEARS, (year) => year.replace(/./g, (digit) => String(HAN_DIGITS.indexOf(digit) + 1)))
    .replace(ABBREVIATED_RANGES, expandRange);
}
