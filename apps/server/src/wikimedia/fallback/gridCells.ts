import {
  type BoundingBox,
  type Coordinates,
  getBoundingBoxes,
  getDistanceMeters,
  roundCoordinates,
  toRadians,
} from '@tour-guide/geo';
import { range, uniqBy } from 'es-toolkit';

/** 13.9 km, the largest square that fits in geosearch's largest circle, whose radius is 10 km. */
const ROW_HEIGHT_DEGREES = 0.125;
const ROW_COUNT = 180 / ROW_HEIGHT_DEGREES;

export interface Circle extends Coordinates {
  /** In meters. */
  radius: number;
}

/** A box of a fixed worldwide grid, with the circle that encloses it. */
export type GridCell = BoundingBox & Circle;

function createCell(box: BoundingBox): GridCell {
  const { west, south, east, north } = box;
  const center = roundCoordinates({ lat: (south + north) / 2, lng: (west + east) / 2 }, 3);
  const corners = [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
  const radius = Math.ceil(Math.max(...corners.map((corner) => getDistanceMeters(center, corner))));
  return { ...box, ...center, radius };
}

/** Returns the indexes of the intervals that `start` to `end` touches, among `count` intervals from 0 to 1. */
function listIndexes(start: number, end: number, count: number): number[] {
  return range(Math.floor(start * count), Math.min(count, Math.floor(end * count) + 1));
}

function listCellsInBox(box: BoundingBox): GridCell[] {
  return listIndexes((box.south + 90) / 180, (box.north + 90) / 180, ROW_COUNT).flatMap((rowIndex) => {
    const south = rowIndex * ROW_HEIGHT_DEGREES - 90;
    const north = south + ROW_HEIGHT_DEGREES;
    // Rows have fewer columns toward the poles, which keeps their cells square.
    const widestLatitude = Math.min(Math.abs(south), Math.abs(north));
    const columnCount = Math.ceil(2 * ROW_COUNT * Math.cos(toRadians(widestLatitude)));
    const width = 360 / columnCount;
    return listIndexes((box.west + 180) / 360, (box.east + 180) / 360, columnCount)
      .map((columnIndex) => columnIndex * width - 180)
      .map((west) => createCell({ west, south, east: west + width, north }));
  });
}

function intersectsCircle(cell: GridCell, circle: Circle): boolean {
  const overlapsBoundingBox = getBoundingBoxes(circle, circle.radius).some(
    (box) =>
      box.west <= cell.east && box.east >= cell.west && box.south <= cell.north && box.north >= cell.south,
  );
  return overlapsBoundingBox && getDistanceMeters(cell, circle) <= cell.radius + circle.radius;
}

/** Returns the quarters of `cell` that intersect `circle`. */
export function splitCell({ west, south, east, north }: GridCell, circle: Circle): GridCell[] {
  const lat = (south + north) / 2;
  const lng = (west + east) / 2;
  const quarters = [
    { west, south, east: lng, north: lat },
    { west: lng, south, east, north: lat },
    { west, south: lat, east: lng, north },
    { west: lng, south: lat, east, north },
  ];
  return quarters.map(createCell).filter((quarter) => intersectsCircle(quarter, circle));
}

/** Returns the largest cells that together cover `circle`. */
export function findCoveringCells(circle: Circle): GridCell[] {
  const cells = getBoundingBoxes(circle, circle.radius).flatMap(listCellsInBox);
  return uniqBy(cells, ({ lat, lng }) => `${lat},${lng}`).filter((cell) => intersectsCircle(cell, circle));
}
