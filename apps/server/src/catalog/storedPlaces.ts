import type { CatalogPlace, Locality, PlaceRecord } from './catalogTypes';
import { listCreators } from './search-keys/searchKeys';

/** The JSON columns of the table places. */
export interface PlaceColumns {
  /** A list of places is read faster as one JSON value each than as ten columns. */
  summary: Omit<PlaceRecord, keyof Locality>;
  /** Only a request for one sight reads this. */
  details: Omit<CatalogPlace, keyof PlaceRecord | 'mergedIds'>;
}

export function buildPlaceSummary(place: CatalogPlace): PlaceColumns['summary'] {
  const { id, lat, lng, category, prominence, isMinorPlaque, names, aliases, street, wikidataId, article } =
    place;
  const creators = listCreators(place);
  return {
    id,
    lat,
    lng,
    category,
    prominence,
    isMinorPlaque,
    names,
    aliases,
    ...(creators.length > 0 && { creators }),
    street,
    wikidataId,
    article,
    articleCount: place.articleCount,
    ...(place.subject && { hasSubject: true }),
  };
}

export function buildStoredDetails({
  facts,
  outline,
  subject,
  visitorTags,
  descriptions,
}: CatalogPlace): PlaceColumns['details'] {
  return { facts, outline, subject, visitorTags, descriptions };
}
