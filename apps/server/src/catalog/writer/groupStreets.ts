import { type Position, wrapLongitude } from '@tour-guide/geo';
import { appendValue } from '../appendValue';
import type { CatalogStreet } from '../catalogTypes';
import { getStreetCell } from '../grids';
import { decodeLine, type StoredStreet } from '../storedStreets';
import type { LocalityTable } from './LocalityTable';

/** About 50 m. A street can miss a cell whose corner it cuts, but a lookup there reads the next cell too. */
const SAMPLE_INTERVAL_DEGREES = 0.0005;

interface StreetGroup {
  cell: number;
  localityIndex: number;
  streets: StoredStreet[];
}

function getLineCells(line: Position[]): Set<number> {
  const cells = new Set<number>();
  line.forEach((point, pointIndex) => {
    const [lng, lat] = point;
    const [nextLng, nextLat] = line.at(pointIndex + 1) ?? point;
    const latDelta = nextLat - lat;
    const lngDelta = wrapLongitude(nextLng - lng);
    const step = SAMPLE_INTERVAL_DEGREES / Math.max(Math.abs(latDelta), Math.abs(lngDelta));
    for (let fraction = 0; fraction < 1; fraction += step) {
      const cell = getStreetCell({
        lat: lat + fraction * latDelta,
        lng: wrapLongitude(lng + fraction * lngDelta),
      });
      cells.add(cell);
    }
  });
  return cells;
}

function groupLinesByName(streets: CatalogStreet[]): StoredStreet[] {
  const streetsByName = new Map<string, CatalogStreet[]>();
  for (const street of streets) appendValue(streetsByName, street.names.local, street);
  return [...streetsByName.values()].map((sameNameStreets) => ({
    names: sameNameStreets[0].names,
    lines: sameNameStreets.map(({ line }) => line),
  }));
}

/** Groups streets by cell and locality, in the order of the cells. A street is in each cell that it crosses. */
export function* groupStreets(streets: CatalogStreet[], localities: LocalityTable): Generator<StreetGroup> {
  const streetsByCell = new Map<number, CatalogStreet[]>();
  for (const street of streets) {
    for (const cell of getLineCells(decodeLine(street.line))) appendValue(streetsByCell, cell, street);
  }

  for (const [cell, cellStreets] of [...streetsByCell].sort(([first], [second]) => first - second)) {
    const streetsByLocality = new Map<number, CatalogStreet[]>();
    for (const street of cellStreets)
      appendValue(streetsByLocality, localities.internLocality(street), street);
    for (const [localityIndex, localityStreets] of streetsByLocality) {
      yield { cell, localityIndex, streets: groupLinesByName(localityStreets) };
    }
  }
}
