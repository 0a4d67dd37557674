import { listSpellings, type SearchName } from '@tour-guide/search';
import { memoize, once, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Converter } from 'opencc-js/t2cn';
import type { PlaceRecord } from '../catalogTypes';

const HAN_CHARACTERS = /\p{Script=Han}/gu;

const getSimplifiedChineseConverters = once(() => [
  Converter({ from: 'tw', to: 'cn' }),
  Converter({ from: 'jp', to: 'cn' }),
]);

// One character at a time: a phrase converts by context, so a typed prefix could convert unlike the name.
const simplifyCharacter = memoize((character: string): string =>
  getSimplifiedChineseConverters().reduce(
    (text, convertText) => convertText(text),
    character.normalize('NFKC'),
  ),
);

/** Makes the Traditional, Simplified and Japanese forms of a character equal. The phone lacks the dictionaries. */
export function simplifyHanCharacters(text: string): string {
  return text.replace(HAN_CHARACTERS, (character) => simplifyCharacter(character));
}

export function listSimplifiedSpellings(name: string): SearchName[] {
  return listSpellings(simplifyHanCharacters(name));
}

// Normalization costs more than matching, and the names of cities and landmarks recur in every request.
const spellingsByName = new LRUCache<string, SearchName[]>({
  max: 20_000,
  memoMethod: listSimplifiedSpellings,
});

export function normalizeNames(names: string[]): SearchName[] {
  return uniq(names).flatMap((name) => spellingsByName.memo(name));
}

export function listNames({ names, aliases }: PlaceRecord): string[] {
  return [...Object.values(names), ...aliases];
}

// Retrieval and ranking read the names of the same records, and every search those of the same bundled ones.
const namesByPlace = new WeakMap<PlaceRecord, SearchName[]>();

export function normalizePlaceNames(place: PlaceRecord): SearchName[] {
  const names = namesByPlace.get(place) ?? normalizeNames(listNames(place));
  namesByPlace.set(place, names);
  return names;
}
