import type { BoundingBox, Position } from '@tour-guide/geo';
import { bboxClip } from '@turf/bbox-clip';
import { sumBy } from 'es-toolkit';

const MAX_POSITION_COUNT = 250;
/** Rings extend about 10 m past their box, so that rounding cannot move a clipped edge into it. */
const OVERLAP_DEGREES = 0.0001;
const MIN_BOX_DEGREES = 0.001;

interface BoundaryPart {
  box: BoundingBox;
  rings: Position[][];
}

function clipRings(rings: Position[][], { west, south, east, north }: BoundingBox): Position[][] {
  const { geometry } = bboxClip({ type: 'Polygon', coordinates: rings }, [
    west - OVERLAP_DEGREES,
    south - OVERLAP_DEGREES,
    east + OVERLAP_DEGREES,
    north + OVERLAP_DEGREES,
  ]);
  const clippedRings = geometry.type === 'Polygon' ? geometry.coordinates : [];
  return clippedRings.map((ring) => ring.map(([lng, lat]) => [lng, lat]));
}

function splitBox(box: BoundingBox): BoundingBox[] {
  const lng = (box.west + box.east) / 2;
  const lat = (box.south + box.north) / 2;
  return box.east - box.west > box.north - box.south
    ? [
        { ...box, east: lng },
        { ...box, west: lng },
      ]
    : [
        { ...box, north: lat },
        { ...box, south: lat },
      ];
}

/** Halves the box until each part is small, so that a lookup costs the same for a country as for a village. */
export function subdivideBoundary({ box, rings }: BoundaryPart): BoundaryPart[] {
  const part = { box, rings: clipRings(rings, box) };
  const isSmall =
    sumBy(part.rings, (ring) => ring.length) <= MAX_POSITION_COUNT || box.east - box.west < MIN_BOX_DEGREES;
  return isSmall ? [part] : splitBox(box).flatMap((half) => subdivideBoundary({ ...part, box: half }));
}
