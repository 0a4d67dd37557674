import type { BoundingBox, Coordinates, Position } from '@tour-guide/geo';
import { minBy } from 'es-toolkit';
import type { Locality, Names } from './catalogTypes';
import { findCountryCode, listCountryCodesAround } from './countries';

export interface BoundaryGeometry {
  /** A point inside an odd number of these is inside the boundary. */
  rings: Position[][];
  /** Where the rings apply. It includes a margin outside the boundary. */
  box: BoundingBox;
  /** The extract holds only a part of the boundary, which proves that a point is outside but never inside. */
  isCut: boolean;
  /** Orders nested boundaries. It is 0 for a cut one. */
  areaSquareMeters: number;
}

export interface Boundary extends BoundaryGeometry {
  /** A subdivision, such as a state, tells only that the points inside it are in its country. */
  kind: 'country' | 'subdivision' | 'city';
  countryCode: string | null;
  city: Names | null;
  /** The local names of the city and of the villages inside it. */
  settlementNames: string[];
}

/** The side of a nearby boundary that a point is on. */
export interface BoundarySide {
  boundary: Omit<Boundary, 'rings' | 'box'>;
  isInside: boolean;
}

function findEnclosing(sides: BoundarySide[], kind: Boundary['kind']): BoundarySide['boundary'] | undefined {
  const enclosingSides = sides.filter(
    ({ boundary, isInside }) => isInside && !boundary.isCut && boundary.kind === kind,
  );
  return minBy(enclosingSides, ({ boundary }) => boundary.areaSquareMeters)?.boundary;
}

/** Returns the country that the boundaries give the point, or else `assumedCode` unless they rule it out. */
export function resolveCountryCode(
  point: Coordinates,
  sides: BoundarySide[],
  assumedCode: string | null,
): string | null {
  const enclosing =
    findEnclosing(sides, 'country') ?? findEnclosing(sides, 'subdivision') ?? findEnclosing(sides, 'city');
  if (enclosing) return enclosing.countryCode;

  const countryCode = assumedCode ?? findCountryCode(point);
  const isRuledOut = sides.some(
    ({ boundary, isInside }) =>
      !isInside && boundary.kind === 'country' && boundary.countryCode === countryCode,
  );
  if (!isRuledOut) return countryCode;

  // Far from every other country the outlines are certain, and near two they cannot tell which it is.
  const neighborCodes = listCountryCodesAround(point).filter((code) => code !== countryCode);
  return neighborCodes.length > 1 ? null : (neighborCodes.at(0) ?? countryCode);
}

/** Tells whether the boundaries allow the point to be in `locality`, which is that of something nearby. */
export function canBeInLocality(point: Coordinates, sides: BoundarySide[], locality: Locality): boolean {
  if (resolveCountryCode(point, sides, locality.countryCode) !== locality.countryCode) return false;

  const cityName = locality.city?.local ?? '';
  const enclosingCity = findEnclosing(sides, 'city');
  if (enclosingCity) return enclosingCity.settlementNames.includes(cityName);
  return !sides.some(({ boundary, isInside }) => !isInside && boundary.settlementNames.includes(cityName));
}

/** Returns what the boundaries alone tell about the point. */
export function getLocalityFromBoundaries(point: Coordinates, sides: BoundarySide[]): Locality {
  const city = findEnclosing(sides, 'city')?.city ?? null;
  return { district: null, city, isOutsideCity: !city, countryCode: resolveCountryCode(point, sides, null) };
}
