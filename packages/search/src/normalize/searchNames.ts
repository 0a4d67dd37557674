import type { Place } from '@tour-guide/contracts';
import { standardizeWords } from '../vocabulary/standardizeWords';
import { splitWords } from './splitWords';

export interface SearchName {
  words: string[];
  /** The words without spaces, so that "Bode Museum", "Bode-Museum" and "Bodemuseum" are equal. */
  text: string;
  /** The offset of each word in `text`, and the end of the last. */
  boundaries: number[];
}

/** A place with the normalized names by which a query can describe it. */
export interface Candidate<Item = Pick<Place, 'id' | 'lat' | 'lng' | 'category' | 'prominence'>> {
  place: Item;
  names: SearchName[];
  /** Its district, city, region and country. */
  localityNames: SearchName[];
  /** Its architects and artists. */
  creatorNames: SearchName[];
}

export function createSearchName(words: string[]): SearchName {
  const boundaries = [0];
  for (const word of words) boundaries.push(boundaries[boundaries.length - 1] + word.length);
  return { words, text: words.join(''), boundaries };
}

/** Returns the name as written and, if that differs, in its standard spelling. Empty without a letter or digit. */
export function listSpellings(name: string): SearchName[] {
  const words = splitWords(name);
  if (words.length === 0) return [];
  const standardWords = standardizeWords(words);
  const isStandard = standardWords.every((word, index) => word === words[index]);
  return (isStandard ? [words] : [words, standardWords]).map(createSearchName);
}
