import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import {
  getRouteCost,
  getRouteScore,
  type Problem,
  type Route,
} from '../../src/features/walks/orienteering/route';

type Node = readonly [x: number, y: number, score: number];

const instancesSchema = z.array(
  z.object({
    name: z.string(),
    nodes: z.array(z.tuple([z.number(), z.number(), z.number()])),
    costLimit: z.number(),
    referenceScore: z.number(),
  }),
);

/** A round trip whose costs are Euclidean distances rounded to integers, as in the published instances. */
export function createEuclideanProblem(
  nodes: readonly Node[],
  costLimit: number,
  maxStopCount = Infinity,
): Problem {
  return {
    costs: nodes.map(([fromX, fromY]) =>
      nodes.map(([toX, toY]) => Math.round(Math.hypot(toX - fromX, toY - fromY))),
    ),
    scores: nodes.map(([, , score]) => score),
    costLimit,
    maxStopCount,
  };
}

/** Solves the OPLib instances, whose reference scores include that of node 0. */
export function solveReferenceInstances(dataDirectory: string, solveProblem: (problem: Problem) => Route) {
  const instances = instancesSchema.parse(
    JSON.parse(readFileSync(join(dataDirectory, 'orienteering.json'), 'utf8')),
  );
  return instances.map(({ name, nodes, costLimit, referenceScore }) => {
    const problem = createEuclideanProblem(nodes, costLimit);
    const route = solveProblem(problem);
    const gapPercent = 100 * (1 - (problem.scores[0] + getRouteScore(problem, route)) / referenceScore);
    return { name, costLimit, cost: getRouteCost(problem, route), gapPercent };
  });
}
