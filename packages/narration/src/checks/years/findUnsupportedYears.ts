import type { Place } from '@tour-guide/contracts';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReferenceMaterial } from '../../prompts/promptData';
import { findYearMentions, type YearMention } from './findYearMentions';
import { normalizeYears } from './normalizeYears';

/** A name such as "Place du 8-Mai-1945" supports its year too. */
export interface YearEvidence extends ReferenceMaterial {
  sight: Pick<Place, 'name' | 'localName' | 'address'>;
}

const THOUSANDS_SEPARATORS = /(?<=\d)[.,'’ \u00A0\u2009\u202F](?=\d{3}(?!\d))/g;

/** Sources in Japan, Taiwan and Thailand can give a year in the local calendar alone. */
const YEAR_OFFSETS_BY_ERA: Record<string, number> = {
  明治: 1867,
  大正: 1911,
  昭和: 1925,
  平成: 1988,
  令和: 2018,
  民國: 1911,
  民国: 1911,
  'พ.ศ.': -543,
};
const ERA_YEARS = new RegExp(`(${Object.keys(YEAR_OFFSETS_BY_ERA).join('|')})\\s?(\\d+|元)`, 'g');

function convertEraYear(_match: string, era: string, digits: string): string {
  return String(YEAR_OFFSETS_BY_ERA[era] + (digits === '元' ? 1 : Number(digits)));
}

/** Returns the text of `evidence` in each spelling that can support a year. */
function formatEvidence({ sight, facts, sources }: YearEvidence): string {
  const texts = [
    sight.name,
    sight.localName,
    sight.address,
    ...facts.map((fact) => fact.value),
    ...sources.flatMap((source) => [source.title, source.text]),
  ];
  const text = normalizeYears(texts.join('\n'));
  return [text, text.replace(THOUSANDS_SEPARATORS, '').replace(ERA_YEARS, convertEraYear)].join('\n');
}

/** For 1600, matches "17th century", "17. Jahrhundert", "XVII" and "17世紀". */
function getCenturyPattern(year: number): string {
  const century = year / 100 + 1;
  const romanUnits = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'][century % 10];
  const romanNumeral = 'X'.repeat(Math.floor(century / 10)) + romanUnits;
  return `\\b${century}(?:th.cent|\\.\\s?J(?:ahr)?h|d?e.eeuw|\\s?世[纪紀]|세기)|\\b${romanNumeral}e?\\b`;
}

/** For 1960, matches "the 60s", "60er", "anni '60" and "60年代". */
function getDecadePattern(year: number): string {
  const decade = year % 100;
  return `\\b${decade}(?:s\\b|er|年代|년대)|(?:['’]|(?:années|años|anni|anos|jaren|década del?) )${decade}\\b`;
}

/** A decade or a century is supported by any of its years, and by its other name. */
function getSupportPattern({ year, yearCount }: YearMention): string {
  if (yearCount === 100) return `(?<!\\d)${year / 100}\\d\\d(?!\\d)|${getCenturyPattern(year)}`;
  if (yearCount === 10) return `(?<!\\d)${year / 10}\\d(?!\\d)|${getDecadePattern(year)}`;
  return `(?<!\\d)0*${year}(?!\\d)`;
}

/** Returns the years in `text` that `evidence` lacks. */
export function findUnsupportedYears(text: string, evidence: YearEvidence): number[] {
  const mentions = findYearMentions(text);
  if (mentions.length === 0) return [];
  const evidenceText = formatEvidence(evidence);
  const unsupportedMentions = mentions.filter(
    (mention) => !new RegExp(getSupportPattern(mention)).test(evidenceText),
  );
  return uniq(unsupportedMentions.map(({ year }) => year));
}
