import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { forceNodes, getStopCount, getUnvisitedNodes, type Problem, type Route } from './route';

const MAX_SEGMENT_LENGTH = 6;
const MAX_CLUSTER_SIZE = 5;

/** Changes a route at random. The result can exceed the limits. */
export function perturbRoute(problem: Problem, route: Route, random: RandomGenerator): Route {
  const shortenedRoute = removeRandomSegment(route, random);
  const cluster = selectRandomCluster(problem, getUnvisitedNodes(problem, route), random);
  return forceNodes(problem, shortenedRoute, cluster);
}

function removeRandomSegment(route: Route, random: RandomGenerator): Route {
  const stopCount = getStopCount(route);
  const segmentLength = uniformInt(random, 0, Math.min(MAX_SEGMENT_LENGTH, stopCount));
  return route.toSpliced(uniformInt(random, 1, stopCount - segmentLength + 1), segmentLength);
}

/** Returns a node and its nearest neighbors, which together can be worth a detour that none is alone. */
function selectRandomCluster({ costs }: Problem, nodes: number[], random: RandomGenerator): number[] {
  if (nodes.length === 0) return [];

  const costsFromCenter = costs[nodes[uniformInt(random, 0, nodes.length - 1)]];
  return [...nodes]
    .sort((first, second) => costsFromCenter[first] - costsFromCenter[second])
    .slice(0, uniformInt(random, 1, MAX_CLUSTER_SIZE));
}
