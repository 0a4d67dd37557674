import {
  applyInsertion,
  findCheapestInsertion,
  getRouteCost,
  getStopCount,
  getUnvisitedNodes,
  type Insertion,
  isFeasible,
  type Problem,
  type Route,
} from './route';

/** Greedy insertion: while a node fits, adds the one with the most score per added cost. */
export function insertNodes(problem: Problem, initialRoute: Route): Route {
  let route = initialRoute;
  let nodes = getUnvisitedNodes(problem, route);

  while (getStopCount(route) < problem.maxStopCount) {
    const remainingCost = problem.costLimit - getRouteCost(problem, route);
    const insertions = nodes
      .map((node) => findCheapestInsertion(problem, route, node))
      .filter(({ addedCost }) => addedCost <= remainingCost);
    const costPerRemainingStop = remainingCost / (problem.maxStopCount - getStopCount(route));
    const bestInsertion = selectBestInsertion(problem, insertions, costPerRemainingStop);
    if (!bestInsertion) break;

    const extendedRoute = applyInsertion(route, bestInsertion);
    // Rounding can make the route's sum exceed costLimit although addedCost fitted.
    if (!isFeasible(problem, extendedRoute)) break;

    route = extendedRoute;
    // A node that does not fit now will not fit into a longer route.
    nodes = insertions.filter((insertion) => insertion !== bestInsertion).map(({ node }) => node);
  }
  return route;
}

/** An added cost under `costFloor` is no advantage, because `maxStopCount` is then reached before `costLimit`. */
function selectBestInsertion(
  { scores }: Problem,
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
