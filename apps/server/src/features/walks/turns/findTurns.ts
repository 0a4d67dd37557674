import { isLandmark, type Language, type Turn } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { maxBy, sumBy } from 'es-toolkit';
import type { CatalogDependencies } from '../../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../../catalog/ProviderCalls';
import { queryStreets } from '../../../catalog/queries/queryStreets';
import type { Itinerary } from '../findItinerary';
import { isNearSight, isSite, type Sight } from '../Sight';
import { type Corner, findCorners, type NamedStretch } from './findCorners';
import { findStreetName, MAX_SIDEWALK_OFFSET_METERS } from './findStreetName';
import { splitIntoStretches, type Stretch } from './splitIntoStretches';

const MIN_REVERSAL_DEGREES = 150;
const MAX_SIGHT_DISTANCE_METERS = 30;
const MAX_LANDMARK_DISTANCE_METERS = 60;

async function nameStretches(
  { pool, logger }: CatalogDependencies,
  stretches: Stretch[],
  language: Language,
): Promise<NamedStretch[]> {
  const samplePoints = stretches.map(({ samplePoint }) => samplePoint);
  const streets = await new ProviderCalls(logger).callCatalog(() =>
    queryStreets(pool, samplePoints, MAX_SIDEWALK_OFFSET_METERS),
  );
  return stretches.map((stretch) => ({
    ...stretch,
    streetName: findStreetName(streets ?? [], stretch, language),
  }));
}

function marksCorner(sight: Sight, corner: Coordinates): boolean {
  // A plaque is too small to notice, and "at the Tiergarten" would not say where to turn.
  if (sight.place.category === 'plaque' || isSite(sight)) return false;
  return isNearSight(
    sight,
    corner,
    isLandmark(sight.place) ? MAX_LANDMARK_DISTANCE_METERS : MAX_SIGHT_DISTANCE_METERS,
  );
}

function createTurn(corner: Corner, { stops, legs }: Itinerary, sights: Sight[]): Turn {
  const { lat, lng, angleDegrees, before, after } = corner;
  const isAtStop = before.leg !== after.leg;
  const sight = isAtStop
    ? stops[legs.indexOf(after.leg) - 1]
    : maxBy(
        sights.filter((candidate) => marksCorner(candidate, corner)),
        ({ place }) => place.prominence,
      );
  // Within a leg, even a hairpin leads onto another way.
  const isReversal = isAtStop && Math.abs(angleDegrees) >= MIN_REVERSAL_DEGREES;
  const side = angleDegrees > 0 ? 'right' : 'left';
  const turnDirection = isReversal ? 'back' : side;
  return { lat, lng, turnDirection, streetName: after.streetName, sightName: sight?.place.name ?? null };
}

/** Returns the turns of each leg. A turn on leaving a stop belongs to the leg that starts there. */
export async function findTurns(
  dependencies: CatalogDependencies,
  itinerary: Itinerary,
  sights: Sight[],
  language: Language,
): Promise<Turn[][]> {
  const { legs } = itinerary;
  const stretches = await nameStretches(dependencies, legs.flatMap(splitIntoStretches), language);
  const corners = findCorners(
    stretches,
    sumBy(legs, (leg) => leg.distanceMeters),
  );
  return legs.map((leg) =>
    corners.filter(({ after }) => after.leg === leg).map((corner) => createTurn(corner, itinerary, sights)),
  );
}
