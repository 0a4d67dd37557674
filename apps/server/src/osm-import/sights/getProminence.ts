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
  measure: (sight: UnratedSight) => number | boolean;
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
  { maxScore: 12, measure: isDocumented },
  { maxScore: 8, measure: ({ links }) => links.article !== null },
  // This shows interest from abroad, and compensates English names for having few translations.
  { maxScore: 4, measure: ({ links }) => links.article?.language === 'en' },
  // Mappers translate the names of sights that they have heard of, but in some cities every name.
  { maxScore: 34, measure: (sight) => measureTranslations(sight) * (isDocumented(sight) ? 1 : 0.5) },
  { maxScore: 11, measure: createTagMeasure({ tourism: ['attraction'], attraction: '*', landmark: '*' }) },
  { maxScore: 10, measure: ({ tags }) => isWorldHeritage(tags) },
  { maxScore: 3, measure: ({ tags }) => isListedHeritage(tags) },
  { maxScore: 6, measure: createTagMeasure({ importance: ['international', 'national'] }) },
  { maxScore: 8, measure: ({ shape }) => scaleLogarithmically(getAreaSquareMeters(shape), 200, 10_000) },
  { maxScore: 8, measure: measureHeight },
  { maxScore: 4, measure: measureAge },
  { maxScore: 4, measure: ({ tags }) => Math.min(1, DETAIL_KEYS.filter((key) => tags.has(key)).length / 4) },
  { maxScore: 2, measure: ({ links }) => links.subject !== null },
];

/** Below every city, so that search lists a city ahead of the sights named after it. */
const MAX_SIGHT_PROMINENCE = 0.89;
/** Scores above this count a third, which keeps the most famous sights in order below the maximum. */
const COMPRESSION_THRESHOLD = 75;

export function getProminence(sight: UnratedSight): number {
  const score =
    sight.rule.baseScore + sumBy(SIGNALS, ({ maxScore, measure }) => maxScore * Number(measure(sight)));
  const compressedScore = Math.min(score, COMPRESSION_THRESHOLD + (score - COMPRESSION_THRESHOLD) / 3);
  return round(clamp(compressedScore / 100, 0, MAX_SIGHT_PROMINENCE), 3);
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

function createTagMeasure(pattern: TagPattern): Signal['measure'] {
  return ({ tags }) => matchesPattern(tags, pattern);
}
