import { isSettlement } from '@tour-guide/contracts';
import { type Coordinates, sortByDistance } from '@tour-guide/geo';
import type { Locality, Names } from '../catalogTypes';
import { findBundledPlacesInCircle } from './bundledPlaces';

/** A point this close to the center of a major city is taken to be in it. */
const CITY_RADIUS_METERS = 10_000;

/** Addresses add "city" or "metropolis" to the name: 京都市, 東京都, 서울특별시. */
const CJK_CITY_SUFFIX = /(?:市|都|특별시|광역시|시)$/;
/** Addresses in a metropolis can give a ward as the city: 渋谷区. */
const CJK_WARD_SUFFIX = /[区區구]$/;

function findBundledCityAround(point: Coordinates, countryCode: string | null): Names | null {
  const cities = findBundledPlacesInCircle(point, CITY_RADIUS_METERS).filter(
    (place) => isSettlement(place) && place.countryCode === countryCode,
  );
  return sortByDistance(cities, point).at(0)?.names ?? null;
}

/** Returns the point's city. A bundled city supplies a name or translations that a small extract lacks. */
export function completeCity(point: Coordinates & Locality): Names | null {
  const { city, countryCode, isOutsideCity } = point;
  if (city?.en || isOutsideCity) return city;

  const bundledCity = findBundledCityAround(point, countryCode);
  if (!city || !bundledCity) return city ?? bundledCity;
  if (CJK_WARD_SUFFIX.test(city.local)) return bundledCity;

  const spellings = [city.local, city.local.replace(CJK_CITY_SUFFIX, '')];
  const isSameCity = Object.values(bundledCity).some((name) => spellings.includes(name));
  return isSameCity ? { ...bundledCity, ...city } : city;
}
