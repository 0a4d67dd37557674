import { type BoundingBox, type Coordinates, wrapLongitude } from '@tour-guide/geo';
import { range, uniq } from 'es-toolkit';

// Stored rows depend on these sizes: after a change, every region must be imported again.
const LATITUDE_BAND_DEGREES = 0.005;
const SEARCH_CELL_DEGREES = 1;
const STREET_CELL_DEGREES = 0.01;

/** About 28 km from north to south. */
const SEARCH_MARGIN_DEGREES = SEARCH_CELL_DEGREES / 4;

function getRow(lat: number, cellDegrees: number): number {
  return Math.floor((lat + 90) / cellDegrees);
}

function getCell({ lat, lng }: Coordinates, cellDegrees: number): number {
  const columnCount = Math.round(360 / cellDegrees) + 1;
  return getRow(lat, cellDegrees) * columnCount + Math.floor((lng + 180) / cellDegrees);
}

export function getLatitudeBand(lat: number): number {
  return getRow(lat, LATITUDE_BAND_DEGREES);
}

export function getLatitudeBands({ south, north }: BoundingBox): number[] {
  return range(getLatitudeBand(south), getLatitudeBand(north) + 1);
}

export function getSearchCell(point: Coordinates): number {
  return getCell(point, SEARCH_CELL_DEGREES);
}

/** Returns the point's cell and the neighboring cells that it is close to: one to four in all. */
export function getSearchCellsAround({ lat, lng }: Coordinates): number[] {
  const offsets = [-SEARCH_MARGIN_DEGREES, SEARCH_MARGIN_DEGREES];
  const corners = offsets.flatMap((latOffset) =>
    offsets.map((lngOffset) => ({ lat: lat + latOffset, lng: wrapLongitude(lng + lngOffset) })),
  );
  return uniq(corners.map(getSearchCell));
}

export function getStreetCell(point: Coordinates): number {
  return getCell(point, STREET_CELL_DEGREES);
}

/** Returns the first and the last cell of each row of cells that the box touches. */
export function getStreetCellRanges({ west, south, east, north }: BoundingBox): [number, number][] {
  const rows = range(getRow(south, STREET_CELL_DEGREES), getRow(north, STREET_CELL_DEGREES) + 1);
  return rows.map((row) => {
    const lat = (row + 0.5) * STREET_CELL_DEGREES - 90;
    return [getStreetCell({ lat, lng: west }), getStreetCell({ lat, lng: east })];
  });
}
