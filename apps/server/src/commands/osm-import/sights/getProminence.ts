import type { Category } from '@tour-guide/contracts';
import { clamp, round, sumBy } from 'es-toolkit';
import { getAreaSquareMeters } from '../geometry/measurements';
import { scaleLogarithmically } from '../scaleLogarithmically';
import { isListedHeritage, isWorldHeritage } from '../tags/heritage';
import { countNameLanguages } from '../tags/names';
import { matchesPattern, type TagPattern } from '../tags/tags';
import type { Sight } from './createSight';

type UnratedSight = Pick<Sight, 'tags' | 'shape' | 'rule' | 'links'>;

interface Signal {
  maxScore: number;
  /** Returns the share of `maxScore` that the sight gets, with true as 1. */
  measureShare: (sight: UnratedSight) => number | boolean;
}

const DETAIL_KEYS = [
  'architect',
  'artist_name',
  'start_date',
  'wikimedia_commons',
  'image',
  'opening_hours',
  'fee',
];

/** Scores are in hundredths of prominence, and add to the `baseScore` of the sight's rule. */
const SIGNALS: Signal[] = [
  { maxScore: 12, measureShare: isDocumented },
  { maxScore: 8, measureShare: ({ links }) => links.article !== null },
  // This shows interest from abroad, and compensates English names for having few translations.
  { maxScore: 4, measureShare: ({ links }) => links.article?.language === 'en' },
  // Mappers translate the names of sights that they have heard of, but in some cities every name.
  { maxScore: 34, measureShare: (sight) => measureTranslations(sight) * (isDocumented(sight) ? 1 : 0.5) },
  {
    maxScore: 11,
    measureShare: createTagMeasure({ tourism: ['attraction'], attraction: '*', landmark: '*' }),
  },
  { maxScore: 10, measureShare: ({ tags }) => isWorldHeritage(tags) },
  { maxScore: 3, measureShare: ({ tags }) => isListedHeritage(tags) },
  { maxScore: 6, measureShare: createTagMeasure({ importance: ['international', 'national'] }) },
  { maxScore: 8, measureShare: ({ shape }) => scaleLogarithmically(getAreaSquareMeters(shape), 200, 10_000) },
  { maxScore: 8, measureShare: measureHeight },
  { maxScore: 4, measureShare: measureAge },
  {
    maxScore: 4,
    measureShare: ({ tags }) => Math.min(1, DETAIL_KEYS.filter((key) => tags.has(key)).length / 4),
  },
  { maxScore: 2, measureShare: ({ links }) => links.subject !== null },
];

/** Below every city, so that search lists a city ahead of the sights named after it. */
const MAX_SIGHT_PROMINENCE = 0.89;
/** Scores above this count a third, which keeps the most famous sights in order below the maximum. */
const COMPRESSION_THRESHOLD = 75;

/** A visitor has to enter these, whereas a closed palace is still seen from the street. */
const CATEGORIES_NEEDING_ACCESS: Category[] = ['artwork', 'market', 'museum', 'park', 'square', 'viewpoint'];
const PRIVATE_GROUNDS: TagPattern = { access: ['private'], 'garden:type': ['private', 'residential'] };
const PUBLIC_ACCESS: TagPattern = {
  foot: ['yes', 'designated', 'permissive'],
  tourism: ['attraction'],
  fee: '*',
};
const INACCESSIBLE_SCORE_FACTOR = 0.5;

const SITELINK_COUNT_AT_MAX_PROMINENCE = 100;
/** An item can be far better known than its place, as the Berlin Wall is than a piece of it. */
const MAX_SITELINK_FACTOR = 1.5;

export function getProminence(sight: UnratedSight): number {
  const score =
    sight.rule.baseScore +
    sumBy(SIGNALS, ({ maxScore, measureShare }) => maxScore * Number(measureShare(sight)));
  const compressedScore = Math.min(score, COMPRESSION_THRESHOLD + (score - COMPRESSION_THRESHOLD) / 3);
  const factor = isInaccessible(sight) ? INACCESSIBLE_SCORE_FACTOR : 1;
  return round(clamp((compressedScore * factor) / 100, 0, MAX_SIGHT_PROMINENCE), 3);
}

/** Few sitelinks lower nothing, because some countries' sights have articles in few languages. */
export function raiseProminence(prominence: number, sitelinkCount: number): number {
  const itemProminence =
    MAX_SIGHT_PROMINENCE * scaleLogarithmically(sitelinkCount, 1, SITELINK_COUNT_AT_MAX_PROMINENCE);
  return round(clamp(itemProminence, prominence, prominence * MAX_SITELINK_FACTOR), 3);
}

function isInaccessible({ tags, rule }: UnratedSight): boolean {
  const isClosed = tags.get('access') === 'no' || matchesPattern(tags, PRIVATE_GROUNDS);
  return (
    isClosed && CATEGORIES_NEEDING_ACCESS.includes(rule.category) && !matchesPattern(tags, PUBLIC_ACCESS)
  );
}

/** An attraction also counts when its link is to a section of another article. */
function isDocumented({ links, tags }: UnratedSight): boolean {
  const hasSection = tags.has('wikipedia') && matchesPattern(tags, { tourism: ['attraction', 'museum'] });
  return links.wikidataId !== null || links.article !== null || hasSection;
}

/** An embassy has translations because its name is a country's. */
function measureTranslations({ tags }: UnratedSight): number {
  return tags.has('diplomatic') ? 0 : scaleLogarithmically(countNameLanguages(tags), 1.5, 30);
}

/** A tall church or tower marks the skyline, whereas a tall office block is ordinary. */
function measureHeight({ tags, rule }: UnratedSight): number {
  const heightMeters = Number.parseFloat(tags.get('height') ?? '') || 0;
  return rule.category === 'building' ? 0 : scaleLogarithmically(heightMeters, 30, 120);
}

/** Returns 0 from the year 1800 and 1 up to 1400. */
function measureAge({ tags }: UnratedSight): number {
  const year = /\b\d{3,4}\b/.exec(tags.get('start_date') ?? '');
  return year ? clamp((1800 - Number(year[0])) / 400, 0, 1) : 0;
}

function createTagMeasure(pattern: TagPattern): Signal['measureShare'] {
  return ({ tags }) => matchesPattern(tags, pattern);
}
