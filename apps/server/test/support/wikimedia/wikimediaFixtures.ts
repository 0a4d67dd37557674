import type { Coordinates } from '@tour-guide/geo';

export interface PageFixture {
  /** The Wikipedia edition. */
  language: string;
  title: string;
  extract?: string;
  coordinates?: Coordinates;
  /** Links the page and the entity with this id in both directions. */
  wikidataId?: string;
  imageFileName?: string;
  isDisambiguation?: boolean;
  /** A title, optionally followed by `#section`. */
  redirectTarget?: string;
}

export interface EntityFixture {
  id: string;
  labels?: Record<string, string>;
  aliases?: Record<string, string[]>;
  descriptions?: Record<string, string>;
  /** Statements by property id. */
  claims?: Record<string, ReturnType<typeof createClaim>[]>;
}

export interface ImageFixture {
  fileName: string;
  /** Of the original, in pixels. */
  width?: number;
  artistHtml?: string;
  license?: string;
  contentType?: string;
  /** The size of the thumbnail, by its width in pixels. */
  byteLengths?: Record<number, number>;
  /** Replaces the loopback server's own thumbnail URL. */
  thumbnailUrl?: string;
}

export interface WikimediaFixtures {
  pages: PageFixture[];
  entities: EntityFixture[];
  images: ImageFixture[];
}

interface DataValue {
  type: string;
  value: unknown;
}

const ENTITY_URL = 'http://www.wikidata.org/entity';

export function createItemValue(id: string): DataValue {
  return { type: 'wikibase-entityid', value: { 'entity-type': 'item', id } };
}

export function createStringValue(text: string): DataValue {
  return { type: 'string', value: text };
}

/** `date` has a sign, as in `+1889-03-31`. Precision 7 is a century, 9 a year and 11 a day. */
export function createTimeValue(date: string, precision: number): DataValue {
  return { type: 'time', value: { time: `${date}T00:00:00Z`, precision } };
}

export function createQuantityValue(amount: number, unitId?: string): DataValue {
  return {
    type: 'quantity',
    value: { amount: `+${amount}`, unit: unitId ? `${ENTITY_URL}/${unitId}` : '1' },
  };
}

export function createCoordinatesValue({ lat, lng }: Coordinates, globeId = 'Q2'): DataValue {
  return {
    type: 'globecoordinate',
    value: { latitude: lat, longitude: lng, globe: `${ENTITY_URL}/${globeId}` },
  };
}

export function createClaim(
  datavalue: DataValue,
  { rank = 'normal', qualifiers = {} }: { rank?: string; qualifiers?: Record<string, DataValue> } = {},
) {
  const qualifierEntries = Object.entries(qualifiers).map(([property, value]) => [
    property,
    [{ snaktype: 'value', property, datavalue: value }],
  ]);
  return {
    mainsnak: { snaktype: 'value', datavalue },
    type: 'statement',
    rank,
    ...(qualifierEntries.length > 0 && { qualifiers: Object.fromEntries(qualifierEntries) }),
  };
}

export function createItemClaims(...ids: string[]) {
  return ids.map((id) => createClaim(createItemValue(id)));
}

export interface PlaceFixture extends Omit<PageFixture, 'wikidataId'>, Omit<EntityFixture, 'id'> {
  classIds: string[];
}

/** Gives each place a page and an entity. The entities' ids are Q900000001, Q900000002 and so on. */
export function createPlaceFixtures(places: PlaceFixture[]) {
  const buildId = (index: number) => `Q${900_000_001 + index}`;
  return {
    pages: places.map((place, index): PageFixture => ({ ...place, wikidataId: buildId(index) })),
    entities: places.map(({ labels, claims, classIds }, index): EntityFixture => ({
      id: buildId(index),
      labels,
      claims: { P31: createItemClaims(...classIds), ...claims },
    })),
  };
}
