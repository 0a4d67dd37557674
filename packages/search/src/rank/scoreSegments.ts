import type { Candidate } from '../normalize/searchNames';
import { isStopWord } from '../vocabulary/stopWords';
import { PHRASE_SCORES } from './scorePhrase';
import type { Segment } from './splitIntoSegments';

/** "Berlin Cathedral" as a name is a better match than a "Cathedral" in Berlin, or "Cathedral of Berlin". */
const SPLIT_QUERY_FACTOR = 0.8;
/** Below every match of a name, so that of two equally prominent places the one named after Picasso is first. */
const CREATOR_SCORE = 0.5;
/**
 * For a part of a name, with a kind or a last word that the name lacks. So low that no famous "National ... Museum"
 * outranks a place that has "National Gallery" in its name.
 */
const MISSING_WORD_SCORE = 0.15;

function hasEveryWordOfName({ names }: Candidate, words: string[]): boolean {
  return names.some((name) => {
    const requiredWords = name.words.filter((word) => !isStopWord(word));
    return requiredWords.length > 1 && requiredWords.every((word) => words.includes(word));
  });
}

/** Returns how well `words`, split into `segments`, name the place: from 0 for not at all to 1 for exactly. */
export function scoreSegments(candidate: Candidate, words: string[], segments: Segment[]): number {
  const hasField = (field: Segment['field']): boolean => segments.some((segment) => segment.field === field);
  if (!hasField('name')) return hasField('creator') ? CREATOR_SCORE : 0;
  if (segments[0].words.length === words.length) return segments[0].score;

  const hasWholeName = segments.some(
    ({ field, score }) => field === 'name' && score === PHRASE_SCORES.wholeName,
  );
  if (hasWholeName || hasEveryWordOfName(candidate, words))
    return SPLIT_QUERY_FACTOR * PHRASE_SCORES.wholeName;
  const isLastWordOmitted = segments.at(-1)?.words.at(-1) !== words.at(-1);
  if (hasField('kind') || isLastWordOmitted) return MISSING_WORD_SCORE;
  return SPLIT_QUERY_FACTOR * Math.min(...segments.map(({ score }) => score));
}
