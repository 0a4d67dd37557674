import { range } from 'es-toolkit';

export interface Problem {
  /** `costs[from][to]`, with 0 on the diagonal. In a one-way trip, every return to node 0 costs 0. */
  costs: readonly (readonly number[])[];
  /** A node with score 0 is never added to a route. */
  scores: readonly number[];
  costLimit: number;
  maxStopCount: number;
}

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

export function getStopNodes(route: Route): number[] {
  return route.slice(1, -1);
}

export function getStopCount(route: Route): number {
  return route.length - EMPTY_ROUTE.length;
}

export function getRouteCost({ costs }: Problem, route: Route): number {
  let cost = 0;
  for (let index = 1; index < route.length; index++) cost += costs[route[index - 1]][route[index]];
  return cost;
}

export function getRouteScore({ scores }: Problem, route: Route): number {
  let score = 0;
  for (let index = 1; index < route.length - 1; index++) score += scores[route[index]];
  return score;
}

export function isFeasible(problem: Problem, route: Route): boolean {
  return getStopCount(route) <= problem.maxStopCount && getRouteCost(problem, route) <= problem.costLimit;
}

/** Prefers the higher score, then the lower cost, then `first`. */
export function selectBetterRoute(problem: Problem, first: Route, second: Route): Route {
  const scoreGain = getRouteScore(problem, second) - getRouteScore(problem, first);
  if (Math.abs(scoreGain) > ROUNDING_TOLERANCE) return scoreGain > 0 ? second : first;
  return getRouteCost(problem, second) < getRouteCost(problem, first) ? second : first;
}

export function getUnvisitedNodes({ scores }: Problem, route: Route): number[] {
  return range(scores.length).filter((node) => scores[node] > 0 && !route.includes(node));
}

export function findCheapestInsertion({ costs }: Problem, route: Route, node: number): Insertion {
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

/** Inserts each node in turn where it adds the least cost. The result can exceed the limits. */
export function forceNodes(problem: Problem, initialRoute: Route, nodes: readonly number[]): Route {
  let route = initialRoute;
  for (const node of nodes) route = applyInsertion(route, findCheapestInsertion(problem, route, node));
  return route;
}
