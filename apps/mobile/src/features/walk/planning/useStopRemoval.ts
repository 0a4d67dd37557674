import { useRuntime } from '../../../contexts/RuntimeContext';
import { createPlan } from '../../../domain/walk/planning';
import { findStop, removeStop, type Walk } from '../../../domain/walk/walk';
import { useWalkPlanner, type WalkPlanner } from './useWalkPlanner';

interface StopRemoval {
  planner: WalkPlanner;
  removeWalkStop: (walk: Walk, sightId: string) => void;
}

/** Removes a stop from a stored walk. One that follows streets needs the server for its new route. */
export function useStopRemoval(): StopRemoval {
  const { walkStore } = useRuntime();
  const planner = useWalkPlanner();

  function removeWalkStop(walk: Walk, sightId: string): void {
    if (!walk.route) {
      walkStore.updateWalk(walk.id, (storedWalk) => removeStop(storedWalk, sightId));
      return;
    }
    const stopIds = removeStop(walk, sightId).stops.map(({ sight }) => sight.id);
    const options = { ...walk, ...walk.route, interests: [], stopIds };
    planner.mutate(options, {
      onSuccess: (response) => {
        if (response.failure) return;
        const plan = createPlan(options, response);
        const stops = plan.stops.map((stop) => ({
          ...stop,
          status: findStop(walk, stop.sight.id)?.status ?? stop.status,
        }));
        walkStore.updateWalk(walk.id, (storedWalk) => ({ ...storedWalk, stops, route: plan.route }));
      },
    });
  }

  return { planner, removeWalkStop };
}
