import { type Category, categorySchema } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import cities from './cities.json';
import type { Names } from './localizeNames';

/** A sight, or a city when `category` is `settlement`. */
export interface BundledRecord extends Coordinates {
  /** `bundled:rome-colosseum` for a sight, `bundled:rome` for a city. */
  id: string;
  names: Names;
  /** Further names that search matches and no screen shows. */
  aliases: string[];
  category: Category;
  prominence: number;
  /** The title of the article in the English Wikipedia. */
  wikipediaTitle: string;
  city: Names;
  /** What people write after the city for its state or region. No screen shows them. */
  regionNames: string[];
  country: Names;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
}

interface Entry extends Coordinates {
  slug: string;
  names: Names;
  aliases?: string[];
  wikipediaTitle: string;
}

interface SightEntry extends Entry {
  category: string;
  prominence: number;
}

interface CityEntry extends Entry {
  regionNames?: string[];
  country: Names;
  countryCode: string;
  sights: SightEntry[];
}

function createRecord(id: string, entry: SightEntry, city: CityEntry): BundledRecord {
  return {
    id,
    names: entry.names,
    aliases: entry.aliases ?? [],
    lat: entry.lat,
    lng: entry.lng,
    category: categorySchema.parse(entry.category),
    prominence: entry.prominence,
    wikipediaTitle: entry.wikipediaTitle,
    city: city.names,
    regionNames: city.regionNames ?? [],
    country: city.country,
    countryCode: city.countryCode,
  };
}

function createCityRecords(city: CityEntry): BundledRecord[] {
  const cityId = `bundled:${city.slug}`;
  return [
    createRecord(cityId, { ...city, category: 'settlement', prominence: 1 }, city),
    ...city.sights.map((sight) => createRecord(`${cityId}-${sight.slug}`, sight, city)),
  ];
}

let records: BundledRecord[] | undefined;

/** Returns every city and sight. */
export function getBundledRecords(): readonly BundledRecord[] {
  records ??= cities.flatMap(createCityRecords);
  return records;
}
