import { featuresContaining, iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinates } from '@tour-guide/geo';
import { getCellBox, memoizeByCell } from '../geometry/gridCells';

/** Finds the country of a point, with one lookup for a whole grid cell unless a border crosses the cell. */
export class CountryIndex {
  private readonly getCell = memoizeByCell((point) => ({
    countryCode: lookUpCountryCode(point),
    hasBorder: hasBorderInCell(point),
  }));

  findCountryCode(point: Coordinates): string | null {
    const { countryCode, hasBorder } = this.getCell(point);
    return hasBorder ? lookUpCountryCode(point) : countryCode;
  }
}

/** A territory with its own code, such as Hong Kong or Puerto Rico, has its own language on signs too. */
function lookUpCountryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Code([lng, lat], { level: 'territory' });
}

function hasBorderInCell(point: Coordinates): boolean {
  const { west, south, east, north } = getCellBox(point);
  return (
    featuresContaining([west, south, east, north]).length !==
    featuresContaining([point.lng, point.lat]).length
  );
}
