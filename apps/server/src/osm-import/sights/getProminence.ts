import { clamp, round, sumBy } from 'es-toolkit';
import { getAreaSquareMeters } from '../geometry/measurements';
import { countNameLanguages } from '../tags/names';
import { isWorldHeritage } from '../tags/readFacts';
import { matchesPattern, type TagPattern } from '../tags/tags';
import type { Sight } from './createSight';

type UnratedSight = Omit<Sight, 'prominence'>;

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
  { maxScore: 12, measure: ({ links }) => links.wikidataId !== null || links.article !== null },
  { maxScore: 8, measure: ({ links }) => links.article !== null },
  // Mappers from abroad translate the names of the sights that they have heard of.
  { maxScore: 34, measure: ({ tags }) => scaleLogarithmically(countNameLanguages(tags), 1.5, 30) },
  {
    maxScore: 12,
    measure: createTagMeasure({ tourism: ['attraction'], attraction: ['yes'], landmark: '*' }),
  },
  { maxScore: 10, measure: ({ tags }) => isWorldHeritage(tags) },
  { maxScore: 4, measure: createTagMeasure({ heritage: '*' }) },
  { maxScore: 6, measure: createTagMeasure({ importance: ['international', 'national'] }) },
  { maxScore: 8, measure: ({ shape }) => scaleLogarithmically(getAreaSquareMeters(shape), 200, 20_000) },
  { maxScore: 6, measure: ({ tags }) => Math.min(1, DETAIL_KEYS.filter((key) => tags.has(key)).length / 4) },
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

/** Returns 0 up to `min` and 1 from `max`. */
export function scaleLogarithmically(value: number, min: number, max: number): number {
  return Math.log(clamp(value, min, max) / min) / Math.log(max / min);
}

function createTagMeasure(pattern: TagPattern): Signal['measure'] {
  return ({ tags }) => matchesPattern(tags, pattern);
}
