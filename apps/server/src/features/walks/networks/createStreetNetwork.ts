import { isLandmark } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters, sortByDistance } from '@tour-guide/geo';
import type { RoutingContext } from '../../../routing/callValhalla';
import { locatePublicPoints } from '../../../routing/locatePublicPoints';
import { routeLegs } from '../../../routing/routeLegs';
import { isNearSight, type Sight } from '../Sight';
import { type PathNetwork, TYPICAL_DETOUR_FACTOR } from './PathNetwork';

const VIEWING_DISTANCE_METERS = 30;
/** A palace behind its fence is still worth a stop. */
const LANDMARK_VIEWING_DISTANCE_METERS = 100;
/** The nearest way is usually public, and costs far less to ask for than all the ways in a circle. */
const SEARCH_RADII_METERS = [0, 40, 80, 140];
/** A nearest way beyond this lies at the edge of closed grounds, so it is compared with the others around them. */
const MAX_NEAREST_WAY_METERS = 80;
/** A stock server's limit on a radius. */
const MAX_START_OFFSET_METERS = 200;
/** A piece of the network with this many sights is enough for a walk. */
const CONNECTED_SIGHT_COUNT = 10;
const HIGH_TURN_PENALTY_SECONDS = 150;

function getViewingDistanceMeters({ place }: Sight): number {
  return isLandmark(place) ? LANDMARK_VIEWING_DISTANCE_METERS : VIEWING_DISTANCE_METERS;
}

function needsWiderSearch(
  sight: Sight,
  arrivalPoint: Coordinates | undefined,
  radiusMeters: number,
): boolean {
  if (!arrivalPoint) return sight.radiusMeters + getViewingDistanceMeters(sight) > radiusMeters;
  return getDistanceMeters(sight.place, arrivalPoint) > Math.max(radiusMeters, MAX_NEAREST_WAY_METERS);
}

async function findArrivalPoints(context: RoutingContext, sights: Sight[]): Promise<Map<Sight, Coordinates>> {
  const arrivalPoints = new Map<Sight, Coordinates>();
  let remainingSights = sights;
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const pointLists = await locatePublicPoints(
      context,
      remainingSights.map(({ place }) => place),
      radiusMeters,
    );
    remainingSights.forEach((sight, index) => {
      const arrivalPoint = pointLists[index].find((point) =>
        isNearSight(sight, point, getViewingDistanceMeters(sight)),
      );
      if (arrivalPoint) arrivalPoints.set(sight, arrivalPoint);
    });
    remainingSights = remainingSights.filter((sight) =>
      needsWiderSearch(sight, arrivalPoints.get(sight), radiusMeters),
    );
  }
  return arrivalPoints;
}

async function findPublicPoint(context: RoutingContext, center: Coordinates): Promise<Coordinates | null> {
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const [points] = await locatePublicPoints(context, [center], radiusMeters);
    if (points.length > 0) return points[0];
  }
  return null;
}

/** Moves a start from which no path leads to the sights, as on a pier or a platform, to a way from which one does. */
async function connectStart(
  context: RoutingContext,
  start: Coordinates,
  arrivalPoints: Coordinates[],
): Promise<Coordinates> {
  const destination = sortByDistance(arrivalPoints, start).slice(0, CONNECTED_SIGHT_COUNT).at(-1);
  if (!destination || (await routeLegs(context, [start, destination])).length > 0) return start;

  const legs = await routeLegs(context, [{ ...start, radiusMeters: MAX_START_OFFSET_METERS }, destination]);
  return legs.at(0)?.points[0] ?? start;
}

/** Resolves to null where Valhalla has no public way near `requestedStart`, as outside its tiles. */
export async function createStreetNetwork(
  context: RoutingContext,
  requestedStart: Coordinates,
): Promise<PathNetwork | null> {
  const start = await findPublicPoint(context, requestedStart);
  if (!start) return null;
  return {
    isRouted: true,
    detourFactor: TYPICAL_DETOUR_FACTOR,
    findArrivalPoints: (sights) => findArrivalPoints(context, sights),
    findStart: (arrivalPoints) => connectStart(context, start, arrivalPoints),
    findLegs: (points) => routeLegs(context, points),
    findSimpleLegs: (points) => routeLegs(context, points, HIGH_TURN_PENALTY_SECONDS),
  };
}
