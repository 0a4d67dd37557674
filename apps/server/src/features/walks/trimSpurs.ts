import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { createLeg, type RoutedLeg } from '../../routing/routeLegs';
import { isNearSight, MIN_STOP_SPACING_METERS, type Sight } from './Sight';

const MAX_SIGHT_DISTANCE_METERS = 25;

/** Both lists lead away from the sight. Returns the last index up to which they are the same path beside it. */
function findSpurEndIndex(
  sight: Sight,
  inbound: Coordinates[],
  outbound: Coordinates[],
  otherStops: Coordinates[],
): number {
  const canStopAt = (index: number): boolean =>
    index < Math.min(inbound.length, outbound.length) &&
    getDistanceMeters(inbound[index], outbound[index]) === 0 &&
    isNearSight(sight, inbound[index], MAX_SIGHT_DISTANCE_METERS) &&
    otherStops.every((stop) => getDistanceMeters(stop, inbound[index]) >= MIN_STOP_SPACING_METERS);

  let endIndex = 0;
  while (canStopAt(endIndex + 1)) endIndex++;
  return endIndex;
}

/** Where the path would lead along a sight only to come back the same way, moves the stop to where that begins. */
export function trimSpurs(initialLegs: RoutedLeg[], stops: Sight[]): RoutedLeg[] {
  const legs = [...initialLegs];
  for (let index = 0; index < legs.length - 1; index++) {
    const [inbound, outbound] = [legs[index].points, legs[index + 1].points];
    const otherStops = [
      legs[0].points[0],
      ...legs.toSpliced(index, 1).flatMap(({ points }) => points.slice(-1)),
    ];
    const endIndex = findSpurEndIndex(stops[index], inbound.toReversed(), outbound, otherStops);
    if (endIndex === 0) continue;
    legs[index] = createLeg(inbound.slice(0, -endIndex));
    legs[index + 1] = createLeg(outbound.slice(endIndex));
  }
  return legs;
}
