import type { Instance } from './instance';

/** Node indexes that start and end with node 0. The nodes between them are the stops. */
export type Route = readonly number[];

export const EMPTY_ROUTE: Route = [0, 0];

/** Sums of the same numbers in different orders differ by less than this. */
export const ROUNDING_TOLERANCE = 1e-9;

export interface Insertion {
  node: number;
  /** The index that `node` has in the resulting route. */
  index: number;
  addedCost: number;
}

export function getStopCount(route: Route): number {
  return route.length - EMPTY_ROUTE.length;
}

export function getRouteCost({ costs }: Instance, route: Route): number {
  let cost = 0;
  for (let index = 1; index < route.length; index++) cost += costs[route[index - 1]][route[index]];
  return cost;
}

export function getRouteScore({ scores }: Instance, route: Route): number {
  let score = 0;
  for (let index = 1; index < route.length - 1; index++) score += scores[route[index]];
  return score;
}

export function isFeasible(instance: Instance, route: Route): boolean {
  return getStopCount(route) <= instance.maxStopCount && getRouteCost(instance, route) <= instance.costLimit;
}

/** Prefers the higher score, then the lower cost, then `first`. */
export function selectBetterRoute(instance: Instance, first: Route, second: Route): Route {
  const scoreGain = getRouteScore(instance, second) - getRouteScore(instance, first);
  if (Math.abs(scoreGain) > ROUNDING_TOLERANCE) return scoreGain > 0 ? second : first;
  return getRouteCost(instance, second) < getRouteCost(instance, first) ? second : first;
}

/** Returns the nodes that are not in `route`, highest score first. */
export function getUnvisitedNodes({ candidateNodes }: Instance, route: Route): number[] {
  const visitedNodes = new Set(route);
  return candidateNodes.filter((node) => !visitedNodes.has(node));
}

export function findCheapestInsertion({ costs }: Instance, route: Route, node: number): Insertion {
  const costsFromNode = costs[node];
  let bestIndex = 1;
  let lowestCost = Infinity;
  let costsFromPrevious = costs[0];
  for (let index = 1; index < route.length; index++) {
    const next = route[index];
    const addedCost = costsFromPrevious[node] + costsFromNode[next] - costsFromPrevious[next];
    if (addedCost < lowestCost) {
      lowestCost = addedCost;
      bestIndex = index;
    }
    costsFromPrevious = costs[next];
  }
  return { node, index: bestIndex, addedCost: lowestCost };
}

export function applyInsertion(route: Route, { node, index }: Insertion): Route {
  return route.toSpliced(index, 0, node);
}
