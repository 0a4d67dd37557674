import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isInRegion, type MapRegion, projectToPoints } from './mapRegion';
import { type Sight, sortByProminence } from './sight';

const LABEL_COUNT = 3;
/** Of the widest label, with its pointer. */
export const LABEL_SIZE = { width: 170, height: 30 };
/** From the end of a label that is not centered to its pointer. */
export const POINTER_INSET = 14;
const MARKER_SIZE = { width: 40, height: 40 };
/** Below the marker, or above it. */
const VERTICAL_OFFSETS = [37, -37];
/** Centered on the marker, or running from it to the right or to the left. */
const DIRECTIONS = [0, 1, -1];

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

function getOverlapArea(box: Box, otherBoxes: Box[]): number {
  return sumBy(otherBoxes, ({ x, y, width, height }) => {
    const overlapWidth = (width + box.width) / 2 - Math.abs(x - box.x);
    const overlapHeight = (height + box.height) / 2 - Math.abs(y - box.y);
    return clamp(overlapWidth, 0, width) * clamp(overlapHeight, 0, height);
  });
}

function estimateLabelWidth(name: string): number {
  const characterWidth = WIDE_CHARACTERS.test(name) ? 14 : 7;
  return Math.min(LABEL_SIZE.width, (name.length + 2) * characterWidth);
}

function listLabelBoxes({ x, y }: Box, name: string): LabelBox[] {
  const width = estimateLabelWidth(name);
  return DIRECTIONS.flatMap((direction) =>
    VERTICAL_OFFSETS.map((offsetY) => ({
      x: x + direction * (width / 2 - POINTER_INSET),
      y: y + offsetY,
      width,
      height: LABEL_SIZE.height,
      offset: { x: direction * (LABEL_SIZE.width / 2 - POINTER_INSET), y: offsetY },
    })),
  );
}

function getClippedWidth({ x, width }: Box, mapWidthPoints: number): number {
  return Math.max(0, Math.abs(x) + (width - mapWidthPoints) / 2);
}

/**
 * Selects the most prominent markers in view, and puts each one's label on the side where it covers less.
 * Returns the labels' offsets by sight id.
 */
export function layOutMarkerLabels(
  markerSights: Sight[],
  region: MapRegion,
  mapWidthPoints: number,
): Map<string, LabelOffset> {
  const getMarkerBox = (sight: Sight): Box => ({
    ...projectToPoints(sight, region, mapWidthPoints),
    ...MARKER_SIZE,
  });
  const visibleSights = sortByProminence(markerSights.filter((sight) => isInRegion(sight, region)));
  const markerBoxes = visibleSights.map(getMarkerBox);

  const labelBoxes: Box[] = [];
  const offsetsById = new Map<string, LabelOffset>();
  for (const sight of visibleSights.slice(0, LABEL_COUNT)) {
    const [labelBox] = sortBy(listLabelBoxes(getMarkerBox(sight), sight.name), [
      (box) => getClippedWidth(box, mapWidthPoints),
      (box) => getOverlapArea(box, labelBoxes),
      (box) => getOverlapArea(box, markerBoxes.slice(0, LABEL_COUNT)),
      (box) => getOverlapArea(box, markerBoxes),
    ]);
    if (getOverlapArea(labelBox, labelBoxes) > 0) continue;
    labelBoxes.push(labelBox);
    offsetsById.set(sight.id, labelBox.offset);
  }
  return offsetsById;
}
