import { localizeNames } from '@tour-guide/bundled-sights';
import type { Address, ReverseRequest } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, sortByDistance } from '@tour-guide/geo';
import { findBundledPlacesInCircle } from '../../catalog/bundled/bundledPlaces';
import { completeCity } from '../../catalog/bundled/completeCity';
import type { Locality, PlaceRecord } from '../../catalog/catalogTypes';
import { findCountryCode } from '../../catalog/countries';
import { type AddressParts, buildAddress } from '../../catalog/formatAddress';
import { isSettlement } from '../../catalog/isSettlement';
import type { CatalogDependencies } from '../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import { queryNearestPlace } from '../../catalog/queries/queryNearestPlace';
import { queryNearestStreet } from '../../catalog/queries/queryNearestStreet';
import { type Queryable, runWithPooledClient } from '../../database/runWithPooledClient';
import { ApiError } from '../../http/ApiError';

/** A request this close to a sight's marker is about that sight, so its own street and number apply. */
const SAME_SIGHT_RADIUS_METERS = 5;
const STREET_RADIUS_METERS = 150;
const DISTRICT_RADIUS_METERS = 300;
const CITY_RADIUS_METERS = 3_000;

/** A settlement is itself the district or the city of the points around it. */
function getLocalityAround(place: PlaceRecord): Locality {
  const { names, district, city, countryCode } = place;
  if (!isSettlement(place)) return { district, city, countryCode };
  return city ? { district: names, city, countryCode } : { district: null, city: names, countryCode };
}

/** Gives the point the city of its nearest place, unless a national border lies between them. */
function getCityParts(point: Coordinates, nearestPlace: PlaceRecord | null): AddressParts | null {
  if (nearestPlace?.countryCode !== findCountryCode(point)) return null;
  return { ...getLocalityAround(nearestPlace), district: null, street: null };
}

function findNearestBundledPlace(point: Coordinates): PlaceRecord | null {
  return sortByDistance(findBundledPlacesInCircle(point, CITY_RADIUS_METERS), point).at(0) ?? null;
}

async function queryAddressParts(client: Queryable, request: ReverseRequest): Promise<AddressParts | null> {
  const place = await queryNearestPlace(client, request, DISTRICT_RADIUS_METERS);
  if (place?.street && getDistanceMeters(request, place) <= SAME_SIGHT_RADIUS_METERS) return place;

  const street = await queryNearestStreet(client, request, STREET_RADIUS_METERS);
  if (street) return { ...street.locality, street: localizeNames(street.names, request.language).name };
  if (place) return { ...getLocalityAround(place), street: null };

  return getCityParts(request, await queryNearestPlace(client, request, CITY_RADIUS_METERS));
}

/** Returns null where no street, district or city is known, as at sea. */
export async function findAddress(
  { pool, logger }: CatalogDependencies,
  request: ReverseRequest,
): Promise<Address | null> {
  const calls = new ProviderCalls(logger);
  const parts =
    (await calls.callCatalog(() =>
      runWithPooledClient(pool, (client) => queryAddressParts(client, request)),
    )) ?? getCityParts(request, findNearestBundledPlace(request));
  if (parts) {
    const city = completeCity({ ...parts, lat: request.lat, lng: request.lng });
    if (parts.street ?? parts.district ?? city) return buildAddress({ ...parts, city }, request.language);
  }

  if (calls.isPartial) throw new ApiError('unavailable', 'The database does not answer');
  return null;
}
