export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing in degrees clockwise from north, from 0 to less than 360. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLatitude = toRadians(from.lat);
  const toLatitude = toRadians(to.lat);
  const longitudeDelta = toRadians(to.lng - from.lng);
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Returns the equivalent of `lng` that is within 180 degrees of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

export function roundCoordinates({ lat, lng }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}

/** Returns a copy of `points`, nearest to `center` first. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  center: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, distanceMeters: getDistanceMeters(center, point) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ point }) => point);
}

export function filterByRadius<Point extends Coordinates>(
  points: readonly Point[],
  center: Coordinates,
  radiusMeters: number,
): Point[] {
  return points.filter((point) => getDistanceMeters(center, point) <= radiusMeters);
}
