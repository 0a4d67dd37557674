import type { Language, Turn } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import { maxBy } from 'es-toolkit';
import type { CatalogDependencies } from '../../../catalog/PlaceDependencies';
import { ProviderCalls } from '../../../catalog/ProviderCalls';
import { queryStreets } from '../../../catalog/queries/queryStreets';
import type { Itinerary } from '../findItinerary';
import { isNearSight, type Sight } from '../Sight';
import { type Corner, findCorners } from './findCorners';
import { findStreetName, MAX_SIDEWALK_OFFSET_METERS } from './findStreetName';

const MIN_REVERSAL_DEGREES = 150;
const MAX_SIGHT_DISTANCE_METERS = 30;
/** "At the Tiergarten" would not say where to turn. */
const MAX_SIGHT_RADIUS_METERS = 150;

function getTurnDirection({ angleDegrees, before, after }: Corner): Turn['turnDirection'] {
  // Within a leg, even a hairpin leads onto another way.
  if (before.leg !== after.leg && Math.abs(angleDegrees) >= MIN_REVERSAL_DEGREES) return 'back';
  return angleDegrees > 0 ? 'right' : 'left';
}

function findSightName(sights: Sight[], point: Coordinates): string | null {
  const cornerSights = sights.filter(
    (sight) =>
      sight.place.category !== 'plaque' &&
      sight.radiusMeters <= MAX_SIGHT_RADIUS_METERS &&
      isNearSight(sight, point, MAX_SIGHT_DISTANCE_METERS),
  );
  return maxBy(cornerSights, ({ place }) => place.prominence)?.place.name ?? null;
}

/** Returns the turns of each leg. A turn on leaving a stop belongs to the leg that starts there. */
export async function findTurns(
  { pool, logger }: CatalogDependencies,
  { stops, legs }: Itinerary,
  sights: Sight[],
  language: Language,
): Promise<Turn[][]> {
  const corners = findCorners(legs);
  const samplePoints = corners.map(({ after }) => after.samplePoint);
  const streets = await new ProviderCalls(logger).callCatalog(() =>
    queryStreets(pool, samplePoints, MAX_SIDEWALK_OFFSET_METERS),
  );

  return legs.map((leg, legIndex) =>
    corners
      .filter(({ after }) => after.leg === leg)
      .map((corner) => ({
        ...corner.point,
        turnDirection: getTurnDirection(corner),
        streetName: findStreetName(streets ?? [], corner.after, language),
        sightName:
          corner.before.leg === leg ? findSightName(sights, corner.point) : stops[legIndex - 1].place.name,
      })),
  );
}
