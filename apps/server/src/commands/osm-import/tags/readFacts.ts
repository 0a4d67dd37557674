import type { Fact } from '@tour-guide/contracts';
import { isListedHeritage, isWorldHeritage } from './heritage';
import { cleanText, getValues, type Tags } from './tags';

interface FactRule {
  name: string;
  /** The first key that is present supplies the value. */
  keys: string[];
  /**
   * `text` is kept as written, a `list` is separated by commas, and `keywords` also lose their underscores.
   */
  format: 'text' | 'list' | 'keywords';
}

const FACT_RULES: FactRule[] = [
  { name: 'description', keys: ['description:en', 'description'], format: 'text' },
  {
    name: 'type',
    keys: ['memorial', 'artwork_type', 'castle_type', 'archaeological_site', 'museum', 'tomb', 'historic'],
    format: 'keywords',
  },
  { name: 'construction start', keys: ['construction:start_date'], format: 'list' },
  { name: 'date', keys: ['start_date', 'year_of_construction', 'construction_year'], format: 'list' },
  { name: 'opening date', keys: ['opening_date'], format: 'list' },
  { name: 'architect', keys: ['architect'], format: 'list' },
  { name: 'artist', keys: ['artist_name', 'artist', 'sculptor'], format: 'list' },
  { name: 'architectural style', keys: ['building:architecture'], format: 'keywords' },
  { name: 'civilization', keys: ['historic:civilization'], format: 'keywords' },
  { name: 'subject', keys: ['subject', 'artwork_subject', 'memorial:conflict'], format: 'list' },
  { name: 'date of birth', keys: ['person:date_of_birth'], format: 'list' },
  { name: 'date of death', keys: ['person:date_of_death'], format: 'list' },
  { name: 'inscription', keys: ['inscription', 'memorial:text', 'inscription:en'], format: 'text' },
  { name: 'material', keys: ['material', 'building:material'], format: 'keywords' },
  { name: 'religion', keys: ['religion'], format: 'keywords' },
  { name: 'denomination', keys: ['denomination'], format: 'keywords' },
  { name: 'former name', keys: ['old_name'], format: 'list' },
  { name: 'population', keys: ['population'], format: 'list' },
];

const LENGTH_RULES = [
  { name: 'height', key: 'height' },
  { name: 'elevation', key: 'ele' },
];

/** Returns the tags that a narration can use, under English names. */
export function readFacts(tags: Tags): Fact[] {
  return [
    ...FACT_RULES.map((rule) => ({ name: rule.name, value: formatValue(tags, rule) })),
    ...LENGTH_RULES.map(({ name, key }) => ({ name, value: formatLength(tags.get(key) ?? '') })),
    { name: 'heritage status', value: formatHeritageStatus(tags) },
  ].filter(({ value }) => value !== '');
}

function formatValue(tags: Tags, { keys, format }: FactRule): string {
  const key = keys.find((candidate) => tags.has(candidate));
  if (!key) return '';
  if (format === 'text') return cleanText(tags.get(key) ?? '');

  const list = getValues(tags, key)
    .filter((value) => value !== 'yes' && value !== 'no')
    .join(', ');
  return format === 'keywords' ? list.replaceAll('_', ' ') : list;
}

/** A length without a unit is in meters. */
function formatLength(value: string): string {
  return /^-?[\d.]+$/.test(value) ? `${value} m` : cleanText(value);
}

function formatHeritageStatus(tags: Tags): string {
  if (isWorldHeritage(tags)) return 'UNESCO World Heritage';
  return isListedHeritage(tags) ? 'listed in a heritage register' : '';
}
