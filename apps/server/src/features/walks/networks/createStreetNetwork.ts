import { isLandmark } from '@tour-guide/contracts';
import { type Coordinates, sortByDistance } from '@tour-guide/geo';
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

function getViewingDistanceMeters({ place }: Sight): number {
  return isLandmark(place) ? LANDMARK_VIEWING_DISTANCE_METERS : VIEWING_DISTANCE_METERS;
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
      const arrivalPoint = sortByDistance(pointLists[index], sight.place).find((point) =>
        isNearSight(sight, point, getViewingDistanceMeters(sight)),
      );
      if (arrivalPoint) arrivalPoints.set(sight, arrivalPoint);
    });
    remainingSights = remainingSights.filter(
      (sight) =>
        !arrivalPoints.has(sight) && sight.radiusMeters + getViewingDistanceMeters(sight) > radiusMeters,
    );
  }
  return arrivalPoints;
}

async function findStart(context: RoutingContext, center: Coordinates): Promise<Coordinates | null> {
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const [points] = await locatePublicPoints(context, [center], radiusMeters);
    if (points.length > 0) return sortByDistance(points, center)[0];
  }
  return null;
}

/** Resolves to null where Valhalla has no public way near `requestedStart`, as outside its tiles. */
export async function createStreetNetwork(
  context: RoutingContext,
  requestedStart: Coordinates,
): Promise<PathNetwork | null> {
  const start = await findStart(context, requestedStart);
  if (!start) return null;
  return {
    isRouted: true,
    start,
    detourFactor: TYPICAL_DETOUR_FACTOR,
    findArrivalPoints: (sights) => findArrivalPoints(context, sights),
    findLegs: (points) => routeLegs(context, points),
  };
}
