import { range } from 'es-toolkit/math/range';

type CostMatrix = readonly (readonly number[])[];

export interface OrienteeringProblem {
  /** `costs[from][to]`, each 0 or more. It can be asymmetric, and its diagonal is ignored. */
  costs: CostMatrix;
  scores: readonly number[];
  costLimit: number;
  /** Whether the cost of returning to node 0 counts. */
  isRoundTrip: boolean;
  /** The limit on nodes other than node 0. */
  maxStopCount?: number;
}

/** A problem as a round trip. A one-way trip is a round trip whose return to node 0 costs nothing. */
export interface Instance {
  costs: CostMatrix;
  scores: readonly number[];
  costLimit: number;
  maxStopCount: number;
  /** Every node except node 0, highest score first. */
  candidateNodes: readonly number[];
}

export function createInstance(problem: OrienteeringProblem): Instance {
  validateProblem(problem);
  const { costs, scores, costLimit, isRoundTrip, maxStopCount = Infinity } = problem;
  const isFreeEdge = (from: number, to: number): boolean => from === to || (to === 0 && !isRoundTrip);
  return {
    costs: costs.map((row, from) => row.map((cost, to) => (isFreeEdge(from, to) ? 0 : cost))),
    scores,
    // The steps divide by the remaining cost, so it must be finite.
    costLimit: Math.min(costLimit, Number.MAX_SAFE_INTEGER),
    maxStopCount: Math.floor(maxStopCount),
    candidateNodes: range(1, scores.length).sort((first, second) => scores[second] - scores[first]),
  };
}

function validateProblem({ costs, scores, costLimit, maxStopCount = 0 }: OrienteeringProblem): void {
  const nodeCount = scores.length;
  if (nodeCount === 0) throw new RangeError('scores must include node 0, received an empty array');

  const invalidArray = [costs, ...costs].find(({ length }) => length !== nodeCount);
  if (invalidArray) {
    throw new RangeError(
      `costs must be a ${nodeCount} by ${nodeCount} matrix, received a dimension of ${invalidArray.length}`,
    );
  }
  for (const row of costs) {
    for (const cost of row) assertNonNegative('Each value of costs', cost);
  }
  for (const score of scores) {
    if (!Number.isFinite(score))
      throw new RangeError(`Each value of scores must be finite, received ${score}`);
  }
  assertNonNegative('costLimit', costLimit);
  assertNonNegative('maxStopCount', maxStopCount);
}

function assertNonNegative(name: string, value: number): void {
  if (Number.isNaN(value) || value < 0) throw new RangeError(`${name} must be 0 or more, received ${value}`);
}
