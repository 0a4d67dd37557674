import type { OrienteeringProblem } from '../orienteering-steps/instance';
import { estimateLeg, estimateStopSeconds } from './estimateWalk';
import type { ScoredSight } from './scoreSights';
import type { WalkParameters } from './walk';

const MAX_STOP_COUNT = 12;

/** Node 0 is the start, and node `index + 1` is `candidates[index]`. */
export function createWalkProblem(
  candidates: readonly ScoredSight[],
  durationSeconds: number,
  parameters: WalkParameters,
): OrienteeringProblem {
  const { isRoundTrip } = parameters;
  const costs = createCostMatrix(candidates, parameters);
  const nodes = candidates.map((_, index) => index + 1);

  function isPairFeasible(first: number, second: number): boolean {
    const returnCost = isRoundTrip ? costs[second][0] : 0;
    return first !== second && costs[0][first] + costs[first][second] + returnCost <= durationSeconds;
  }

  // A distant landmark that leaves no time for a second stop must not outscore a valid walk of minor sights.
  const scores = nodes.map((node) => {
    const allowsSecondStop = nodes.some(
      (other) => isPairFeasible(node, other) || isPairFeasible(other, node),
    );
    return allowsSecondStop ? candidates[node - 1].score : 0;
  });
  return {
    costs,
    scores: [0, ...scores],
    costLimit: durationSeconds,
    isRoundTrip,
    maxStopCount: MAX_STOP_COUNT,
  };
}

/** Each cost is the seconds of walking to a node and of staying there. */
function createCostMatrix(candidates: readonly ScoredSight[], parameters: WalkParameters): number[][] {
  const points = [parameters.start, ...candidates.map(({ sight }) => sight)];
  const stopSeconds = estimateStopSeconds(parameters);
  return points.map((from) =>
    points.map(
      (to, node) => estimateLeg(from, to, parameters.pace).durationSeconds + (node === 0 ? 0 : stopSeconds),
    ),
  );
}
