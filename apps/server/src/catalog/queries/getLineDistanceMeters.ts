import { type Coordinates, EARTH_RADIUS_METERS, toRadians, wrapLongitude } from '@tour-guide/geo';
import { clamp } from 'es-toolkit';

interface Offset {
  east: number;
  north: number;
}

function getSegmentDistanceFromOrigin(start: Offset, end: Offset): number {
  const east = end.east - start.east;
  const north = end.north - start.north;
  const squaredLength = east ** 2 + north ** 2;
  const fraction =
    squaredLength === 0 ? 0 : clamp(-(start.east * east + start.north * north) / squaredLength, 0, 1);
  return Math.hypot(start.east + fraction * east, start.north + fraction * north);
}

/** Measures on a plane that touches the globe at `point`, which is exact enough within a few kilometers. */
export function getLineDistanceMeters(point: Coordinates, line: Coordinates[]): number {
  const longitudeScale = Math.cos(toRadians(point.lat));
  const offsets = line.map(({ lat, lng }) => ({
    east: wrapLongitude(lng - point.lng) * longitudeScale,
    north: lat - point.lat,
  }));
  const distancesDegrees = offsets
    .slice(1)
    .map((end, index) => getSegmentDistanceFromOrigin(offsets[index], end));
  return toRadians(Math.min(...distancesDegrees)) * EARTH_RADIUS_METERS;
}
