import { range, sumBy, uniq, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { solveOrienteering } from '../../src/features/walks/orienteering/solveOrienteering';
import { createEuclideanProblem } from '../support/orienteering';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const LINE_NODES = [
  [0, 0, 0],
  [20, 0, 5],
  [10, 0, 1],
  [30, 0, 9],
];

const costLimitArbitrary = fc.integer({ min: 0, max: 300 });
const maxStopCountArbitrary = fc.option(fc.nat(5), { nil: Infinity });
const nodeArbitrary = fc.noBias(fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100), fc.nat(20)));

/** As in a walk, each cost is a distance plus the time spent at the destination. */
const walkProblemArbitrary = fc
  .tuple(fc.array(nodeArbitrary, { minLength: 4, maxLength: 8 }), costLimitArbitrary, maxStopCountArbitrary)
  .map(([nodes, costLimit, maxStopCount]) => {
    const problem = createEuclideanProblem(nodes, costLimit, maxStopCount);
    const costs = problem.costs.map((row, from) =>
      row.map((cost, to) => (from === to ? 0 : cost + nodes[to][3])),
    );
    return { ...problem, costs };
  });

/** These costs are fractional, and violate symmetry and the triangle inequality. */
const irregularProblemArbitrary = fc.integer({ min: 1, max: 12 }).chain((nodeCount) => {
  const length = { minLength: nodeCount, maxLength: nodeCount };
  return fc.record({
    costs: fc
      .array(fc.array(fc.nat(1_200), length), length)
      .map((rows) => rows.map((row, from) => row.map((value, to) => (from === to ? 0 : value / 10)))),
    scores: fc.array(fc.nat(100), length),
    costLimit: costLimitArbitrary,
    maxStopCount: maxStopCountArbitrary,
  });
});

function getCost({ costs }, stops) {
  return sumBy(windowed([0, ...stops, 0], 2), ([from, to]) => costs[from][to]);
}

function getScore({ scores }, stops) {
  return sumBy(stops, (node) => scores[node]);
}

function findOptimalScore(problem, stops = []) {
  const score = getCost(problem, stops) <= problem.costLimit ? getScore(problem, stops) : 0;
  if (stops.length === problem.maxStopCount) return score;
  const unvisitedNodes = range(1, problem.scores.length).filter((node) => !stops.includes(node));
  return Math.max(score, ...unvisitedNodes.map((node) => findOptimalScore(problem, [...stops, node])));
}

function findStops(problem) {
  return solveOrienteering(problem).slice(1, -1);
}

test.each([
  [60, [1, 2, 3]],
  [59, [1, 2]],
  [19, []],
])('with costLimit %d, visits the nodes %j and returns', (costLimit, expectedStops) => {
  expect(findStops(createEuclideanProblem(LINE_NODES, costLimit)).sort()).toEqual(expectedStops);
});

test('does not count node 0 in maxStopCount', () => {
  expect(findStops(createEuclideanProblem(LINE_NODES, 99, 2)).sort()).toEqual([1, 3]);
});

test('follows the cheap direction of asymmetric costs', () => {
  const costs = [
    [0, 9, 9, 1],
    [1, 0, 9, 9],
    [9, 1, 0, 9],
    [9, 9, 1, 0],
  ];

  expect(findStops({ costs, scores: [0, 1, 1, 1], costLimit: 4, maxStopCount: 3 })).toEqual([3, 2, 1]);
});

test('prefers a distant cluster to the near node that greedy insertion takes', () => {
  const nodes = [
    [0, 0, 0],
    [-20, 0, 10],
    [48, 0, 8],
    [49, 0, 8],
    [50, 0, 8],
  ];

  expect(findStops(createEuclideanProblem(nodes, 100)).sort()).toEqual([2, 3, 4]);
});

test('reaches the brute-force score on small problems', () => {
  fc.assert(
    fc.property(walkProblemArbitrary, (problem) => {
      expect(getScore(problem, findStops(problem))).toBe(findOptimalScore(problem));
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns a valid route for any cost matrix', () => {
  fc.assert(
    fc.property(irregularProblemArbitrary, (problem) => {
      const stops = findStops(problem);

      expect(uniq([0, ...stops])).toEqual([0, ...stops]);
      expect(stops.length).toBeLessThanOrEqual(problem.maxStopCount);
      expect(getCost(problem, stops)).toBeLessThanOrEqual(problem.costLimit);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns the same route for the same problem', () => {
  const problem = createEuclideanProblem(fc.sample(nodeArbitrary, PROPERTY_OPTIONS), 300);

  expect(findStops(problem)).toEqual(findStops(problem));
});
