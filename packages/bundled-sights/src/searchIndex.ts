import { normalizeName } from '@tour-guide/geo';
import type { Names } from './localizeNames';
import { type BundledRecord, getBundledRecords } from './records';

/** A key is a normalized name from one of its word starts onward, without spaces. */
export interface IndexEntry {
  record: BundledRecord;
  /** The keys that cover a whole name. */
  fullKeys: string[];
  nameKeys: string[];
  /** The keys of the city's and the country's names. */
  localityKeys: string[];
}

function splitWords(name: string): string[] {
  return normalizeName(name).split(' ');
}

// Spaces are dropped because people type "kiyomizudera", "サグラダファミリア" and "트레비분수" without them.
function createKeys(words: string[]): string[] {
  return words.map((_, wordIndex) => words.slice(wordIndex).join(''));
}

function buildSearchIndex(): IndexEntry[] {
  const localityKeysByCity = new Map<Names, string[]>();
  return getBundledRecords().map((record) => {
    const { names, aliases, city, country } = record;
    const localityKeys =
      localityKeysByCity.get(city) ??
      [...Object.values(city), ...Object.values(country)].map(splitWords).flatMap(createKeys);
    localityKeysByCity.set(city, localityKeys);

    const wordLists = [...Object.values(names), ...aliases].map(splitWords);
    const fullKeys = wordLists.map((words) => words.join(''));
    return { record, fullKeys, nameKeys: wordLists.flatMap(createKeys), localityKeys };
  });
}

let searchIndex: IndexEntry[] | undefined;

/** Builds the index on the first call, so that it adds nothing to the app's start-up time. */
export function getSearchIndex(): readonly IndexEntry[] {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}
