import type { Candidate } from '../normalize/searchNames';
import { isPossessiveParticle, isStopWord } from '../vocabulary/stopWords';
import { PHRASE_SCORES } from './scorePhrase';
import type { Segment } from './splitIntoSegments';

/** "Berlin Cathedral" as a name is a better match than a "Cathedral" in Berlin, or "Cathedral of Berlin". */
const SPLIT_QUERY_FACTOR = 0.8;
/** Below every match of a name, so that of two equally prominent places the one named after Picasso is first. */
const CREATOR_SCORE = 0.5;
/**
 * For a part of a name, with a kind or another word that the name lacks. So low that no famous "National ... Museum"
 * outranks a place that has "National Gallery" in its name.
 */
const MISSING_WORD_SCORE = 0.15;

function hasEveryWordOfName({ names }: Candidate, words: string[]): boolean {
  return names.some((name) => {
    const requiredWords = name.words.filter((word) => !isStopWord(word));
    return requiredWords.length > 1 && requiredWords.every((word) => words.includes(word));
  });
}

/** An omitted stop word counts only at the end, where it can be the start of another word. */
function hasMissingWord(words: string[], segments: Segment[]): boolean {
  const matchedWords = segments.flatMap((segment) => segment.words);
  if (matchedWords.at(-1) !== words.at(-1)) return true;
  return words.some(
    (word) => !matchedWords.includes(word) && !isStopWord(word) && !isPossessiveParticle(word),
  );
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
  if (hasField('kind') || hasMissingWord(words, segments)) return MISSING_WORD_SCORE;
  return SPLIT_QUERY_FACTOR * Math.min(...segments.map(({ score }) => score));
}
