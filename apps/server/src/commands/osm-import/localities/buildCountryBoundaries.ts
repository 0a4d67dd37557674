import { type Coordinates, sortByDistance } from '@tour-guide/geo';
import { compact, isEqual } from 'es-toolkit';
import type { Boundary, BoundaryGeometry } from '../../../catalog/boundaries';
import { findCountryCode, listCountryCodesAround } from '../../../catalog/countries';
import {
  buildCompleteGeometry,
  buildCutGeometry,
  isCompleteArea,
  isCutArea,
} from '../geometry/buildBoundaryGeometry';
import { findMarker } from '../geometry/findMarker';
import type { Shape } from '../geometry/shapeTypes';
import type { MapObject } from '../map-objects/mapObjectTypes';

/** Returns the boundaries of countries and of their subdivisions, which are far more exact than the outlines. */
export function buildCountryBoundaries(
  territories: MapObject[],
  settlementCenters: Coordinates[],
): Boundary[] {
  return compact(territories.map((territory) => buildCountryBoundary(territory, settlementCenters)));
}

function buildCountryBoundary({ tags, shape }: MapObject, settlementCenters: Coordinates[]): Boundary | null {
  // The codes have the forms DE and DE-BY.
  const code = tags.get('ISO3166-1') ?? tags.get('ISO3166-1:alpha2') ?? tags.get('ISO3166-2') ?? '';
  if (!/^[A-Z]{2}(-|$)/.test(code)) return null;

  const countryCode = code.slice(0, 2);
  const kind = code === countryCode ? 'country' : 'subdivision';
  const geometry = isCompleteArea(shape)
    ? buildCompleteGeometry(shape)
    : kind === 'country' && buildCutCountryGeometry(shape, countryCode, settlementCenters);
  return geometry ? { ...geometry, kind, countryCode, city: null, settlementNames: [] } : null;
}

/** A settlement that is far enough from the border for the outlines to be certain shows which side is inside. */
function buildCutCountryGeometry(
  shape: Shape,
  countryCode: string,
  settlementCenters: Coordinates[],
): BoundaryGeometry | null {
  if (!isCutArea(shape)) return null;
  const interiorPoint = sortByDistance(settlementCenters, findMarker(shape)).find(
    (center) =>
      findCountryCode(center) === countryCode && isEqual(listCountryCodesAround(center), [countryCode]),
  );
  return interiorPoint ? buildCutGeometry(shape, interiorPoint) : null;
}
