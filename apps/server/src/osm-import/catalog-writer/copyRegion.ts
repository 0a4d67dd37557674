import { createHash } from 'node:crypto';
import type { ClientBase } from 'pg';
import { getLatitudeBand, getSearchCell } from '../../features/places/catalog/grids';
import type { CatalogPlace, CatalogStreet, Extract } from '../../features/places/catalogTypes';
import { buildSearchKeyTiers } from '../../features/places/search/searchKeys';
import { copyRows, type Row, type TableRows } from './copyRows';
import { groupStreets } from './groupStreets';
import { LocalityTable } from './LocalityTable';

/** The order of places_position_index, so that neighbors share table pages. */
function comparePositions(first: CatalogPlace, second: CatalogPlace): number {
  return getLatitudeBand(first.lat) - getLatitudeBand(second.lat) || first.lng - second.lng;
}

function buildPlaceRows(regionId: number, places: CatalogPlace[], localities: LocalityTable): TableRows {
  const fields: Record<string, (place: CatalogPlace, placeIndex: number) => Row[number]> = {
    region_id: () => regionId,
    place_index: (_place, placeIndex) => placeIndex,
    locality_index: (place) => localities.internLocality(place),
    latitude_band: (place) => getLatitudeBand(place.lat),
    lat: (place) => place.lat,
    lng: (place) => place.lng,
    prominence: (place) => place.prominence,
    is_minor_plaque: (place) => place.isMinorPlaque,
    category: (place) => place.category,
    object_ids: (place) => `{${[place.id, ...place.mergedIds].join(',')}}`,
    names: (place) => place.names,
    aliases: (place) => place.aliases,
    street: (place) => place.street,
    wikidata_id: (place) => place.wikidataId,
    article: (place) => place.article,
    subject: (place) => place.subject,
    facts: (place) => place.facts,
    outline: (place) => place.outline,
  };
  const fieldGetters = Object.values(fields);

  function* generateRows(): Generator<Row> {
    for (const [placeIndex, place] of places.entries()) {
      yield fieldGetters.map((getField) => getField(place, placeIndex));
    }
  }
  return { table: 'places', columns: Object.keys(fields), rows: generateRows() };
}

function buildSearchKeyRows(regionId: number, places: CatalogPlace[]): TableRows {
  function* generateRows(): Generator<Row> {
    for (const [placeIndex, place] of places.entries()) {
      const cell = getSearchCell(place);
      for (const [key, tier] of buildSearchKeyTiers(place)) yield [regionId, placeIndex, tier, cell, key];
    }
  }
  const columns = ['region_id', 'place_index', 'tier', 'search_cell', 'key'];
  return { table: 'search_keys', columns, rows: generateRows() };
}

function buildStreetRows(regionId: number, streets: CatalogStreet[], localities: LocalityTable): TableRows {
  function* generateRows(): Generator<Row> {
    for (const group of groupStreets(streets, localities)) {
      yield [regionId, group.cell, group.localityIndex, group.streets];
    }
  }
  const columns = ['region_id', 'street_cell', 'locality_index', 'streets'];
  return { table: 'street_groups', columns, rows: generateRows() };
}

function buildLocalityRows(regionId: number, { localities }: LocalityTable): TableRows {
  return {
    table: 'localities',
    columns: ['region_id', 'locality_index', 'district', 'city', 'state', 'country_code'],
    rows: localities.map(({ district, city, state, countryCode }, index) => [
      regionId,
      index,
      district,
      city,
      state ?? null,
      countryCode,
    ]),
  };
}

/** Writes the rows of a region that has none, and returns their checksum. */
export async function copyRegion(client: ClientBase, regionId: number, extract: Extract): Promise<string> {
  const places = extract.places.toSorted(comparePositions);
  const localities = new LocalityTable();
  const checksum = createHash('sha256');
  await copyRows(client, buildPlaceRows(regionId, places, localities), checksum);
  await copyRows(client, buildSearchKeyRows(regionId, places), checksum);
  await copyRows(client, buildStreetRows(regionId, extract.streets, localities), checksum);
  await copyRows(client, buildLocalityRows(regionId, localities), checksum);
  return checksum.digest('hex');
}
