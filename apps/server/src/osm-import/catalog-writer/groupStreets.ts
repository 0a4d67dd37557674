import { wrapLongitude } from '@tour-guide/geo';
import { getStreetCell } from '../../features/places/catalog/grids';
import type { CatalogStreet } from '../../features/places/catalogTypes';
import type { LocalityTable } from './LocalityTable';

/** About 20 m, so a street that misses a cell's group only cuts a corner of that cell. */
const SAMPLE_INTERVAL_DEGREES = 0.0002;

interface StreetGroup {
  cell: number;
  localityIndex: number;
  streets: Pick<CatalogStreet, 'names' | 'line'>[];
}

function getLineCells(line: CatalogStreet['line']): Set<number> {
  const cells = new Set<number>();
  line.forEach(([lng, lat], pointIndex) => {
    const [nextLng, nextLat] = line.at(pointIndex + 1) ?? [lng, lat];
    const latDelta = nextLat - lat;
    const lngDelta = wrapLongitude(nextLng - lng);
    const step = SAMPLE_INTERVAL_DEGREES / Math.max(Math.abs(latDelta), Math.abs(lngDelta));
    for (let fraction = 0; fraction < 1; fraction += step) {
      cells.add(
        getStreetCell({ lat: lat + fraction * latDelta, lng: wrapLongitude(lng + fraction * lngDelta) }),
      );
    }
  });
  return cells;
}

/** Groups streets by cell and locality, in the order of the cells. A street is in each cell that it crosses. */
export function groupStreets(streets: CatalogStreet[], localities: LocalityTable): StreetGroup[] {
  const groupsByCell = new Map<number, StreetGroup[]>();
  for (const street of streets) {
    const localityIndex = localities.internLocality(street);
    const member = { names: street.names, line: street.line };
    for (const cell of getLineCells(street.line)) {
      const cellGroups = groupsByCell.get(cell) ?? [];
      const group = cellGroups.find((cellGroup) => cellGroup.localityIndex === localityIndex);
      if (group) group.streets.push(member);
      else groupsByCell.set(cell, [...cellGroups, { cell, localityIndex, streets: [member] }]);
    }
  }
  return [...groupsByCell.values()].flat().sort((first, second) => first.cell - second.cell);
}
