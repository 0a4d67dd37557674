import { ROUNDING_TOLERANCE, type Problem, type Route } from './route';

/** One pass of 2-opt: reverses segments wherever that lowers the cost. */
export function shortenRoute(problem: Problem, initialRoute: Route): Route {
  let route = initialRoute;
  for (let startIndex = 1; startIndex < route.length - 2; startIndex++) {
    const endIndex = findReversalEndIndex(problem, route, startIndex);
    if (endIndex === null) continue;

    const reversedSegment = route.slice(startIndex, endIndex + 1).reverse();
    route = route.toSpliced(startIndex, reversedSegment.length, ...reversedSegment);
  }
  return route;
}

function findReversalEndIndex({ costs }: Problem, route: Route, startIndex: number): number | null {
  const costsFromPrevious = costs[route[startIndex - 1]];
  const costsFromStart = costs[route[startIndex]];
  let forwardCost = costsFromPrevious[route[startIndex]];
  // With asymmetric costs, a reversal also changes the cost of the edges inside the segment.
  let reversedInnerCost = 0;

  for (let endIndex = startIndex; endIndex < route.length - 1; endIndex++) {
    const end = route[endIndex];
    const next = route[endIndex + 1];
    forwardCost += costs[end][next];
    const reversedCost = costsFromPrevious[end] + reversedInnerCost + costsFromStart[next];
    if (reversedCost < forwardCost - ROUNDING_TOLERANCE) return endIndex;
    reversedInnerCost += costs[next][end];
  }
  return null;
}
