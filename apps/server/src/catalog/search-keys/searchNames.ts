import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { PlaceRecord } from '../catalogTypes';
import { splitSearchWords } from './splitSearchWords';

export interface SearchName {
  words: string[];
  /** The words, joined without spaces. */
  text: string;
  /** The offset of each word in `text`, and the end of the last. */
  boundaries: number[];
}

type NamedPlace = Pick<PlaceRecord, 'names' | 'aliases'>;

// Normalization is most of the cost of matching, and the names of cities and landmarks recur in every request.
const searchNamesByName = new LRUCache<string, SearchName>({
  max: 20_000,
  memoMethod: (name) => {
    const words = splitSearchWords(name);
    let offset = 0;
    return { words, text: words.join(''), boundaries: [0, ...words.map((word) => (offset += word.length))] };
  },
});

export function listNames({ names, aliases }: NamedPlace): string[] {
  return uniq([...Object.values(names), ...aliases]);
}

/** Omits names that have no letter or digit. */
export function normalizeSearchNames(names: string[]): SearchName[] {
  return names.map((name) => searchNamesByName.memo(name)).filter(({ text }) => text !== '');
}

// One search matches a record several times, and every search matches the same bundled records.
const searchNamesByPlace = new WeakMap<NamedPlace, SearchName[]>();

export function getSearchNames(place: NamedPlace): SearchName[] {
  const searchNames = searchNamesByPlace.get(place) ?? normalizeSearchNames(listNames(place));
  searchNamesByPlace.set(place, searchNames);
  return searchNames;
}
