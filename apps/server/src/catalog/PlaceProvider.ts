import type { NearbyRequest, Place, SearchRequest } from '@tour-guide/contracts';
import type { CatalogPlace, Names, WikimediaReference } from './catalogTypes';

/** What nearby, search and addresses read of a place in the catalog or among the bundled sights. */
export type PlaceRecord = Omit<CatalogPlace, 'mergedIds' | 'facts' | 'outline' | 'subject'>;

/** A place from one provider, with what is needed to recognize it in another provider. */
export interface PlaceCandidate extends Omit<Place, 'name' | 'localName'>, WikimediaReference {
  names: Names;
  aliases?: string[];
  /** The titles of its articles by Wikipedia edition, when the provider knows more than `article`. */
  articleTitles?: Partial<Record<string, string>>;
  isMinorPlaque: boolean;
}

/** Each call rejects when the provider is unavailable. */
export interface PlaceProvider {
  findNearby: (request: NearbyRequest) => Promise<PlaceCandidate[]>;
  searchPlaces: (request: SearchRequest) => Promise<PlaceCandidate[]>;
}

/** What the catalog and the bundled sights together know about one sight. */
export type SightRecord = Pick<
  CatalogPlace,
  'lat' | 'lng' | 'names' | 'category' | 'wikidataId' | 'article' | 'subject' | 'facts' | 'outline'
>;

/** Resolves `osm:` and `bundled:` ids. `isPartial` is true when the database did not answer. */
export type FindSightRecord = (id: string) => Promise<{ record: SightRecord | null; isPartial: boolean }>;
