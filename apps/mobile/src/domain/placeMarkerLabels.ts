import { type Coordinates, toRadians, wrapLongitude } from '@tour-guide/geo';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isInRegion, type MapRegion } from './mapRegion';
import { type Sight, sortByProminence } from './sight';

const LABEL_COUNT = 3;
export const LABEL_SIZE = { width: 150, height: 24 };
const MARKER_SIZE = { width: 40, height: 40 };
/** From a marker's center to its label's: below it, or above. */
const LABEL_OFFSETS = [36, -36];

/** In points. `x` and `y` are its center, to the right of and below the map's. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function countOverlaps(box: Box, otherBoxes: Box[]): number {
  return otherBoxes.filter(
    ({ x, y, width, height }) =>
      Math.abs(x - box.x) < (width + box.width) / 2 && Math.abs(y - box.y) < (height + box.height) / 2,
  ).length;
}

/**
 * Selects the most prominent markers in view, and puts each one's label on the side where it covers less.
 * Returns the labels' vertical offsets in points, by sight id.
 */
export function placeMarkerLabels(
  markerSights: Sight[],
  region: MapRegion,
  mapWidthPoints: number,
): Map<string, number> {
  const pointsPerDegree = mapWidthPoints / region.lngDelta;
  const getMarkerBox = ({ lat, lng }: Coordinates): Box => ({
    x: wrapLongitude(lng - region.lng) * pointsPerDegree,
    y: ((region.lat - lat) * pointsPerDegree) / Math.cos(toRadians(region.lat)),
    ...MARKER_SIZE,
  });
  const visibleSights = sortByProminence(markerSights.filter((sight) => isInRegion(sight, region)));
  const markerBoxes = visibleSights.map(getMarkerBox);

  const labelBoxes: Box[] = [];
  const offsetsById = new Map<string, number>();
  for (const sight of visibleSights.slice(0, LABEL_COUNT)) {
    const { x, y } = getMarkerBox(sight);
    const [labelBox] = sortBy(
      LABEL_OFFSETS.map((offset) => ({ x, y: y + offset, ...LABEL_SIZE, offset })),
      [
        (box) => countOverlaps(box, labelBoxes),
        (box) => countOverlaps(box, markerBoxes.slice(0, LABEL_COUNT)),
        (box) => countOverlaps(box, markerBoxes),
      ],
    );
    if (countOverlaps(labelBox, labelBoxes) > 0) continue;
    labelBoxes.push(labelBox);
    offsetsById.set(sight.id, labelBox.offset);
  }
  return offsetsById;
}
