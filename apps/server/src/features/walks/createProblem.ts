import { MAX_STOP_COUNT } from '@tour-guide/contracts';
import { range } from 'es-toolkit';
import type { LegTable } from './LegTable';
import { isFeasible, type Problem } from './orienteering/route';
import type { Candidate } from './selectCandidates';
import { getWalkingSeconds, type WalkOptions } from './walkOptions';

/** Of the two directions of a round trip, favors the one that reaches its first stop sooner. */
const FIRST_LEG_WEIGHT = 1.001;

/** Each cost is the seconds of walking to a node and of staying there. */
function createCosts({ distancesMeters }: LegTable, options: WalkOptions): number[][] {
  return distancesMeters.map((row, from) =>
    row.map((distanceMeters, to) => {
      if (from === to || (to === 0 && !options.isRoundTrip)) return 0;
      const walkingSeconds = (from === 0 ? FIRST_LEG_WEIGHT : 1) * getWalkingSeconds(distanceMeters, options);
      return walkingSeconds + (to === 0 ? 0 : options.stopDurationSeconds);
    }),
  );
}

/** Node 0 is the start, and node `index + 1` is `candidates[index]`. */
export function createProblem(candidates: Candidate[], legTable: LegTable, options: WalkOptions): Problem {
  const scores = [0, ...candidates.map(() => 0)];
  const problem = {
    costs: createCosts(legTable, options),
    scores,
    costLimit: options.durationMinutes * 60,
    maxStopCount: MAX_STOP_COUNT,
  };

  const nodes = range(1, scores.length).filter((node) => !legTable.unreachableNodes.has(node));
  const isFeasiblePair = (first: number, second: number): boolean =>
    first !== second && isFeasible(problem, [0, first, second, 0]);
  for (const node of nodes) {
    // A distant landmark that leaves no time for a second stop must not outscore a walk of minor sights.
    if (nodes.some((other) => isFeasiblePair(node, other) || isFeasiblePair(other, node))) {
      scores[node] = candidates[node - 1].score;
    }
  }
  return problem;
}
