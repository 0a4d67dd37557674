import type { Instance } from './instance';
import {
  applyInsertion,
  findCheapestInsertion,
  getRouteCost,
  getStopCount,
  getUnvisitedNodes,
  type Insertion,
  isFeasible,
  type Route,
} from './route';

/** Greedy insertion: while a node fits, adds the one with the most score per added cost. */
export function insertNodes(instance: Instance, initialRoute: Route): Route {
  let route = initialRoute;
  let nodes = getUnvisitedNodes(instance, route);

  while (getStopCount(route) < instance.maxStopCount) {
    const remainingCost = instance.costLimit - getRouteCost(instance, route);
    const insertions = nodes
      .map((node) => findCheapestInsertion(instance, route, node))
      .filter(({ addedCost }) => addedCost <= remainingCost);
    const costPerRemainingStop = remainingCost / (instance.maxStopCount - getStopCount(route));
    const bestInsertion = selectBestInsertion(instance, insertions, costPerRemainingStop);
    if (!bestInsertion) break;

    const extendedRoute = applyInsertion(route, bestInsertion);
    // Rounding can make the route's sum exceed costLimit although addedCost fitted.
    if (!isFeasible(instance, extendedRoute)) break;

    route = extendedRoute;
    // A node that does not fit now will not fit into a longer route.
    nodes = insertions.filter((insertion) => insertion !== bestInsertion).map(({ node }) => node);
  }
  return route;
}

/** An added cost under `costFloor` is no advantage, because `maxStopCount` is then reached before `costLimit`. */
function selectBestInsertion(
  { scores }: Instance,
  insertions: readonly Insertion[],
  costFloor: number,
): Insertion | null {
  let bestInsertion = null;
  let bestRatio = 0;
  for (const insertion of insertions) {
    const ratio = scores[insertion.node] / Math.max(insertion.addedCost, costFloor, Number.EPSILON);
    if (ratio > bestRatio) {
      bestRatio = ratio;
      bestInsertion = insertion;
    }
  }
  return bestInsertion;
}
