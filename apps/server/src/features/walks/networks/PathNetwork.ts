import type { Coordinates } from '@tour-guide/geo';
import type { RoutedLeg } from '../../../routing/routeLegs';
import type { Sight } from '../Sight';

/** The length of a path through a town, divided by the straight line between its ends. */
export const TYPICAL_DETOUR_FACTOR = 1.3;

/** What a walk is planned on: the streets, or straight lines. */
export interface PathNetwork {
  isRouted: boolean;
  /** Multiplies a straight line to estimate the distance of a leg. */
  detourFactor: number;
  /** Leaves out the sights that cannot be reached or seen. */
  findArrivalPoints: (sights: Sight[]) => Promise<Map<Sight, Coordinates>>;
  /** Returns the point at which a walk to some of `arrivalPoints` begins. */
  findStart: (arrivalPoints: Coordinates[]) => Promise<Coordinates>;
  /** Returns the legs between consecutive points, up to the first point that cannot be reached. */
  findLegs: (points: Coordinates[]) => Promise<RoutedLeg[]>;
  /** Like `findLegs`, but accepts long detours that save changes of street. */
  findSimpleLegs: (points: Coordinates[]) => Promise<RoutedLeg[]>;
}
