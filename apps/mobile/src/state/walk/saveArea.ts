import type { Coordinates } from '@tour-guide/geo';
import type { Walk } from '../../domain/walk/walk';
import {
  AREA_RADIUS_METERS,
  createAreaPlan,
  createAreaRequest,
  findStoredArea,
} from '../../domain/walk/wandering';
import { ServiceError } from '../../services/ServiceError';
import type { Runtime } from '../Runtime';

/** Two areas whose centers are this close hold nearly the same sights. */
const SAME_AREA_DISTANCE_METERS = 200;

type Dependencies = Pick<Runtime, 'networkService' | 'placesService' | 'settingsStore' | 'walkStore'>;

/**
 * Resolves to the stored area around `center`, which it creates if need be, or to null where no sight has a source.
 * Offline or after a failed request, any stored area that contains `center` serves.
 */
export async function saveArea(dependencies: Dependencies, center: Coordinates): Promise<Walk | null> {
  const { networkService, placesService, settingsStore, walkStore } = dependencies;
  const settings = settingsStore.getSettings();
  const findArea = (maxDistanceMeters: number): Walk | undefined =>
    findStoredArea(walkStore.getWalks(), center, settings, maxDistanceMeters);
  const storedArea = findArea(networkService.isOnline() ? SAME_AREA_DISTANCE_METERS : AREA_RADIUS_METERS);
  if (storedArea) return storedArea;

  const request = createAreaRequest(center, settings);
  try {
    const { places } = await placesService.nearby(request);
    const plan = createAreaPlan(request, places, settings, walkStore.getWalks());
    if (plan.stops.length === 0) return null;
    // A second call can have stored it during the request.
    return findArea(SAME_AREA_DISTANCE_METERS) ?? walkStore.createWalk(plan);
  } catch (error) {
    const containingArea = findArea(AREA_RADIUS_METERS);
    if (error instanceof ServiceError && containingArea) return containingArea;
    throw error;
  }
}
