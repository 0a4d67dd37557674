import {
  isLandmark,
  type Language,
  MAX_NEARBY_LIMIT,
  type NearbyRequest,
  type Place,
} from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, sortByDistance } from '@tour-guide/geo';
import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { createArea, createNearbyRequest } from '../area';
import type { Settings } from '../settings';
import { createSight, type Sight } from '../sight';
import {
  ARRIVAL_RADIUS_METERS,
  type ArrivalTarget,
  getTargetDistanceMeters,
  isInRange,
} from './detectArrival';
import { getSide, type Pose } from './side';
import { findStop, isArea, type Walk, type WalkPlan } from './walk';

export const AREA_RADIUS_METERS = 1_000;
const MAX_SIGHT_COUNT = 40;
/** A sight this far from the center needs twice the prominence of one at it. */
const HALF_WEIGHT_DISTANCE_METERS = 500;
const LANDMARK_RANGE_METERS = 100;
/** Reaches across a boulevard. */
const DEFAULT_RANGE_METERS = 50;

export function createAreaRequest(center: Coordinates, { language }: Settings): NearbyRequest {
  return createNearbyRequest(createArea(center, AREA_RADIUS_METERS), language, MAX_NEARBY_LIMIT);
}

/**
 * Orders the stops by their distance from the rounded center, so that the order of their downloads says no more about
 * the user than the request did. A sight that was heard in another area starts as visited.
 */
export function createAreaPlan(
  { lat, lng, radius }: NearbyRequest,
  places: readonly Place[],
  { language, narrationLength, speechRate }: Settings,
  storedWalks: readonly Walk[],
): WalkPlan {
  const start = { lat, lng };
  const sights = selectAreaPlaces(places, start).map(createSight);
  const wasHeard = ({ id }: Sight): boolean =>
    listAreas(storedWalks, language).some((area) => findStop(area, id)?.status === 'visited');
  return {
    start,
    areaRadiusMeters: radius,
    pace: 'normal',
    isRoundTrip: false,
    language,
    narrationLength,
    speechRate,
    stops: sortByDistance(sights, start).map((sight) => ({
      sight,
      status: wasHeard(sight) ? 'visited' : 'pending',
    })),
  };
}

/** Landmarks come first, because visitors head for them. A lesser sight is likelier to be passed near the center. */
function selectAreaPlaces(places: readonly Place[], center: Coordinates): Place[] {
  const getWeight = (place: Place): number =>
    place.prominence / (HALF_WEIGHT_DISTANCE_METERS + getDistanceMeters(center, place));
  const sourcedPlaces = places.filter(({ hasSource }) => hasSource);
  return orderBy(sourcedPlaces, [isLandmark, getWeight], ['desc', 'desc']).slice(0, MAX_SIGHT_COUNT);
}

export function listAreas(walks: readonly Walk[], language: Language): Walk[] {
  return walks.filter((walk) => isArea(walk) && walk.language === language);
}

/** Returns the nearest area that is stored for these settings, if its center is within `maxDistanceMeters`. */
export function findStoredArea(
  walks: readonly Walk[],
  center: Coordinates,
  { language, narrationLength }: Settings,
  maxDistanceMeters: number,
): Walk | undefined {
  const areas = listAreas(walks, language)
    .filter((area) => area.narrationLength === narrationLength)
    .filter(({ start }) => getDistanceMeters(start, center) <= maxDistanceMeters);
  return minBy(areas, ({ start }) => getDistanceMeters(start, center));
}

/** The area reaches as far as its outermost sights are announced. */
export function isInsideArea({ start, areaRadiusMeters = 0 }: WalkPlan, position: Coordinates): boolean {
  return getDistanceMeters(start, position) <= areaRadiusMeters + LANDMARK_RANGE_METERS;
}

/** A plaque or an artwork is small, however famous its subject is. */
export function getAnnouncementRangeMeters(sight: Sight): number {
  if (sight.category === 'plaque' || sight.category === 'artwork') return ARRIVAL_RADIUS_METERS;
  return isLandmark(sight) ? LANDMARK_RANGE_METERS : DEFAULT_RANGE_METERS;
}

/** Returns the most prominent target in range that the visitor has not left behind. */
export function selectPassingTarget<Target extends ArrivalTarget>(
  targets: readonly Target[],
  pose: Pose,
): Target | undefined {
  const isLeftBehind = (target: Target): boolean =>
    getSide(pose, target.sight) === 'behind' && getTargetDistanceMeters(pose, target) > ARRIVAL_RADIUS_METERS;
  return maxBy(
    targets.filter((target) => isInRange(pose, target) && !isLeftBehind(target)),
    ({ sight }) => sight.prominence,
  );
}
