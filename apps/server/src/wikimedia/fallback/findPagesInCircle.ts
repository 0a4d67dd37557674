import { type Coordinates, filterByRadius, getDistanceMeters, sortByDistance } from '@tour-guide/geo';
import { uniqBy } from 'es-toolkit';
import { findLocalEdition } from '../editions';
import { MAX_GEOSEARCH_RESULTS, type Page, type WikipediaApi } from '../WikipediaApi';
import { type Circle, findCoveringCells, type GridCell, splitCell } from './gridCells';

/** A circle up to this radius starts with quarter cells, which most towns do not fill. */
const SMALL_RADIUS_METERS = 3_000;
const MAX_ROUND_COUNT = 4;
const MAX_SPLIT_CELLS_PER_ROUND = 9;

export type LocatedPage = Page & Coordinates;

/** A full result holds only the pages nearest to the cell's center, which may not reach across the circle. */
function isCellComplete(cell: GridCell, pages: Page[], circle: Circle): boolean {
  if (pages.length < MAX_GEOSEARCH_RESULTS) return true;
  const distances = pages.map(({ coordinates }) => getDistanceMeters(cell, coordinates ?? cell));
  return getDistanceMeters(cell, circle) + circle.radius < Math.max(...distances);
}

/** Returns the local edition's pages within `circle`. Wikipedia receives grid cells, never the circle. */
export async function findPagesInCircle(wikipedia: WikipediaApi, circle: Circle): Promise<LocatedPage[]> {
  const edition = findLocalEdition(circle);
  const foundPages: Page[] = [];
  let cells = findCoveringCells(circle);
  if (circle.radius <= SMALL_RADIUS_METERS) cells = cells.flatMap((cell) => splitCell(cell, circle));

  for (let round = 0; round < MAX_ROUND_COUNT && cells.length > 0; round++) {
    const results = await Promise.all(
      cells.map((cell) => wikipedia.findNearbyPages(edition, cell, cell.radius)),
    );
    foundPages.push(...results.flat());
    const quarters = cells
      .filter((cell, index) => !isCellComplete(cell, results[index], circle))
      .flatMap((cell) => splitCell(cell, circle));
    cells = sortByDistance(quarters, circle).slice(0, MAX_SPLIT_CELLS_PER_ROUND);
  }

  const locatedPages = uniqBy(foundPages, ({ title }) => title).flatMap((page) =>
    page.coordinates ? [{ ...page, ...page.coordinates }] : [],
  );
  return filterByRadius(locatedPages, circle, circle.radius);
}
