import { type Position, simplifyPath } from '@tour-guide/geo';
import { findLargestPolygon } from './measurements';
import { MIN_RING_LENGTH, type Shape } from './shapeTypes';

const MAX_OUTLINE_LENGTH = 100;
const MIN_TOLERANCE_METERS = 1;

/** Returns the simplified outer ring of the largest polygon, or null for points, lines and slivers. */
export function buildOutline(shape: Shape): Position[] | null {
  const polygon = findLargestPolygon(shape);
  if (!polygon) return null;

  for (let toleranceMeters = MIN_TOLERANCE_METERS; ; toleranceMeters *= 2) {
    const outline = simplifyPath(polygon[0], toleranceMeters);
    if (outline.length <= MAX_OUTLINE_LENGTH) return outline.length >= MIN_RING_LENGTH ? outline : null;
  }
}
