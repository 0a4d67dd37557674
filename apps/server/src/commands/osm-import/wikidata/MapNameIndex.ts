import { isSettlement } from '@tour-guide/contracts';
import { omitBy } from 'es-toolkit';
import type { CatalogPlace } from '../../../catalog/catalogTypes';
import type { WikidataItem } from './requestItems';

/** The names that the map gives the linked sights of each city. */
export class MapNameIndex {
  private readonly keys: Set<string>;

  constructor(places: CatalogPlace[]) {
    const sights = places.filter((place) => place.wikidataId && place.city && !isSettlement(place));
    this.keys = new Set(
      sights.flatMap((sight) => Object.values(sight.names).map((name) => getKey(sight, name))),
    );
  }

  /** A mistaken edit can give an item the label of another sight in its city. */
  omitLabelsOfOtherSights(item: WikidataItem, place: CatalogPlace): WikidataItem {
    const ownNames = Object.values(place.names);
    const labels = omitBy(
      item.labels,
      (label = '') => !ownNames.includes(label) && this.keys.has(getKey(place, label)),
    );
    return { ...item, labels };
  }
}

function getKey({ city }: CatalogPlace, name: string): string {
  return [city?.local, name].join('\n');
}
