import type { Category, Fact, Language, Outline } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';

/** `local` is the name on the sign. A language is present when the data has a name in it. */
export type Names = { local: string } & Partial<Record<Language, string>>;

export interface ArticleReference {
  /** The Wikipedia edition, such as `de` or `ca`. */
  language: string;
  title: string;
}

export interface WikimediaReference {
  wikidataId: string | null;
  article: ArticleReference | null;
}

export interface Locality {
  district: Names | null;
  city: Names | null;
  /** The state or province, which tells a settlement from others of the same name. Sights and streets omit it. */
  state?: Names;
  /** ISO 3166-1 alpha-2. */
  countryCode: string | null;
}

/** A sight, or a city, town, village or district when `category` is `settlement`. */
export interface CatalogPlace extends Coordinates, WikimediaReference, Locality {
  id: string;
  /** The ids of the other map objects that were merged into this place. */
  mergedIds: string[];
  names: Names;
  /** Further names that search matches and no screen shows. */
  aliases: string[];
  category: Category;
  prominence: number;
  isMinorPlaque: boolean;
  /** The street, with the house number when known. */
  street: string | null;
  facts: Fact[];
  outline: Outline | null;
  /** What a memorial or artwork commemorates. */
  subject: WikimediaReference | null;
}

export interface CatalogStreet extends Locality {
  id: string;
  names: Names;
  /** A simplified line of [lng, lat]. */
  line: [number, number][];
}

/** What the import keeps of one .osm.pbf file. */
export interface Extract {
  places: CatalogPlace[];
  streets: CatalogStreet[];
}
