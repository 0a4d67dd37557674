import { type Coordinates, toRadians, wrapLongitude } from '@tour-guide/geo';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isInRegion, type MapRegion } from './mapRegion';
import { type Sight, sortByProminence } from './sight';

const LABEL_COUNT = 3;
/** Of the widest label, with its pointer. */
export const LABEL_SIZE = { width: 170, height: 30 };
/** From the end of a label that is moved inward to its pointer. */
export const POINTER_INSET = 14;
const MARKER_SIZE = { width: 40, height: 40 };
/** Below the marker, or above it. */
const VERTICAL_OFFSETS = [37, -37];

const WIDE_CHARACTERS = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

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

interface LabelBox extends Box {
  offset: LabelOffset;
}

function countOverlaps(box: Box, otherBoxes: Box[]): number {
  return otherBoxes.filter(
    ({ x, y, width, height }) =>
      Math.abs(x - box.x) < (width + box.width) / 2 && Math.abs(y - box.y) < (height + box.height) / 2,
  ).length;
}

function estimateLabelWidth(name: string): number {
  const characterWidth = WIDE_CHARACTERS.test(name) ? 14 : 7;
  return Math.min(LABEL_SIZE.width, (name.length + 2) * characterWidth);
}

/** A label that the map's edge would cut off starts at its marker, and runs inward. */
function listLabelBoxes({ x, y }: Box, name: string, mapWidthPoints: number): LabelBox[] {
  const width = estimateLabelWidth(name);
  const direction = Math.abs(x) > (mapWidthPoints - width) / 2 ? -Math.sign(x) : 0;
  return VERTICAL_OFFSETS.map((offsetY) => ({
    x: x + direction * (width / 2 - POINTER_INSET),
    y: y + offsetY,
    width,
    height: LABEL_SIZE.height,
    offset: { x: direction * (LABEL_SIZE.width / 2 - POINTER_INSET), y: offsetY },
  }));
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
    const [labelBox] = sortBy(listLabelBoxes(getMarkerBox(sight), sight.name, mapWidthPoints), [
      (box) => countOverlaps(box, labelBoxes),
      (box) => countOverlaps(box, markerBoxes.slice(0, LABEL_COUNT)),
      (box) => countOverlaps(box, markerBoxes),
    ]);
    if (countOverlaps(labelBox, labelBoxes) > 0) continue;
    labelBoxes.push(labelBox);
    offsetsById.set(sight.id, labelBox.offset);
  }
  return offsetsById;
}
