import type { CatalogPlace, Locality } from './catalogTypes';
import type { PlaceRecord } from './PlaceProvider';

/** The column places.summary. A list of places is read faster as one JSON value each than as ten columns. */
export type PlaceSummary = Omit<PlaceRecord, keyof Locality>;

/** The column places.details, which only a request for one sight reads. */
export type StoredDetails = Pick<CatalogPlace, 'facts' | 'outline' | 'subject'>;

export function buildPlaceSummary(place: CatalogPlace): PlaceSummary {
  const { id, lat, lng, category, prominence, isMinorPlaque, names, aliases, street, wikidataId, article } =
    place;
  return { id, lat, lng, category, prominence, isMinorPlaque, names, aliases, street, wikidataId, article };
}

export function buildStoredDetails({ facts, outline, subject }: CatalogPlace): StoredDetails {
  return { facts, outline, subject };
}
