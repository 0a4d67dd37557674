import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createEuclideanProblem, getTotalCost, getTotalScore } from '../../../dev/fixtures/orienteering';
import { solveOrienteering } from '../../../src/domain/orienteering';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const limitsArbitrary = fc.record({
  costLimit: fc.integer({ min: 0, max: 300 }),
  isRoundTrip: fc.boolean(),
  maxStopCount: fc.option(fc.nat(5), { nil: undefined }),
});

/** As in a walk, each cost is a distance plus the time spent at the destination. */
const walkProblemArbitrary = fc
  .tuple(
    fc.array(fc.noBias(fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100), fc.nat(20))), {
      minLength: 4,
      maxLength: 8,
    }),
    limitsArbitrary,
  )
  .map(([nodes, limits]) => {
    const problem = createEuclideanProblem(nodes, limits);
    return { ...problem, costs: problem.costs.map((row) => row.map((cost, to) => cost + nodes[to][3])) };
  });

/** These costs are fractional or infinite, and violate symmetry and the triangle inequality. */
const irregularProblemArbitrary = fc.integer({ min: 1, max: 12 }).chain((nodeCount) => {
  const length = { minLength: nodeCount, maxLength: nodeCount };
  const costArbitrary = fc.nat(1_200).map((value) => (value > 1_000 ? Infinity : value / 10));
  return fc
    .tuple(fc.array(fc.array(costArbitrary, length), length), fc.array(fc.nat(100), length), limitsArbitrary)
    .map(([costs, scores, limits]) => ({ costs, scores, ...limits }));
});

function findOptimalScore(problem, route = [0]) {
  const score = getTotalCost(problem, route) <= problem.costLimit ? getTotalScore(problem, route) : 0;
  if (route.length - 1 === problem.maxStopCount) return score;
  const unvisitedNodes = range(problem.scores.length).filter((node) => !route.includes(node));
  return Math.max(score, ...unvisitedNodes.map((node) => findOptimalScore(problem, [...route, node])));
}

const LINE_NODES = [
  [0, 0, 0],
  [20, 0, 5],
  [10, 0, 1],
  [30, 0, 9],
];

test('orders a one-way trip and uses costLimit exactly', () => {
  const problem = createEuclideanProblem(LINE_NODES, { costLimit: 30, isRoundTrip: false });

  expect(solveOrienteering(problem)).toEqual([0, 2, 1, 3]);
});

test('counts the return of a round trip, and omits it from the result', () => {
  const problem = createEuclideanProblem(LINE_NODES, { costLimit: 30, isRoundTrip: true });

  expect(solveOrienteering(problem)).toEqual([0, 2]);
});

test('does not count node 0 in maxStopCount', () => {
  const problem = createEuclideanProblem(LINE_NODES, { costLimit: 99, isRoundTrip: false, maxStopCount: 2 });

  expect(solveOrienteering(problem)).toEqual([0, 1, 3]);
});

test('returns only node 0 when no other node fits', () => {
  const problem = createEuclideanProblem(LINE_NODES, { costLimit: 9, isRoundTrip: false });

  expect(solveOrienteering(problem)).toEqual([0]);
});

test('follows the cheap direction of asymmetric costs', () => {
  const costs = [
    [0, 9, 9, 1],
    [1, 0, 9, 9],
    [9, 1, 0, 9],
    [9, 9, 1, 0],
  ];

  expect(solveOrienteering({ costs, scores: [0, 1, 1, 1], costLimit: 4, isRoundTrip: true })).toEqual([
    0, 3, 2, 1,
  ]);
});

test('prefers a distant cluster to the near node that greedy insertion takes', () => {
  const nodes = [
    [0, 0, 0],
    [-20, 0, 10],
    [48, 0, 8],
    [49, 0, 8],
    [50, 0, 8],
  ];

  expect(solveOrienteering(createEuclideanProblem(nodes, { costLimit: 50, isRoundTrip: false }))).toEqual([
    0, 2, 3, 4,
  ]);
});

test('reaches the brute-force score on small problems', () => {
  fc.assert(
    fc.property(walkProblemArbitrary, (problem) => {
      expect(getTotalScore(problem, solveOrienteering(problem))).toBe(findOptimalScore(problem));
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns a valid route for any cost matrix', () => {
  fc.assert(
    fc.property(irregularProblemArbitrary, (problem) => {
      const route = solveOrienteering(problem);

      expect(route[0]).toBe(0);
      expect(new Set(route).size).toBe(route.length);
      expect(route.length - 1).toBeLessThanOrEqual(problem.maxStopCount ?? Infinity);
      expect(getTotalCost(problem, route)).toBeLessThanOrEqual(problem.costLimit);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns the same route for the same problem', () => {
  const nodes = fc.sample(fc.noBias(fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100))), PROPERTY_OPTIONS);
  const problem = createEuclideanProblem(nodes, { costLimit: 300, isRoundTrip: true });

  expect(solveOrienteering(problem)).toEqual(solveOrienteering(problem));
});

test.each([
  [{ costs: [], scores: [] }, 'scores must include node 0, received an empty array'],
  [{ costs: [[0, 1], [1]] }, 'costs must be a 2 by 2 matrix, received a dimension of 1'],
  [{ costs: [[NaN]], scores: [0] }, 'Each value of costs must be 0 or more, received NaN'],
  [{ scores: [0, NaN] }, 'Each value of scores must be finite, received NaN'],
  [{ costLimit: -1 }, 'costLimit must be 0 or more, received -1'],
  [{ maxStopCount: -1 }, 'maxStopCount must be 0 or more, received -1'],
])('rejects %j', (overrides, expectedMessage) => {
  const problem = createEuclideanProblem(LINE_NODES.slice(0, 2), { costLimit: 1, isRoundTrip: true });

  expect(() => solveOrienteering({ ...problem, ...overrides })).toThrow(expectedMessage);
});
