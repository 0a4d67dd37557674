import { localizeNames } from '@tour-guide/bundled-sights';
import { type Address, isSettlement, type ReverseRequest } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, sortByDistance } from '@tour-guide/geo';
import { type BoundarySide, canBeInLocality, getLocalityFromBoundaries } from '../../catalog/boundaries';
import { findBundledPlacesInCircle } from '../../catalog/bundled/bundledPlaces';
import { completeCity } from '../../catalog/bundled/completeCity';
import type { Locality, PlaceRecord } from '../../catalog/catalogTypes';
import { type AddressParts, buildAddress } from '../../catalog/formatAddress';
import type { CatalogDependencies } from '../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../catalog/ProviderCalls';
import { queryBoundarySides } from '../../catalog/queries/queryBoundarySides';
import { queryNearbyStreets } from '../../catalog/queries/queryNearbyStreets';
import { queryNearestPlace } from '../../catalog/queries/queryNearestPlace';
import type { Queryable } from '../../database/runWithPooledClient';
import { ApiError } from '../../http/ApiError';

/** A request this close to a sight's marker is about that sight, so its own street and number apply. */
const SAME_SIGHT_RADIUS_METERS = 5;
/** A request this close to a street is on it, even where the street crosses or follows a boundary. */
const SAME_STREET_RADIUS_METERS = 15;
const STREET_RADIUS_METERS = 150;
const DISTRICT_RADIUS_METERS = 300;
const CITY_RADIUS_METERS = 3_000;

/** A settlement is itself the district or the city of the points around it. */
function getLocalityAround(place: PlaceRecord): Locality {
  const { names, district, city, isOutsideCity, countryCode } = place;
  if (!isSettlement(place)) return { district, city, isOutsideCity, countryCode };
  return city ? { district: names, city, countryCode } : { district: null, city: names, countryCode };
}

/** Gives the point the city of its nearest place, unless a boundary lies between them. */
function getCityLocality(
  point: Coordinates,
  sides: BoundarySide[],
  nearestPlace: PlaceRecord | null,
): Locality {
  const ownLocality = getLocalityFromBoundaries(point, sides);
  if (nearestPlace?.countryCode !== ownLocality.countryCode) return ownLocality;

  const locality = { ...getLocalityAround(nearestPlace), district: null };
  return canBeInLocality(point, sides, locality) ? locality : ownLocality;
}

function findNearestBundledPlace(point: Coordinates): PlaceRecord | null {
  return sortByDistance(findBundledPlacesInCircle(point, CITY_RADIUS_METERS), point).at(0) ?? null;
}

async function queryLocality(
  client: Queryable,
  point: Coordinates,
  sides: BoundarySide[],
  nearbyPlace: PlaceRecord | null,
): Promise<Locality> {
  const locality = nearbyPlace && getLocalityAround(nearbyPlace);
  if (locality && canBeInLocality(point, sides, locality)) return locality;

  const place = nearbyPlace ?? (await queryNearestPlace(client, point, CITY_RADIUS_METERS));
  return getCityLocality(point, sides, place ?? findNearestBundledPlace(point));
}

async function queryAddressParts(client: Queryable, request: ReverseRequest): Promise<AddressParts> {
  const sides = await queryBoundarySides(client, request);
  const isPossible = (locality: Locality): boolean => canBeInLocality(request, sides, locality);

  const place = await queryNearestPlace(client, request, DISTRICT_RADIUS_METERS);
  if (place?.street && getDistanceMeters(request, place) <= SAME_SIGHT_RADIUS_METERS && isPossible(place))
    return place;

  const streets = await queryNearbyStreets(client, request, STREET_RADIUS_METERS);
  const localStreet = streets.find(({ locality }) => isPossible(locality));
  const street =
    streets.find(({ distanceMeters }) => distanceMeters <= SAME_STREET_RADIUS_METERS) ?? localStreet;
  return {
    ...(localStreet?.locality ?? (await queryLocality(client, request, sides, place))),
    street: street ? localizeNames(street.names, request.language).name : null,
  };
}

/** Returns null where no street, district or city is known, as at sea. */
export async function findAddress(
  { pool, logger }: CatalogDependencies,
  request: ReverseRequest,
): Promise<Address | null> {
  const calls = new ProviderCalls(logger);
  const catalogParts = await calls.queryCatalog(pool, (client) => queryAddressParts(client, request));
  const parts = catalogParts ?? {
    ...getCityLocality(request, [], findNearestBundledPlace(request)),
    street: null,
  };
  const city = completeCity({ ...parts, lat: request.lat, lng: request.lng });
  if (parts.street ?? parts.district ?? city) return buildAddress({ ...parts, city }, request.language);

  if (calls.isPartial) throw new ApiError('unavailable', 'The database does not answer');
  return null;
}
