import { isSettlement } from '@tour-guide/contracts';
import type { Candidate } from '../normalize/searchNames';
import { isStopWord, isWordForTerritory, isWordForWorks } from '../vocabulary/stopWords';

/** A contraction is short, and drops the vowel after its first letter. */
const CONTRACTION = /^[a-z][b-df-hj-np-tv-z][a-z]{0,3}$/;

/** True when a word of a name has the letters in order: "dt" for Deutsches, or "pte" for Ponte. */
function isContractionInName(word: string, { names }: Candidate): boolean {
  if (!CONTRACTION.test(word)) return false;
  // Only consonants can stand for a word without its last letter, or "art" would match "Alberto".
  const ending = /[aeiouy]/.test(word) ? '$' : '';
  const pattern = new RegExp(`^${Array.from(word).join('.*')}${ending}`);
  return names.some((name) => name.words.some((nameWord) => pattern.test(nameWord)));
}

/** True when a query can still describe the place although `word` matches none of its fields. */
export function isOptionalWord(word: string, candidate: Candidate): boolean {
  if (isWordForWorks(word)) return candidate.creatorNames.length > 0;
  if (isWordForTerritory(word)) return isSettlement(candidate.place);
  return isStopWord(word) || isContractionInName(word, candidate);
}
