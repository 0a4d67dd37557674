import type { Category } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { PlaceRecord } from '../catalogTypes';
import type { KeyRange } from './keyRanges';

/** The lookups that search needs of the catalog and of the bundled sights. */
export interface PlaceIndex {
  /** Returns the most prominent places of each range, worldwide and around `center`. */
  findByKey: (ranges: KeyRange[], center?: Coordinates) => Promise<PlaceRecord[]>;
  findByCategory: (
    categories: Category[],
    center: Coordinates,
    radiusMeters: number,
  ) => Promise<PlaceRecord[]>;
  /** Returns the edits that start a key of `maxTier` or a lower tier, lowest tier first. */
  findKnownEdits: (edits: string[], maxTier: number) => Promise<string[]>;
}

export function combineIndexes(indexes: PlaceIndex[]): PlaceIndex {
  async function collectResults<Item>(lookUp: (index: PlaceIndex) => Promise<Item[]>): Promise<Item[]> {
    return (await Promise.all(indexes.map(lookUp))).flat();
  }
  return {
    findByKey: (...parameters) => collectResults((index) => index.findByKey(...parameters)),
    findByCategory: (...parameters) => collectResults((index) => index.findByCategory(...parameters)),
    findKnownEdits: (...parameters) => collectResults((index) => index.findKnownEdits(...parameters)),
  };
}
