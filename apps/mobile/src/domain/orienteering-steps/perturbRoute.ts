import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import type { Instance } from './instance';
import { applyInsertion, findCheapestInsertion, getStopCount, getUnvisitedNodes, type Route } from './route';

const MAX_SEGMENT_LENGTH = 6;
const MAX_CLUSTER_SIZE = 5;

/** Changes a route at random. The result can exceed the limits. */
export function perturbRoute(instance: Instance, route: Route, random: RandomGenerator): Route {
  let perturbedRoute = removeRandomSegment(route, random);
  for (const node of selectRandomCluster(instance, getUnvisitedNodes(instance, route), random)) {
    perturbedRoute = applyInsertion(perturbedRoute, findCheapestInsertion(instance, perturbedRoute, node));
  }
  return perturbedRoute;
}

function removeRandomSegment(route: Route, random: RandomGenerator): Route {
  const stopCount = getStopCount(route);
  const segmentLength = uniformInt(random, 0, Math.min(MAX_SEGMENT_LENGTH, stopCount));
  return route.toSpliced(uniformInt(random, 1, stopCount - segmentLength + 1), segmentLength);
}

/** Returns a node and its nearest neighbors, which together can be worth a detour that none is alone. */
function selectRandomCluster({ costs }: Instance, nodes: number[], random: RandomGenerator): number[] {
  if (nodes.length === 0) return [];

  const costsFromCenter = costs[nodes[uniformInt(random, 0, nodes.length - 1)]];
  return [...nodes]
    .sort((first, second) => costsFromCenter[first] - costsFromCenter[second])
    .slice(0, uniformInt(random, 1, MAX_CLUSTER_SIZE));
}
