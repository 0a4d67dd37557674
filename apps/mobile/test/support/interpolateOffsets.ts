import { range } from 'es-toolkit';

/** Returns the offsets with further ones between them, at most `intervalMeters` apart. */
export function interpolateOffsets(offsets, intervalMeters) {
  const steps = offsets.slice(1).flatMap(([endEast, endNorth], index) => {
    const [east, north] = offsets[index];
    const stepCount = Math.ceil(Math.hypot(endEast - east, endNorth - north) / intervalMeters);
    return range(1, stepCount + 1).map((step) => [
      east + ((endEast - east) * step) / stepCount,
      north + ((endNorth - north) * step) / stepCount,
    ]);
  });
  return [offsets[0], ...steps];
}
