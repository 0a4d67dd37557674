import { type Coordinates, type Position, simplifyPath, unwrapLongitude } from '@tour-guide/geo';
import type { BoundaryGeometry } from '../../../catalog/boundaries';
import { getAreaSquareMeters, getBoundingBox, padBoundingBox } from './measurements';
import type { Shape } from './shapeTypes';

const TOLERANCE_METERS = 1;
/** A reverse address takes its city from a place up to this far away, so a boundary matters that far outside. */
const MARGIN_METERS = 3_000;
/** A city without a whole boundary is assumed to reach this far. */
const CUT_MARGIN_METERS = 15_000;

/** A boundary that the extract's edge cuts has lines, even when one of its islands is whole. */
export function isCutArea({ lines }: Shape): boolean {
  return lines.some((line) => line.length > 1);
}

export function isCompleteArea(shape: Shape): boolean {
  return shape.polygons.length > 0 && !isCutArea(shape);
}

export function buildCompleteGeometry(shape: Shape): BoundaryGeometry {
  return {
    isCut: false,
    areaSquareMeters: getAreaSquareMeters(shape),
    box: padBoundingBox(getBoundingBox(shape), MARGIN_METERS),
    rings: shape.polygons.flat().map((ring) => simplifyPath(ring, TOLERANCE_METERS)),
  };
}

/** Returns the surroundings of a cut boundary, less all that lies behind its lines as seen from inside. */
export function buildCutGeometry(shape: Shape, interiorPoint: Coordinates): BoundaryGeometry {
  const lines = shape.lines
    .filter((line) => line.length > 1)
    .map((line) => simplifyPath(line, TOLERANCE_METERS));
  const box = padBoundingBox(getBoundingBox({ polygons: [], lines }), CUT_MARGIN_METERS);
  const { west, south, east, north } = box;
  const boxRing: Position[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const holes = lines.map((line) => buildRingBehind(line, interiorPoint));
  return { isCut: true, areaSquareMeters: 0, box, rings: [boxRing, ...holes] };
}

/** Joins the line to a copy of it that is enlarged around `origin` until it lies beyond any extract. */
function buildRingBehind(line: Position[], origin: Coordinates): Position[] {
  const scale = 10_000;
  const originLng = unwrapLongitude(origin.lng, line[0][0]);
  const enlargedLine = line.map(([lng, lat]): Position => [
    originLng + (lng - originLng) * scale,
    origin.lat + (lat - origin.lat) * scale,
  ]);
  return [...line, ...enlargedLine.reverse(), line[0]];
}
