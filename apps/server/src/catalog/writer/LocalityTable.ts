import { memoize } from 'es-toolkit';
import type { Locality, Names } from '../catalogTypes';

/** Numbers the distinct localities of a region, so that their translations are stored once. */
export class LocalityTable {
  readonly localities: Locality[] = [];
  private readonly indexesByKey = new Map<string, number>();
  private readonly idsByNamesJson = new Map<string, number>();

  // Most places share their Names objects, so each object is serialized once.
  private readonly getNamesId = memoize((names: Names | null): number => {
    const json = JSON.stringify(names);
    const id = this.idsByNamesJson.get(json) ?? this.idsByNamesJson.size;
    this.idsByNamesJson.set(json, id);
    return id;
  });

  /** Returns the locality's index in `localities`, and adds it if it is new. */
  internLocality({ district, city, isOutsideCity, state, countryCode }: Locality): number {
    const key = [
      this.getNamesId(district),
      this.getNamesId(city),
      this.getNamesId(state ?? null),
      isOutsideCity,
      countryCode,
    ].join();
    const index = this.indexesByKey.get(key);
    if (index !== undefined) return index;

    this.indexesByKey.set(key, this.localities.length);
    return this.localities.push({ district, city, isOutsideCity, state, countryCode }) - 1;
  }
}
