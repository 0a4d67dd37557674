import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { windowed } from 'es-toolkit';
import type { RoutedLeg } from '../../../routing/routeLegs';
import { isLandscapeFeature, type Sight } from '../Sight';
import type { PathNetwork } from './PathNetwork';

/** Above the typical factor, with which most walks would overrun. */
const DETOUR_FACTOR = 1.5;

function getArrivalPoints(sights: Sight[]): Map<Sight, Coordinates> {
  // A straight line says nothing about the climb to a lookout, or about the way to a cave.
  const reachableSights = sights.filter((sight) => !isLandscapeFeature(sight));
  return new Map(reachableSights.map((sight) => [sight, { lat: sight.place.lat, lng: sight.place.lng }]));
}

function estimateLeg([from, to]: Coordinates[]): RoutedLeg {
  const distanceMeters = DETOUR_FACTOR * getDistanceMeters(from, to);
  const points = [from, to].map((point) => ({ ...point, wayName: null, isJunction: false }));
  return { points, distanceMeters };
}

function estimateLegs(points: Coordinates[]): Promise<RoutedLeg[]> {
  return Promise.resolve(windowed(points, 2).map(estimateLeg));
}

export function createEstimatedNetwork(start: Coordinates): PathNetwork {
  return {
    isRouted: false,
    detourFactor: DETOUR_FACTOR,
    findArrivalPoints: (sights) => Promise.resolve(getArrivalPoints(sights)),
    findStart: () => Promise.resolve(start),
    findLegs: estimateLegs,
    findSimpleLegs: estimateLegs,
  };
}
