import { featuresContaining, iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinates } from '@tour-guide/geo';
import { getCellBox, getCellId } from './gridCells';

/** Finds the country of a point, with one lookup for a whole grid cell unless a border crosses the cell. */
export class CountryIndex {
  private readonly cells = new Map<number, { countryCode: string | null; hasBorder: boolean }>();

  findCountryCode(point: Coordinates): string | null {
    const cellId = getCellId(point);
    let cell = this.cells.get(cellId);
    if (!cell) {
      cell = { countryCode: lookUpCountryCode(point), hasBorder: hasBorderInCell(point) };
      this.cells.set(cellId, cell);
    }
    return cell.hasBorder ? lookUpCountryCode(point) : cell.countryCode;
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
