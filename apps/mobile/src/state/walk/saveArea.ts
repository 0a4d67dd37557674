import type { Coordinates } from '@tour-guide/geo';
import type { Walk } from '../../domain/walk/walk';
import {
  AREA_RADIUS_METERS,
  createAreaPlan,
  createAreaRequest,
  findStoredArea,
} from '../../domain/walk/wandering';
import type { Runtime } from '../Runtime';

/** Two areas whose centers are this close hold nearly the same sights. */
const SAME_AREA_DISTANCE_METERS = 200;

type Dependencies = Pick<Runtime, 'networkService' | 'placesService' | 'settingsStore' | 'walkStore'>;

/**
 * Resolves to the stored area around `center`, which it creates if need be, or to null where no sight has a source.
 * Offline, any stored area that contains `center` serves.
 */
export async function saveArea(dependencies: Dependencies, center: Coordinates): Promise<Walk | null> {
  const { networkService, placesService, settingsStore, walkStore } = dependencies;
  const settings = settingsStore.getSettings();
  const maxDistanceMeters = networkService.isOnline() ? SAME_AREA_DISTANCE_METERS : AREA_RADIUS_METERS;
  const findArea = (): Walk | undefined =>
    findStoredArea(walkStore.getWalks(), center, settings, maxDistanceMeters);
  const storedArea = findArea();
  if (storedArea) return storedArea;

  const request = createAreaRequest(center, settings);
  const { places } = await placesService.nearby(request);
  const plan = createAreaPlan(request, places, settings, walkStore.getWalks());
  if (plan.stops.length === 0) return null;
  // A second call can have stored it during the request.
  return findArea() ?? walkStore.createWalk(plan);
}
