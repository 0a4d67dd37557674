import type { Language, Turn } from '@tour-guide/contracts';
import { sumBy } from 'es-toolkit';
import { queryStreets } from '../../../catalog/queries/queryStreets';
import type { Queryable } from '../../../database/runWithPooledClient';
import type { Itinerary } from '../findItinerary';
import type { Sight } from '../Sight';
import { type Corner, findCorners } from './findCorners';
import { findSightName } from './findSightName';
import { findStreetName, MAX_SIDEWALK_OFFSET_METERS } from './findStreetName';
import { splitIntoStretches } from './splitIntoStretches';

const MIN_REVERSAL_DEGREES = 150;

function isAtStop({ before, after }: Corner): boolean {
  return before.leg !== after.leg;
}

function getTurnDirection(corner: Corner): Turn['turnDirection'] {
  // Within a leg, even a hairpin leads onto another way.
  if (isAtStop(corner) && Math.abs(corner.angleDegrees) >= MIN_REVERSAL_DEGREES) return 'back';
  return corner.angleDegrees > 0 ? 'right' : 'left';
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
    sumBy(legs, (leg) => leg.distanceMeters),
  );

  const turnLists = legs.map((): Turn[] => []);
  for (const corner of corners) {
    const legIndex = legs.indexOf(corner.after.leg);
    turnLists[legIndex].push({
      lat: corner.lat,
      lng: corner.lng,
      turnDirection: getTurnDirection(corner),
      streetName: corner.after.streetName,
      sightName: isAtStop(corner)
        ? stops[legIndex - 1].place.name
        : await findSightName(client, sights, corner, language),
    });
  }
  return turnLists;
}
