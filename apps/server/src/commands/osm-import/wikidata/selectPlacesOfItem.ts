import { normalizeName } from '@tour-guide/geo';
import { compact, meanBy } from 'es-toolkit';
import type { CatalogPlace } from '../../../catalog/catalogTypes';
import { isOwnEntity } from '../../../wikimedia/details/topics';
import type { WikidataItem } from './requestItems';

/**
 * Returns those of the places that link to `item` whose own item it is. A statue can link to its person, and a
 * link can be copied to another sight, so of several places those count whose names the labels cover best.
 */
export function selectPlacesOfItem(item: WikidataItem, linkedPlaces: CatalogPlace[]): CatalogPlace[] {
  const places = linkedPlaces.filter((place) => isOwnEntity(item, place));
  if (places.length <= 1) return places;

  const itemWords = new Set(compact(Object.values(item.labels)).flatMap(splitWords));
  const getCoveredShare = (name: string): number =>
    meanBy(splitWords(name), (word) => Number(itemWords.has(word)));
  const shares = places.map(({ names }) => Math.max(...Object.values(names).map(getCoveredShare)));
  const bestShare = Math.max(...shares);
  return places.filter((_place, index) => bestShare > 0 && shares[index] === bestShare);
}

function splitWords(name: string): string[] {
  return normalizeName(name).split(' ');
}
