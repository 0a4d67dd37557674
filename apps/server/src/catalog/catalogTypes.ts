import type { Names } from '@tour-guide/bundled-sights';
import type { Category, Fact, Language, Outline, VisitorInformation } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { Boundary } from './boundaries';

export type { Names };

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
  /** `city` is null because the map rules out the city nearby, not because the extract lacks it. */
  isOutsideCity?: boolean;
  /** The state or province, which tells a settlement from others of the same name. Sights and streets omit it. */
  state?: Names;
  /** ISO 3166-1 alpha-2. */
  countryCode: string | null;
}

/**
 * A sight, or a city, town, village or district when `category` is `settlement`. The catalog, the bundled sights
 * and Wikipedia all list their places in this form.
 */
export interface PlaceRecord extends Coordinates, WikimediaReference, Locality {
  id: string;
  names: Names;
  /** Further names that search matches and no screen shows. */
  aliases: string[];
  /** Its architects and artists, by whom search finds it. */
  creators?: string[];
  category: Category;
  prominence: number;
  isMinorPlaque: boolean;
  /** The street, with the house number when known. */
  street: string | null;
  /** The titles of its articles by Wikipedia edition, when the provider knows more than `article`. */
  articleTitles?: Partial<Record<string, string>>;
  /** How many Wikipedia editions describe its Wikidata item, once an import has fetched that. */
  articleCount?: number;
  /** True when the catalog holds a `subject` for it. */
  hasSubject?: boolean;
}

/** What the map says about visiting a sight. A field is absent when it says nothing. */
export interface VisitorTags {
  /** In the syntax of OpenStreetMap's tag opening_hours. */
  openingHours?: string;
  /** The local name of the state whose holidays `openingHours` refers to. */
  stateName?: string;
  hasFee?: boolean;
  wheelchairAccess?: NonNullable<VisitorInformation['wheelchairAccess']>;
  website?: string;
}

/** All that is known about a place: what the import writes, and what a request for one sight reads. */
export interface CatalogPlace extends PlaceRecord {
  /** The ids of the other map objects that were merged into this place. */
  mergedIds: string[];
  facts: Fact[];
  outline: Outline | null;
  /** What a memorial or artwork commemorates. */
  subject: WikimediaReference | null;
  visitorTags?: VisitorTags;
  /** Those of its own Wikidata item, as written there: `museum in Berlin`. */
  descriptions?: Partial<Record<Language, string>>;
}

export interface CatalogStreet extends Locality {
  wayId: number;
  names: Names;
  /** A simplified line, as `encodeLine` returns it. */
  line: number[];
}

/** What the import keeps of one .osm.pbf file. */
export interface Extract {
  places: CatalogPlace[];
  streets: CatalogStreet[];
  boundaries?: Boundary[];
  /** Of all relations in the file, kept or not. */
  relationCount?: number;
}
