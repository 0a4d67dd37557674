import type { Language, Turn } from '@tour-guide/contracts';
import { sumBy } from 'es-toolkit';
import { queryStreets } from '../../../catalog/queries/queryStreets';
import type { Queryable } from '../../../database/runWithPooledClient';
import type { Itinerary } from '../findItinerary';
import type { Sight } from '../Sight';
import { type Corner, findCorners, isAtStop, isReversal } from './findCorners';
import { findSightName } from './findSightName';
import { findStreetName, MAX_SIDEWALK_OFFSET_METERS } from './findStreetName';
import { type NamedCorner, selectCorners } from './selectCorners';
import { splitIntoStretches } from './splitIntoStretches';

function getTurnDirection(corner: Corner): Turn['turnDirection'] {
  if (isReversal(corner)) return 'back';
  return corner.angleDegrees > 0 ? 'right' : 'left';
}

function createTurn(corner: NamedCorner): Turn {
  const { lat, lng, after, sightName } = corner;
  return { lat, lng, turnDirection: getTurnDirection(corner), streetName: after.streetName, sightName };
}

/** Returns the turns of each leg. A turn on leaving a stop belongs to the leg that starts there. */
export async function findTurns(
  client: Queryable,
  { stops, legs }: Itinerary,
  sights: Sight[],
  language: Language,
): Promise<Turn[][]> {
  const stretches = legs.flatMap(splitIntoStretches);
  const samplePoints = stretches.map(({ samplePoint }) => samplePoint);
  const streets = await queryStreets(client, samplePoints, MAX_SIDEWALK_OFFSET_METERS);
  const corners = findCorners(
    stretches.map((stretch) => ({ ...stretch, streetName: findStreetName(streets, stretch, language) })),
  );

  const namedCorners: NamedCorner[] = [];
  for (const corner of corners) {
    const sightName = isAtStop(corner)
      ? stops[legs.indexOf(corner.after.leg) - 1].place.name
      : await findSightName(client, sights, corner, language);
    namedCorners.push({ ...corner, sightName });
  }

  const selectedCorners = selectCorners(
    namedCorners,
    sumBy(legs, (leg) => leg.distanceMeters),
  );
  return legs.map((leg) => selectedCorners.filter(({ after }) => after.leg === leg).map(createTurn));
}
