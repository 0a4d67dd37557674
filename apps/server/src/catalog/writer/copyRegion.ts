import { createHash } from 'node:crypto';
import { compact } from 'es-toolkit';
import type { ClientBase } from 'pg';
import type { CatalogPlace, CatalogStreet, Extract } from '../catalogTypes';
import { getLatitudeBand, getSearchCell } from '../grids';
import { buildSearchKeyTiers } from '../search-keys/searchKeys';
import { buildPlaceSummary, buildStoredDetails } from '../storedPlaces';
import { encodeLine } from '../storedStreets';
import { copyRows, encodeRows, type Row } from './copyRows';
import { groupStreets } from './groupStreets';
import { LocalityTable } from './LocalityTable';
import { subdivideBoundary } from './subdivideBoundary';

function getCompleteness({ mergedIds, outline, district, city }: CatalogPlace): number {
  return mergedIds.length + compact([outline, district, city]).length;
}

const PLACES_TABLE = `places (region_id, place_index, locality_index, latitude_band, lat, lng, prominence,
  completeness, is_minor_plaque, category, object_ids, summary, details)`;

function* generatePlaceRows(
  regionId: number,
  places: CatalogPlace[],
  localities: LocalityTable,
): Generator<Row> {
  for (const [placeIndex, place] of places.entries()) {
    yield [
      regionId,
      placeIndex,
      localities.internLocality(place),
      getLatitudeBand(place.lat),
      place.lat,
      place.lng,
      place.prominence,
      getCompleteness(place),
      place.isMinorPlaque,
      place.category,
      `{${[place.id, ...place.mergedIds].join(',')}}`,
      buildPlaceSummary(place),
      buildStoredDetails(place),
    ];
  }
}

const SEARCH_KEYS_TABLE = 'search_keys (region_id, place_index, tier, search_cell, key)';

function* generateSearchKeyRows(regionId: number, places: CatalogPlace[]): Generator<Row> {
  for (const [placeIndex, place] of places.entries()) {
    const cell = getSearchCell(place);
    for (const [key, tier] of buildSearchKeyTiers(place)) yield [regionId, placeIndex, tier, cell, key];
  }
}

const STREET_GROUPS_TABLE = 'street_groups (region_id, street_cell, locality_index, streets)';

function* generateStreetRows(
  regionId: number,
  streets: CatalogStreet[],
  localities: LocalityTable,
): Generator<Row> {
  for (const group of groupStreets(streets, localities)) {
    yield [regionId, group.cell, group.localityIndex, group.streets];
  }
}

const BOUNDARY_PARTS_TABLE = 'boundary_parts (region_id, bounds, boundary, rings)';

function* generateBoundaryRows(regionId: number, { boundaries = [] }: Extract): Generator<Row> {
  for (const { box, rings, ...boundary } of boundaries) {
    for (const part of subdivideBoundary({ box, rings })) {
      const { west, south, east, north } = part.box;
      yield [regionId, `(${west},${south}),(${east},${north})`, boundary, part.rings.map(encodeLine)];
    }
  }
}

const LOCALITIES_TABLE = 'localities (region_id, locality_index, locality)';

function* generateLocalityRows(regionId: number, { localities }: LocalityTable): Generator<Row> {
  for (const [localityIndex, locality] of localities.entries()) yield [regionId, localityIndex, locality];
}

/** The order of places_position_index, so that neighbors share table pages. */
function comparePositions(first: CatalogPlace, second: CatalogPlace): number {
  return getLatitudeBand(first.lat) - getLatitudeBand(second.lat) || first.lng - second.lng;
}

/** The rows must be read in this order, because the places and the streets number the localities. */
function listRowsByTable(regionId: number, extract: Extract): [table: string, rows: Iterable<Row>][] {
  const places = extract.places.toSorted(comparePositions);
  const localities = new LocalityTable();
  return [
    [PLACES_TABLE, generatePlaceRows(regionId, places, localities)],
    [SEARCH_KEYS_TABLE, generateSearchKeyRows(regionId, places)],
    [STREET_GROUPS_TABLE, generateStreetRows(regionId, extract.streets, localities)],
    [LOCALITIES_TABLE, generateLocalityRows(regionId, localities)],
    [BOUNDARY_PARTS_TABLE, generateBoundaryRows(regionId, extract)],
  ];
}

/** Returns what `copyRegion` would, without writing anything. */
export function computeChecksum(regionId: number, extract: Extract): string {
  const checksum = createHash('sha256');
  for (const [, rows] of listRowsByTable(regionId, extract)) {
    for (const chunk of encodeRows(rows)) checksum.update(chunk);
  }
  return checksum.digest('hex');
}

/** Writes the rows of a region that has none, and returns their checksum. */
export async function copyRegion(client: ClientBase, regionId: number, extract: Extract): Promise<string> {
  const checksum = createHash('sha256');
  for (const [table, rows] of listRowsByTable(regionId, extract))
    await copyRows(client, table, rows, checksum);
  return checksum.digest('hex');
}
