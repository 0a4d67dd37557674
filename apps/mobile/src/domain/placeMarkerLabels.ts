import { type Coordinates, toRadians, wrapLongitude } from '@tour-guide/geo';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isInRegion, type MapRegion } from './mapRegion';
import { type Sight, sortByProminence } from './sight';

const LABEL_COUNT = 3;
export const LABEL_SIZE = { width: 170, height: 24 };
const MARKER_SIZE = { width: 40, height: 40 };
/** Below the marker, or above it. */
const VERTICAL_OFFSETS = [36, -36];

/** Aligns one end of a label with its marker. */
const EDGE_OFFSET = (LABEL_SIZE.width - MARKER_SIZE.width) / 2;

/** In points, from a marker's center to its label's, to the right and down. */
export interface LabelOffset {
  x: number;
  y: number;
}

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

/** Moves a label inward where the map's edge would cut it off. */
function getHorizontalOffset(markerX: number, mapWidthPoints: number): number {
  const isCutOff = Math.abs(markerX) > (mapWidthPoints - LABEL_SIZE.width) / 2;
  return isCutOff ? -Math.sign(markerX) * EDGE_OFFSET : 0;
}

/**
 * Selects the most prominent markers in view, and puts each one's label on the side where it covers less.
 * Returns the labels' offsets by sight id.
 */
export function placeMarkerLabels(
  markerSights: Sight[],
  region: MapRegion,
  mapWidthPoints: number,
): Map<string, LabelOffset> {
  const pointsPerDegree = mapWidthPoints / region.lngDelta;
  const getMarkerBox = ({ lat, lng }: Coordinates): Box => ({
    x: wrapLongitude(lng - region.lng) * pointsPerDegree,
    y: ((region.lat - lat) * pointsPerDegree) / Math.cos(toRadians(region.lat)),
    ...MARKER_SIZE,
  });
  const visibleSights = sortByProminence(markerSights.filter((sight) => isInRegion(sight, region)));
  const markerBoxes = visibleSights.map(getMarkerBox);

  const labelBoxes: Box[] = [];
  const offsetsById = new Map<string, LabelOffset>();
  for (const sight of visibleSights.slice(0, LABEL_COUNT)) {
    const { x, y } = getMarkerBox(sight);
    const offsets = VERTICAL_OFFSETS.map((offsetY) => ({
      x: getHorizontalOffset(x, mapWidthPoints),
      y: offsetY,
    }));
    const [labelBox] = sortBy(
      offsets.map((offset) => ({ x: x + offset.x, y: y + offset.y, ...LABEL_SIZE, offset })),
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
