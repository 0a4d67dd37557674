import { featuresContaining } from '@rapideditor/country-coder';
import type { Coordinates } from '@tour-guide/geo';
import { findCountryCode } from '../../../catalog/countries';
import { getCellBox, memoizeByCell } from '../geometry/gridCells';

/** Finds the country of a point, with one lookup for a whole grid cell unless a border crosses the cell. */
export class CountryIndex {
  private readonly getCell = memoizeByCell((point) => ({
    countryCode: findCountryCode(point),
    hasBorder: hasBorderInCell(point),
  }));

  findCountryCode(point: Coordinates): string | null {
    const { countryCode, hasBorder } = this.getCell(point);
    return hasBorder ? findCountryCode(point) : countryCode;
  }
}

function hasBorderInCell(point: Coordinates): boolean {
  const { west, south, east, north } = getCellBox(point);
  return (
    featuresContaining([west, south, east, north]).length !==
    featuresContaining([point.lng, point.lat]).length
  );
}
